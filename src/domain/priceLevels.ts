// The marks on the bar that runs from a trade's stop to its target.
import { calculateGain, calculatePriceAtGain, type Direction } from './direction';
import { Decimal, type Numeric } from './numbers/decimal';
import { formatPrice } from './numbers/formatNumber';
import type { NumberFormat } from './numbers/numberFormat';

export interface PriceLevel {
  name: 'Entry' | 'Exit' | 'Stop' | '−1R' | 'Target' | '1R' | '2R';
  priceText: string;
  /** 0 at the worst price on the bar and 1 at the best. */
  position: number;
}

interface Trade {
  direction: Direction;
  entry: Numeric;
  /** Must be on the losing side of `entry`. */
  stop: Numeric;
  target: Numeric | null;
  exit?: Numeric;
}

/** Returns the levels in order of importance, which decides the labels that get space. */
export function listPriceLevels(trade: Trade, format: NumberFormat): PriceLevel[] {
  const { direction, entry, stop, target, exit = null } = trade;
  const stopDistance = calculateGain(direction, stop, entry);
  const prices: [PriceLevel['name'], Numeric | null][] = [
    ['Entry', entry],
    ['Exit', exit],
    ['Stop', stop],
    ['Target', target],
    ['1R', calculatePriceAtGain(direction, entry, stopDistance)],
    ['2R', calculatePriceAtGain(direction, entry, stopDistance.times(2))],
  ];
  const levels = prices.flatMap(([name, price]) =>
    price === null || Decimal.sign(price) < 0
      ? []
      : { name, price, gain: calculateGain(direction, entry, price).toNumber() },
  );
  const gains = levels.map((level) => level.gain);
  const minGain = Math.min(...gains);
  const gainRange = Math.max(...gains) - minGain;
  return levels.map(({ name, price, gain }) => ({
    name,
    priceText: formatPrice(price, format),
    position: (gain - minGain) / gainRange,
  }));
}
