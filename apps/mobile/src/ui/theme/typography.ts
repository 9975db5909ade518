import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_500Medium } from '@expo-google-fonts/noto-sans-arabic/500Medium';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_500Medium } from '@expo-google-fonts/noto-sans-bengali/500Medium';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import type { Language } from '../../domain/language';

export const SCRIPTURE_FONT_FAMILY = 'ScheherazadeNew';

export const FONT_SOURCES = {
  'Inter-regular': Inter_400Regular,
  'Inter-medium': Inter_500Medium,
  'Inter-semibold': Inter_600SemiBold,
  'NotoSansArabic-regular': NotoSansArabic_400Regular,
  'NotoSansArabic-medium': NotoSansArabic_500Medium,
  'NotoSansArabic-semibold': NotoSansArabic_600SemiBold,
  'NotoSansBengali-regular': NotoSansBengali_400Regular,
  'NotoSansBengali-medium': NotoSansBengali_500Medium,
  'NotoSansBengali-semibold': NotoSansBengali_600SemiBold,
  [SCRIPTURE_FONT_FAMILY]: ScheherazadeNew_400Regular,
};

export type FontWeight = 'regular' | 'medium' | 'semibold';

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
): { fontFamily: keyof typeof FONT_SOURCES; fontSize: number; lineHeight: number } {
  const { fontSize, lineHeightRatio } = TEXT_VARIANTS[variant];
  const { name, extraLineHeightRatio } = TYPEFACES[language];
  const lineHeight = Math.round(fontSize * (lineHeightRatio + extraLineHeightRatio));
  return { fontFamily: `${name}-${weight}`, fontSize, lineHeight };
}
