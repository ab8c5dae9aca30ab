// Draws the axes and series of every chart with victory-native.
import { memo } from 'react';
import Svg, { G } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { VictoryLine } from 'victory-native/lib/components/victory-line';

import { useColors } from '../../primitives/Theme';
import tokens from '../../primitives/tokens.json';
import {
  PLOT_HEIGHT,
  PLOT_PADDING,
  type Axis,
  type ChartData,
  type Series,
} from '../charts/chartData';

const BAR_GAP = 2;

export const Plot = memo(function Plot({ data, width }: { data: ChartData; width: number }) {
  const colors = useColors();
  const { xAxis, yAxis } = data;
  const frame = {
    standalone: false,
    width,
    height: PLOT_HEIGHT,
    padding: PLOT_PADDING,
    domain: { x: xAxis.domain, y: yAxis.domain },
    // Every point is inside the domain, so the default clipping group is unnecessary.
    groupComponent: <G />,
  };
  const pixelsPerUnit =
    (width - PLOT_PADDING.left - PLOT_PADDING.right) / (xAxis.domain[1] - xAxis.domain[0]);

  const getAxisProps = (axis: Axis, gridColor: string) => ({
    ...frame,
    crossAxis: false,
    tickValues: axis.ticks,
    tickCount: axis.ticks ? undefined : 4,
    tickFormat: axis.formatTick,
    style: {
      axis: { stroke: 'none' },
      grid: { stroke: gridColor },
      tickLabels: {
        fill: colors.faint,
        fontFamily: tokens.monoFonts.mono,
        fontSize: 11,
        padding: 6,
      },
    },
  });

  const renderSeries = ({ kind, points, color, barWidth = 1 }: Series, index: number) => {
    if (kind === 'area') {
      const style = { data: { fill: colors[color], fillOpacity: 0.16, stroke: 'none' } };
      return (
        <VictoryArea
          key={index}
          {...frame}
          data={points.map((point) => ({ y0: 0, ...point }))}
          style={style}
        />
      );
    }
    if (kind === 'bars') {
      const style = { data: { fill: colors[color] } };
      return (
        <VictoryBar
          key={index}
          {...frame}
          data={points}
          barWidth={barWidth * pixelsPerUnit - BAR_GAP}
          style={style}
        />
      );
    }
    const strokeDasharray = kind === 'dashed-line' ? '5 4' : undefined;
    const style = { data: { stroke: colors[color], strokeWidth: 2, strokeDasharray } };
    return <VictoryLine key={index} {...frame} data={points} style={style} />;
  };

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <VictoryAxis
        dependentAxis
        offsetX={PLOT_PADDING.left}
        {...getAxisProps(yAxis, colors.line)}
      />
      <VictoryAxis
        orientation="bottom"
        offsetY={PLOT_PADDING.bottom}
        {...getAxisProps(xAxis, 'none')}
      />
      {data.series
        .filter(({ kind, points }) => points.length > (kind === 'bars' ? 0 : 1))
        .map(renderSeries)}
    </Svg>
  );
});
