export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontFace = keyof typeof FONT_FAMILIES;

interface TextVariantStyle {
  face: FontFace;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  /** The limit on system text scaling. Text that is already large scales less. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: { face: 'bold', fontSize: 76, lineHeight: 84, letterSpacing: -2.5, maxScale: 1 },
  figure: { face: 'bold', fontSize: 48, lineHeight: 54, letterSpacing: -1.5, maxScale: 1.1 },
  title: { face: 'bold', fontSize: 30, lineHeight: 36, letterSpacing: -0.7, maxScale: 1.3 },
  heading: { face: 'bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3, maxScale: 1.6 },
  label: { face: 'semibold', fontSize: 16, lineHeight: 22, letterSpacing: -0.15, maxScale: 2 },
  body: { face: 'regular', fontSize: 16, lineHeight: 23, letterSpacing: -0.1, maxScale: 2 },
  caption: { face: 'regular', fontSize: 13, lineHeight: 18, letterSpacing: 0, maxScale: 2 },
  small: { face: 'semibold', fontSize: 12, lineHeight: 16, letterSpacing: 0, maxScale: 2 },
  overline: { face: 'bold', fontSize: 12, lineHeight: 16, letterSpacing: 0.6, maxScale: 2 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
