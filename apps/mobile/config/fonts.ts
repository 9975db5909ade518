/** By PostScript name, which is how iOS finds a font. */
const FONT_PATHS = {
  'Inter-Regular': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'Inter-Medium': '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  'Inter-SemiBold': '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  'NotoSansArabic-Regular':
    '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
  'NotoSansArabic-Medium':
    '@expo-google-fonts/noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf',
  'NotoSansArabic-SemiBold':
    '@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf',
  'NotoSansBengali-Regular':
    '@expo-google-fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf',
  'NotoSansBengali-Medium':
    '@expo-google-fonts/noto-sans-bengali/500Medium/NotoSansBengali_500Medium.ttf',
  'NotoSansBengali-SemiBold':
    '@expo-google-fonts/noto-sans-bengali/600SemiBold/NotoSansBengali_600SemiBold.ttf',
  'ScheherazadeNew-Regular':
    '@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf',
};

/** The options of the expo-font plugin. A built-in font is ready at launch, with nothing to load. */
export const FONT_PLUGIN_OPTIONS = {
  ios: { fonts: Object.values(FONT_PATHS) },
  android: {
    // Each file is a family of its own at the default weight, so Android synthesizes no weight.
    fonts: Object.entries(FONT_PATHS).map(([fontFamily, path]) => ({
      fontFamily,
      fontDefinitions: [{ path, weight: 400 }],
    })),
  },
};
