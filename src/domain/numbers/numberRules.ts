// The valid range of each kind of numeric input, declared once for forms and stored records.
import type { Decimal } from './decimal';
import type { NumberFormat } from './numberFormat';
import { parseNumber, rejectNumber, type NumberUnit, type ParsedNumber } from './parseNumber';

export interface NumberRule {
  unit: NumberUnit;
  isInRange: (value: Decimal) => boolean;
  rangeMessage: string;
}

const POSITIVE = { isInRange: (value: Decimal) => value.gt(0), rangeMessage: 'Must be above 0.' };
const NON_NEGATIVE = {
  isInRange: (value: Decimal) => value.gte(0),
  rangeMessage: 'Must be 0 or more.',
};

export const POSITIVE_PRICE: NumberRule = { unit: 'price', ...POSITIVE };
export const NON_NEGATIVE_PRICE: NumberRule = { unit: 'price', ...NON_NEGATIVE };
export const POSITIVE_MONEY: NumberRule = { unit: 'money', ...POSITIVE };
export const NON_NEGATIVE_MONEY: NumberRule = { unit: 'money', ...NON_NEGATIVE };
export const POSITIVE_FACTOR: NumberRule = { unit: 'factor', ...POSITIVE };

export const POSITIVE_COUNT: NumberRule = {
  unit: 'count',
  isInRange: (value) => value.isInteger() && value.gte(1),
  rangeMessage: 'Must be a whole number, 1 or more.',
};

export const PERCENTAGE: NumberRule = {
  unit: 'percent',
  isInRange: (value) => value.gte(0) && value.lte(100),
  rangeMessage: 'Must be between 0 and 100.',
};

export function parseWithRule(text: string, rule: NumberRule, format: NumberFormat): ParsedNumber {
  const parsed = parseNumber(text, format, rule.unit);
  const isOutOfRange = parsed.status === 'valid' && !rule.isInRange(parsed.value);
  return isOutOfRange ? rejectNumber(rule.rangeMessage) : parsed;
}

export const REQUIRED_MESSAGE = 'Enter a value.';

/** Parses `text` into the JSON number that a record stores; null if it is blank or invalid. */
export function parseStoredNumber(
  text: string,
  rule: NumberRule,
  format: NumberFormat,
  isOptional = false,
): { value: number | null; error?: string } {
  const parsed = parseWithRule(text, rule, format);
  if (parsed.status === 'valid') return { value: parsed.value.toNumber() };
  if (parsed.status === 'invalid') return { value: null, error: parsed.message };
  return { value: null, error: isOptional ? undefined : REQUIRED_MESSAGE };
}

export function getUnitSuffix({ unit }: NumberRule, { currencySymbol }: NumberFormat): string {
  return { money: currencySymbol, price: currencySymbol, percent: '%', count: '', factor: '' }[
    unit
  ];
}
