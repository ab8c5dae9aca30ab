// The balance at the end of each year of compounding.
import { PixelRatio, View } from 'react-native';

import {
  listYearlyBalances,
  type GrowthTerms,
} from '../../domain/calculators/efficiency/compoundGrowth';
import { formatInput, formatMoney } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { Card, Section } from '../../primitives/Card';
import { Table, TableRow } from '../../primitives/Table';
import { VirtualList } from '../VirtualList';

const ROW_HEIGHT = 32;
// The half row shows that the table scrolls.
const MAX_VISIBLE_ROWS = 10.5;
const YEAR_COLUMN_FLEX = 0.35;

export function YearlyBalanceTable({
  terms,
  format,
}: {
  terms: GrowthTerms;
  format: NumberFormat;
}) {
  const rows = listYearlyBalances(terms);
  const height = Math.min(rows.length, MAX_VISIBLE_ROWS) * ROW_HEIGHT * PixelRatio.getFontScale();
  const isDense = formatMoney(rows.at(-1)?.balance ?? null, format).length > 12;
  const rowProps = { labelFlex: YEAR_COLUMN_FLEX, isDense };
  return (
    <Section title="Yearly balances">
      <Card>
        <Table label="Yearly balances">
          <TableRow {...rowProps} isHeader cells={['Year', 'Growth', 'Balance']} />
          <View style={{ height }}>
            <VirtualList
              role="rowgroup"
              tabIndex={0}
              nestedScrollEnabled
              data={rows}
              renderItem={({ item }) => (
                <TableRow
                  {...rowProps}
                  cells={[
                    formatInput(item.year, format),
                    formatMoney(item.growth, format),
                    formatMoney(item.balance, format),
                  ]}
                />
              )}
            />
          </View>
        </Table>
      </Card>
    </Section>
  );
}
