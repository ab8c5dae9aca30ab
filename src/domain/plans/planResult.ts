// The result of a change to a plan: the new plan, or the field at fault and why.
import type { TradePlan } from './tradePlan';

export interface PlanRejection {
  isValid: false;
  /** The name of the command's property at fault, or `status`. */
  field: string;
  message: string;
}

export type PlanResult = { isValid: true; plan: TradePlan } | PlanRejection;

export function acceptChange(plan: TradePlan): PlanResult {
  return { isValid: true, plan };
}

export function rejectChange(field: string, message: string): PlanRejection {
  return { isValid: false, field, message };
}

/** Rejects with the first message in `messagesByField`, or accepts `plan` if there is none. */
export function acceptUnless(
  messagesByField: Record<string, string | false | undefined>,
  plan: TradePlan,
): PlanResult {
  for (const [field, message] of Object.entries(messagesByField)) {
    if (message) return rejectChange(field, message);
  }
  return acceptChange(plan);
}
