// The post-trade analysis of a closed plan.
import { calculateGain } from '../direction';
import { calculateRatio, ZERO, type Decimal } from '../numbers/decimal';
import {
  calculateAverageExit,
  calculatePlannedRisk,
  calculateRealisedProfit,
  getEffectiveExitPrice,
} from './planAmounts';
import type { ClosedPlan } from './tradePlan';

export interface TradeAnalysis {
  plan: ClosedPlan;
  /** Net of fees. */
  profit: Decimal;
  /** Null when the plan has no risk to measure against. */
  rMultiple: Decimal | null;
  /** The money lost beyond the initial stop: 0 if it was respected, null if there was none. */
  stopOverrunCost: Decimal | null;
  wasStopWidened: boolean;
  targetOutcome: 'reached' | 'partly' | 'missed' | null;
  /** The money lost to a fill worse than the planned entry; negative for a better fill. */
  slippageCost: Decimal;
}

/** Returns the target at opening, so that lowering it later does not count as reaching it. */
export function getPlannedTarget(plan: ClosedPlan): number | null {
  return plan.opening.target ?? plan.target;
}

// Stored prices compare exactly as floats, which avoids decimal arithmetic for most trades.
function isWorse(plan: ClosedPlan, price: number, level: number): boolean {
  return plan.direction === 'long' ? price < level : price > level;
}

function calculateStopOverrunCost(plan: ClosedPlan): Decimal | null {
  const { initialStop } = plan.opening;
  if (initialStop === null) return null;
  return plan.exits
    .filter((exit) => isWorse(plan, exit.price, initialStop))
    .reduce(
      (cost, exit) =>
        cost.plus(calculateGain(plan.direction, exit.price, initialStop).times(exit.shares)),
      ZERO,
    );
}

function getTargetOutcome(plan: ClosedPlan): TradeAnalysis['targetOutcome'] {
  const target = getPlannedTarget(plan);
  if (target === null) return null;
  const missCount = plan.exits.filter((exit) =>
    isWorse(plan, getEffectiveExitPrice(plan, exit), target),
  ).length;
  if (missCount === plan.exits.length) return 'missed';
  const isReached =
    missCount === 0 || calculateGain(plan.direction, target, calculateAverageExit(plan)).gte(0);
  return isReached ? 'reached' : 'partly';
}

// Plans are immutable, and lists and Review analyse the same ones repeatedly.
const analysisCache = new WeakMap<ClosedPlan, TradeAnalysis>();

export function analyseTrade(plan: ClosedPlan): TradeAnalysis {
  const cached = analysisCache.get(plan);
  if (cached) return cached;

  const { direction, entry, opening } = plan;
  const profit = calculateRealisedProfit(plan);
  const risk = calculatePlannedRisk(plan);
  const wasStopRemoved = opening.initialStop !== null && plan.stop === null;
  const analysis: TradeAnalysis = {
    plan,
    profit,
    rMultiple: risk && calculateRatio(profit, risk),
    stopOverrunCost: calculateStopOverrunCost(plan),
    wasStopWidened: opening.widestStop !== null || wasStopRemoved,
    targetOutcome: getTargetOutcome(plan),
    slippageCost:
      entry === opening.entry
        ? ZERO
        : calculateGain(direction, opening.entry, entry).times(plan.shares),
  };
  analysisCache.set(plan, analysis);
  return analysis;
}
