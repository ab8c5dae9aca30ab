// The side of a trade, and the price rules that depend on it.
import { Decimal, type Numeric } from './numbers/decimal';

export const DIRECTIONS = ['long', 'short'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const DIRECTION_LABELS: Record<Direction, string> = { long: 'Long', short: 'Short' };

export const DIRECTION_OPTIONS = DIRECTIONS.map((value) => ({
  value,
  label: DIRECTION_LABELS[value],
}));

/** Returns the gain per share from `entry` to `price`; a loss is negative. */
export function calculateGain(direction: Direction, entry: Numeric, price: Numeric): Decimal {
  return direction === 'long' ? Decimal.sub(price, entry) : Decimal.sub(entry, price);
}

/** Returns the price at which a trade from `entry` gains `gain` per share. */
export function calculatePriceAtGain(direction: Direction, entry: Numeric, gain: Numeric): Decimal {
  return direction === 'long' ? Decimal.add(entry, gain) : Decimal.sub(entry, gain);
}

/** Returns the message for a `stop` that is not on the losing side of `entry`, or undefined. */
export function checkStop(direction: Direction, entry: Numeric, stop: Numeric) {
  const gain = calculateGain(direction, entry, stop);
  if (gain.isZero()) return 'Stop must differ from entry.';
  if (gain.lt(0)) return undefined;
  return `Stop must be ${direction === 'long' ? 'below' : 'above'} entry for a ${direction}.`;
}

/** Returns the message for a `target` that is not on the winning side of `entry`, or undefined. */
export function checkTarget(direction: Direction, entry: Numeric, target: Numeric) {
  if (calculateGain(direction, entry, target).gt(0)) return undefined;
  return `Target must be ${direction === 'long' ? 'above' : 'below'} entry for a ${direction}.`;
}
