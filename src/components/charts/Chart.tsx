// A chart with its markers, legend, text summary, and a value to read by touch or hover.
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { createLazyComponent } from '../../primitives/lazyModule';
import { Text, type TextColor } from '../../primitives/Text';
import { useColors } from '../../primitives/Theme';
import { layOutLabels, useLabelRowSize } from '../labelLayout';
import { LabelMeasurer } from '../LabelMeasurer';
import { chartModule } from '../lazy/lazyModules';
import { ChartLegend } from './ChartLegend';
import { invertX, PLOT_HEIGHT, PLOT_PADDING, scaleX, type ChartData } from './chartData';

const Plot = createLazyComponent(chartModule, (exports) => exports.Plot);

export interface ChartMarker {
  x: number;
  text: string;
  color: TextColor;
}

interface ChartProps {
  data: ChartData;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  markers?: ChartMarker[];
  /** Returns the nearest readable position to `x`, and its value as text. */
  readValue(x: number): { x: number; text: string };
}

export function Chart({ data, summary, markers = [], readValue }: ChartProps) {
  const colors = useColors();
  const [rowSize, handleRowLayout] = useLabelRowSize();
  const [pointerOffset, setPointerOffset] = useState<number | null>(null);

  const toOffset = (x: number) => scaleX(data.xAxis, rowSize.width, x);
  const reading =
    pointerOffset === null ? null : readValue(invertX(data.xAxis, rowSize.width, pointerOffset));

  const labels = layOutLabels(
    markers.map((marker) => ({
      ...marker,
      center: toOffset(marker.x),
      characterCount: marker.text.length,
    })),
    rowSize,
  );
  const labelRowCount = Math.max(0, ...labels.map(({ rowIndex }) => rowIndex + 1));
  const renderRule = (x: number, color: TextColor, opacity: number, key?: string) => (
    <View
      key={key}
      className="absolute top-0 w-px"
      style={{
        left: toOffset(x),
        bottom: PLOT_PADDING.bottom,
        backgroundColor: colors[color],
        opacity,
      }}
    />
  );
  const handleTouch = (event: GestureResponderEvent) =>
    setPointerOffset(event.nativeEvent.locationX);

  return (
    <View className="gap-1">
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ paddingTop: labelRowCount * rowSize.height }}
      >
        <LabelMeasurer onLayout={handleRowLayout} />
        {labels.map(({ text, color, left, width, rowIndex }) => (
          <Text
            key={text}
            variant="mono-2xs"
            color={color}
            className="absolute text-center"
            style={{ left, width, bottom: PLOT_HEIGHT + rowIndex * rowSize.height }}
          >
            {text}
          </Text>
        ))}
        <View aria-hidden style={{ height: PLOT_HEIGHT }}>
          {labels.map(({ x, color, text }) => renderRule(x, color, 0.4, text))}
          <Plot data={data} width={rowSize.width} />
          {reading && renderRule(reading.x, 'ink', 1)}
          <View
            testID="chart-surface"
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderGrant={handleTouch}
            onResponderMove={handleTouch}
            onPointerMove={(event) => setPointerOffset(event.nativeEvent.offsetX)}
          />
        </View>
      </View>
      <ChartLegend series={data.series} />
      <Text
        testID="chart-reading"
        variant={reading ? 'mono-xs' : 'caption'}
        color={reading ? 'ink' : 'faint'}
        className="text-center"
      >
        {reading?.text ?? 'Touch the chart to read a value'}
      </Text>
    </View>
  );
}
