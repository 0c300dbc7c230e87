/** One family per weight, because Android ignores `fontWeight` for bundled fonts. */
export const fontFamilies = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
} as const;

/** Each `lineHeight` is at least 1.4 × `fontSize`; less clips the vowel signs below Devanagari and Bengali letters. */
export const textVariants = {
  display: { fontSize: 30, lineHeight: 42, fontFamily: fontFamilies.bold },
  title: { fontSize: 24, lineHeight: 36, fontFamily: fontFamilies.bold },
  heading: { fontSize: 17, lineHeight: 25, fontFamily: fontFamilies.bold },
  button: { fontSize: 16, lineHeight: 23, fontFamily: fontFamilies.medium },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.medium },
  caption: { fontSize: 13, lineHeight: 19, fontFamily: fontFamilies.regular },
  badge: { fontSize: 12, lineHeight: 17, fontFamily: fontFamilies.medium },
} as const;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof textVariants;
