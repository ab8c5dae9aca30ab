// Text in the app's type scale: sans for words, mono for data.
import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  title: 'text-lg font-bold',
  heading: 'text-base font-semibold',
  strong: 'text-sm font-semibold',
  body: 'text-sm',
  label: 'text-xs font-medium',
  caption: 'text-xs',
  eyebrow: 'text-2xs font-semibold uppercase tracking-[0.8px]',
  'mono-2xl': 'font-mono-bold text-2xl',
  'mono-xl': 'font-mono-bold text-xl',
  'mono-lg': 'font-mono-bold text-lg',
  'mono-base': 'font-mono-bold text-base',
  'mono-sm': 'font-mono text-sm',
  'mono-xs': 'font-mono text-xs',
  'mono-2xs': 'font-mono text-2xs',
};

const COLOR_CLASSES = {
  ink: 'text-ink',
  soft: 'text-soft',
  faint: 'text-faint',
  focus: 'text-focus',
  gain: 'text-gain',
  loss: 'text-loss',
  caution: 'text-caution',
  page: 'text-page',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Makes the text a heading of this level. */
  headingLevel?: 1 | 2 | 3;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  headingLevel,
  className = '',
  ...props
}: TextProps) {
  const headingProps = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...headingProps}
      {...props}
    />
  );
});
