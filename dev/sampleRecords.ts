// An invented trading record, built with the same commands that the screens use.
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { toCalendarDate } from '../src/domain/calendarDate';
import { createPlan } from '../src/domain/plans/createPlan';
import { applyPlanCommand, type PlanCommand } from '../src/domain/plans/planCommand';
import type { PlanProposal } from '../src/domain/plans/planProposal';
import type { TradePlan } from '../src/domain/plans/tradePlan';
import type { SavedCalculation } from '../src/domain/savedCalculation';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import type { UserData } from '../src/persistence/backup/backupFile';

const MILLISECONDS_PER_DAY = 86_400_000;
const HISTORY_DAY_COUNT = 240;
const RISK_CENTS = 25_000;
const TICKERS = ['XYZ', 'ABC', 'QRS', 'LMN', 'DEF', 'TUV', 'JKL'];
const SETUPS = ['Breakout', 'Pullback', 'Pullback', 'Earnings gap', ''];
const R_OUTCOMES = [-1.7, -1, -1, -1, -1, -1, -0.5, 0.4, 1.2, 1.8, 2.4, 3, 3];

function buildPlan(
  id: string,
  now: Date,
  proposal: PlanProposal,
  commands: PlanCommand[],
): TradePlan {
  return commands.reduce(
    (plan, command) => {
      const result = applyPlanCommand(plan, command, now);
      if (!result.isValid) throw new Error(`${command.type} was rejected: ${result.message}`);
      return result.plan;
    },
    createPlan(proposal, { id, now, currencySymbol: '$', sourceCalcId: null }),
  );
}

function createClosedPlans(now: Date, planCount: number): TradePlan[] {
  const generator = xoroshiro128plus(20_270_108);
  const drawInteger = (min: number, max: number) => uniformInt(generator, min, max);
  const drawItem = <Item>(items: Item[]) => items[drawInteger(0, items.length - 1)] as Item;

  return Array.from({ length: planCount }, (_, index) => {
    const ageMs = (1 - index / planCount) * HISTORY_DAY_COUNT * MILLISECONDS_PER_DAY;
    const time = new Date(now.getTime() - ageMs);
    const direction = drawInteger(0, 3) === 0 ? 'short' : 'long';
    const entryCents = drawInteger(2000, 18_000);
    const distanceCents = Math.round((entryCents * drawInteger(2, 6)) / 100);
    const getPriceAtR = (rMultiple: number) =>
      Math.round(entryCents + (direction === 'long' ? 1 : -1) * rMultiple * distanceCents) / 100;

    const proposal: PlanProposal = {
      instrument: 'stock',
      ticker: drawItem(TICKERS),
      direction,
      entry: getPriceAtR(0),
      stop: getPriceAtR(-1),
      target: getPriceAtR(3),
      shares: Math.floor(RISK_CENTS / distanceCents),
    };
    const outcome = drawItem(R_OUTCOMES);
    return buildPlan(`sample-closed-${index}`, time, proposal, [
      { type: 'setSetup', setup: drawItem(SETUPS) },
      { type: 'markOpen' },
      { type: 'setEntry', entry: getPriceAtR(drawItem([0, 0, 0, 0.05])) },
      { type: 'setStop', stop: getPriceAtR(outcome < -1 && index % 2 === 0 ? outcome : -1) },
      {
        type: 'closeTrade',
        order: { price: getPriceAtR(outcome), date: toCalendarDate(time) },
        fees: 2,
      },
    ]);
  });
}

function createActivePlans(now: Date): TradePlan[] {
  const stock = { instrument: 'stock', direction: 'long' } as const;
  const call = { contracts: 1, multiplier: 100, daysToExpiry: 30 };
  const open: PlanCommand[] = [{ type: 'markOpen' }];
  const trades: [PlanProposal, PlanCommand[]][] = [
    [
      {
        ...call,
        instrument: 'covered-call',
        ticker: 'LMN',
        stockPrice: 50,
        strike: 55,
        premium: 2,
      },
      open,
    ],
    [
      {
        ...call,
        instrument: 'long-call',
        ticker: 'QRS',
        strike: 100,
        premium: 3,
        stockTarget: 110,
      },
      open,
    ],
    [
      {
        ...stock,
        ticker: 'ABC',
        direction: 'short',
        entry: 120,
        stop: 121.9,
        target: 114,
        shares: 50,
      },
      open,
    ],
    [{ ...stock, ticker: 'XYZ', entry: 50, stop: 48, target: 56, shares: 100 }, open],
    [{ ...stock, ticker: 'DEF', entry: 32.4, stop: 31.15, target: 36, shares: 200 }, []],
  ];
  return trades.map(([proposal, commands], index) =>
    buildPlan(`sample-active-${index}`, now, proposal, commands),
  );
}

function createCalculations(timestamp: string): SavedCalculation[] {
  const timestamps = { createdAt: timestamp, updatedAt: timestamp };
  const settings = { 'setting-currencySymbol': '$' };
  return [
    {
      ...timestamps,
      id: 'sample-saved-0',
      name: 'XYZ pullback',
      calculator: 'fixed-dollar-risk',
      inputs: { ...settings, ticker: 'XYZ', riskAmount: 200, entry: 50, stop: 48, target: 56 },
      headline: 'Shares 100',
    },
    {
      ...timestamps,
      id: 'sample-saved-1',
      name: 'Ten years of saving',
      calculator: 'compounding',
      inputs: { ...settings, startingBalance: 100, annualReturn: 7, years: 10, contribution: 100 },
      headline: 'Final balance $17,509.45',
    },
  ];
}

export function createSampleRecords(now: Date, closedPlanCount = 60): UserData {
  const updatedAt = now.toISOString();
  return {
    settings: {
      ...DEFAULT_SETTINGS,
      accountSize: 25_000,
      defaultRiskPct: 1,
      maxOpenRiskPct: 6,
      currencySymbol: '$',
      updatedAt,
    },
    calculations: createCalculations(updatedAt),
    plans: [...createClosedPlans(now, closedPlanCount), ...createActivePlans(now)],
    unreadableRecords: [],
  };
}
