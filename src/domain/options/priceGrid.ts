// The stock prices and dates at which the payoff chart and table value a position.
import { Decimal } from '../numbers/decimal';
import type { CallPosition } from './callPosition';

const TABLE_ROW_COUNT = 10;

/** Returns a range that contains every marked price, with a margin that shows the slopes. */
export function getPriceRange(position: CallPosition): [number, number] {
  const { strike, breakEven, stockPrice, target } = position;
  const prices = [strike, breakEven, stockPrice ?? strike, target ?? strike];
  const [lowest, highest] = [Math.min(...prices), Math.max(...prices)];
  const margin = Math.max((highest - lowest) * 0.35, highest * 0.06);
  return [Math.max(0, lowest - margin), highest + margin];
}

/** Returns the smallest step of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function roundStepUp(minStep: number): Decimal {
  const magnitude = Decimal.pow(10, Math.floor(Math.log10(minStep)));
  return magnitude.times([1, 2, 5].find((factor) => magnitude.times(factor).gte(minStep)) ?? 10);
}

/** Returns at most `maxIntervalCount` + 1 round prices across the range, ascending. */
export function listRoundPrices(position: CallPosition, maxIntervalCount = TABLE_ROW_COUNT) {
  const [lowest, highest] = getPriceRange(position);
  const step = roundStepUp((highest - lowest) / maxIntervalCount);
  const prices: number[] = [];
  const firstPrice = new Decimal(lowest).toNearest(step, Decimal.ROUND_UP);
  for (let price = firstPrice; price.lte(highest); price = price.plus(step)) {
    prices.push(price.toNumber());
  }
  return prices;
}

/** Returns up to `columnCount` evenly spaced day offsets from today to expiry. */
export function listDayOffsets(daysToExpiry: number, columnCount: number): number[] {
  const offsets = Array.from({ length: columnCount }, (_, index) =>
    Math.round((daysToExpiry * index) / (columnCount - 1)),
  );
  return [...new Set(offsets)];
}
