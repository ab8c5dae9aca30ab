// One row of a table: in columns, or stacked with a line for each value.
import { View } from 'react-native';

import { Text, type TextColor } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { normalizeCell, type TableCell, type TableLayout } from './tableLayout';

const TINT_CLASSES: Partial<Record<TextColor, string>> = { gain: 'bg-gain/10', loss: 'bg-loss/10' };
const CELL_CLASSES = 'justify-center py-1.5 pr-0.5';

interface TableRowProps {
  header: string[];
  cells: TableCell[];
  layout: TableLayout;
  /** Makes the label a button. */
  onPress?(): void;
}

function getColumnStyle({ columnWidths }: TableLayout, index: number) {
  return { flexBasis: columnWidths[index], flexGrow: index === 0 ? 3 : 1 };
}

export function HeaderRow({ header, layout }: Pick<TableRowProps, 'header' | 'layout'>) {
  return (
    <View role="row" className="flex-row">
      {header.map((title, index) => (
        <View
          key={index}
          role="columnheader"
          className={CELL_CLASSES}
          style={getColumnStyle(layout, index)}
        >
          <Text variant="label" color="faint" className={index === 0 ? '' : 'text-right'}>
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

function RowLabel({
  text,
  isDense,
  onPress,
}: {
  text: string;
  isDense: boolean;
  onPress?(): void;
}) {
  const label = (
    <Text variant={isDense ? 'caption' : 'body'} color={onPress ? 'focus' : 'soft'}>
      {text}
    </Text>
  );
  if (!onPress) return label;
  return (
    <Touchable onPress={onPress} className="-my-1.5 justify-center">
      {label}
    </Touchable>
  );
}

export function TableRow({ header, cells, layout, onPress }: TableRowProps) {
  const isDense = layout.mode === 'dense';
  const isStacked = layout.mode === 'stacked';
  // A stacked table has no header row, so a bare number needs its title.
  const getLabelText = (text: string) =>
    isStacked && /^[\d.,’'\s]+$/.test(text) ? `${header[0]} ${text}` : text;
  return (
    <View role="row" className={isStacked ? 'pb-2' : 'flex-row'}>
      {cells.map(normalizeCell).map(({ text, tone, isTinted }, index) => {
        const isValueLine = isStacked && index > 0;
        const cellClasses = isValueLine
          ? 'flex-row flex-wrap items-center justify-end gap-x-2'
          : CELL_CLASSES;
        const tintClass = (isTinted && tone && TINT_CLASSES[tone]) || '';
        return (
          <View
            key={index}
            role="cell"
            className={`${cellClasses} ${tintClass}`}
            style={isStacked ? undefined : getColumnStyle(layout, index)}
          >
            {isValueLine && (
              <Text variant="caption" color="faint" className="grow">
                {header[index]}
              </Text>
            )}
            {index === 0 ? (
              <RowLabel text={getLabelText(text)} isDense={isDense} onPress={onPress} />
            ) : (
              <Text
                variant={isDense ? 'mono-2xs' : 'mono-sm'}
                color={tone}
                className="max-w-full text-right"
              >
                {text}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
