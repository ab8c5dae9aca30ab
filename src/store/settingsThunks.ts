// Changes to the settings and to the price provider key.
import { getNextTimestamp } from '../domain/recordSchemas';
import type { Settings } from '../domain/settings';
import type { AppThunk } from './createStore';
import { updateStatus } from './statusSlice';
import { saveChanges } from './storageThunks';

export function updateSettings(
  changes: Partial<Settings>,
  confirmation?: string,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) => {
    const { settings } = getState().records;
    const updatedAt = getNextTimestamp(settings.updatedAt, services.getCurrentTime());
    return dispatch(
      saveChanges({ settings: { ...settings, ...changes, updatedAt } }, confirmation),
    );
  };
}

/** Null removes the key. The key goes to the secret store only, never into an action. */
export function storePriceKey(priceKey: string | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { secretStore } }) => {
    await (priceKey === null ? secretStore.deleteSecret() : secretStore.writeSecret(priceKey));
    dispatch(updateStatus({ hasPriceKey: priceKey !== null }));
  };
}
