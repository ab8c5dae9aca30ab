// Exporting trade plans to a spreadsheet.
import { toCalendarDate } from '../domain/calendarDate';
import { compareOldestFirst } from '../domain/plans/planSearch';
import type { TradePlan } from '../domain/plans/tradePlan';
import { serializePlansCsv } from '../persistence/plansCsv';
import type { AppThunk } from './createStore';
import { selectNumberFormat } from './selectors';

/** Exports `plans`, or every plan if it is omitted. */
export function exportPlansCsv(plans?: readonly TradePlan[]): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const sortedPlans = [...(plans ?? getState().records.plans)].sort(compareOldestFirst);
    await services.exportFile({
      name: `stopline-trades-${toCalendarDate(services.getCurrentTime())}.csv`,
      mimeType: 'text/csv',
      text: serializePlansCsv(sortedPlans, selectNumberFormat(getState())),
    });
  };
}
