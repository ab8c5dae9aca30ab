// The surfaces that group content.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export const CARD_CLASSES = 'rounded-card border border-line bg-panel';

export function Card({ children }: { children: ReactNode }) {
  return <View className={`${CARD_CLASSES} gap-3 p-4`}>{children}</View>;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2 pt-1">
      <Text variant="eyebrow" color="faint" headingLevel={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
