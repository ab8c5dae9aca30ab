// The label above an input, and the error or hint below it.
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  label: string;
  isOptional?: boolean;
  error?: string;
  hint?: string;
}

export function getFieldBorderClass(hasError: boolean, isFocused = false): string {
  if (hasError) return 'border-loss';
  return isFocused ? 'border-focus' : 'border-edge';
}

const FieldLabel = memo(function FieldLabel({ label, isOptional }: FieldFrameProps) {
  return (
    <Text variant="caption" color="soft">
      {label}
      {isOptional && (
        <Text variant="caption" color="faint">
          {' optional'}
        </Text>
      )}
    </Text>
  );
});

export function FieldFrame({
  label,
  isOptional,
  error,
  hint,
  messageId,
  children,
}: FieldFrameProps & { messageId?: string; children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View className="gap-1">
      <FieldLabel label={label} isOptional={isOptional} />
      {children}
      {error !== undefined && (
        <Text id={messageId} role="alert" aria-live="polite" variant="caption" color="loss">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text id={messageId} variant="caption" color="faint">
          {hint}
        </Text>
      )}
    </View>
  );
}
