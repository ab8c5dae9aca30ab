// Saving, updating and deleting saved calculations.
import { getNextTimestamp } from '../domain/recordSchemas';
import type { SavedCalculation } from '../domain/savedCalculation';
import type { AppThunk } from './createStore';
import { selectCalculation } from './selectors';
import { saveChanges } from './storageThunks';

type CalculationContent = Pick<SavedCalculation, 'name' | 'calculator' | 'inputs' | 'headline'>;

/** Updates the calculation `existingId` if it exists, and otherwise adds one. Returns its id. */
export function saveCalculation(
  content: CalculationContent,
  existingId?: string,
): AppThunk<string> {
  return (dispatch, getState, { services }) => {
    const now = services.getCurrentTime();
    const existing = selectCalculation(getState(), existingId);
    const calculation: SavedCalculation = existing
      ? { ...existing, ...content, updatedAt: getNextTimestamp(existing.updatedAt, now) }
      : {
          id: services.createId(),
          ...content,
          createdAt: now.toISOString(),
          updatedAt: now.toISOString(),
        };
    const confirmation = existing ? 'Calculation updated' : 'Calculation saved';
    void dispatch(saveChanges({ calculations: [calculation] }, confirmation));
    services.playHaptic?.();
    return calculation.id;
  };
}

export function renameCalculation(id: string, name: string): AppThunk {
  return (dispatch, getState) => {
    const calculation = selectCalculation(getState(), id);
    if (calculation) dispatch(saveCalculation({ ...calculation, name }, id));
  };
}

/** Plans made from the calculation remain, without their link to it. */
export function deleteCalculation(id: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const now = services.getCurrentTime();
    const plans = getState()
      .records.plans.filter((plan) => plan.sourceCalcId === id)
      .map((plan) => ({
        ...plan,
        sourceCalcId: null,
        updatedAt: getNextTimestamp(plan.updatedAt, now),
      }));
    void dispatch(saveChanges({ plans, removedCalculationIds: [id] }, 'Calculation deleted'));
  };
}
