// Buttons with a text label or an icon.
import { memo, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './Theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-ink hover:bg-soft', color: 'page' },
  secondary: { classes: 'border border-edge hover:bg-raised', color: 'ink' },
  tinted: { classes: 'bg-selected hover:bg-raised', color: 'focus' },
  danger: { classes: 'border border-loss hover:bg-raised', color: 'loss' },
  plain: { classes: 'hover:bg-raised', color: 'focus' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one. */
  accessibleName?: string;
  className?: string;
}

export const Button = memo(function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled,
  isBusy,
  accessibleName,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-control px-3 py-1 ${classes} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={16} color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={16} />
      )}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
});

export function ButtonRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Omits the filled circle, for use inside a row. */
  isPlain?: boolean;
}

export function IconButton({ icon, label, onPress, isPlain }: IconButtonProps) {
  const surfaceClasses = isPlain ? '' : 'border border-line bg-raised';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`items-center justify-center rounded-full hover:bg-selected ${surfaceClasses}`}
    >
      <Icon name={icon} />
    </Touchable>
  );
}
