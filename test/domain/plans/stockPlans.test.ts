import { duplicatePlan } from '../../../src/domain/plans/createPlan';
import { comparePlanWithOutcome, listTradeChecks } from '../../../src/domain/plans/describeTrade';
import { applyPlanCommand } from '../../../src/domain/plans/planCommand';
import { estimateFees } from '../../../src/domain/plans/positionEdits';
import { analyseTrade } from '../../../src/domain/plans/tradeAnalysis';
import { runCalculator } from '../../support/calculators';
import { createNumberFormat } from '../../support/numberFormats';
import {
  BASE_TRADE,
  buildPlan,
  createCloseCommand,
  createExitCommand,
  getPlanFigures,
  MARK_OPEN,
  NOW,
  TODAY,
} from '../../support/plans';

function getChecks(plan) {
  const checks = listTradeChecks(analyseTrade(plan), createNumberFormat());
  return Object.fromEntries(checks.map(({ title, detail }) => [title, detail]));
}

describe.each(['long', 'short'])('a %s of 100 shares at 50 with its stop 2 away', (direction) => {
  /** Mirrors a long's price around 50 for the short. */
  const toPrice = (longPrice) =>
    direction === 'long' ? longPrice : Number((100 - longPrice).toFixed(2));
  const trade = { ...BASE_TRADE, direction, stop: toPrice(48), target: toPrice(56) };
  const openTrade = (...commands) => buildPlan(trade, [MARK_OPEN, ...commands]);
  const closeAt = (longPrice) => createCloseCommand(toPrice(longPrice), { fees: 2 });
  const moveStopTo = (longPrice) => ({ type: 'setStop', stop: toPrice(longPrice) });

  describe('planned', () => {
    test('risks shares × stop distance, not the budget', () => {
      const { proposal } = runCalculator('fixed-dollar-risk', {
        direction,
        riskAmount: 200,
        entry: 50,
        stop: toPrice(47),
      });
      expect(buildPlan(proposal)).toMatchObject({ shares: 66, plannedRisk: 198 });
    });

    test('follows an edited stop with its risk', () => {
      expect(buildPlan(trade, [moveStopTo(49)]).plannedRisk).toBe(100);
    });

    test('rejects a stop past the entry', () => {
      expect(applyPlanCommand(buildPlan(trade), moveStopTo(51), NOW)).toMatchObject({
        isValid: false,
        field: 'stop',
      });
    });

    test('mirrors its stop and target when the direction changes', () => {
      const plan = buildPlan(trade, [
        { type: 'setDirection', direction: direction === 'long' ? 'short' : 'long' },
      ]);
      expect(plan).toMatchObject({ stop: toPrice(52), target: toPrice(44), plannedRisk: 200 });
    });

    test('records its terms and the date when marked open', () => {
      expect(openTrade().opening).toMatchObject({
        date: TODAY,
        entry: 50,
        shares: 100,
        target: toPrice(56),
        initialStop: toPrice(48),
      });
    });
  });

  describe('fills', () => {
    test('a different price rewrites the risk against the initial stop', () => {
      const plan = openTrade(
        moveStopTo(49),
        { type: 'setEntry', entry: toPrice(50.4) },
        closeAt(54),
      );
      expect(getPlanFigures(plan)).toEqual({ 'Realised P/L': '+358.00', 'R-multiple': '+1.49R' });
    });

    test('a different size rewrites the risk', () => {
      expect(openTrade({ type: 'setShares', shares: 80 }).plannedRisk).toBe(160);
    });

    test('a fill at the initial stop asks for a new stop', () => {
      const result = applyPlanCommand(openTrade(), { type: 'setEntry', entry: toPrice(48) }, NOW);
      expect(result).toMatchObject({ isValid: false, field: 'newStop' });
    });

    test('the new stop becomes the initial stop', () => {
      const plan = openTrade({ type: 'setEntry', entry: toPrice(47), newStop: toPrice(46) });
      expect(plan).toMatchObject({
        plannedRisk: 100,
        stop: toPrice(46),
        opening: { initialStop: toPrice(46) },
      });
    });

    test('shares stay above those already exited', () => {
      const plan = openTrade(createExitCommand(50, toPrice(53)));
      expect(applyPlanCommand(plan, { type: 'setShares', shares: 50 }, NOW).isValid).toBe(false);
    });
  });

  describe('stops', () => {
    test.each([50, 51, 45])('moving the stop to %d does not change R', (longPrice) => {
      expect(getPlanFigures(openTrade(moveStopTo(longPrice), closeAt(54)))['R-multiple']).toBe(
        '+1.99R',
      );
    });

    test('correcting the initial stop changes R', () => {
      const plan = openTrade({ type: 'correctInitialStop', initialStop: toPrice(49) }, closeAt(54));
      expect(getPlanFigures(plan)['R-multiple']).toBe('+3.98R');
    });

    test('without a stop there is a P/L but no R', () => {
      const plan = buildPlan({ ...trade, stop: null }, [MARK_OPEN, closeAt(54)]);
      expect(getPlanFigures(plan)).toEqual({ 'Realised P/L': '+398.00', 'R-multiple': '—' });
    });

    test('the first stop on the losing side becomes the initial stop', () => {
      const plan = buildPlan({ ...trade, stop: null }, [
        MARK_OPEN,
        moveStopTo(51),
        moveStopTo(47),
        moveStopTo(49),
      ]);
      expect(plan.plannedRisk).toBe(300);
    });

    test.each([
      [48, '200.00'],
      [51, '0.00'],
    ])('the open risk follows a stop at %d', (longPrice, expected) => {
      expect(getPlanFigures(openTrade(moveStopTo(longPrice)))['Open risk']).toBe(expected);
    });
  });

  describe('partial exits', () => {
    const exitHalf = createExitCommand(50, toPrice(53));

    test('add up, with the fees counted once', () => {
      expect(getPlanFigures(openTrade(exitHalf, closeAt(56)))).toEqual({
        'Realised P/L': '+448.00',
        'R-multiple': '+2.24R',
      });
    });

    test('give a weighted average exit price', () => {
      expect(openTrade(createExitCommand(25, toPrice(52)), closeAt(56)).exitPrice).toBe(
        toPrice(55),
      );
    });

    test('reduce the open risk and not the planned risk', () => {
      expect(getPlanFigures(openTrade(exitHalf))).toMatchObject({
        'Open risk': '100.00',
        'Planned risk': '200.00',
      });
    });

    test('can be undone', () => {
      expect(openTrade(exitHalf, { type: 'undoExit', exitIndex: 0 }).exits).toEqual([]);
    });

    test('must leave shares open', () => {
      expect(applyPlanCommand(openTrade(), createExitCommand(100, 53), NOW)).toMatchObject({
        isValid: false,
        field: 'shares',
      });
    });

    test('each add one commission to the estimated fees', () => {
      expect(estimateFees(openTrade(exitHalf), closeAt(56).order, 1.1).toNumber()).toBe(3.3);
    });
  });

  describe('analysis', () => {
    test('an exit at the stop respects it', () => {
      expect(getChecks(openTrade(closeAt(48)))).toHaveProperty(['Stop respected']);
    });

    test('an exit past the stop reports the overrun', () => {
      const plan = openTrade(closeAt(44));
      expect(getPlanFigures(plan)).toEqual({ 'Realised P/L': '−602.00', 'R-multiple': '−3.01R' });
      expect(getChecks(plan)['Stop not respected']).toContain('4.00 beyond the stop');
    });

    test('one partial exit past the stop is an overrun', () => {
      expect(getChecks(openTrade(createExitCommand(10, toPrice(47)), closeAt(56)))).toHaveProperty([
        'Stop not respected',
      ]);
    });

    test('a widened stop is reported separately, even if it was moved back', () => {
      const checks = getChecks(openTrade(moveStopTo(46), moveStopTo(50), closeAt(56)));
      expect(Object.keys(checks)).toEqual(['Stop respected', 'Stop widened', 'Target reached']);
    });

    test('a missed target reports the shortfall', () => {
      expect(getChecks(openTrade(closeAt(54)))['Target not reached']).toContain('2.00 short');
    });

    test.each([
      [56, 'Target partly reached'],
      [59, 'Target reached'],
    ])('half at 53 and half at %d is "%s"', (longPrice, expected) => {
      expect(
        getChecks(openTrade(createExitCommand(50, toPrice(53)), closeAt(longPrice))),
      ).toHaveProperty([expected]);
    });

    test('a target lowered after opening does not count as reached', () => {
      expect(
        getChecks(openTrade({ type: 'setTarget', target: toPrice(54) }, closeAt(54))),
      ).toHaveProperty(['Target not reached']);
    });

    test('the planned column keeps the terms at opening', () => {
      const plan = openTrade({ type: 'setShares', shares: 50 }, closeAt(54));
      expect(comparePlanWithOutcome(analyseTrade(plan), createNumberFormat())).toEqual(
        expect.arrayContaining([
          ['Shares', '100', '50'],
          ['P/L', '+600.00', '+198.00'],
        ]),
      );
    });

    test('a duplicate is planned, with the initial stop and no outcome', () => {
      const duplicate = duplicatePlan(openTrade(moveStopTo(51), closeAt(54)), 'plan-1', NOW);
      expect(duplicate).toEqual(buildPlan(trade));
    });
  });
});

// https://help.tradervue.com/article/3426-risk-reporting
test('200 shares with a 0.10 stop and a 0.35 gain risk 20 and make 3.5R', () => {
  const plan = buildPlan({ ...BASE_TRADE, shares: 200, stop: 49.9 }, [
    MARK_OPEN,
    createCloseCommand(50.35),
  ]);
  expect(plan.plannedRisk).toBe(20);
  expect(analyseTrade(plan).rMultiple.toNumber()).toBe(3.5);
});
