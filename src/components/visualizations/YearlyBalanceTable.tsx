// The balance at the end of each year of compounding.
import {
  listYearlyBalances,
  type GrowthTerms,
} from '../../domain/calculators/efficiency/compoundGrowth';
import { formatInput, formatMoney } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { Card, Section } from '../../primitives/Card';
import { Table } from '../table/Table';

export function YearlyBalanceTable({
  terms,
  format,
}: {
  terms: GrowthTerms;
  format: NumberFormat;
}) {
  const rows = listYearlyBalances(terms).map(({ year, growth, balance }) => [
    formatInput(year, format),
    formatMoney(growth, format),
    formatMoney(balance, format),
  ]);
  return (
    <Section title="Yearly balances">
      <Card>
        <Table
          isVirtualized
          label="Yearly balances"
          header={['Year', 'Growth', 'Balance']}
          rows={rows}
        />
      </Card>
    </Section>
  );
}
