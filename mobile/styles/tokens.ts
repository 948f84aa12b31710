import type { TextStyle } from 'react-native';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 4, md: 8, lg: 12, round: 999 } as const;

export const sizes = {
  /** The smallest thing that a thumb has to hit. */
  target: 44,
  control: 48,
  addButton: 56,
  /** Below this width, some texts are set smaller. */
  smallPhone: 360,
  /** From this width on, lists gain columns. */
  tablet: 768,
  narrowPage: 680,
  widePage: 1280,
} as const;

export const shadows = {
  card: '0 1px 2px rgba(0, 0, 0, 0.08)',
  raised: '0 3px 8px rgba(0, 0, 0, 0.25)',
} as const;

/** Android cannot pick a weight within a bundled family, so each weight is a family of its own. */
export const fonts = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' } as const;
export type FontWeight = keyof typeof fonts;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  price: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
