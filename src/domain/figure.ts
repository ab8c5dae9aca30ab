// Formatted values and messages, as the domain hands them to a screen.
import { Decimal, type Numeric } from './numbers/decimal';
import { formatMoney, formatPercent, formatRMultiple } from './numbers/formatNumber';
import type { NumberFormat } from './numbers/numberFormat';

export type Tone = 'gain' | 'loss' | 'caution';

export interface Figure {
  label: string;
  text: string;
  tone?: Tone;
  /** One line that explains the value. */
  detail?: string;
  /** Gets headline type even when it is not the first of its list. */
  isHeadline?: boolean;
}

export function getSignTone(value: Numeric | null): Tone | undefined {
  if (value === null || Decimal.sign(value) === 0) return undefined;
  return Decimal.sign(value) > 0 ? 'gain' : 'loss';
}

export function describeProfit(label: string, value: Numeric | null, format: NumberFormat): Figure {
  return { label, text: formatMoney(value, format, { isSigned: true }), tone: getSignTone(value) };
}

export function describeReturn(label: string, percent: Numeric, format: NumberFormat): Figure {
  const text = formatPercent(percent, format, { isSigned: true });
  return { label, text, tone: getSignTone(percent) };
}

export function describeRMultiple(
  label: string,
  value: Numeric | null,
  format: NumberFormat,
): Figure {
  return { label, text: formatRMultiple(value, format), tone: getSignTone(value) };
}
