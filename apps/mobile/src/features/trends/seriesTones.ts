import { DIASTOLIC_CODE } from '@/features/catalog';
import type { Trend, TrendSeries } from '@/services/api/types';
import type { ToneName } from '@/theme';

export function getSeriesTone(trend: Trend, series: TrendSeries): ToneName {
  return series.code === DIASTOLIC_CODE ? 'activity' : trend.category;
}
