// The rolls and exits of a trade, which can be undone until it closes.
import { View } from 'react-native';

import { formatDate } from '../../domain/calendarDate';
import { formatMoney, formatPrice } from '../../domain/numbers/formatNumber';
import { canUndoRoll } from '../../domain/plans/callEdits';
import { describeSize } from '../../domain/plans/describeTrade';
import { calculateExitProfit, getEffectiveExitPrice } from '../../domain/plans/planAmounts';
import { Button } from '../../primitives/Button';
import { Card, Section } from '../../primitives/Card';
import { Text } from '../../primitives/Text';
import type { PlanEditor } from './planEditor';

function HistoryRow({ title, detail, onUndo }: { title: string; detail: string; onUndo?(): void }) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="mono-sm">{title}</Text>
        <Text variant="caption" color="faint">
          {detail}
        </Text>
      </View>
      {onUndo && (
        <Button variant="tinted" label="Undo" accessibleName={`Undo ${title}`} onPress={onUndo} />
      )}
    </View>
  );
}

export function RollHistory({ editor: { plan, format, runCommand } }: { editor: PlanEditor }) {
  if (plan.instrument !== 'covered-call' || plan.rolledCalls.length === 0) return null;
  return (
    <Section title="Rolls">
      <Card>
        {plan.rolledCalls.map((call, index) => {
          const nextCall = plan.rolledCalls[index + 1] ?? plan;
          return (
            <HistoryRow
              key={index}
              title={`Strike ${formatPrice(call.strike, format)} to ${formatPrice(nextCall.strike, format)}`}
              detail={`Bought back at ${formatPrice(call.buybackPrice, format)}, sold at ${formatPrice(nextCall.premium, format)}`}
              onUndo={
                nextCall === plan && canUndoRoll(plan)
                  ? () => runCommand({ type: 'undoRoll' })
                  : undefined
              }
            />
          );
        })}
      </Card>
    </Section>
  );
}

export function ExitHistory({ editor: { plan, format, runCommand } }: { editor: PlanEditor }) {
  const isOpen = plan.status === 'open';
  // The analysis of a closed trade already shows a single plain exit.
  const isWorthListing = plan.exits.some(
    (exit, index) => isOpen || index > 0 || exit.buybackPrice !== undefined,
  );
  if (!isWorthListing) return null;
  return (
    <Section title="Exits">
      <Card>
        {plan.exits.map((exit, exitIndex) => {
          const profit = formatMoney(calculateExitProfit(plan, exit), format, { isSigned: true });
          const buyback =
            exit.buybackPrice === undefined
              ? ''
              : ` · call bought back at ${formatPrice(exit.buybackPrice, format)}`;
          return (
            <HistoryRow
              key={exitIndex}
              title={`${describeSize(plan, exit.shares, format)} at ${formatPrice(getEffectiveExitPrice(plan, exit), format)}`}
              detail={`${formatDate(exit.date)} · ${profit}${buyback}`}
              onUndo={isOpen ? () => runCommand({ type: 'undoExit', exitIndex }) : undefined}
            />
          );
        })}
      </Card>
    </Section>
  );
}
