// The bar from stop to target, with the entry, 1R, 2R and any exit marked.
import { View } from 'react-native';

import type { PriceLevel } from '../domain/priceLevels';
import type { TextColor } from '../primitives/Text';
import { layOutLabels, useLabelRowSize } from './labelLayout';
import { LabelRows } from './LabelRows';

const DOT_CLASSES = 'h-[14px] w-[14px] -ml-[7px] rounded-full border-2 border-panel';
const TICK_CLASSES = 'h-1.5 w-0.5 -ml-px bg-panel';
const EMPHASIS: Partial<Record<PriceLevel['name'], { markClasses: string; color: TextColor }>> = {
  Entry: { markClasses: `${DOT_CLASSES} bg-ink`, color: 'ink' },
  Exit: { markClasses: `${DOT_CLASSES} bg-focus`, color: 'focus' },
};

export function PriceLevelBar({ levels }: { levels: PriceLevel[] }) {
  const [rowSize, handleRowLayout] = useLabelRowSize();
  const labels = layOutLabels(
    levels.map((level) => ({
      ...level,
      color: EMPHASIS[level.name]?.color ?? 'faint',
      center: level.position * rowSize.width,
      characterCount: Math.max(level.name.length, level.priceText.length),
    })),
    rowSize,
    // 1R and 2R are not worth a second row.
  ).filter(({ name, rowIndex }) => rowIndex === 0 || !name.endsWith('R'));
  const entryPosition = levels.find(({ name }) => name === 'Entry')?.position ?? 0;
  const marks = levels.filter(
    ({ name, position }) => EMPHASIS[name] ?? (position > 0 && position < 1),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={levels.map(({ name, priceText }) => `${name} ${priceText}`).join(', ')}
      className="gap-0.5"
    >
      <LabelRows
        anchor="bottom"
        rowHeight={rowSize.height}
        onRowLayout={handleRowLayout}
        labels={labels.map((label) => ({ ...label, text: label.name }))}
      />
      <View className="h-[14px] flex-row items-center">
        <View
          className="h-1.5 rounded-l-full bg-loss"
          style={{ width: `${entryPosition * 100}%` }}
        />
        <View className="h-1.5 flex-1 rounded-r-full bg-gain" />
        {marks.reverse().map(({ name, position }) => (
          <View
            key={name}
            className={`absolute ${EMPHASIS[name]?.markClasses ?? TICK_CLASSES}`}
            style={{ left: `${position * 100}%` }}
          />
        ))}
      </View>
      <LabelRows
        anchor="top"
        rowHeight={rowSize.height}
        labels={labels.map((label) => ({ ...label, text: label.priceText }))}
      />
    </View>
  );
}
