// Two columns of fields or tiles, which become one column when the text is large.
import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

const SINGLE_COLUMN_FONT_SCALE = 1.3;

export function Grid({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

export function GridCell({
  isFullWidth,
  children,
}: {
  isFullWidth?: boolean;
  children: ReactNode;
}) {
  // A phone reports its text size as a scale; a browser applies it to the minimum width in rem.
  const isSingleColumn = isFullWidth || PixelRatio.getFontScale() > SINGLE_COLUMN_FONT_SCALE;
  return (
    <View className={isSingleColumn ? 'w-full' : 'min-w-[7rem] grow basis-2/5'}>{children}</View>
  );
}
