// State about the running app that is not stored.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceLocale } from '../domain/numbers/numberFormat';
import type { PlanStatus } from '../domain/plans/tradePlan';
import type { StorageStatus } from '../persistence/repository';

interface StatusState extends StorageStatus {
  /** Settings load first, so that a calculator never waits for thousands of plans. */
  areSettingsLoaded: boolean;
  areRecordsLoaded: boolean;
  hasPriceKey: boolean;
  isSearchOpen: boolean;
  deviceLocale: DeviceLocale;
  /** The tab of the plan list. It follows the last plan that changed status. */
  planListStatus: PlanStatus;
  toast: { message: string } | null;
}

const initialState: StatusState = {
  areSettingsLoaded: false,
  areRecordsLoaded: false,
  hasReadFailure: false,
  writeFailure: null,
  hasPriceKey: false,
  isSearchOpen: false,
  deviceLocale: { languageTag: 'en', decimalSeparator: null, digitGroupingSeparator: null },
  planListStatus: 'planned',
  toast: null,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    updateStatus(state, { payload }: PayloadAction<Partial<StatusState>>) {
      Object.assign(state, payload);
    },
    showToast(state, { payload: message }: PayloadAction<string>) {
      state.toast = { message };
    },
  },
});

export const { updateStatus, showToast } = statusSlice.actions;
