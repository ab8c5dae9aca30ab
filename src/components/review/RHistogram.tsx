// The number of trades at each R-multiple.
import type { Decimal } from '../../domain/numbers/decimal';
import { formatCompact, formatQuantity } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { buildHistogram, HISTOGRAM_RANGE } from '../../domain/review/breakdowns';
import { Chart } from '../charts/Chart';
import { createCountAxis, findNearestPoint, type ChartData } from '../charts/chartData';

const { min, max, binWidth } = HISTOGRAM_RANGE;

export function RHistogram({
  rMultiples,
  format,
}: {
  rMultiples: Decimal[];
  format: NumberFormat;
}) {
  const formatR = (value: number) => `${formatCompact(value, format)}R`;
  const describeRange = (lowerBound: number) => {
    const upperBound = lowerBound + binWidth;
    if (lowerBound === min) return `Below ${formatR(upperBound)}`;
    return upperBound === max
      ? `${formatR(lowerBound)} or more`
      : `${formatR(lowerBound)} to ${formatR(upperBound)}`;
  };
  const bars = buildHistogram(rMultiples).map(({ lowerBound, tradeCount }) => ({
    x: lowerBound + binWidth / 2,
    y: tradeCount,
    text: `${describeRange(lowerBound)}: ${formatQuantity(tradeCount, 'trade', format)}`,
  }));
  const filledBars = bars.filter(({ y }) => y > 0);

  const data: ChartData = {
    xAxis: { domain: [min, max], ticks: [-2, 0, 2, 4], formatTick: formatR },
    yAxis: createCountAxis(Math.max(...bars.map(({ y }) => y)), format),
    series: [
      {
        kind: 'bars',
        barWidth: binWidth,
        color: 'loss',
        points: filledBars.filter(({ x }) => x < 0),
      },
      {
        kind: 'bars',
        barWidth: binWidth,
        color: 'gain',
        points: filledBars.filter(({ x }) => x > 0),
      },
    ],
  };
  const summary = `Histogram of R. ${filledBars.map(({ text }) => text).join('. ')}.`;
  return <Chart data={data} summary={summary} readValue={(x) => findNearestPoint(bars, x)} />;
}
