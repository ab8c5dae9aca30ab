// Closed trades by month or by setup. A row opens its trades.
import { useState } from 'react';
import { View } from 'react-native';

import { describeProfit } from '../../domain/figure';
import { formatCount, formatPercent, formatQuantity } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import type { Breakdown } from '../../domain/review/breakdowns';
import { Button } from '../../primitives/Button';
import { CARD_CLASSES, Section } from '../../primitives/Card';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_INCREMENT = 24;
const COLUMN_CLASSES = [
  'flex-[5]',
  'flex-[3] text-right',
  'flex-[4] text-right',
  'flex-[6] text-right',
];

interface BreakdownTableProps {
  groupName: string;
  breakdowns: Breakdown[];
  format: NumberFormat;
  onOpen(breakdown: Breakdown): void;
}

export function BreakdownTable({ groupName, breakdowns, format, onOpen }: BreakdownTableProps) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Section title={`By ${groupName.toLowerCase()}`}>
      <View className={`${CARD_CLASSES} overflow-hidden pt-4`}>
        <View aria-hidden className="flex-row gap-1 px-4 pb-1">
          {[groupName, 'Trades', 'Win rate', 'Net P/L'].map((title, index) => (
            <Text
              key={title}
              variant="label"
              color="faint"
              className={`min-w-0 ${COLUMN_CLASSES[index]}`}
            >
              {title}
            </Text>
          ))}
        </View>
        {breakdowns.slice(0, rowCount).map((breakdown, rowIndex) => {
          const { tradeCount, winRate, total } = breakdown.summary;
          const profit = describeProfit('Net P/L', total, format);
          const winRateText = formatPercent(winRate, format);
          const cells = [
            breakdown.title,
            formatCount(tradeCount, format),
            winRateText,
            profit.text,
          ];
          return (
            <Touchable
              key={rowIndex}
              aria-label={`${breakdown.title}, ${formatQuantity(tradeCount, 'trade', format)}, win rate ${winRateText}, net P/L ${profit.text}`}
              onPress={() => onOpen(breakdown)}
              className="flex-row items-center gap-1 px-4 hover:bg-raised"
            >
              {cells.map((text, index) => (
                <Text
                  key={index}
                  variant={index === 0 ? 'body' : 'mono-xs'}
                  color={index === 3 ? profit.tone : 'ink'}
                  className={`min-w-0 ${COLUMN_CLASSES[index]}`}
                >
                  {text}
                </Text>
              ))}
            </Touchable>
          );
        })}
        {breakdowns.length > rowCount && (
          <Button
            variant="plain"
            label="Show more"
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </View>
    </Section>
  );
}
