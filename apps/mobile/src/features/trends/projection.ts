import type { TrendPoint } from '@/services/api/types';

import type { Scale } from './scale';

/** Converts between a chart's data and its pixels. Each day has a column of equal width. */
export interface Projection {
  width: number;
  height: number;
  columnWidth: number;
  getX: (dayIndex: number) => number;
  /** A value beyond the scale is drawn at its edge. */
  getY: (value: number) => number;
  getDayIndex: (x: number) => number;
}

// The insets keep a dot on the edge of the chart inside the drawing.
const HORIZONTAL_INSET = 5;
const VERTICAL_INSET = 10;

export function createProjection(
  scale: Scale,
  dayCount: number,
  { width, height }: { width: number; height: number }
): Projection {
  const columnWidth = Math.max(0, width - 2 * HORIZONTAL_INSET) / dayCount;
  const pixelsPerUnit = (height - 2 * VERTICAL_INSET) / (scale.max - scale.min);
  return {
    width,
    height,
    columnWidth,
    getX: (dayIndex) => HORIZONTAL_INSET + (dayIndex + 0.5) * columnWidth,
    getY: (value) =>
      VERTICAL_INSET + (scale.max - clamp(value, scale.min, scale.max)) * pixelsPerUnit,
    getDayIndex: (x) => clamp(Math.floor((x - HORIZONTAL_INSET) / columnWidth), 0, dayCount - 1),
  };
}

/** Returns an SVG path through the daily values that breaks at each day without one. */
export function buildLinePath(points: TrendPoint[], { getX, getY }: Projection): string {
  return points
    .flatMap(({ value }, index) => {
      const command = points[index - 1]?.value == null ? 'M' : 'L';
      return value === null ? [] : `${command}${getX(index)},${getY(value)}`;
    })
    .join(' ');
}

/** Returns an SVG path with a vertical line from each day's lowest reading to its highest. */
export function buildSpreadPath(points: TrendPoint[], { getX, getY }: Projection): string {
  return points
    .flatMap(({ low, high }, index) =>
      low !== null && high !== null && low < high
        ? `M${getX(index)},${getY(low)} V${getY(high)}`
        : []
    )
    .join(' ');
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
