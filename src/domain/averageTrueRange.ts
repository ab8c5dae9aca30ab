// Wilder's Average True Range: the smoothed size of a day's move, gaps included.
import { Decimal, sumDecimals } from './numbers/decimal';

export interface PriceBar {
  high: Decimal;
  low: Decimal;
  close: Decimal;
}

const ATR_PERIOD = 14;

function calculateTrueRange({ high, low }: PriceBar, previousBar: PriceBar | undefined): Decimal {
  if (!previousBar) return high.minus(low);
  return Decimal.max(high, previousBar.close).minus(Decimal.min(low, previousBar.close));
}

/** `bars` must be oldest first. Returns null for fewer than 14 bars. */
export function calculateAtr(bars: readonly PriceBar[]): Decimal | null {
  if (bars.length < ATR_PERIOD) return null;
  const trueRanges = bars.map((bar, index) => calculateTrueRange(bar, bars[index - 1]));
  const seed = sumDecimals(trueRanges.slice(0, ATR_PERIOD)).div(ATR_PERIOD);
  return trueRanges.slice(ATR_PERIOD).reduce(
    (atr, trueRange) =>
      atr
        .times(ATR_PERIOD - 1)
        .plus(trueRange)
        .div(ATR_PERIOD),
    seed,
  );
}
