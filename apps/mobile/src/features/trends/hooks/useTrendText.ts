import { useTranslation } from 'react-i18next';

import { ADL_LEVELS } from '@/features/catalog';
import { useCircle } from '@/features/circles';
import { useFormatters } from '@/localization';
import type { Trend, TrendPoint, TrendSeries } from '@/services/api/types';

import { getExtent, isLogged, listPointsOn } from '../points';

interface TrendText {
  formatTick: (value: number) => string;
  /** "Yesterday: average 120 mg/dL, 55 to 185, outside the limits". */
  describeDay: (date: string) => string;
  /** What a screen reader says in place of the drawing. */
  describeChart: () => string;
}

const HELP_TICK_NAMES: Record<number, 'low' | 'high'> = { 0: 'low', 4: 'high' };
const ML_PER_LITER = 1000;

export function useTrendText(trend: Trend): TrendText {
  const { t } = useTranslation(['trends', 'catalog']);
  const { formatNumber, formatDay } = useFormatters();
  const { timeZone } = useCircle();

  /** Joins the halves of a blood pressure with a slash. */
  function formatNumbers(values: (number | null)[]): string {
    if (trend.code === 'adl') {
      return t(`catalog:adlLevels.${ADL_LEVELS[Math.round(values[0] ?? 0)] ?? 'total'}`);
    }
    return values
      .map((value) => (value === null ? '–' : formatNumber(value, trend.decimals)))
      .join('/');
  }

  function formatQuantity(values: (number | null)[]): string {
    if (trend.code === 'symptoms') {
      return t('symptomCount', { count: values[0] ?? 0 });
    }
    return [formatNumbers(values), trend.unit].filter(Boolean).join(trend.unit === '%' ? '' : ' ');
  }

  function formatTick(value: number): string {
    if (trend.code === 'adl') {
      return t(`helpAxis.${HELP_TICK_NAMES[value] ?? 'middle'}`);
    }
    if (trend.unit === 'ml' && value > 0) {
      return t('liters', { amount: formatNumber(value / ML_PER_LITER) });
    }
    return trend.unit === '%' ? formatQuantity([value]) : formatNumber(value);
  }

  function describePoints(points: TrendPoint[]): string {
    const value = formatQuantity(points.map((point) => point.value));
    const low = formatNumbers(points.map((point) => point.low));
    const high = formatNumbers(points.map((point) => point.high));
    const numbers = low === high ? [value] : [t('average', { value }), t('spread', { low, high })];
    const textReadings = points.flatMap((point) => point.textReadings);
    return [
      ...(points.some((point) => point.value !== null) ? numbers : []),
      ...textReadings.map((reading) => t('meterReading', { reading })),
      ...(points.some((point) => point.isOutOfRange) ? [t('outOfRange')] : []),
    ].join(', ');
  }

  function describeDay(date: string): string {
    const points = listPointsOn(trend, date);
    const value = points.some(isLogged) ? describePoints(points) : t('notLogged');
    return t('dayValue', { day: formatDay(date, timeZone), value });
  }

  function describeSeries(series: TrendSeries): string[] {
    const sentences = trend.series.length > 1 ? [`${series.label}.`] : [];
    for (const [key, range] of [
      ['spokenExtent', getExtent(series)],
      ['spokenNormalRange', series.normalRange],
    ] as const) {
      if (range) {
        sentences.push(
          t(key, { low: formatNumbers([range.min]), high: formatQuantity([range.max]) })
        );
      }
    }
    return sentences;
  }

  function describeChart(): string {
    const { title, latestText: latest, summary } = trend;
    const day = formatDay(trend.latestDate, timeZone);
    const overview = t('spokenSummary', { title, latest, day, summary });
    return [overview, ...trend.series.flatMap(describeSeries)].join(' ');
  }

  return { formatTick, describeDay, describeChart };
}
