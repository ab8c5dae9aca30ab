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
  const describeBin = (center: number) => {
    if (center === min) return `${formatR(center)} or worse`;
    return center === max ? `${formatR(center)} or better` : `About ${formatR(center)}`;
  };
  const bars = buildHistogram(rMultiples).map(({ center, tradeCount }) => ({
    x: center,
    y: tradeCount,
    text: `${describeBin(center)}: ${formatQuantity(tradeCount, 'trade', format)}`,
  }));
  const filledBars = bars.filter(({ y }) => y > 0);

  const data: ChartData = {
    xAxis: {
      domain: [min - binWidth / 2, max + binWidth / 2],
      ticks: [-2, 0, 2, 4],
      formatTick: formatR,
    },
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
