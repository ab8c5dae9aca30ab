// A message that stands out from the content around it, with an optional action.
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  info: { icon: 'info', color: 'soft' },
  warning: { icon: 'triangle-alert', color: 'caution' },
  error: { icon: 'triangle-alert', color: 'loss' },
} as const;

interface NoticeProps {
  kind: keyof typeof KINDS;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Notice({ kind, title, message, action }: NoticeProps) {
  const { icon, color } = KINDS[kind];
  const isAlert = kind !== 'info';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 rounded-control bg-raised px-3 py-2">
      <View className="shrink grow basis-[11rem] flex-row gap-2">
        <View className="pt-0.5">
          <Icon name={icon} color={color} size={16} />
        </View>
        <View
          className="flex-1"
          role={isAlert ? 'alert' : undefined}
          aria-live={isAlert ? 'polite' : undefined}
        >
          {title !== undefined && (
            <Text variant="strong" color={color}>
              {title}
            </Text>
          )}
          <Text color={title === undefined ? color : 'soft'}>{message}</Text>
        </View>
      </View>
      {action && <Button variant="tinted" {...action} />}
    </View>
  );
}
