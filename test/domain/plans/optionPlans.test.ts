import { describeExpiry } from '../../../src/domain/plans/describeTrade';
import { applyPlanCommand } from '../../../src/domain/plans/planCommand';
import { estimateFees } from '../../../src/domain/plans/positionEdits';
import { createNumberFormat } from '../../support/numberFormats';
import {
  buildPlan,
  COVERED_CALL,
  createCloseCommand,
  createExitCommand,
  createRollCommand,
  getPlanFigures,
  LONG_CALL,
  MARK_OPEN,
  NOW,
} from '../../support/plans';

describe('a long call', () => {
  test('is planned in premiums', () => {
    expect(buildPlan(LONG_CALL)).toMatchObject({
      entry: 3,
      target: 10,
      shares: 100,
      plannedRisk: 300,
      plannedReward: 700,
    });
  });

  test.each([90, 103])('has no target if the stock target of %d is no gain', (stockTarget) => {
    expect(buildPlan({ ...LONG_CALL, stockTarget })).toMatchObject({
      target: null,
      plannedReward: null,
    });
  });

  test.each([
    [4.5, '+150.00', '+0.50R'],
    [0, '−300.00', '−1.00R'],
  ])('closes at %d', (price, profit, rMultiple) => {
    const plan = buildPlan(LONG_CALL, [MARK_OPEN, createCloseCommand(price)]);
    expect(getPlanFigures(plan)).toEqual({ 'Realised P/L': profit, 'R-multiple': rMultiple });
  });

  test('keeps its own multiplier', () => {
    expect(buildPlan({ ...LONG_CALL, multiplier: 10, contracts: 2 })).toMatchObject({
      multiplier: 10,
      shares: 20,
      plannedRisk: 60,
    });
  });

  test('exits in whole contracts', () => {
    const plan = buildPlan({ ...LONG_CALL, contracts: 2 }, [MARK_OPEN]);
    expect(applyPlanCommand(plan, createExitCommand(50, 4), NOW).message).toBe(
      'Must be whole contracts.',
    );
  });

  test('pays no commission to expire', () => {
    expect(
      estimateFees(buildPlan(LONG_CALL, [MARK_OPEN]), createCloseCommand(0).order, 1).toNumber(),
    ).toBe(1);
  });
});

describe('a covered call', () => {
  const roll = createRollCommand(5.3, 60, 3.1);

  test('is planned from the stock price to the strike', () => {
    expect(buildPlan(COVERED_CALL)).toMatchObject({
      entry: 50,
      target: 55,
      plannedRisk: 4800,
      plannedReward: 700,
    });
  });

  test.each([
    ['assigned', createCloseCommand(60), '+700.00'],
    ['bought back', createCloseCommand(60, { buybackPrice: 5.3 }), '+670.00'],
    ['expired', createCloseCommand(45), '−300.00'],
  ])('ends %s', (_ending, command, expected) => {
    expect(getPlanFigures(buildPlan(COVERED_CALL, [MARK_OPEN, command]))['Realised P/L']).toBe(
      expected,
    );
  });

  test('keeps its original risk through a roll, and moves its break-even', () => {
    const plan = buildPlan(COVERED_CALL, [MARK_OPEN, roll]);
    expect(plan.status).toBe('open');
    expect(getPlanFigures(plan)).toMatchObject({
      'Planned risk': '4,800.00',
      'Break-even': '50.20',
    });
  });

  test('is capped at the new strike after a roll', () => {
    expect(
      getPlanFigures(buildPlan(COVERED_CALL, [MARK_OPEN, roll, createCloseCommand(70)]))[
        'Realised P/L'
      ],
    ).toBe('+980.00');
  });

  // 700 for the contract assigned before the roll, and 980 for the one after it.
  test('applies a roll only to the contracts that remain', () => {
    const plan = buildPlan({ ...COVERED_CALL, contracts: 2 }, [
      MARK_OPEN,
      createExitCommand(100, 60),
      roll,
      createCloseCommand(70),
    ]);
    expect(getPlanFigures(plan)['Realised P/L']).toBe('+1,680.00');
  });

  test('returns to its earlier call when a roll is undone', () => {
    const plan = buildPlan(COVERED_CALL, [MARK_OPEN, roll, { type: 'undoRoll' }]);
    expect(plan).toMatchObject({
      strike: 55,
      target: 55,
      premium: 2,
      plannedReward: 700,
      rolledCalls: [],
    });
  });

  // Buy the stock, sell the call, buy it back, sell another, sell the stock.
  test('pays a commission on each leg', () => {
    expect(
      estimateFees(
        buildPlan(COVERED_CALL, [MARK_OPEN, roll]),
        createCloseCommand(58).order,
        1,
      ).toNumber(),
    ).toBe(5);
  });

  test.each([
    ['2027-01-08', '30 days left'],
    ['2027-02-07', 'Expires today'],
    ['2027-02-08', 'This call expired on 7 Feb 2027. Close or roll it.'],
  ])('describes a 30-day expiry on %s', (today, expected) => {
    const plan = buildPlan({ ...COVERED_CALL, daysToExpiry: 30 }, [MARK_OPEN]);
    expect(describeExpiry(plan, today, createNumberFormat()).text).toBe(expected);
  });
});
