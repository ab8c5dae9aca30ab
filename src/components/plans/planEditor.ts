// What the fields and dialogs of a plan's screen need in order to change the plan.
import type { CalendarDate } from '../../domain/calendarDate';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import type { PlanCommand } from '../../domain/plans/planCommand';
import type { PlanResult } from '../../domain/plans/planResult';
import type { TradePlan } from '../../domain/plans/tradePlan';

export interface PlanEditor<Plan extends TradePlan = TradePlan> {
  plan: Plan;
  /** With the plan's own currency symbol. */
  format: NumberFormat;
  today: CalendarDate;
  /** Returns what `command` would do, without storing it. */
  previewCommand(command: PlanCommand): PlanResult;
  runCommand(command: PlanCommand): PlanResult;
}

/** Returns the message of a rejected `result`, if it concerns `field` or no field is given. */
export function getRejectionMessage(result: PlanResult | null, field?: string): string | undefined {
  if (!result || result.isValid) return undefined;
  return field === undefined || field === result.field ? result.message : undefined;
}
