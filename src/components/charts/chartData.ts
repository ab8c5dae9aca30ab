// The description of a chart, independent of the library that draws it.
import { formatCompact } from '../../domain/numbers/formatNumber';
import type { Separators } from '../../domain/numbers/numberFormat';
import type { ColorName } from '../../primitives/Theme';

export interface Point {
  x: number;
  y: number;
  /** The lower edge of an area; 0 if omitted. */
  y0?: number;
}

export interface Series {
  kind: 'line' | 'dashed-line' | 'area' | 'bars';
  points: Point[];
  color: ColorName;
  legendLabel?: string;
  /** For bars, in the units of the x axis. */
  barWidth?: number;
}

export interface Axis {
  domain: [number, number];
  /** Round values if omitted. */
  ticks?: number[];
  formatTick(value: number): string;
}

export interface ChartData {
  xAxis: Axis;
  yAxis: Axis;
  series: Series[];
}

export const PLOT_HEIGHT = 190;
export const PLOT_PADDING = { top: 8, right: 16, bottom: 24, left: 52 };

function getAxisFraction({ domain: [min, max] }: Axis, value: number): number {
  return (value - min) / (max - min);
}

/** Returns the pixel offset of `value` from the left of a chart that is `width` wide. */
export function scaleX(axis: Axis, width: number, value: number): number {
  return (
    PLOT_PADDING.left +
    getAxisFraction(axis, value) * (width - PLOT_PADDING.left - PLOT_PADDING.right)
  );
}

/** The inverse of `scaleX`, limited to the domain. */
export function invertX({ domain: [min, max] }: Axis, width: number, offset: number): number {
  const fraction = (offset - PLOT_PADDING.left) / (width - PLOT_PADDING.left - PLOT_PADDING.right);
  return min + Math.min(1, Math.max(0, fraction)) * (max - min);
}

export function scaleY(axis: Axis, value: number): number {
  return (
    PLOT_PADDING.top +
    (1 - getAxisFraction(axis, value)) * (PLOT_HEIGHT - PLOT_PADDING.top - PLOT_PADDING.bottom)
  );
}

/** Returns a domain that contains 0 and every point, with a margin on each side that has points. */
export function getValueDomain(points: readonly Point[]): [number, number] {
  const values = points.flatMap(({ y, y0 = 0 }) => [y, y0]);
  const [min, max] = [Math.min(0, ...values), Math.max(0, ...values)];
  if (min === max) return [-1, 1];
  const margin = (max - min) * 0.06;
  return [min < 0 ? min - margin : 0, max + margin];
}

/** `points` must not be empty. */
export function findNearestPoint<Item extends { x: number }>(
  points: readonly Item[],
  x: number,
): Item {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}

/** Returns an axis from 0 to `max` that labels only whole numbers. */
export function createCountAxis(max: number, separators: Separators): Axis {
  return {
    domain: [0, max],
    formatTick: (value) => (Number.isInteger(value) ? formatCompact(value, separators) : ''),
  };
}
