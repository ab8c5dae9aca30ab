// The exact risk, reward and profit of a plan, for each instrument.
import { calculateGain } from '../direction';
import { Decimal, sumDecimals, ZERO } from '../numbers/decimal';
import { countRemainingShares, type CoveredCallPlan, type Exit, type TradePlan } from './tradePlan';

/** Returns the stop that defines 1R. Moving the stop of an open plan does not change it. */
export function getInitialStop(plan: TradePlan): number | null {
  return plan.opening ? plan.opening.initialStop : plan.stop;
}

function getCallAfterRolls(plan: CoveredCallPlan, rollCount: number) {
  return plan.rolledCalls[rollCount] ?? plan;
}

/** Returns the premiums received less the buybacks paid, per share, after `rollCount` rolls. */
function calculateNetPremium(plan: CoveredCallPlan, rollCount: number): Decimal {
  const rolledCalls = plan.rolledCalls.slice(0, rollCount);
  return sumDecimals(rolledCalls.map((call) => Decimal.sub(call.premium, call.buybackPrice))).plus(
    getCallAfterRolls(plan, rollCount).premium,
  );
}

/** Returns the exit price at which the remaining shares neither gain nor lose, before fees. */
export function calculateBreakEven(plan: TradePlan): Decimal {
  if (plan.instrument !== 'covered-call') return new Decimal(plan.entry);
  return Decimal.sub(plan.entry, calculateNetPremium(plan, plan.rolledCalls.length));
}

function calculateRiskPerShare(plan: TradePlan): Decimal | null {
  if (plan.instrument === 'long-call') return new Decimal(plan.entry);
  if (plan.instrument === 'covered-call') {
    return Decimal.sub(plan.entry, calculateNetPremium(plan, 0));
  }
  const initialStop = getInitialStop(plan);
  return initialStop === null ? null : calculateGain(plan.direction, initialStop, plan.entry);
}

export function calculatePlannedRisk(plan: TradePlan): Decimal | null {
  const riskPerShare = calculateRiskPerShare(plan);
  return riskPerShare?.gt(0) ? riskPerShare.times(plan.shares) : null;
}

export function calculatePlannedReward(plan: TradePlan): Decimal | null {
  if (plan.target === null) return null;
  return calculateGain(plan.direction, calculateBreakEven(plan), plan.target).times(plan.shares);
}

/** Shares under a call that is held to expiry are assigned at the strike, never above it. */
export function getEffectiveExitPrice(plan: TradePlan, exit: Exit): number {
  if (plan.instrument !== 'covered-call' || exit.buybackPrice !== undefined) return exit.price;
  return Math.min(exit.price, getCallAfterRolls(plan, exit.rollCount ?? 0).strike);
}

/** Returns the profit of one exit, before fees. */
export function calculateExitProfit(plan: TradePlan, exit: Exit): Decimal {
  const gain = calculateGain(plan.direction, plan.entry, getEffectiveExitPrice(plan, exit));
  if (plan.instrument !== 'covered-call') return gain.times(exit.shares);
  const callGain = calculateNetPremium(plan, exit.rollCount ?? 0).minus(exit.buybackPrice ?? 0);
  return gain.plus(callGain).times(exit.shares);
}

/** Returns the profit of all exits so far, net of fees. */
export function calculateRealisedProfit(plan: TradePlan): Decimal {
  return plan.exits.reduce(
    (total, exit) => total.plus(calculateExitProfit(plan, exit)),
    new Decimal(-plan.fees),
  );
}

/** Returns the average exit price, weighted by shares. `plan` must have an exit. */
export function calculateAverageExit(plan: TradePlan): Decimal {
  const proceeds = plan.exits.map((exit) =>
    Decimal.mul(getEffectiveExitPrice(plan, exit), exit.shares),
  );
  return sumDecimals(proceeds).div(plan.shares - countRemainingShares(plan));
}

/** Returns the money tied up in the remaining shares. */
export function calculateCapital(plan: TradePlan): Decimal {
  const breakEven = calculateBreakEven(plan);
  return breakEven.isNegative() ? ZERO : breakEven.times(countRemainingShares(plan));
}

/** Counts the orders that pay a commission. An option that expires needs no order. */
export function countOrders(plan: TradePlan): number {
  if (plan.instrument !== 'covered-call') {
    return 1 + plan.exits.filter((exit) => exit.price > 0).length;
  }
  const buybackCount = [...plan.rolledCalls, ...plan.exits].filter(
    (leg) => leg.buybackPrice,
  ).length;
  return 2 + plan.rolledCalls.length + plan.exits.length + buybackCount;
}

/** Rewrites the stored copies of the derived amounts. */
export function updateDerivedAmounts(plan: TradePlan): TradePlan {
  return {
    ...plan,
    plannedRisk: calculatePlannedRisk(plan)?.toNumber() ?? null,
    plannedReward: calculatePlannedReward(plan)?.toNumber() ?? null,
    exitPrice: plan.status === 'closed' ? calculateAverageExit(plan).toNumber() : null,
  };
}
