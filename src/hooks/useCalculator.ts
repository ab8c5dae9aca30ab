// Connects a calculator to its draft and settings, and evaluates it.
import { useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Calculator } from '../domain/calculators/calculatorList';
import type { CalculatorContext } from '../domain/calculators/definition';
import { evaluateCalculator } from '../domain/calculators/evaluate';
import {
  getDraftRecord,
  type CalculatorSettings,
  type DraftValues,
} from '../domain/calculators/fields';
import {
  haveUsedSettingsChanged,
  readSavedDraft,
  readSavedSettings,
} from '../domain/calculators/savedInputs';
import { ZERO } from '../domain/numbers/decimal';
import type { SavedCalculation } from '../domain/savedCalculation';
import { editDraft, resetDraft, selectDraft } from '../store/draftsSlice';
import {
  selectCalculation,
  selectCalculatorSettings,
  selectExposures,
  selectNumberFormat,
  selectSettings,
} from '../store/selectors';
import { useAppDispatch, useAppSelector, useFocusedSelector } from './storeHooks';

function useCalculatorContext(settings: CalculatorSettings): CalculatorContext {
  const currentFormat = useAppSelector(selectNumberFormat);
  const maxOpenRiskPct = useAppSelector((state) => selectSettings(state).maxOpenRiskPct);
  const exposures = useFocusedSelector((state) =>
    maxOpenRiskPct === null ? null : selectExposures(state, 'open'),
  );

  return useMemo(() => {
    const tradeCurrency = settings.currencySymbol || currentFormat.currencySymbol;
    const openRisk =
      exposures?.find(({ currencySymbol }) => currencySymbol === tradeCurrency)?.risk ?? ZERO;
    return {
      settings,
      format: { ...currentFormat, currencySymbol: settings.currencySymbol },
      riskLimit: maxOpenRiskPct === null ? null : { maxOpenRiskPct, openRisk },
    };
  }, [settings, currentFormat, maxOpenRiskPct, exposures]);
}

/** A `reopened` calculation has a draft and settings of its own, and leaves the live draft alone. */
export function useCalculator(calculator: Calculator, reopened: SavedCalculation | undefined) {
  const dispatch = useAppDispatch();
  const currentSettings = useAppSelector(selectCalculatorSettings);
  const liveDraft = useAppSelector((state) => selectDraft(state, calculator.id), shallowEqual);
  const [savedDraft, setSavedDraft] = useState(
    () => reopened && readSavedDraft(calculator, reopened.inputs),
  );
  const [savedSettings, setSavedSettings] = useState(
    () => reopened && readSavedSettings(reopened.inputs),
  );

  const [savedId, setSavedId] = useState(reopened?.id);
  const saved = useAppSelector((state) => selectCalculation(state, savedId));
  const [resetCount, setResetCount] = useState(0);

  const isReopened = savedDraft !== undefined;
  const draft = savedDraft ?? liveDraft;
  const baseSettings = savedSettings ?? currentSettings;
  const recordCurrency = getDraftRecord(draft.record)?.currencySymbol;
  const settings = useMemo(
    () => (recordCurrency ? { ...baseSettings, currencySymbol: recordCurrency } : baseSettings),
    [baseSettings, recordCurrency],
  );
  const context = useCalculatorContext(settings);
  const evaluation = useMemo(
    () => evaluateCalculator(calculator, draft, context),
    [calculator, draft, context],
  );

  const editValues = useCallback(
    (values: DraftValues) => {
      if (isReopened) setSavedDraft((previous) => ({ ...previous, ...values }));
      else dispatch(editDraft({ calculatorId: calculator.id, values }));
    },
    [dispatch, calculator, isReopened],
  );

  const applyCurrentSettings = useCallback(() => setSavedSettings(undefined), []);

  const resetValues = useCallback(() => {
    applyCurrentSettings();
    setSavedId(undefined);
    setResetCount((count) => count + 1);
    if (isReopened) setSavedDraft({});
    else dispatch(resetDraft(calculator.id));
  }, [dispatch, calculator, isReopened, applyCurrentSettings]);

  const hasOutdatedSettings =
    savedSettings !== undefined &&
    haveUsedSettingsChanged(calculator, savedSettings, currentSettings);
  return {
    calculator,
    draft,
    context,
    evaluation,
    isReopened,
    /** The calculation that Save offers to update. */
    saved,
    hasOutdatedSettings,
    resetCount,
    setSavedId,
    editValues,
    resetValues,
    applyCurrentSettings,
  };
}

export type CalculatorState = ReturnType<typeof useCalculator>;
