// An invisible line of label text, for `useLabelRowSize` to measure.
import type { TextProps } from 'react-native';

import { NO_BREAK_SPACE } from '../domain/numbers/numberFormat';
import { Text } from '../primitives/Text';

export function LabelMeasurer({ onLayout }: Pick<TextProps, 'onLayout'>) {
  return (
    <Text aria-hidden variant="mono-2xs" className="absolute w-full" onLayout={onLayout}>
      {NO_BREAK_SPACE}
    </Text>
  );
}
