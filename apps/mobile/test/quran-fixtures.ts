import { formatAyahReference, listAyahReferences, SURAH_COUNT } from '../src/domain/quran';

const ALL_SURAHS = Array.from({ length: SURAH_COUNT }, (_, index) => index + 1);

export const FREE_RECITER = {
  id: 'free',
  name: 'Test tones',
  arabicName: 'نغمات تجريبية',
  isPremium: false,
  surahs: ALL_SURAHS,
};
export const PREMIUM_RECITER = {
  id: 'premium',
  name: 'Low test tones',
  arabicName: 'نغمات تجريبية منخفضة',
  isPremium: true,
  surahs: ALL_SURAHS,
};

export const ENTITLEMENT = {
  premium: true,
  productId: 'premium.yearly',
  expiresAt: '2028-01-01T00:00:00Z',
};

/** Creates a complete translation of filler text. `texts` and `footnotes` are by reference. */
export function createTranslation(texts = {}, footnotes = {}) {
  const references = listAyahReferences().map(formatAyahReference);
  return {
    id: 'sample',
    language: 'en',
    title: 'Sample translation',
    credit: 'Test data',
    version: '1.0.0',
    sizeBytes: 1_100_000,
    texts: references.map((reference) => texts[reference] ?? `Filler text of ${reference}`),
    footnotes: references.map((reference) => footnotes[reference] ?? ''),
  };
}
