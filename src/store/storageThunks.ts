// Loading records at launch, storing changes, and following the changes of other tabs.
import { shallowEqual } from 'react-redux';

import type { RecordChanges } from '../persistence/recordCodec';
import { isRecordKey, SETTINGS_KEY } from '../persistence/storageKeys';
import type { AppThunk } from './createStore';
import { resetAllDrafts } from './draftsSlice';
import { applyChanges } from './recordsSlice';
import { showToast, updateStatus } from './statusSlice';

/** Resolves to whether the changes are stored. `confirmation` is shown only if they are. */
export function saveChanges(
  changes: RecordChanges,
  confirmation?: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { repository, services }) => {
    dispatch(applyChanges(changes));
    const isStored = await repository.saveChanges(changes);
    if (isStored && confirmation) dispatch(showToast(confirmation));
    services.requestPersistentStorage?.();
    return isStored;
  };
}

/** Reads the region and the key, which can change while the app is in the background. */
export function refreshDeviceState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { languageTag, decimalSeparator, digitGroupingSeparator } = services.getDeviceLocale();
    const deviceLocale = { languageTag, decimalSeparator, digitGroupingSeparator };
    if (!shallowEqual(deviceLocale, getState().status.deviceLocale))
      dispatch(updateStatus({ deviceLocale }));
    // A key that cannot be decrypted counts as absent, so Settings asks for it again.
    const priceKey = await services.secretStore.readSecret().catch(() => null);
    dispatch(updateStatus({ hasPriceKey: priceKey !== null }));
  };
}

export function hydrateStore(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository, priceCache }) => {
    // Both loads are queued now, so that no write can come between them.
    const settingsLoad = repository.loadRecords([SETTINGS_KEY]);
    const recordsLoad = repository.loadAllRecords();
    const deviceRefresh = dispatch(refreshDeviceState());

    await settingsLoad;
    dispatch(updateStatus({ areSettingsLoaded: true }));
    const storageKeys = await recordsLoad;
    dispatch(updateStatus({ areRecordsLoaded: true }));
    await Promise.all([deviceRefresh, priceCache.removeExpiredQuotes(storageKeys)]);
  };
}

export function retryStorage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const { hasReadFailure, writeFailure } = getState().status;
    if (hasReadFailure) await repository.loadAllRecords();
    if (writeFailure) await dispatch(saveChanges({}, 'All changes stored'));
  };
}

/** Returns a function that ends the subscription. */
export function followOtherTabs(): AppThunk<(() => void) | undefined> {
  return (_dispatch, _getState, { services, repository }) => {
    const changedKeys = new Set<string>();
    const loadChangedRecords = () => {
      void repository.loadRecords([...changedKeys]);
      changedKeys.clear();
    };
    return services.subscribeToStorageChanges?.((key) => {
      if (key === null) return void repository.loadAllRecords();
      if (!isRecordKey(key)) return;
      // A restore in another tab reports thousands of keys, which are read together.
      if (changedKeys.size === 0) setTimeout(loadChangedRecords);
      changedKeys.add(key);
    });
  };
}

/** Rejects if anything could not be removed. */
export function clearAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, repository }) => {
    await repository.clearAllRecords();
    dispatch(resetAllDrafts());
    await services.secretStore.deleteSecret();
    dispatch(updateStatus({ hasPriceKey: false }));
    await services.deleteCachedFiles?.();
    dispatch(showToast('All data cleared'));
  };
}
