// Draws grid lines and tick labels. VictoryAxis measures each label, which would block typing.
import { ticks } from 'd3-array';
import { G, Path, Text } from 'react-native-svg';

import { useColors } from '../../primitives/Theme';
import tokens from '../../primitives/tokens.json';
import {
  PLOT_HEIGHT,
  PLOT_PADDING,
  scaleX,
  scaleY,
  type Axis,
  type ChartData,
} from '../charts/chartData';

const TICK_COUNT = 4;
const LABEL_GAP = 6;
const BASELINE_OFFSET = 4;

function listTicks(axis: Axis): number[] {
  return axis.ticks ?? ticks(...axis.domain, TICK_COUNT);
}

export function PlotAxes({ data: { xAxis, yAxis }, width }: { data: ChartData; width: number }) {
  const colors = useColors();
  const yTicks = listTicks(yAxis);
  const gridPath = yTicks
    .map((value) => `M${PLOT_PADDING.left} ${scaleY(yAxis, value)}H${width - PLOT_PADDING.right}`)
    .join('');

  return (
    <G fill={colors.faint} fontFamily={tokens.monoFonts.mono} fontSize={tokens.type['2xs'].size}>
      <Path d={gridPath} stroke={colors.line} />
      {yTicks.map((value) => (
        <Text
          key={value}
          x={PLOT_PADDING.left - LABEL_GAP}
          y={scaleY(yAxis, value) + BASELINE_OFFSET}
          textAnchor="end"
        >
          {yAxis.formatTick(value)}
        </Text>
      ))}
      {listTicks(xAxis).map((value) => (
        <Text
          key={value}
          x={scaleX(xAxis, width, value)}
          y={PLOT_HEIGHT - LABEL_GAP}
          textAnchor="middle"
        >
          {xAxis.formatTick(value)}
        </Text>
      ))}
    </G>
  );
}
