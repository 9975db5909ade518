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
import { Asset } from 'expo-asset';

const FONT_ASSETS = {
  'Inter-Regular': Inter_400Regular,
  'Inter-Medium': Inter_500Medium,
  'Inter-SemiBold': Inter_600SemiBold,
  'NotoSansArabic-Regular': NotoSansArabic_400Regular,
  'NotoSansArabic-Medium': NotoSansArabic_500Medium,
  'NotoSansArabic-SemiBold': NotoSansArabic_600SemiBold,
  'NotoSansBengali-Regular': NotoSansBengali_400Regular,
  'NotoSansBengali-Medium': NotoSansBengali_500Medium,
  'NotoSansBengali-SemiBold': NotoSansBengali_600SemiBold,
  'ScheherazadeNew-Regular': ScheherazadeNew_400Regular,
};

/** Declares the fonts that a phone build contains. The browser loads each on its first use. */
export function registerFonts(): void {
  for (const [fontFamily, asset] of Object.entries(FONT_ASSETS)) {
    document.fonts.add(new FontFace(fontFamily, `url("${Asset.fromModule(asset).uri}")`));
  }
}
