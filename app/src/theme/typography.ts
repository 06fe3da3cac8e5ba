import { Platform, type TextStyle } from 'react-native';

type Font = Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'includeFontPadding'>;

// Phones find a weight by its file name. Browsers also need a fallback of the
// same weight, for the scripts that Poppins lacks.
const font = (name: string, fontWeight: Font['fontWeight']): Font =>
  Platform.OS === 'web'
    ? { fontFamily: `${name}, system-ui, sans-serif`, fontWeight }
    : { fontFamily: name, includeFontPadding: false };

export const fonts = {
  regular: font('Poppins-Regular', '400'),
  semiBold: font('Poppins-SemiBold', '600'),
  bold: font('Poppins-Bold', '700'),
};

export const typography = {
  hero: { ...fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  title: { ...fonts.bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  heading: { ...fonts.semiBold, fontSize: 18, lineHeight: 24 },
  lead: { ...fonts.semiBold, fontSize: 16, lineHeight: 22 },
  entry: { ...fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { ...fonts.regular, fontSize: 14, lineHeight: 20 },
  strong: { ...fonts.semiBold, fontSize: 14, lineHeight: 20 },
  meta: { ...fonts.regular, fontSize: 12, lineHeight: 17 },
  label: { ...fonts.semiBold, fontSize: 12, lineHeight: 17 },
  micro: { ...fonts.regular, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Past `large`, layouts stack and the smallest labels stop growing. */
export const fontScales = { large: 1.3, max: 2 } as const;
