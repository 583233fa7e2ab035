import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import type { TrendPoint, TrendSeries } from '@/services/api/types';
import { useColors } from '@/theme';

import { listOutliers } from '../points';
import type { Projection } from '../projection';

/** Larger than any other dot, so that color is not the only difference. */
const DOT_RADIUS = 6;

interface OutlierDotsProps {
  series: TrendSeries;
  projection: Projection;
  flaggedDate: string | undefined;
}

export function OutlierDots({ series, projection, flaggedDate }: OutlierDotsProps): ReactElement {
  const colors = useColors();
  const listMarkedValues = (point: TrendPoint): number[] =>
    point.date === flaggedDate && point.high !== null
      ? [point.high]
      : listOutliers(point, series.normalRange);
  return (
    <G fill={colors.danger} stroke={colors.surface}>
      {series.points.flatMap((point, index) =>
        listMarkedValues(point).map((value) => (
          <Circle
            key={`${point.date} ${value}`}
            cx={projection.getX(index)}
            cy={projection.getY(value)}
            r={DOT_RADIUS}
          />
        ))
      )}
    </G>
  );
}
