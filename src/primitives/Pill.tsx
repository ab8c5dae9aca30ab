// A short label for a side, status or tag.
import { View } from 'react-native';

import { Text } from './Text';

export function Pill({ label, isAccented }: { label: string; isAccented?: boolean }) {
  return (
    <View
      className={`max-w-full rounded-full px-2 py-0.5 ${isAccented ? 'bg-selected' : 'bg-line'}`}
    >
      <Text variant="label" color={isAccented ? 'focus' : 'soft'}>
        {label}
      </Text>
    </View>
  );
}
