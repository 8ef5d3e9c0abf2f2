export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  /** The most that the system's text size enlarges it. Large type needs less. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 42, lineHeight: 50, weight: 'bold', letterSpacing: -1.2, maxScale: 1.2 },
  title: { fontSize: 28, lineHeight: 34, weight: 'bold', letterSpacing: -0.6, maxScale: 1.3 },
  figure: { fontSize: 20, lineHeight: 26, weight: 'semibold', letterSpacing: -0.2, maxScale: 1.6 },
  heading: { fontSize: 17, lineHeight: 22, weight: 'semibold', letterSpacing: -0.1, maxScale: 1.8 },
  body: { fontSize: 15, lineHeight: 20, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  /** Only for grids whose cells cannot grow: tab labels, calendar cells, chart axes. */
  micro: { fontSize: 11, lineHeight: 14, weight: 'medium', maxScale: 1.15 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The font style of `variant`, enlarged by `scale` up to the variant's limit or `maxScale`. */
export function getTextStyle(
  variant: TextVariant,
  scale: number,
  weight?: FontWeight,
  maxScale?: number,
) {
  const style: TextVariantStyle = TEXT_VARIANTS[variant];
  const factor = Math.min(scale, maxScale ?? style.maxScale);
  return {
    fontFamily: FONT_FAMILIES[weight ?? style.weight],
    fontSize: style.fontSize * factor,
    lineHeight: style.lineHeight * factor,
    letterSpacing: style.letterSpacing ?? 0,
  };
}
