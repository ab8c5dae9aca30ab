// The profit of a call position by stock price, at expiry and, with a fitted model, today.
import {
  formatCompact,
  formatInput,
  formatMoney,
  formatPrice,
} from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import {
  calculateExpiryProfit,
  canProfit,
  type CallPosition,
  type MarketTerms,
} from '../../domain/options/callPosition';
import { describePayoff } from '../../domain/options/describePayoff';
import { estimateProfit, fitModel } from '../../domain/options/positionModel';
import { getPriceRange, listRoundPrices } from '../../domain/options/priceGrid';
import { Chart, type ChartMarker } from '../charts/Chart';
import { findNearestPoint, getValueDomain, type ChartData, type Series } from '../charts/chartData';

const CURVE_INTERVAL_COUNT = 48;
const READABLE_INTERVAL_COUNT = 100;
const TICK_INTERVAL_COUNT = 6;

interface PayoffChartProps {
  position: CallPosition;
  market: MarketTerms | null;
  format: NumberFormat;
}

function listMarkers(position: CallPosition, format: NumberFormat): ChartMarker[] {
  const { breakEven, strike, target, stockPrice } = position;
  const markers = [
    { name: 'Break-even', price: canProfit(position) ? breakEven : null, color: 'ink' },
    { name: 'Target', price: target, color: 'focus' },
    { name: 'Strike', price: strike, color: 'faint' },
    { name: 'Now', price: stockPrice, color: 'caution' },
  ] as const;
  return markers.flatMap(({ name, price, color }) =>
    price === null ? [] : { x: price, text: `${name} ${formatInput(price, format)}`, color },
  );
}

function listExpirySeries(position: CallPosition, [lowest, highest]: [number, number]): Series[] {
  // The payoff is straight between these prices, so the chart is exact without sampling.
  const points = [lowest, position.strike, position.breakEven, highest]
    .sort((left, right) => left - right)
    .map((x) => ({ x, y: calculateExpiryProfit(position, x) }));
  const zeroPrice = canProfit(position) ? position.breakEven : Infinity;
  const lossPoints = points.filter(({ x }) => x <= zeroPrice);
  const gainPoints = points.filter(({ x }) => x >= zeroPrice);
  const series: Series[] = [
    { kind: 'area', points: lossPoints, color: 'loss' },
    { kind: 'area', points: gainPoints, color: 'gain' },
    {
      kind: 'line',
      points,
      color: canProfit(position) ? 'gain' : 'loss',
      legendLabel: 'At expiry',
    },
    { kind: 'line', points: lossPoints, color: 'loss' },
  ];
  const { strategy, stockPrice, shares } = position;
  if (strategy === 'covered-call' && stockPrice !== null) {
    const stockPoints = [lowest, highest].map((x) => ({ x, y: (x - stockPrice) * shares }));
    series.push({
      kind: 'dashed-line',
      points: stockPoints,
      color: 'faint',
      legendLabel: 'Stock alone',
    });
  }
  return series;
}

function createTodayEstimator(position: CallPosition, market: MarketTerms) {
  const fit = fitModel(position, market);
  if (fit.status !== 'fitted') return null;
  return (price: number) => estimateProfit(position, fit.inputs, price, market.daysToExpiry);
}

export function PayoffChart({ position, market, format }: PayoffChartProps) {
  const priceRange = getPriceRange(position);
  const [lowest, highest] = priceRange;
  const estimateToday = market && createTodayEstimator(position, market);
  const series = listExpirySeries(position, priceRange);
  if (estimateToday) {
    const points = Array.from({ length: CURVE_INTERVAL_COUNT + 1 }, (_, index) => {
      const x = lowest + ((highest - lowest) * index) / CURVE_INTERVAL_COUNT;
      return { x, y: estimateToday(x) };
    });
    series.push({ kind: 'line', points, color: 'focus', legendLabel: 'Today' });
  }

  const data: ChartData = {
    xAxis: {
      domain: priceRange,
      ticks: listRoundPrices(position, TICK_INTERVAL_COUNT),
      formatTick: (price) => formatInput(price, format),
    },
    yAxis: {
      domain: getValueDomain(series.flatMap(({ points }) => points)),
      formatTick: (profit) => formatCompact(profit, format, { isSigned: true }),
    },
    series,
  };
  const markers = listMarkers(position, format);
  const readablePrices = [
    ...markers,
    ...listRoundPrices(position, READABLE_INTERVAL_COUNT).map((x) => ({ x })),
  ];
  const formatProfit = (profit: number) => formatMoney(profit, format, { isSigned: true });
  const readValue = (price: number) => {
    const { x } = findNearestPoint(readablePrices, price);
    const today = estimateToday ? `, today ${formatProfit(estimateToday(x))}` : '';
    return {
      x,
      text: `At ${formatPrice(x, format)}: ${formatProfit(calculateExpiryProfit(position, x))}${today}`,
    };
  };
  return (
    <Chart
      data={data}
      markers={markers}
      summary={describePayoff(position, format)}
      readValue={readValue}
    />
  );
}
