// Draws the series of every chart with victory-native.
import { memo } from 'react';
import Svg, { G, Path, type PathProps } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { Bar } from 'victory-native/lib/components/victory-primitives/bar';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';

import { useColors } from '../../primitives/Theme';
import {
  PLOT_HEIGHT,
  PLOT_PADDING,
  scaleX,
  type ChartData,
  type Series,
} from '../charts/chartData';
import { PlotAxes } from './PlotAxes';

const BAR_GAP = 2;

/** Omits the accessibility props of Victory's own path, since the chart has one summary. */
function SeriesPath({ d, style }: { d?: string; style?: PathProps }) {
  return <Path d={d} {...style} />;
}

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

  const renderSeries = ({ kind, points, color, barWidth = 1 }: Series, index: number) => {
    if (kind === 'area') {
      const style = { data: { fill: colors[color], fillOpacity: 0.16, stroke: 'none' } };
      return (
        <VictoryArea
          dataComponent={<Area pathComponent={<SeriesPath />} />}
          key={index}
          {...frame}
          data={points.map((point) => ({ y0: 0, ...point }))}
          style={style}
        />
      );
    }
    if (kind === 'bars') {
      const pixelWidth = scaleX(xAxis, width, barWidth) - scaleX(xAxis, width, 0) - BAR_GAP;
      const style = { data: { fill: colors[color] } };
      return (
        <VictoryBar
          dataComponent={<Bar pathComponent={<SeriesPath />} />}
          key={index}
          {...frame}
          data={points}
          barWidth={pixelWidth}
          style={style}
        />
      );
    }
    const strokeDasharray = kind === 'dashed-line' ? '5 4' : undefined;
    const style = { data: { stroke: colors[color], strokeWidth: 2, strokeDasharray } };
    return (
      <VictoryLine
        dataComponent={<Curve pathComponent={<SeriesPath />} />}
        key={index}
        {...frame}
        data={points}
        style={style}
      />
    );
  };

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <PlotAxes data={data} width={width} />
      {data.series
        .filter(({ kind, points }) => points.length > (kind === 'bars' ? 0 : 1))
        .map(renderSeries)}
    </Svg>
  );
});
