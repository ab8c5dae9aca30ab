// Chooses the chart and the details for each kind of exhibit. This is the root of a lazy chunk.
import { memo } from 'react';

import type { Exhibit } from '../../domain/calculators/exhibit';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { GrowthChart } from './GrowthChart';
import { OptionEstimates } from './OptionEstimates';
import { PayoffChart } from './PayoffChart';
import { SimulationReport } from './SimulationReport';
import { YearlyBalanceTable } from './YearlyBalanceTable';

interface ExhibitProps {
  exhibit: Exhibit;
  format: NumberFormat;
}

/** Appears inside the results card. */
export const ExhibitChart = memo(function ExhibitChart({ exhibit, format }: ExhibitProps) {
  switch (exhibit.kind) {
    case 'growth':
      return <GrowthChart terms={exhibit.terms} format={format} />;
    case 'payoff':
      return <PayoffChart position={exhibit.position} market={exhibit.market} format={format} />;
    case 'simulation':
      return null;
  }
});

/** Appears below the results card. */
export const ExhibitDetails = memo(function ExhibitDetails({ exhibit, format }: ExhibitProps) {
  switch (exhibit.kind) {
    case 'growth':
      return <YearlyBalanceTable terms={exhibit.terms} format={format} />;
    case 'payoff':
      return (
        exhibit.market && (
          <OptionEstimates position={exhibit.position} market={exhibit.market} format={format} />
        )
      );
    case 'simulation':
      return <SimulationReport terms={exhibit.terms} format={format} />;
  }
});
