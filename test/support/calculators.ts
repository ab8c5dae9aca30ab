import { findCalculator } from '../../src/domain/calculators/calculatorList';
import { evaluateCalculator } from '../../src/domain/calculators/evaluate';
import {
  evaluateSavedInputs,
  getCalculatorSettings,
} from '../../src/domain/calculators/savedInputs';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createNumberFormat } from './numberFormats';

export function createContext({ settings = {}, riskLimit = null, locale = 'en-US' } = {}) {
  return {
    format: createNumberFormat(locale),
    settings: getCalculatorSettings({ ...DEFAULT_SETTINGS, ...settings }),
    riskLimit,
  };
}

/** Evaluates a calculator. A string in a number field is parsed as typed text. */
export function runCalculator(calculatorId, values, options?) {
  const calculator = findCalculator(calculatorId);
  const context = createContext(options);
  const draft = Object.fromEntries(
    Object.entries(values).map(([key, value]) => {
      const isTyped = calculator.fields[key].kind === 'number' && typeof value === 'string';
      return [key, isTyped ? { text: value, format: context.format } : value];
    }),
  );
  const evaluation = evaluateCalculator(calculator, draft, context);
  const invalidFields = evaluation.fieldStates.filter(({ error }) => error);
  return {
    ...evaluation.outcome,
    evaluation,
    results: Object.fromEntries(evaluation.results.map(({ label, text }) => [label, text])),
    errors: Object.fromEntries(invalidFields.map(({ key, error }) => [key, error])),
  };
}

/** Evaluates a saved calculation as reopening it does. */
export function reopenCalculation({ calculator, inputs }) {
  return evaluateSavedInputs(findCalculator(calculator), inputs, createNumberFormat());
}
