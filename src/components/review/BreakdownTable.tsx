// Closed trades by month or by setup. A row's name opens its trades.
import { useState } from 'react';

import { describeProfit } from '../../domain/figure';
import { formatCount, formatPercent } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import type { Breakdown } from '../../domain/review/breakdowns';
import { Button } from '../../primitives/Button';
import { Card, Section } from '../../primitives/Card';
import { Table } from '../table/Table';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_INCREMENT = 24;

interface BreakdownTableProps {
  groupName: string;
  breakdowns: Breakdown[];
  format: NumberFormat;
  onOpen(breakdown: Breakdown): void;
}

export function BreakdownTable({ groupName, breakdowns, format, onOpen }: BreakdownTableProps) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const tableTitle = `By ${groupName.toLowerCase()}`;
  const rows = breakdowns
    .slice(0, rowCount)
    .map(({ title, summary }) => [
      title,
      formatCount(summary.tradeCount, format),
      formatPercent(summary.winRate, format),
      describeProfit('Net P/L', summary.total, format),
    ]);

  return (
    <Section title={tableTitle}>
      <Card>
        <Table
          label={tableTitle}
          header={[groupName, 'Trades', 'Win rate', 'Net P/L']}
          rows={rows}
          onRowPress={(index) => breakdowns[index] && onOpen(breakdowns[index])}
        />
        {breakdowns.length > rowCount && (
          <Button
            variant="plain"
            label="Show more"
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
            className="-my-2"
          />
        )}
      </Card>
    </Section>
  );
}
