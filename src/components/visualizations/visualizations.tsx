// Chooses the chart and the details for each kind of visualization, in one lazy chunk.
import { memo } from 'react';

import type { Visualization } from '../../domain/calculators/visualization';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { GrowthChart } from './GrowthChart';
import { OptionEstimates } from './OptionEstimates';
import { PayoffChart } from './PayoffChart';
import { SimulationReport } from './SimulationReport';
import { YearlyBalanceTable } from './YearlyBalanceTable';

interface VisualizationProps {
  visualization: Visualization;
  format: NumberFormat;
}

/** Appears inside the results card. */
export const VisualizationChart = memo(function VisualizationChart({
  visualization,
  format,
}: VisualizationProps) {
  switch (visualization.kind) {
    case 'growth':
      return <GrowthChart terms={visualization.terms} format={format} />;
    case 'payoff':
      return (
        <PayoffChart
          position={visualization.position}
          market={visualization.market}
          format={format}
        />
      );
    case 'simulation':
      return null;
  }
});

/** Appears below the results card. */
export const VisualizationDetails = memo(function VisualizationDetails({
  visualization,
  format,
}: VisualizationProps) {
  switch (visualization.kind) {
    case 'growth':
      return <YearlyBalanceTable terms={visualization.terms} format={format} />;
    case 'payoff':
      return (
        visualization.market && (
          <OptionEstimates
            position={visualization.position}
            market={visualization.market}
            format={format}
          />
        )
      );
    case 'simulation':
      return <SimulationReport terms={visualization.terms} format={format} />;
  }
});
