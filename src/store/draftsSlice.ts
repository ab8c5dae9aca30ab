// What is typed into each calculator. Drafts last until the app is closed.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { findCalculator, type CalculatorId } from '../domain/calculators/calculatorList';
import type { DraftValues } from '../domain/calculators/fields';

/** The position sizers share these fields, so a trade carries from one sizer to the next. */
const SHARED_TRADE_KEYS = ['ticker', 'direction', 'entry', 'stop', 'target', 'accountSize'];

interface DraftsState {
  sharedTrade: DraftValues;
  byCalculator: Partial<Record<CalculatorId, DraftValues>>;
}

const initialState: DraftsState = { sharedTrade: {}, byCalculator: {} };

function isSizer(calculatorId: CalculatorId): boolean {
  return findCalculator(calculatorId)?.group === 'Position Sizing';
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    editDraft(
      state,
      { payload }: PayloadAction<{ calculatorId: CalculatorId; values: DraftValues }>,
    ) {
      const ownValues = (state.byCalculator[payload.calculatorId] ??= {});
      for (const [key, value] of Object.entries(payload.values)) {
        const isShared = isSizer(payload.calculatorId) && SHARED_TRADE_KEYS.includes(key);
        (isShared ? state.sharedTrade : ownValues)[key] = value;
      }
    },
    resetDraft(state, { payload: calculatorId }: PayloadAction<CalculatorId>) {
      state.byCalculator[calculatorId] = {};
      if (isSizer(calculatorId)) state.sharedTrade = {};
    },
    resetAllDrafts: () => initialState,
  },
  selectors: {
    selectDraft: (state, calculatorId: CalculatorId): DraftValues => ({
      ...(isSizer(calculatorId) ? state.sharedTrade : {}),
      ...state.byCalculator[calculatorId],
    }),
  },
});

export const { editDraft, resetDraft, resetAllDrafts } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
