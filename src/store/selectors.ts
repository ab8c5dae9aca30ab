// Values derived from the store.
import { createSelector } from '@reduxjs/toolkit';

import { getCalculatorSettings } from '../domain/calculators/savedInputs';
import { compareStrings } from '../domain/collections';
import { getSeparators, type NumberFormat } from '../domain/numbers/numberFormat';
import { calculateExposures } from '../domain/plans/exposure';
import { compareOldestFirst, listSetups } from '../domain/plans/planSearch';
import { isClosedPlan, type PlanStatus } from '../domain/plans/tradePlan';
import type { RootState } from './createStore';

export const selectSettings = (state: RootState) => state.records.settings;
export const selectAreRecordsLoaded = (state: RootState) => state.status.areRecordsLoaded;
const selectPlans = (state: RootState) => state.records.plans;
const selectCurrencySymbol = (state: RootState) => selectSettings(state).currencySymbol;

export const selectNumberFormat = createSelector(
  [
    (state: RootState) => selectSettings(state).locale,
    (state: RootState) => state.status.deviceLocale,
    selectCurrencySymbol,
  ],
  (locale, deviceLocale, currencySymbol): NumberFormat => ({
    ...getSeparators(locale ?? 'system', deviceLocale),
    currencySymbol,
  }),
);

export const selectCalculatorSettings = createSelector([selectSettings], getCalculatorSettings);

export function selectCalculation(state: RootState, id: string | null | undefined) {
  return id ? state.records.calculations.find((calculation) => calculation.id === id) : undefined;
}

export const selectCalculationsNewestFirst = createSelector(
  [(state: RootState) => state.records.calculations],
  (calculations) =>
    [...calculations].sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
);

export const selectPlan = createSelector(
  [selectPlans, (_state: RootState, id: string) => id],
  // A changed plan moves to the end, so the plan being edited is found first.
  (plans, id) => plans.findLast((plan) => plan.id === id),
);

export const selectPlansByStatus = createSelector([selectPlans], (plans) => ({
  planned: plans.filter((plan) => plan.status === 'planned'),
  open: plans.filter((plan) => plan.status === 'open'),
  closed: plans.filter(isClosedPlan),
}));

const selectPlansWithStatus = (state: RootState, status: PlanStatus) =>
  selectPlansByStatus(state)[status];

const selectPlansOldestFirst = createSelector([selectPlansWithStatus], (plans) =>
  [...plans].sort(compareOldestFirst),
);

export const selectPlansNewestFirst = createSelector([selectPlansOldestFirst], (plans) =>
  [...plans].reverse(),
);

export const selectClosedPlansOldestFirst = createSelector(
  [(state: RootState) => selectPlansOldestFirst(state, 'closed')],
  (plans) => plans.filter(isClosedPlan),
);

export const selectExposures = createSelector(
  [selectPlansWithStatus, selectCurrencySymbol],
  calculateExposures,
);

export const selectSetups = createSelector([selectPlans], listSetups);
