// A stroke icon in a theme colour.
import { memo } from 'react';

import { ICONS } from './glyphs';
import { useColors, type ColorName } from './Theme';

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ name, color = 'soft', size = 18 }: IconProps) {
  const Glyph = ICONS[name];
  const colors = useColors();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={1.75}
      style={{ flexShrink: 0 }}
    />
  );
});
