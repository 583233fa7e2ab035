import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/theme';

// The path of assets/icon/mark.svg, from which the native icons are generated.
const MARK_PATH =
  'M54 28c15.5 0 27 10.6 27 24.5S69.5 77 54 77c-3.5 0-6.8-.5-9.8-1.6l-10.6 4.4c-1.6.7-3.2-.9-2.7-2.5l2.8-8.5C29.5 64.5 27 58.8 27 52.5 27 38.6 38.5 28 54 28Zm0 17.4c-1.3-2.4-3.6-3.9-6.4-3.9-4.2 0-7.1 3.2-7.1 7.3 0 6.6 7 12.2 12.2 15.8.8.5 1.8.5 2.6 0C60.5 61 67.5 55.4 67.5 48.8c0-4.1-2.9-7.3-7.1-7.3-2.8 0-5.1 1.5-6.4 3.9Z';

/** The app icon: a heart in a speech bubble. It is decorative. */
export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="12 12 84 84">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.heroStart} />
          <Stop offset="1" stopColor={colors.heroEnd} />
        </LinearGradient>
      </Defs>
      <Rect x={12} y={12} width={84} height={84} rx={19} fill={`url(#${gradientId})`} />
      <Path d={MARK_PATH} fill={colors.onHero} fillRule="evenodd" />
    </Svg>
  );
}
