import { memo, type ReactElement } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';

import type { Trend } from '@/services/api/types';
import { useColors } from '@/theme';

import type { Projection } from '../projection';
import { getSeriesTone } from '../seriesTones';
import { BarSeries } from './BarSeries';
import { LineSeries } from './LineSeries';
import { OutlierDots } from './OutlierDots';

interface PlotProps {
  trend: Trend;
  ticks: number[];
  projection: Projection;
  flaggedDate: string | undefined;
}

/** Memoized, so that selecting a day does not redraw it. */
export const Plot = memo(function Plot({
  trend,
  ticks,
  projection,
  flaggedDate,
}: PlotProps): ReactElement {
  const colors = useColors();
  const { width, height, getY } = projection;
  const Series = trend.chartType === 'bar' ? BarSeries : LineSeries;
  return (
    <Svg width={width} height={height}>
      {trend.series.map(
        (series) =>
          series.normalRange && (
            <Rect
              key={series.code}
              y={getY(series.normalRange.max)}
              width={width}
              height={getY(series.normalRange.min) - getY(series.normalRange.max)}
              fill={colors.tones[getSeriesTone(trend, series)].background}
              opacity={0.55}
            />
          )
      )}
      {ticks.map((tick) => (
        <Line key={tick} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
      ))}
      {trend.series.map((series) => (
        <Series
          key={series.code}
          series={series}
          projection={projection}
          color={colors.tones[getSeriesTone(trend, series)].foreground}
        />
      ))}
      {trend.series.map((series) => (
        <OutlierDots
          key={series.code}
          series={series}
          projection={projection}
          flaggedDate={flaggedDate}
        />
      ))}
    </Svg>
  );
});
