// Repeats the headline result while the results card is out of view.
import { View } from 'react-native';

import type { Evaluation } from '../../domain/calculators/evaluate';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';

export function PinnedResult({ evaluation: { results, outcome } }: { evaluation: Evaluation }) {
  const figures = results.filter(({ isHeadline }, index) => index === 0 || isHeadline);
  const hasWarning = Boolean(outcome?.warnings?.length);
  return (
    <View
      aria-hidden
      testID="pinned-result"
      className="flex-row flex-wrap items-center gap-x-4 py-1"
    >
      {figures.map(({ label, text, tone }) => (
        <View key={label} className="max-w-full flex-row flex-wrap items-center gap-x-2">
          <Text variant="eyebrow" color="faint">
            {label}
          </Text>
          <Text variant="mono-lg" color={tone} className="max-w-full">
            {text}
          </Text>
        </View>
      ))}
      {hasWarning && <Icon name="triangle-alert" color="caution" />}
    </View>
  );
}
