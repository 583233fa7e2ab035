import type { Trend, TrendPoint, TrendSeries, ValueRange } from '@/services/api/types';

export function listDates(trend: Trend): string[] {
  return trend.series[0]?.points.map((point) => point.date) ?? [];
}

export function isLogged(point: TrendPoint): boolean {
  return point.value !== null || point.textReadings.length > 0;
}

/** Returns the point of each series on `date`. */
export function listPointsOn(trend: Trend, date: string): TrendPoint[] {
  return trend.series.flatMap((series) => series.points.filter((point) => point.date === date));
}

export function listLoggedDates(trend: Trend): string[] {
  const points = trend.series.flatMap((series) => series.points.filter(isLogged));
  return [...new Set(points.map((point) => point.date))].sort();
}

/** Returns the lowest and highest reading, or null if none has a number. */
export function getExtent(...seriesList: TrendSeries[]): ValueRange | null {
  const values = seriesList
    .flatMap((series) => series.points)
    .flatMap((point) => [point.low, point.value, point.high])
    .filter((value) => value !== null);
  return values.length > 0 ? { min: Math.min(...values), max: Math.max(...values) } : null;
}

/**
 * Returns the readings of a day that are outside `normalRange`, since its mean may be inside.
 * A meter's LO is -Infinity and its HI is Infinity.
 */
export function listOutliers(point: TrendPoint, normalRange: ValueRange | null): number[] {
  if (!point.isOutOfRange || !normalRange) {
    return [];
  }
  const { min, max } = normalRange;
  const extremes = [...new Set([point.low, point.high])].filter((value) => value !== null);
  const outliers = [
    ...extremes.filter((value) => value < min || value > max),
    ...point.textReadings.map((reading) => (reading === 'LO' ? -Infinity : Infinity)),
  ];
  // Rounding for display can move a reading onto the limit that it crossed.
  return outliers.length > 0 ? outliers : extremes.filter((value) => [min, max].includes(value));
}
