// Renders labels at the positions that `layOutLabels` chose.
import { View, type ViewProps } from 'react-native';

import { NO_BREAK_SPACE } from '../domain/numbers/numberFormat';
import { Text, type TextColor } from '../primitives/Text';
import type { LabelBox } from './labelLayout';

interface LabelRowsProps {
  labels: (LabelBox & { text: string; color: TextColor })[];
  rowHeight: number;
  /** The edge at which row 0 lies. */
  anchor: 'top' | 'bottom';
  onRowLayout?: ViewProps['onLayout'];
}

export function LabelRows({ labels, rowHeight, anchor, onRowLayout }: LabelRowsProps) {
  const rowCount = Math.max(0, ...labels.map((label) => label.rowIndex)) + 1;
  return (
    <View style={{ height: rowCount * rowHeight }}>
      {onRowLayout && (
        <Text
          testID="label-row"
          variant="mono-2xs"
          className="absolute w-full"
          onLayout={onRowLayout}
        >
          {NO_BREAK_SPACE}
        </Text>
      )}
      {labels.map(({ text, color, left, width, rowIndex }, index) => (
        <Text
          key={index}
          variant="mono-2xs"
          color={color}
          className="absolute text-center"
          style={{ left, width, [anchor]: rowIndex * rowHeight }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}
