// One plan in a list: its ticker, side and size over a mono line of levels.
import { memo } from 'react';
import { View } from 'react-native';

import { formatDate, type CalendarDate } from '../../domain/calendarDate';
import { describeProfit, describeRMultiple, type Figure } from '../../domain/figure';
import { formatCount, formatMoney, formatPrice } from '../../domain/numbers/formatNumber';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import {
  describeExpiry,
  describeSide,
  describeSize,
  getPlanFormat,
  getPlanTitle,
} from '../../domain/plans/describeTrade';
import { calculatePlannedRisk } from '../../domain/plans/planAmounts';
import { analyseTrade } from '../../domain/plans/tradeAnalysis';
import { countRemainingShares, isClosedPlan, type TradePlan } from '../../domain/plans/tradePlan';
import { CARD_CLASSES } from '../../primitives/Card';
import { Pill } from '../../primitives/Pill';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';

interface PlanCardProps {
  plan: TradePlan;
  format: NumberFormat;
  today: CalendarDate;
  onOpen(planId: string): void;
}

const COLUMN_CLASSES = ['min-w-[34%]', '', 'ml-auto items-end'];

function FigureColumns({ figures }: { figures: Figure[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ label, text, tone }, index) => (
        <View key={label} className={`max-w-full ${COLUMN_CLASSES[index]}`}>
          <Text variant="eyebrow" color="faint">
            {label}
          </Text>
          <Text variant="mono-sm" color={tone}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

export const PlanCard = memo(function PlanCard({ plan, today, onOpen, ...props }: PlanCardProps) {
  const format = getPlanFormat(plan, props.format);
  const analysis = isClosedPlan(plan) ? analyseTrade(plan) : null;
  const expiry = describeExpiry(plan, today, format);
  const isPartlyExited = plan.status === 'open' && plan.exits.length > 0;
  const remainingPrefix = isPartlyExited
    ? `${formatCount(countRemainingShares(plan) / plan.multiplier, format)} of `
    : '';

  return (
    <Touchable
      testID="plan-card"
      onPress={() => onOpen(plan.id)}
      className={`${CARD_CLASSES} gap-3 p-4 hover:bg-raised`}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="mono-base" color={plan.ticker ? 'ink' : 'faint'} className="max-w-full">
          {getPlanTitle(plan)}
        </Text>
        <Pill label={describeSide(plan, format)} />
        <Text variant="mono-sm" className="ml-auto max-w-full">
          {remainingPrefix + describeSize(plan, plan.shares, format)}
        </Text>
      </View>
      <FigureColumns
        figures={[
          { label: 'Entry', text: formatPrice(plan.entry, format) },
          { label: 'Planned risk', text: formatMoney(calculatePlannedRisk(plan), format) },
          { label: 'Target', text: formatPrice(plan.target, format) },
        ]}
      />
      {analysis && (
        <FigureColumns
          figures={[
            { label: 'Closed', text: formatDate(analysis.plan.exitDate) },
            describeProfit('P/L', analysis.profit, format),
            describeRMultiple('R', analysis.rMultiple, format),
          ]}
        />
      )}
      {expiry && (
        <Text variant="caption" color={expiry.isPast ? 'caution' : 'faint'}>
          {expiry.text}
        </Text>
      )}
    </Touchable>
  );
});
