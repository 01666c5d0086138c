import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = { bold: 'Comfortaa_700Bold', medium: 'Comfortaa_500Medium' } as const;

const { bold, medium } = FONT_FAMILIES;

export const TEXT_STYLES = {
  amount: { fontFamily: bold, fontSize: 44, lineHeight: 54, letterSpacing: 0.5 },
  title: { fontFamily: bold, fontSize: 27, lineHeight: 35 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 27 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: medium, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: bold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
