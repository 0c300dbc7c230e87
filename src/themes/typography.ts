/** One family per weight, because Android ignores `fontWeight` for bundled fonts. */
export const fontFamilies = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
} as const;

export const textVariants = {
  display: { fontSize: 30, lineHeight: 38, fontFamily: fontFamilies.bold },
  title: { fontSize: 24, lineHeight: 32, fontFamily: fontFamilies.bold },
  heading: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.bold },
  button: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.medium },
  body: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.medium },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
} as const;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof textVariants;
