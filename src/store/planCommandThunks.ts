// Running commands on the latest version of a plan, so that a command undoes no other change.
import { applyPlanCommand, type PlanCommand } from '../domain/plans/planCommand';
import { rejectChange, type PlanResult } from '../domain/plans/planResult';
import type { AppThunk } from './createStore';
import { storePlan } from './planThunks';
import { selectPlan } from './selectors';

export function previewPlanChange(id: string, command: PlanCommand): AppThunk<PlanResult> {
  return (_dispatch, getState, { services }) => {
    const plan = selectPlan(getState(), id);
    if (!plan) return rejectChange('status', 'This plan was deleted.');
    return applyPlanCommand(plan, command, services.getCurrentTime());
  };
}

export function changePlan(id: string, command: PlanCommand): AppThunk<PlanResult> {
  return (dispatch, getState, { services }) => {
    const previous = selectPlan(getState(), id);
    const result = dispatch(previewPlanChange(id, command));
    if (!result.isValid) return result;

    const { plan } = result;
    const wereLevelsMirrored =
      plan.direction !== previous?.direction && (previous?.stop ?? previous?.target);
    dispatch(
      storePlan(plan, wereLevelsMirrored ? 'Stop and target mirrored around the entry' : undefined),
    );
    if (plan.status !== previous?.status) services.playHaptic?.();
    return result;
  };
}
