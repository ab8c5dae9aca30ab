// Creates a planned trade, from a calculator's proposal or from an earlier plan.
import { addDays, toCalendarDate } from '../calendarDate';
import { checkStop, checkTarget } from '../direction';
import { Decimal } from '../numbers/decimal';
import { getInitialStop, updateDerivedAmounts } from './planAmounts';
import { countProposedShares, type PlanProposal } from './planProposal';
import type { TradePlan } from './tradePlan';

interface PlanOrigin {
  id: string;
  now: Date;
  currencySymbol: string;
  sourceCalcId: string | null;
}

function createInitialState(id: string, now: Date) {
  return {
    id,
    status: 'planned' as const,
    plannedRisk: null,
    plannedReward: null,
    exitPrice: null,
    exitDate: null,
    fees: 0,
    notes: '',
    opening: null,
    exits: [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    openedAt: null,
    closedAt: null,
  };
}

/** Removes a stop or target on the wrong side of the entry, then derives the amounts. */
function finalizePlan(plan: TradePlan): TradePlan {
  const { direction, entry, stop, target } = plan;
  const isTargetValid =
    plan.instrument === 'covered-call' ||
    (target !== null && !checkTarget(direction, entry, target));
  return updateDerivedAmounts({
    ...plan,
    stop: stop !== null && !checkStop(direction, entry, stop) ? stop : null,
    target: isTargetValid ? target : null,
  });
}

export function createPlan(proposal: PlanProposal, origin: PlanOrigin): TradePlan {
  const { id, now, currencySymbol, sourceCalcId } = origin;
  const common = { ...createInitialState(id, now), currencySymbol, sourceCalcId, setup: '' };
  if (proposal.instrument === 'stock')
    return finalizePlan({ ...common, ...proposal, multiplier: 1 });

  const { ticker, strike, premium, multiplier, daysToExpiry } = proposal;
  const option = {
    ...common,
    ticker,
    strike,
    multiplier,
    direction: 'long' as const,
    stop: null,
    shares: countProposedShares(proposal),
    expiryDate: daysToExpiry === null ? null : addDays(toCalendarDate(now), daysToExpiry),
  };
  if (proposal.instrument === 'long-call') {
    const target = Decimal.sub(proposal.stockTarget, strike).toNumber();
    return finalizePlan({ ...option, instrument: 'long-call', entry: premium, target });
  }
  return finalizePlan({
    ...option,
    instrument: 'covered-call',
    entry: proposal.stockPrice,
    target: strike,
    premium,
    rolledCalls: [],
  });
}

/** Copies the terms of `plan`, with its initial stop and first call, into a new planned trade. */
export function duplicatePlan(plan: TradePlan, id: string, now: Date): TradePlan {
  let copy: TradePlan = { ...plan, ...createInitialState(id, now), stop: getInitialStop(plan) };
  if (copy.instrument === 'covered-call') {
    const { strike, premium, expiryDate } = copy.rolledCalls[0] ?? copy;
    copy = { ...copy, strike, premium, expiryDate, target: strike, rolledCalls: [] };
  }
  if (copy.instrument !== 'stock' && copy.expiryDate && copy.expiryDate < toCalendarDate(now)) {
    copy = { ...copy, expiryDate: null };
  }
  return finalizePlan(copy);
}
