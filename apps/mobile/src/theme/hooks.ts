import { useColorScheme, useWindowDimensions } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

const MIN_ROW_LAYOUT_WIDTH = 290;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet once per color scheme and returns a hook that selects between them. */
export function createThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = createStyles(lightColors);
  const darkStyles = createStyles(darkColors);
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}

/** Whether text is so large for the window that controls must stack instead of sharing a row. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
