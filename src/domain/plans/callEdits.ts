// Edits to the call of an option plan, and rolls of a covered call.
import { isCalendarDate } from '../calendarDate';
import { checkCoveredPremium } from '../options/callPosition';
import { acceptChange, acceptUnless, rejectChange, type PlanResult } from './planResult';
import type { OpenPlan, TradePlan } from './tradePlan';

export interface CallTerms {
  strike: number;
  premium: number;
  expiryDate: string | null;
}

const MAX_ROLL_COUNT = 1000;

export function setCallTerms(plan: TradePlan, terms: Partial<CallTerms>): PlanResult {
  if (plan.instrument === 'stock') return rejectChange('status', 'This plan has no option.');

  const { strike = plan.strike, expiryDate = plan.expiryDate } = terms;
  if (expiryDate !== null && !isCalendarDate(expiryDate)) {
    return rejectChange('expiryDate', 'Enter a full date.');
  }
  if (plan.instrument === 'long-call') return acceptChange({ ...plan, strike, expiryDate });

  // After a roll the stock may trade far above the entry, and the new strike follows it.
  const stockPrice = plan.rolledCalls.length > 0 ? Math.max(plan.entry, strike) : plan.entry;
  const { premium = plan.premium } = terms;
  return acceptUnless(
    { premium: checkCoveredPremium(premium, stockPrice) },
    { ...plan, strike, premium, expiryDate, target: strike },
  );
}

export function rollCall(plan: OpenPlan, buybackPrice: number, terms: CallTerms): PlanResult {
  if (plan.instrument !== 'covered-call') {
    return rejectChange('status', 'Only a covered call can be rolled.');
  }
  if (plan.rolledCalls.length >= MAX_ROLL_COUNT) {
    return rejectChange('buybackPrice', `A plan holds at most ${MAX_ROLL_COUNT} rolls.`);
  }
  const { strike, premium, expiryDate } = plan;
  const rolledCalls = [...plan.rolledCalls, { strike, premium, expiryDate, buybackPrice }];
  return setCallTerms({ ...plan, rolledCalls }, terms);
}

/** A roll can be undone until an exit depends on it. */
export function canUndoRoll(plan: TradePlan): boolean {
  if (plan.instrument !== 'covered-call' || plan.status !== 'open') return false;
  const rollCount = plan.rolledCalls.length;
  return rollCount > 0 && plan.exits.every((exit) => exit.rollCount !== rollCount);
}

export function undoRoll(plan: OpenPlan): PlanResult {
  if (plan.instrument !== 'covered-call' || !canUndoRoll(plan)) {
    return rejectChange('status', 'There is no roll to undo.');
  }
  const { strike, premium, expiryDate } = plan.rolledCalls.at(-1) ?? plan;
  const rolledCalls = plan.rolledCalls.slice(0, -1);
  return acceptChange({ ...plan, strike, premium, expiryDate, rolledCalls, target: strike });
}
