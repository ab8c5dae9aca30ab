// Formats every number that the app displays. Rounding happens here, half away from zero.
import { Decimal, type Numeric } from './decimal';
import { NO_BREAK_SPACE, type NumberFormat, type Separators } from './numberFormat';

/** Displayed in place of a value that is missing or undefined. */
export const NO_VALUE = '—';

const MINUS_SIGN = '−';
const SCIENTIFIC_MIN_EXPONENT = 15;
const SCIENTIFIC_DECIMALS = 4;

interface Notation {
  minDecimals: number;
  maxDecimals: number;
  /** Adds a plus sign to a positive value. */
  isSigned?: boolean;
  prefix?: string;
  suffix?: string;
}

type SignOption = Pick<Notation, 'isSigned'>;

function groupDigits(digits: string, { grouping, groupSeparator }: Separators): string {
  const boundary = grouping === 'indian' ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  return digits.replace(boundary, groupSeparator);
}

function formatMagnitude(magnitude: Decimal, separators: Separators, minDecimals: number): string {
  if (magnitude.e >= SCIENTIFIC_MIN_EXPONENT) {
    return magnitude.toExponential(SCIENTIFIC_DECIMALS).replace('.', separators.decimalSeparator);
  }
  const [integerDigits = '', fractionDigits = ''] = magnitude.toFixed().split('.');
  const integer = groupDigits(integerDigits, separators);
  const fraction = fractionDigits.padEnd(minDecimals, '0');
  return fraction ? integer + separators.decimalSeparator + fraction : integer;
}

export function formatNumber(
  value: Numeric | null,
  separators: Separators,
  { minDecimals, maxDecimals, isSigned = false, prefix = '', suffix = '' }: Notation,
): string {
  if (value === null) return NO_VALUE;
  const rounded = new Decimal(value).toDecimalPlaces(maxDecimals);
  if (!rounded.isFinite()) return NO_VALUE;
  const text = prefix + formatMagnitude(rounded.abs(), separators, minDecimals) + suffix;
  if (rounded.isZero()) return text;
  if (rounded.isNegative()) return MINUS_SIGN + text;
  return isSigned ? `+${text}` : text;
}

function getCurrencyPrefix({ currencySymbol }: NumberFormat): string {
  // A symbol that ends in a letter or a dot, such as CHF or Rs., would run into the digits.
  const needsSpace = /[\w.,\u00C0-\u04FF]$/.test(currencySymbol);
  return needsSpace ? currencySymbol + NO_BREAK_SPACE : currencySymbol;
}

export function formatMoney(
  value: Numeric | null,
  format: NumberFormat,
  sign?: SignOption,
): string {
  const prefix = getCurrencyPrefix(format);
  return formatNumber(value, format, { minDecimals: 2, maxDecimals: 2, prefix, ...sign });
}

export function formatPrice(
  value: Numeric | null,
  format: NumberFormat,
  { hasSymbol = false } = {},
): string {
  const prefix = hasSymbol ? getCurrencyPrefix(format) : '';
  return formatNumber(value, format, { minDecimals: 2, maxDecimals: 4, prefix });
}

/** `value` is in percent: 2 gives `2.00%`. */
export function formatPercent(
  value: Numeric | null,
  separators: Separators,
  { decimals = 2, isSigned }: SignOption & { decimals?: number } = {},
): string {
  const notation = { minDecimals: decimals, maxDecimals: decimals, suffix: '%', isSigned };
  return formatNumber(value, separators, notation);
}

export function formatRMultiple(value: Numeric | null, separators: Separators): string {
  const notation = { minDecimals: 2, maxDecimals: 2, suffix: 'R', isSigned: true };
  return formatNumber(value, separators, notation);
}

export function formatRatio(value: Numeric | null, separators: Separators): string {
  return formatNumber(value, separators, { minDecimals: 0, maxDecimals: 2, prefix: '1:' });
}

export function formatCount(value: Numeric | null, separators: Separators): string {
  return formatNumber(value, separators, { minDecimals: 0, maxDecimals: 0 });
}

/** Formats a count with a noun that has a regular plural: `1 share`, `1,000 shares`. */
export function formatQuantity(value: Numeric, noun: string, separators: Separators): string {
  const plural = /(s|ch)$/.test(noun) ? `${noun}es` : `${noun}s`;
  return `${formatCount(value, separators)} ${new Decimal(value).eq(1) ? noun : plural}`;
}

/** Formats `value` as field text that `parseNumber` reads back unchanged, for every unit. */
export function formatInput(value: Numeric | null, separators: Separators): string {
  if (value === null) return '';
  // A grouping dot is ambiguous in a price.
  const groupSeparator = separators.groupSeparator === '.' ? '' : separators.groupSeparator;
  return formatNumber(value, { ...separators, groupSeparator }, { minDecimals: 0, maxDecimals: 8 });
}

const COMPACT_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/** Formats to 3 significant digits: `950`, `1.5k`, `12M`, `2e+18`. */
export function formatCompact(value: number, separators: Separators, sign?: SignOption): string {
  const rounded = new Decimal(value).toSignificantDigits(3);
  if (!rounded.isFinite()) return NO_VALUE;
  const thousandsPower = Math.max(0, Math.floor(rounded.e / 3));
  const suffix = COMPACT_SUFFIXES[thousandsPower];
  const exponent = suffix === undefined ? rounded.e : thousandsPower * 3;
  return formatNumber(rounded.div(`1e${exponent}`), separators, {
    minDecimals: 0,
    maxDecimals: 2,
    suffix: suffix ?? `e+${exponent}`,
    ...sign,
  });
}
