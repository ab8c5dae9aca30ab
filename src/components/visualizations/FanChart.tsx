// The spread of simulated balances by trade, on a logarithmic axis.
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { SIMULATED_TRADE_COUNT, type StrategyResult } from '../../domain/review/simulation';
import { Chart } from '../charts/Chart';
import {
  createCountAxis,
  findNearestPoint,
  getValueDomain,
  type ChartData,
} from '../charts/chartData';

// A ruined or overflowed balance has no logarithm, so the axis ends at these powers of ten.
const MIN_EXPONENT = -3;
const MAX_EXPONENT = 30;
const TICK_COUNT = 4;

interface FanChartProps {
  result: StrategyResult;
  /** Formats a multiple of the starting balance. */
  formatBalance(multiple: number): string;
  format: NumberFormat;
}

function toExponent(multiple: number): number {
  return Math.min(MAX_EXPONENT, Math.max(MIN_EXPONENT, Math.log10(multiple)));
}

/** Returns evenly spaced ticks that include 0, the starting balance. */
function listTicks([min, max]: [number, number]): number[] {
  const step = (max - min) / TICK_COUNT;
  return Array.from({ length: TICK_COUNT }, (_, index) => (Math.ceil(min / step) + index) * step);
}

export function FanChart({ result, formatBalance, format }: FanChartProps) {
  const checkpoints = result.checkpoints.map((checkpoint) => ({
    ...checkpoint,
    x: checkpoint.tradeCount,
  }));
  const outerBand = checkpoints.map(({ x, p5, p95 }) => ({
    x,
    y0: toExponent(p5),
    y: toExponent(p95),
  }));
  const innerBand = checkpoints.map(({ x, p25, p75 }) => ({
    x,
    y0: toExponent(p25),
    y: toExponent(p75),
  }));
  const medianLine = checkpoints.map(({ x, median }) => ({ x, y: toExponent(median) }));
  const domain = getValueDomain(outerBand);

  const data: ChartData = {
    xAxis: { ...createCountAxis(SIMULATED_TRADE_COUNT, format), ticks: [0, 25, 50, 75, 100] },
    yAxis: {
      domain,
      ticks: listTicks(domain),
      formatTick: (exponent) => formatBalance(10 ** exponent),
    },
    series: [
      {
        kind: 'area',
        points: outerBand,
        color: 'focus',
        legendLabel: 'Middle 50% and 90% (log scale)',
      },
      { kind: 'area', points: innerBand, color: 'focus' },
      { kind: 'line', points: medianLine, color: 'focus', legendLabel: 'Median' },
    ],
  };
  const readValue = (tradeCount: number) => {
    const { x, p5, median, p95 } = findNearestPoint(checkpoints, tradeCount);
    return {
      x,
      text: `Trade ${x}: ${formatBalance(median)} (${formatBalance(p5)} to ${formatBalance(p95)})`,
    };
  };
  const summary = `Fan chart of the median balance and the middle 90% of paths. ${readValue(SIMULATED_TRADE_COUNT).text}.`;
  return <Chart data={data} summary={summary} readValue={readValue} />;
}
