// What a screen shows while it has no content.
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './Theme';

interface EmptyMessageProps {
  icon: IconName;
  title: string;
  hint: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyMessage({ icon, title, hint, children }: EmptyMessageProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-2 rounded-full border border-line bg-raised p-4">
        <Icon name={icon} color="focus" size={28} />
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      <Text color="soft" className="mb-2 w-full max-w-[20rem] text-center">
        {hint}
      </Text>
      {children}
    </View>
  );
}

export function LoadingIndicator() {
  const colors = useColors();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label="Loading" color={colors.faint} />
    </View>
  );
}
