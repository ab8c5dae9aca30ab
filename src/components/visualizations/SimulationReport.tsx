// Compares the simulated outcomes of each Kelly fraction and of the user's default risk.
import { useState } from 'react';

import type { SimulationTerms } from '../../domain/calculators/visualization';
import {
  formatCompact,
  formatCount,
  formatPercent,
  formatQuantity,
} from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { PATH_COUNT, type StrategyResult } from '../../domain/review/simulation';
import { ChoiceGroup } from '../../primitives/ChoiceGroup';
import { ProgressBar } from '../../primitives/ProgressBar';
import { Text } from '../../primitives/Text';
import { useDebouncedValue } from '../../primitives/useDebouncedValue';
import { Table } from '../table/Table';
import { FanChart } from './FanChart';
import { useSimulation } from './useSimulation';

export function SimulationReport({
  terms,
  format,
}: {
  terms: SimulationTerms;
  format: NumberFormat;
}) {
  const { model, accountSize } = terms;
  const results = useSimulation(terms);
  const [chartedIndex, setChartedIndex] = useState(terms.selectedIndex);
  // The chart renders after the table, so that neither makes a long task.
  const shouldRenderChart = useDebouncedValue(typeof results !== 'number', 0);
  if (typeof results === 'number') return <ProgressBar label="Simulating" fraction={results} />;

  const formatBalance = (multiple: number) =>
    accountSize
      ? formatCompact(accountSize.toNumber() * multiple, format)
      : `${formatCompact(multiple, format)}×`;
  const formatFraction = (fraction: number) => formatPercent(100 * fraction, format);
  const rows: Record<string, (result: StrategyResult) => string> = {
    'Risk a trade': ({ riskFraction }) => formatFraction(riskFraction),
    'Median balance': ({ ending }) => formatBalance(ending.median),
    '5th percentile balance': ({ ending }) => formatBalance(ending.p5),
    'Typical drawdown': ({ medianDrawdown }) => formatFraction(medianDrawdown),
    '95th percentile drawdown': ({ p95Drawdown }) => formatFraction(p95Drawdown),
    'Ever down by half': ({ halvingProbability }) => formatFraction(halvingProbability),
  };
  const source =
    model.kind === 'resampled'
      ? `your ${formatQuantity(model.rMultiples.length, 'R-multiple', format)}`
      : 'the win rate and averages above';
  const chartedResult = shouldRenderChart && results[Math.min(chartedIndex, results.length - 1)];

  return (
    <>
      <Table
        label="Simulated outcomes"
        header={['Sizing', ...results.map(({ label }) => label)]}
        rows={Object.entries(rows).map(([label, formatCell]) => [
          label,
          ...results.map(formatCell),
        ])}
      />
      <ChoiceGroup
        variant="tabs"
        label="Sizing to chart"
        options={results.map(({ label }, value) => ({ label, value }))}
        value={chartedIndex}
        onChange={setChartedIndex}
      />
      {chartedResult && (
        <FanChart result={chartedResult} formatBalance={formatBalance} format={format} />
      )}
      <Text variant="caption" color="faint">
        {`${formatCount(PATH_COUNT, format)} paths drawn from ${source}. A drawdown is measured from a peak; “down by half” is from the starting balance.`}
      </Text>
    </>
  );
}
