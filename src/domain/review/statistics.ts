// Performance statistics of closed trades, all net of fees.
import { calculatePercent, Decimal, sumDecimals, ZERO } from '../numbers/decimal';
import type { TradeAnalysis } from '../plans/tradeAnalysis';

/** Below this many trades, a statistic is labelled as a small sample. */
export const SMALL_SAMPLE_LIMIT = 30;

/** A summary of outcomes in one unit: money or R. Losses are positive magnitudes. */
export interface OutcomeSummary {
  tradeCount: number;
  winCount: number;
  lossCount: number;
  total: Decimal;
  mean: Decimal | null;
  /** In percent. An outcome of exactly 0 is neither a win nor a loss. */
  winRate: Decimal | null;
  averageWin: Decimal | null;
  averageLoss: Decimal | null;
  profitFactor: Decimal | null;
}

export function summarizeOutcomes(outcomes: readonly Decimal[]): OutcomeSummary {
  const decided = outcomes.filter((outcome) => !outcome.isZero());
  const wins = decided.filter((outcome) => outcome.isPositive());
  const losses = decided.filter((outcome) => outcome.isNegative());
  const grossWin = sumDecimals(wins);
  const grossLoss = sumDecimals(losses).abs();
  const total = grossWin.minus(grossLoss);
  return {
    tradeCount: outcomes.length,
    winCount: wins.length,
    lossCount: losses.length,
    total,
    mean: outcomes.length > 0 ? total.div(outcomes.length) : null,
    winRate: decided.length > 0 ? calculatePercent(new Decimal(wins.length), decided.length) : null,
    averageWin: wins.length > 0 ? grossWin.div(wins.length) : null,
    averageLoss: losses.length > 0 ? grossLoss.div(losses.length) : null,
    profitFactor: losses.length > 0 ? grossWin.div(grossLoss) : null,
  };
}

export function listProfits(trades: readonly TradeAnalysis[]): Decimal[] {
  return trades.map((trade) => trade.profit);
}

/** Excludes trades with no risk, and covered calls, whose risk is the whole net cost. */
export function listRMultiples(trades: readonly TradeAnalysis[]): Decimal[] {
  return trades
    .map((trade) => (trade.plan.instrument === 'covered-call' ? null : trade.rMultiple))
    .filter((rMultiple) => rMultiple !== null);
}

/** `profits` must be in order of closing. The curve starts at 0, before the first trade. */
function traceEquityCurve(profits: readonly Decimal[]) {
  const cumulativeProfits = [ZERO];
  let [cumulative, peak, maxDrawdown] = [ZERO, ZERO, ZERO];
  for (const profit of profits) {
    cumulative = cumulative.plus(profit);
    cumulativeProfits.push(cumulative);
    if (profit.isNegative()) maxDrawdown = Decimal.max(maxDrawdown, peak.minus(cumulative));
    else if (cumulative.gt(peak)) peak = cumulative;
  }
  return { cumulativeProfits, maxDrawdown };
}

/** A scratch neither extends a streak nor ends it. */
function countLongestLosingStreak(profits: readonly Decimal[]): number {
  let [streak, longestStreak] = [0, 0];
  for (const profit of profits) {
    if (!profit.isZero()) streak = profit.isNegative() ? streak + 1 : 0;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}

/** `trades` must be in order of closing. */
export function calculateStatistics(trades: readonly TradeAnalysis[]) {
  const profits = listProfits(trades);
  return {
    money: summarizeOutcomes(profits),
    r: summarizeOutcomes(listRMultiples(trades)),
    fees: sumDecimals(trades.map((trade) => trade.plan.fees)),
    longestLosingStreak: countLongestLosingStreak(profits),
    ...traceEquityCurve(profits),
  };
}

export type Statistics = ReturnType<typeof calculateStatistics>;
