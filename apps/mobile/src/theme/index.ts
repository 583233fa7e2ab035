export type { Colors, ToneName } from './colors';
export { createThemedStyles, useColors, useIsLargeText } from './hooks';
export { MAX_FONT_SCALE, MAX_HEADER_FONT_SCALE, radius, size, spacing, typography } from './tokens';
