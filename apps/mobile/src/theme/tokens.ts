import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const size = { icon: 24, iconTile: 44, touchTarget: 48, control: 52 } as const;

export const typography = {
  display: { fontFamily: 'Inter-Bold', fontSize: 28, lineHeight: 34 },
  title: { fontFamily: 'Inter-Bold', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'Inter-SemiBold', fontSize: 18, lineHeight: 24 },
  body: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter-SemiBold', fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: 'Inter-Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;
/** Headers do not scroll, so at full scale they would leave little room for content. */
export const MAX_HEADER_FONT_SCALE = 1.5;
