// A row with an icon, a title and a line of detail, and the card that stacks such rows.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ColorName } from './Theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  detail: string;
  isHighlighted?: boolean;
  onPress?(): void;
}

/** The card's background shows through the gaps as dividers. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <View className="gap-px overflow-hidden rounded-card border border-line bg-line">
      {children}
    </View>
  );
}

export function ListRow({ icon, iconColor, title, detail, isHighlighted, onPress }: ListRowProps) {
  const className = `flex-row items-center gap-3 px-4 py-2 ${isHighlighted ? 'bg-selected' : 'bg-panel'}`;
  const content = (
    <>
      <View className="rounded-control bg-raised p-2">
        <Icon name={icon} color={iconColor} />
      </View>
      <View className="flex-1 py-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="faint">
          {detail}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable onPress={onPress} className={`${className} hover:bg-selected`}>
      {content}
      <Icon name="chevron-right" color="faint" size={16} />
    </Touchable>
  );
}
