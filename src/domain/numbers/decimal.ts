// The exact decimal type for money, prices and share counts.
import DecimalJs from 'decimal.js';

// Inputs have at most 15 significant digits, so 64 keeps every sum and product exact.
// ROUND_HALF_UP rounds ties away from zero.
export const Decimal = DecimalJs.clone({ precision: 64, rounding: DecimalJs.ROUND_HALF_UP });
// eslint-disable-next-line @typescript-eslint/no-redeclare -- the instance type of the constructor above
export type Decimal = DecimalJs;

/** A `number` converts through its shortest decimal form, so a stored input converts exactly. */
export type Numeric = Decimal | number;

export const ZERO = new Decimal(0);

const RatioDecimal = Decimal.clone({ precision: 20 });

/** Divides to 20 digits, which is several times faster, for a ratio that never becomes money. */
export function calculateRatio(dividend: Decimal, divisor: Decimal): Decimal {
  return RatioDecimal.div(dividend, divisor);
}

export function sumDecimals(values: readonly Numeric[]): Decimal {
  return values.reduce<Decimal>((total, value) => total.plus(value), ZERO);
}

/** Returns `percent` % of `amount`. */
export function applyPercent(amount: Decimal, percent: Numeric): Decimal {
  return amount.times(percent).div(100);
}

/** Returns `part` as a percentage of `whole`, which must not be 0. */
export function calculatePercent(part: Decimal, whole: Numeric): Decimal {
  return part.times(100).div(whole);
}
