import type { Language } from '../../domain/language';

// A font family is the PostScript name of a font that config/fonts.ts builds into the app.
export const SCRIPTURE_FONT_FAMILY = 'ScheherazadeNew-Regular';
const WEIGHT_NAMES = { regular: 'Regular', medium: 'Medium', semibold: 'SemiBold' } as const;

export type FontWeight = keyof typeof WEIGHT_NAMES;

export const TEXT_VARIANTS = {
  display: { fontSize: 54, lineHeightRatio: 1.15, weight: 'semibold' },
  title: { fontSize: 28, lineHeightRatio: 1.25, weight: 'semibold' },
  heading: { fontSize: 18, lineHeightRatio: 1.35, weight: 'semibold' },
  body: { fontSize: 16, lineHeightRatio: 1.45, weight: 'regular' },
  label: { fontSize: 14, lineHeightRatio: 1.4, weight: 'regular' },
  caption: { fontSize: 12, lineHeightRatio: 1.35, weight: 'regular' },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

// Bangla and Arabic marks rise above and hang below the Latin line.
const TYPEFACES = {
  en: { name: 'Inter', extraLineHeightRatio: 0 },
  tr: { name: 'Inter', extraLineHeightRatio: 0 },
  bn: { name: 'NotoSansBengali', extraLineHeightRatio: 0.15 },
  ar: { name: 'NotoSansArabic', extraLineHeightRatio: 0.25 },
} as const;

export function getFontStyle(
  language: Language,
  variant: TextVariant,
  weight: FontWeight = TEXT_VARIANTS[variant].weight,
): { fontFamily: string; fontSize: number; lineHeight: number } {
  const { fontSize, lineHeightRatio } = TEXT_VARIANTS[variant];
  const { name, extraLineHeightRatio } = TYPEFACES[language];
  const lineHeight = Math.round(fontSize * (lineHeightRatio + extraLineHeightRatio));
  return { fontFamily: `${name}-${WEIGHT_NAMES[weight]}`, fontSize, lineHeight };
}
