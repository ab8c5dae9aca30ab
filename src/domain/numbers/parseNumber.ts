// Parses a number as people type it. Ambiguous text gives a message, never a guess.
import { Decimal } from './decimal';
import { normalizeText } from './normalizeText';
import type { NumberFormat } from './numberFormat';

export type NumberUnit = 'money' | 'price' | 'percent' | 'count' | 'factor';

export type ParsedNumber =
  | { status: 'blank' }
  | { status: 'valid'; value: Decimal }
  | { status: 'invalid'; message: string };

export const MAX_INPUT_VALUE = 1e12;
const MAX_SIGNIFICANT_DIGITS = 15;
const MAX_DECIMALS = 8;
const MAX_TEXT_LENGTH = 64;

const CURRENCY_SIGN = /(?:US|CA|AU|NZ|HK|[ACRS])?\$|[£¥฿\u20A0-\u20C0\uFFE1\uFFE5\uFFE6]/;
const GENERIC_CURRENCY_SIGN = '¤';
const AFFIXED_NUMBER = /^([+-]?) ?(?:¤ ?)?([+-]?)([\d.,\u066B ]*?) ?[¤%]?$/;
const GROUPED_INTEGER = /^(?:[1-9]\d{0,2}(?: \d{3})+|[1-9]\d?(?: \d{2})+ \d{3})$/;
const ONE_SEPARATOR_THREE_DIGITS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

export function rejectNumber(message: string): ParsedNumber {
  return { status: 'invalid', message };
}

function checkLimits(value: Decimal): ParsedNumber {
  if (value.gt(MAX_INPUT_VALUE)) return rejectNumber('Too large: the limit is 1 trillion.');
  if (value.decimalPlaces() > MAX_DECIMALS) {
    return rejectNumber(`Use at most ${MAX_DECIMALS} decimals.`);
  }
  if (value.precision() > MAX_SIGNIFICANT_DIGITS) {
    return rejectNumber(`Use at most ${MAX_SIGNIFICANT_DIGITS} significant digits.`);
  }
  return { status: 'valid', value };
}

/** Parses text such as `1,250`, whose separator can be either a decimal or a group separator. */
function parseByLocale(match: RegExpExecArray, format: NumberFormat, unit: NumberUnit) {
  const [, head = '', separator, tail = ''] = match;
  const asFraction = new Decimal(`${head}.${tail}`);
  if (separator === format.decimalSeparator) return checkLimits(asFraction);

  // Brokers quote prices and rates with a decimal dot in every country.
  const mayBeQuote = separator === '.' && unit !== 'money' && unit !== 'count';
  if (separator === format.groupSeparator && !mayBeQuote) {
    return checkLimits(new Decimal(head + tail));
  }
  const fractionText = asFraction.toFixed().replace('.', format.decimalSeparator);
  return rejectNumber(`This can be read two ways. Type ${head + tail} or ${fractionText}`);
}

function parseMagnitude(digits: string, format: NumberFormat, unit: NumberUnit): ParsedNumber {
  const localeDependentMatch = ONE_SEPARATOR_THREE_DIGITS.exec(digits);
  if (localeDependentMatch) return parseByLocale(localeDependentMatch, format, unit);

  // The last separator is the decimal separator unless it repeats.
  const lastSeparator = digits.match(/[.,\u066B]/g)?.pop();
  const parts = lastSeparator ? digits.split(lastSeparator) : [];
  const [integer = '', fraction = ''] = parts.length === 2 ? parts : [digits];

  const groupSeparatorCount = new Set(integer.match(/\D/g)).size;
  const isIntegerValid =
    groupSeparatorCount === 0 ||
    (groupSeparatorCount === 1 && GROUPED_INTEGER.test(integer.replace(/[.,]/g, ' ')));
  if (!isIntegerValid || /\D/.test(fraction)) {
    return rejectNumber('A separator is out of place. Check the dots, commas and spaces.');
  }
  return checkLimits(new Decimal(`0${integer.replace(/\D/g, '')}.${fraction}0`));
}

function describeSyntaxError(text: string): string {
  if (/\de[+-]?\d/i.test(text)) return 'Write the number in full, without an exponent.';
  if (/[a-z]/i.test(text)) return 'Enter a number without letters.';
  return 'Enter a number without other symbols.';
}

function replaceCurrencySign(text: string, currencySymbol: string): string {
  const symbol = normalizeText(currencySymbol);
  const pattern = CURRENCY_SIGN.test(text) || !symbol ? CURRENCY_SIGN : symbol;
  return text.replace(pattern, GENERIC_CURRENCY_SIGN);
}

export function parseNumber(input: string, format: NumberFormat, unit: NumberUnit): ParsedNumber {
  const trimmedInput = input.trim();
  if (trimmedInput === '') return { status: 'blank' };
  if (trimmedInput.length > MAX_TEXT_LENGTH) return rejectNumber('Too long to be a number.');

  const text = replaceCurrencySign(normalizeText(trimmedInput), format.currencySymbol);
  const match = AFFIXED_NUMBER.exec(text);
  if (!match) return rejectNumber(describeSyntaxError(text));

  const [, outerSign = '', innerSign = '', digits = ''] = match;
  const sign = outerSign + innerSign;
  if (sign.length > 1 || !/\d/.test(digits)) return rejectNumber('Enter a number.');
  // A stop price typed as 2% must not become 2.00.
  if (unit !== 'percent' && text.endsWith('%')) {
    return rejectNumber('Enter a number here, not a percentage.');
  }
  if (unit === 'percent' && text.includes(GENERIC_CURRENCY_SIGN)) {
    return rejectNumber('Enter a percentage here, not an amount.');
  }

  const magnitude = parseMagnitude(digits.trim(), format, unit);
  const isNegative = sign === '-' && magnitude.status === 'valid' && !magnitude.value.isZero();
  return isNegative ? { status: 'valid', value: magnitude.value.negated() } : magnitude;
}
