import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, gap: 13, card: 16, gutter: 18, section: 24 } as const;
export const RADIUS = { tag: 9, control: 14, card: 22, hero: 26, sheet: 30, pill: 999 } as const;
export const BORDER_WIDTH = { thin: 1, field: 1.5, outline: 2 } as const;
export const SHADOW_OFFSET = { button: 3, hero: 5 } as const;
export const TOUCH_TARGET = 48;
export const ICON_STROKE_WIDTH = 2.25;
export const SPRING = { damping: 22, stiffness: 240, mass: 0.9 } as const;

export const FONT_FAMILY = {
  title: 'BricolageGrotesque_700Bold',
  regular: 'NunitoSans_400Regular',
  bold: 'NunitoSans_800ExtraBold',
  number: 'SpaceGrotesk_700Bold',
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILY.title, fontSize: 31, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: FONT_FAMILY.title, fontSize: 23, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: FONT_FAMILY.title, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: FONT_FAMILY.bold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  smallBold: { fontFamily: FONT_FAMILY.bold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT_FAMILY.bold, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  numberHero: { fontFamily: FONT_FAMILY.number, fontSize: 60, lineHeight: 68, letterSpacing: -0.8 },
  numberLarge: {
    fontFamily: FONT_FAMILY.number,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  number: { fontFamily: FONT_FAMILY.number, fontSize: 17, lineHeight: 22 },
  numberSmall: { fontFamily: FONT_FAMILY.number, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
