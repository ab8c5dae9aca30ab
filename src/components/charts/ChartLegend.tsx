// Names the series of a chart that have a legend label.
import { View } from 'react-native';

import { Text } from '../../primitives/Text';
import { useColors } from '../../primitives/Theme';
import type { Series } from './chartData';

const SWATCH_CLASSES: Record<Series['kind'], string[]> = {
  line: ['h-0.5 w-4'],
  'dashed-line': ['h-0.5 w-1.5', 'h-0.5 w-1.5'],
  area: ['h-2 w-4 opacity-30'],
  bars: ['h-2 w-2'],
};

export function ChartLegend({ series }: { series: Series[] }) {
  const colors = useColors();
  const labelledSeries = series.filter(({ legendLabel }) => legendLabel);
  if (labelledSeries.length === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      {labelledSeries.map(({ kind, color, legendLabel }) => (
        <View key={legendLabel} className="max-w-full flex-row items-center gap-0.5">
          {SWATCH_CLASSES[kind].map((className, index) => (
            <View key={index} className={className} style={{ backgroundColor: colors[color] }} />
          ))}
          <Text variant="caption" color="soft" className="shrink pl-1">
            {legendLabel}
          </Text>
        </View>
      ))}
    </View>
  );
}
