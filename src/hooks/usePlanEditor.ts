// Connects a plan's fields and dialogs to the store.
import type { PlanEditor } from '../components/plans/planEditor';
import { getPlanFormat } from '../domain/plans/describeTrade';
import type { TradePlan } from '../domain/plans/tradePlan';
import { changePlan, previewPlanChange } from '../store/planCommandThunks';
import { selectNumberFormat } from '../store/selectors';
import { useAppDispatch, useAppSelector, useToday } from './storeHooks';

export function usePlanEditor(plan: TradePlan): PlanEditor {
  const dispatch = useAppDispatch();
  return {
    plan,
    format: getPlanFormat(plan, useAppSelector(selectNumberFormat)),
    today: useToday(),
    previewCommand: (command) => dispatch(previewPlanChange(plan.id, command)),
    runCommand: (command) => dispatch(changePlan(plan.id, command)),
  };
}
