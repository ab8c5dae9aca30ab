// The bar from stop to target, with the entry, 1R, 2R and any exit marked.
import { memo } from 'react';
import { View } from 'react-native';

import type { PriceLevel } from '../domain/priceLevels';
import { Text, type TextColor } from '../primitives/Text';
import { layOutLabels, useLabelRowSize } from './labelLayout';
import { LabelMeasurer } from './LabelMeasurer';

const DOT_CLASSES = 'h-[14px] w-[14px] -ml-[7px] rounded-full border-2 border-panel';
const TICK_CLASSES = 'h-1.5 w-0.5 -ml-px bg-panel';
const EMPHASIS: Partial<Record<PriceLevel['name'], { markClasses: string; color: TextColor }>> = {
  Entry: { markClasses: `${DOT_CLASSES} bg-ink`, color: 'ink' },
  Exit: { markClasses: `${DOT_CLASSES} bg-focus`, color: 'focus' },
};

interface PriceLevelBarProps {
  levels: PriceLevel[];
}

function haveSameLevels(previous: PriceLevelBarProps, next: PriceLevelBarProps): boolean {
  return JSON.stringify(previous.levels) === JSON.stringify(next.levels);
}

export const PriceLevelBar = memo(function PriceLevelBar({ levels }: PriceLevelBarProps) {
  const [rowSize, handleRowLayout] = useLabelRowSize();
  const allLabels = levels.map((level) => ({
    ...level,
    center: level.position * rowSize.width,
    characterCount: Math.max(level.name.length, level.priceText.length),
  }));
  // 1R and 2R are not worth a second row.
  const labels = layOutLabels(allLabels, rowSize).filter(
    ({ name, rowIndex }) => rowIndex === 0 || !name.endsWith('R'),
  );
  // A label is one text: its name, blank lines across the bar and any nearer rows, and its price.
  const countLineBreaks = (rowIndex: number) => 2 * (rowIndex + 1);
  const lineCount = countLineBreaks(Math.max(0, ...labels.map(({ rowIndex }) => rowIndex))) + 1;
  const entryPosition = levels.find(({ name }) => name === 'Entry')?.position ?? 0;
  const marks = levels.filter(
    ({ name, position }) => EMPHASIS[name] ?? (position > 0 && position < 1),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={levels.map(({ name, priceText }) => `${name} ${priceText}`).join(', ')}
      className="flex-row items-center"
      style={{ height: lineCount * rowSize.height }}
    >
      <LabelMeasurer onLayout={handleRowLayout} />
      <View className="h-1.5 rounded-l-full bg-loss" style={{ width: `${entryPosition * 100}%` }} />
      <View className="h-1.5 flex-1 rounded-r-full bg-gain" />
      {marks.reverse().map(({ name, position }) => (
        <View
          key={name}
          className={`absolute ${EMPHASIS[name]?.markClasses ?? TICK_CLASSES}`}
          style={{ left: `${position * 100}%` }}
        />
      ))}
      {labels.map(({ name, priceText, left, width, rowIndex }) => (
        <Text
          key={name}
          variant="mono-2xs"
          color={EMPHASIS[name]?.color ?? 'faint'}
          className="absolute text-center"
          style={{ left, width }}
        >
          {name + '\n'.repeat(countLineBreaks(rowIndex)) + priceText}
        </Text>
      ))}
    </View>
  );
}, haveSameLevels);
