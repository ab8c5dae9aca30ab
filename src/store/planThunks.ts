// Creating, storing and deleting trade plans.
import { createPlan, duplicatePlan } from '../domain/plans/createPlan';
import type { PlanProposal } from '../domain/plans/planProposal';
import type { TradePlan } from '../domain/plans/tradePlan';
import type { AppThunk } from './createStore';
import { selectPlan } from './selectors';
import { updateStatus } from './statusSlice';
import { saveChanges } from './storageThunks';

export function storePlan(plan: TradePlan, confirmation?: string): AppThunk {
  return (dispatch) => {
    void dispatch(saveChanges({ plans: [plan] }, confirmation));
    dispatch(updateStatus({ planListStatus: plan.status }));
  };
}

/** Returns the id of the new plan. */
export function addPlan(
  proposal: PlanProposal,
  origin: Pick<TradePlan, 'currencySymbol' | 'sourceCalcId'>,
): AppThunk<string> {
  return (dispatch, _getState, { services }) => {
    const plan = createPlan(proposal, {
      ...origin,
      id: services.createId(),
      now: services.getCurrentTime(),
    });
    dispatch(storePlan(plan));
    return plan.id;
  };
}

/** Returns the id of the new plan. */
export function addDuplicatePlan(source: TradePlan): AppThunk<string> {
  return (dispatch, getState, { services }) => {
    // The press that dispatches this thunk also commits edits, which `source` does not have yet.
    const latest = selectPlan(getState(), source.id) ?? source;
    const plan = duplicatePlan(latest, services.createId(), services.getCurrentTime());
    dispatch(storePlan(plan, 'Copied to a new plan'));
    return plan.id;
  };
}

export function deletePlan(id: string): AppThunk {
  return (dispatch) => void dispatch(saveChanges({ removedPlanIds: [id] }, 'Plan deleted'));
}
