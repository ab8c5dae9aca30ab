// Exports plans as CSV, and keeps the message of a failure.
import type { TradePlan } from '../domain/plans/tradePlan';
import { exportPlansCsv } from '../store/csvThunks';
import { useAppDispatch } from './storeHooks';
import { useAsyncAction } from './useAsyncAction';

export function useCsvExport() {
  const dispatch = useAppDispatch();
  const { runAction, errorMessage } = useAsyncAction();
  const exportPlans = (plans?: TradePlan[]) =>
    runAction(
      () => dispatch(exportPlansCsv(plans)),
      () => 'The CSV file could not be made. Free some space on this device and try again.',
    );
  return { exportPlans, errorMessage };
}
