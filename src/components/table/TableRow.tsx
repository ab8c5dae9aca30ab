// One row of a table: a label on the left, and right-aligned mono values.
import { View } from 'react-native';

import { Text, type TextColor } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import type { layOutTable, TableCell } from './tableLayout';

const TINT_CLASSES: Partial<Record<TextColor, string>> = { gain: 'bg-gain/10', loss: 'bg-loss/10' };

interface TableRowProps {
  cells: TableCell[];
  layout: ReturnType<typeof layOutTable>;
  isHeader?: boolean;
  /** Makes the label a button. */
  onPress?(): void;
}

export function TableRow({
  cells,
  layout: { isDense, columnWidths },
  isHeader,
  onPress,
}: TableRowProps) {
  const renderText = (text: string, tone: TextColor | undefined, isLabel: boolean) => {
    const className = isLabel ? '' : 'text-right';
    if (isHeader)
      return (
        <Text variant="label" color="faint" className={className}>
          {text}
        </Text>
      );
    if (!isLabel)
      return (
        <Text variant={isDense ? 'mono-2xs' : 'mono-sm'} color={tone} className={className}>
          {text}
        </Text>
      );

    const label = (
      <Text variant={isDense ? 'caption' : 'body'} color={onPress ? 'focus' : 'soft'}>
        {text}
      </Text>
    );
    return onPress ? (
      <Touchable onPress={onPress} className="-my-1.5 justify-center">
        {label}
      </Touchable>
    ) : (
      label
    );
  };

  return (
    <View role="row" className="flex-row">
      {cells.map((cell, index) => {
        const { text, tone, isTinted } = typeof cell === 'string' ? { text: cell } : cell;
        const tintClass = (isTinted && tone && TINT_CLASSES[tone]) || '';
        return (
          <View
            key={index}
            role={isHeader ? 'columnheader' : 'cell'}
            className={`justify-center py-1.5 pr-0.5 ${tintClass}`}
            style={{ flexBasis: columnWidths[index], flexGrow: index === 0 ? 3 : 1 }}
          >
            {renderText(text, tone, index === 0)}
          </View>
        );
      })}
    </View>
  );
}
