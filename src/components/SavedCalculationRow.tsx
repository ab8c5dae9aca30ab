// One saved calculation. Its buttons do without a gesture what a swipe does.
import { View } from 'react-native';

import { findCalculator } from '../domain/calculators/calculatorList';
import { evaluateSavedInputs, formatHeadline } from '../domain/calculators/savedInputs';
import { formatDate, toCalendarDate } from '../domain/calendarDate';
import type { Separators } from '../domain/numbers/numberFormat';
import type { SavedCalculation } from '../domain/savedCalculation';
import { IconButton } from '../primitives/Button';
import { CARD_CLASSES } from '../primitives/Card';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface SavedCalculationRowProps {
  calculation: SavedCalculation;
  separators: Separators;
  isInert: boolean;
  onAction(action: 'open' | 'rename' | 'delete'): void;
}

export function SavedCalculationRow({
  calculation,
  separators,
  isInert,
  onAction,
}: SavedCalculationRowProps) {
  const { name, inputs, createdAt } = calculation;
  const calculator = findCalculator(calculation.calculator);
  if (!calculator) return null;
  // The stored headline has the separators of its day, which may now read as another number.
  const headline = formatHeadline(evaluateSavedInputs(calculator, inputs, separators));
  const runAction: typeof onAction = (action) => !isInert && onAction(action);
  return (
    <View
      testID="saved-calculation"
      className={`${CARD_CLASSES} flex-row flex-wrap items-center justify-end pr-1`}
    >
      <Touchable
        onPress={() => runAction('open')}
        className="shrink grow basis-[10rem] gap-0.5 py-3 pl-4"
      >
        <Text variant="strong" selectable={false}>
          {name}
        </Text>
        <Text variant="caption" color="faint" selectable={false}>
          {`${calculator.title} · ${formatDate(toCalendarDate(new Date(createdAt)))}`}
        </Text>
        <Text variant="mono-sm" color="soft" selectable={false} className="pt-1">
          {headline}
        </Text>
      </Touchable>
      <IconButton
        isPlain
        icon="pencil"
        label={`Rename ${name}`}
        onPress={() => runAction('rename')}
      />
      <IconButton
        isPlain
        icon="trash"
        label={`Delete ${name}`}
        onPress={() => runAction('delete')}
      />
    </View>
  );
}
