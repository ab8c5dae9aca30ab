// Closed trades grouped by month, by setup and by R-multiple.
import { formatMonth } from '../calendarDate';
import { groupBy } from '../collections';
import type { Decimal } from '../numbers/decimal';
import { getSetupKey } from '../plans/planSearch';
import type { TradeAnalysis } from '../plans/tradeAnalysis';
import type { ClosedPlan } from '../plans/tradePlan';
import { listProfits, summarizeOutcomes, type OutcomeSummary } from './statistics';

export interface TradeGroup {
  title: string;
  trades: TradeAnalysis[];
}

export interface Breakdown extends TradeGroup {
  summary: OutcomeSummary;
}

/** The outer bins also hold every R-multiple beyond them. */
export const HISTOGRAM_RANGE = { min: -3, max: 5, binWidth: 0.5 };

function createBreakdown(title: string, trades: TradeAnalysis[]): Breakdown {
  return { title, trades, summary: summarizeOutcomes(listProfits(trades)) };
}

/** `trades` must be in order of closing. Returns the newest month first. */
export function breakDownByMonth(trades: readonly TradeAnalysis[]): Breakdown[] {
  return [...groupBy(trades, (trade) => trade.plan.exitDate.slice(0, 7))]
    .map(([month, group]) => createBreakdown(formatMonth(month), group))
    .reverse();
}

/** Returns the most profitable setup first. */
export function breakDownBySetup(trades: readonly TradeAnalysis[]): Breakdown[] {
  return [...groupBy(trades, (trade) => getSetupKey(trade.plan.setup)).values()]
    .map((group) => createBreakdown(group[0]?.plan.setup || 'No setup', group))
    .sort((left, right) => right.summary.total.comparedTo(left.summary.total));
}

/** Bins are centred on round values, so that a stop-out with fees still counts as about −1R. */
export function buildHistogram(rMultiples: readonly Decimal[]) {
  const { min, max, binWidth } = HISTOGRAM_RANGE;
  const binCount = (max - min) / binWidth + 1;
  const groups = groupBy(rMultiples, (rMultiple) => {
    const index = Math.round(rMultiple.toNumber() / binWidth) - min / binWidth;
    return Math.min(binCount - 1, Math.max(0, index));
  });
  return Array.from({ length: binCount }, (_, index) => ({
    center: min + index * binWidth,
    tradeCount: groups.get(index)?.length ?? 0,
  }));
}

/** Returns the plans of `group` that still exist, in the reverse of their order in `plans`. */
export function listGroupPlans(group: TradeGroup, plans: readonly ClosedPlan[]): ClosedPlan[] {
  const planIds = new Set(group.trades.map(({ plan }) => plan.id));
  return plans.filter(({ id }) => planIds.has(id)).reverse();
}
