// The only way to change a plan. It enforces the status rules for every screen.
import type { Direction } from '../direction';
import { checkTextLength, getNextTimestamp } from '../recordSchemas';
import { normalizeTicker } from '../ticker';
import { rollCall, setCallTerms, undoRoll, type CallTerms } from './callEdits';
import { correctInitialStop, setDirection, setEntry, setStop, setTarget } from './levelEdits';
import { updateDerivedAmounts } from './planAmounts';
import { acceptUnless, rejectChange, type PlanResult } from './planResult';
import {
  closeTrade,
  exitPartially,
  markOpen,
  setOpenDate,
  setShares,
  undoExit,
  type ExitOrder,
} from './positionEdits';
import { isOpenPlan, type OpenPlan, type TradePlan } from './tradePlan';

type OpenPlanCommand =
  | { type: 'correctInitialStop'; initialStop: number }
  | { type: 'setOpenDate'; date: string }
  | { type: 'exitPartially'; shares: number; order: ExitOrder }
  | { type: 'undoExit'; exitIndex: number }
  | { type: 'rollCall'; buybackPrice: number; terms: CallTerms }
  | { type: 'undoRoll' }
  | { type: 'closeTrade'; order: ExitOrder; fees: number };

export type PlanCommand =
  | { type: 'setNotes'; notes: string }
  | { type: 'setTicker'; ticker: string }
  | { type: 'setSetup'; setup: string }
  | { type: 'setDirection'; direction: Direction }
  | { type: 'setEntry'; entry: number; newStop?: number }
  | { type: 'setStop'; stop: number | null }
  | { type: 'setTarget'; target: number | null }
  | { type: 'setShares'; shares: number }
  | { type: 'setCallTerms'; terms: Partial<CallTerms> }
  | { type: 'markOpen' }
  | OpenPlanCommand;

function setText(plan: TradePlan, field: 'notes' | 'ticker' | 'setup', text: string): PlanResult {
  return acceptUnless({ [field]: checkTextLength(text, field) }, { ...plan, [field]: text });
}

function runOpenPlanCommand(plan: OpenPlan, command: OpenPlanCommand, now: Date): PlanResult {
  switch (command.type) {
    case 'correctInitialStop':
      return correctInitialStop(plan, command.initialStop);
    case 'setOpenDate':
      return setOpenDate(plan, command.date, now);
    case 'exitPartially':
      return exitPartially(plan, command.shares, command.order, now);
    case 'undoExit':
      return undoExit(plan, command.exitIndex);
    case 'rollCall':
      return rollCall(plan, command.buybackPrice, command.terms);
    case 'undoRoll':
      return undoRoll(plan);
    case 'closeTrade':
      return closeTrade(plan, command.order, command.fees, now);
  }
}

function runCommand(plan: TradePlan, command: PlanCommand, now: Date): PlanResult {
  if (command.type === 'setNotes') return setText(plan, 'notes', command.notes);
  if (plan.status === 'closed') {
    return rejectChange('status', 'This trade is closed. Only its notes can change.');
  }
  switch (command.type) {
    case 'setTicker':
      return setText(plan, 'ticker', normalizeTicker(command.ticker));
    case 'setSetup':
      return setText(plan, 'setup', command.setup.trim());
    case 'setDirection':
      return setDirection(plan, command.direction);
    case 'setEntry':
      return setEntry(plan, command.entry, command.newStop);
    case 'setStop':
      return setStop(plan, command.stop);
    case 'setTarget':
      return setTarget(plan, command.target);
    case 'setShares':
      return setShares(plan, command.shares);
    case 'setCallTerms':
      return setCallTerms(plan, command.terms);
    case 'markOpen':
      return markOpen(plan, now);
    default:
      return isOpenPlan(plan)
        ? runOpenPlanCommand(plan, command, now)
        : rejectChange('status', 'Mark the plan open first.');
  }
}

export function applyPlanCommand(plan: TradePlan, command: PlanCommand, now: Date): PlanResult {
  const result = runCommand(plan, command, now);
  if (!result.isValid) return result;
  const updatedAt = getNextTimestamp(plan.updatedAt, now);
  return { isValid: true, plan: updateDerivedAmounts({ ...result.plan, updatedAt }) };
}
