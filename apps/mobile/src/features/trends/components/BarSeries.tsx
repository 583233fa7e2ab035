import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import type { SeriesProps } from './LineSeries';

const BAR_WIDTH_RATIO = 0.65;
const MAX_CORNER_RADIUS = 4;
/** Tells a logged zero from a day without entries. */
const MIN_BAR_HEIGHT = 2;

export function BarSeries({ series, projection, color }: SeriesProps): ReactElement {
  const { columnWidth, getX, getY } = projection;
  const width = columnWidth * BAR_WIDTH_RATIO;
  return (
    <G fill={color}>
      {series.points.map(({ date, value }, index) => {
        if (value === null) {
          return null;
        }
        const height = Math.max(MIN_BAR_HEIGHT, getY(0) - getY(value));
        return (
          <Rect
            key={date}
            x={getX(index) - width / 2}
            y={getY(0) - height}
            width={width}
            height={height}
            rx={Math.min(MAX_CORNER_RADIUS, width / 2, height / 2)}
          />
        );
      })}
    </G>
  );
}
