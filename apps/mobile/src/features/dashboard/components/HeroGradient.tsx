import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/theme';

/** Fills its parent. The unit view box stretches, so the fill follows a change of height. */
export function HeroGradient(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="hero" x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={colors.heroStart} />
            <Stop offset={1} stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill="url(#hero)" />
      </Svg>
    </View>
  );
}
