// Parses a calculator's draft, checks it, and calculates its outcome if it is valid.
import type { Figure } from '../figure';
import { Decimal } from '../numbers/decimal';
import { formatInput, NO_VALUE } from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/numberFormat';
import { parseWithRule } from '../numbers/numberRules';
import { MAX_INPUT_VALUE, parseNumber } from '../numbers/parseNumber';
import { countProposedShares } from '../plans/planProposal';
import { checkTextLength } from '../recordSchemas';
import { normalizeTicker } from '../ticker';
import type { CalculatorContext, CalculatorDefinition, Outcome } from './definition';
import {
  getDraftRecord,
  type DraftValue,
  type DraftValues,
  type Field,
  type Fields,
  type Inputs,
  type NumberField,
  type TradingRecord,
} from './fields';

export interface FieldState {
  key: string;
  field: Field;
  /** What a text input displays. */
  text: string;
  value: Decimal | string | number | TradingRecord | null;
  error?: string;
}

export interface Evaluation {
  fieldStates: FieldState[];
  /** Null until every required field is filled and no field has an error. */
  outcome: Outcome | null;
  /** The outcome's results, or placeholders. */
  results: Figure[];
}

function isSameFormat(left: NumberFormat, right: NumberFormat): boolean {
  return (
    left.decimalSeparator === right.decimalSeparator &&
    left.groupSeparator === right.groupSeparator &&
    left.currencySymbol === right.currencySymbol
  );
}

function getNumberText(field: NumberField, draftValue: DraftValue, format: NumberFormat): string {
  if (typeof draftValue === 'number') return formatInput(draftValue, format);
  if (typeof draftValue !== 'object' || draftValue === null) return '';
  if ('fetchedValue' in draftValue) return formatInput(draftValue.fetchedValue, format);
  if (!('text' in draftValue)) return '';
  if (isSameFormat(draftValue.format, format)) return draftValue.text;

  const parsed = parseNumber(draftValue.text, draftValue.format, field.rule.unit);
  return parsed.status === 'valid' ? formatInput(parsed.value, format) : draftValue.text;
}

function getRowCount(fields: Fields, draft: DraftValues): number {
  const { rowCount: field } = fields;
  if (field?.kind !== 'row-count') return 0;
  const rowCount = typeof draft.rowCount === 'number' ? draft.rowCount : field.min;
  return Math.min(field.max, Math.max(field.min, rowCount));
}

/** Returns the state of every field that is on the form, without cross-field checks. */
function resolveFields(
  fields: Fields,
  draft: DraftValues,
  { format, settings }: CalculatorContext,
) {
  const rowCount = getRowCount(fields, draft);

  function resolveNumber(key: string, field: NumberField) {
    const draftValue =
      draft[key] === undefined ? field.getPrefill?.(settings, getNumber) : draft[key];
    const text = getNumberText(field, draftValue, format);
    const parsed = parseWithRule(text, field.rule, format);
    return {
      text,
      value: parsed.status === 'valid' ? parsed.value : null,
      error: parsed.status === 'invalid' ? parsed.message : undefined,
    };
  }

  function getNumber(key: string): Decimal | null {
    const field = fields[key];
    return field?.kind === 'number' ? resolveNumber(key, field).value : null;
  }

  function resolveField(key: string, field: Field): Omit<FieldState, 'key' | 'field'> {
    const draftValue = draft[key];
    switch (field.kind) {
      case 'number':
        return resolveNumber(key, field);
      case 'choice': {
        const option = field.options.find(({ value }) => value === draftValue);
        return { text: '', value: option?.value ?? field.defaultValue };
      }
      case 'ticker': {
        const text = typeof draftValue === 'string' ? draftValue : '';
        const ticker = normalizeTicker(text);
        return { text, value: ticker, error: checkTextLength(ticker, 'ticker') };
      }
      case 'record':
        return { text: '', value: getDraftRecord(draftValue) };
      case 'row-count':
        return { text: '', value: rowCount };
    }
  }

  return Object.entries(fields)
    .filter(([, field]) => field.kind !== 'number' || (field.rowIndex ?? -1) < rowCount)
    .map(([key, field]): FieldState => ({ key, field, ...resolveField(key, field) }));
}

function isUnfinished({ field, value, error }: FieldState): boolean {
  return error !== undefined || (field.kind === 'number' && !field.isOptional && value === null);
}

function rejectOversizedProposal(outcome: Outcome | null): Outcome | null {
  if (!outcome?.proposal || countProposedShares(outcome.proposal) <= MAX_INPUT_VALUE)
    return outcome;
  const warnings = [...(outcome.warnings ?? []), 'A trade plan holds at most 1 trillion shares.'];
  return { ...outcome, warnings, proposal: undefined };
}

export function evaluateCalculator(
  definition: CalculatorDefinition,
  draft: DraftValues,
  context: CalculatorContext,
): Evaluation {
  const parsedStates = resolveFields(definition.fields, draft, context);
  const inputs: Inputs<Fields> = Object.fromEntries(
    parsedStates.map(({ key, value }) => [key, value]),
  );
  const crossFieldErrors = definition.check?.(inputs) ?? {};
  const fieldStates = parsedStates.map((state) => ({
    ...state,
    error: state.error ?? (crossFieldErrors[state.key] || undefined),
  }));

  const outcome = fieldStates.some(isUnfinished)
    ? null
    : rejectOversizedProposal(definition.calculate(inputs, context));
  const results =
    outcome?.results ?? definition.resultLabels.map((label) => ({ label, text: NO_VALUE }));
  return { fieldStates, outcome, results };
}

export function getFieldState({ fieldStates }: Evaluation, key: string): FieldState | undefined {
  return fieldStates.find((state) => state.key === key);
}

/** Returns the value of the number field `key`, or null if it is absent, blank or invalid. */
export function getFieldNumber(evaluation: Evaluation, key: string): Decimal | null {
  const value = getFieldState(evaluation, key)?.value;
  return Decimal.isDecimal(value) ? value : null;
}
