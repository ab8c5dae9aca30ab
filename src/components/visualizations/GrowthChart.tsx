// The line chart of a compounding balance by period.
import {
  calculateTotalContributed,
  countPeriods,
  listPeriodBalances,
  type GrowthTerms,
} from '../../domain/calculators/efficiency/compoundGrowth';
import { formatCompact, formatInput, formatMoney } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { Chart } from '../charts/Chart';
import {
  createCountAxis,
  findNearestPoint,
  getValueDomain,
  type ChartData,
} from '../charts/chartData';

export function GrowthChart({ terms, format }: { terms: GrowthTerms; format: NumberFormat }) {
  const periodCount = countPeriods(terms).toNumber();
  const samples = listPeriodBalances(terms).map(({ period, balance }) => ({
    x: period.toNumber(),
    balance,
  }));
  const points = samples.map(({ x, balance }) => ({ x, y: balance.toNumber() }));
  const contributedPoints = [0, periodCount].map((x) => ({
    x,
    y: calculateTotalContributed(terms, x).toNumber(),
  }));

  const data: ChartData = {
    xAxis: createCountAxis(periodCount, format),
    yAxis: { domain: getValueDomain(points), formatTick: (value) => formatCompact(value, format) },
    series: [
      { kind: 'area', points, color: 'focus' },
      {
        kind: 'line',
        points,
        color: 'focus',
        legendLabel: `Balance by ${terms.periodName.toLowerCase()}`,
      },
      {
        kind: 'dashed-line',
        points: contributedPoints,
        color: 'faint',
        legendLabel: 'Contributed',
      },
    ],
  };
  const readValue = (period: number) => {
    const { x, balance } = findNearestPoint(samples, period);
    return {
      x,
      text: `${terms.periodName} ${formatInput(x, format)}: ${formatMoney(balance, format)}`,
    };
  };
  const summary = `Chart of the balance. ${readValue(0).text}. ${readValue(periodCount).text}.`;
  return <Chart data={data} summary={summary} readValue={readValue} />;
}
