import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { TrendSeries } from '@/services/api/types';

import { isLogged } from '../points';
import { buildLinePath, buildSpreadPath, type Projection } from '../projection';

const MAX_DOT_RADIUS = 4;

export interface SeriesProps {
  series: TrendSeries;
  projection: Projection;
  color: string;
}

export function LineSeries({ series, projection, color }: SeriesProps): ReactElement {
  const { width, getX, getY } = projection;
  // Dots shrink as they get more numerous, so a lone reading in 90 days stays easy to see.
  const meanSpacing = width / Math.max(1, series.points.filter(isLogged).length);
  const dotRadius = Math.min(MAX_DOT_RADIUS, 1 + meanSpacing / 8);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={buildSpreadPath(series.points, projection)}
        stroke={color}
        strokeWidth={2 * dotRadius}
        strokeOpacity={0.28}
      />
      <Path d={buildLinePath(series.points, projection)} stroke={color} strokeWidth={1.75} />
      {series.points.map(
        ({ date, value }, index) =>
          value !== null && (
            <Circle
              key={date}
              testID={`${series.code}-point`}
              cx={getX(index)}
              cy={getY(value)}
              r={dotRadius}
              fill={color}
            />
          )
      )}
    </G>
  );
}
