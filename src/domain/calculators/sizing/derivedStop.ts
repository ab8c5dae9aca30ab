// A stop that a sizer derives from a distance.
import { calculatePriceAtGain, checkStop, type Direction } from '../../direction';
import type { Figure } from '../../figure';
import { Decimal } from '../../numbers/decimal';
import { formatPrice } from '../../numbers/formatNumber';
import type { NumberFormat } from '../../numbers/numberFormat';
import { MAX_INPUT_VALUE } from '../../numbers/parseNumber';

const STOP_DECIMALS = 4;

/** Rounds toward the entry, so that the order never risks more than was sized for. */
export function deriveStop(direction: Direction, entry: Decimal, distance: Decimal): Decimal {
  const rounding = direction === 'long' ? Decimal.ROUND_CEIL : Decimal.ROUND_FLOOR;
  return calculatePriceAtGain(direction, entry, distance.negated()).toDecimalPlaces(
    STOP_DECIMALS,
    rounding,
  );
}

/** Returns the message for a `distance` that gives no usable stop, or undefined. */
export function checkDerivedStop(direction: Direction, entry: Decimal, distance: Decimal) {
  const stop = deriveStop(direction, entry, distance);
  if (checkStop(direction, entry, stop)) return 'Stop must differ from entry.';
  if (stop.lte(0)) return 'This puts the stop at or below 0.';
  return stop.gt(MAX_INPUT_VALUE) ? 'This puts the stop above 1 trillion.' : undefined;
}

export function describeDerivedStop(
  stop: Decimal,
  distance: Decimal,
  format: NumberFormat,
): Figure[] {
  return [
    { label: 'Stop price', text: formatPrice(stop, format, { hasSymbol: true }) },
    { label: 'Stop distance', text: formatPrice(distance, format, { hasSymbol: true }) },
  ];
}
