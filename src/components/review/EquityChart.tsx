// The curve of cumulative P/L by trade.
import { formatDate } from '../../domain/calendarDate';
import { splitIntoBatches } from '../../domain/collections';
import type { Decimal } from '../../domain/numbers/decimal';
import { formatCompact, formatCount, formatMoney } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import type { TradeAnalysis } from '../../domain/plans/tradeAnalysis';
import { Chart } from '../charts/Chart';
import { createCountAxis, getValueDomain, type ChartData, type Point } from '../charts/chartData';

const MAX_BUCKET_COUNT = 80;

interface EquityChartProps {
  trades: TradeAnalysis[];
  /** One more than `trades`: the curve starts at 0. */
  cumulativeProfits: Decimal[];
  format: NumberFormat;
}

/** Keeps the ends and each bucket's extremes, so that every drawdown stays visible. */
function downsamplePoints(points: Point[]): Point[] {
  return splitIntoBatches(points, Math.ceil(points.length / MAX_BUCKET_COUNT)).flatMap((bucket) => {
    const lowest = bucket.reduce((min, point) => (point.y < min.y ? point : min));
    const highest = bucket.reduce((max, point) => (point.y > max.y ? point : max));
    const keptPoints = [lowest, highest, points[0], points.at(-1)];
    return bucket.filter((point) => keptPoints.includes(point));
  });
}

export function EquityChart({ trades, cumulativeProfits, format }: EquityChartProps) {
  const points = downsamplePoints(
    cumulativeProfits.map((profit, x) => ({ x, y: profit.toNumber() })),
  );
  const data: ChartData = {
    xAxis: createCountAxis(trades.length, format),
    yAxis: { domain: getValueDomain(points), formatTick: (value) => formatCompact(value, format) },
    series: [
      { kind: 'area', points, color: 'focus' },
      { kind: 'line', points, color: 'focus' },
    ],
  };
  const readValue = (position: number) => {
    const x = Math.max(1, Math.round(position));
    const date = formatDate(trades[x - 1]?.plan.exitDate ?? '');
    const profit = formatMoney(cumulativeProfits[x] ?? null, format, { isSigned: true });
    return { x, text: `Trade ${formatCount(x, format)}, ${date}: ${profit}` };
  };
  const summary = `Chart of cumulative P/L. ${readValue(1).text}. ${readValue(trades.length).text}.`;
  return <Chart data={data} summary={summary} readValue={readValue} />;
}
