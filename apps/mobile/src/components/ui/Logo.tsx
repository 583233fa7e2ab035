import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import logo from '../../../assets/logo.json';

/** The app icon: a heart in a speech bubble. It is decorative. */
export function Logo({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="12 12 84 84">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={logo.gradientStart} />
          <Stop offset="1" stopColor={logo.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect x={12} y={12} width={84} height={84} rx={19} fill={`url(#${gradientId})`} />
      <Path d={logo.markPath} fill={logo.markColor} fillRule="evenodd" />
    </Svg>
  );
}
