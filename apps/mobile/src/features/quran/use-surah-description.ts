import { getSurah } from '../../domain/quran';
import { useLocalization } from '../../i18n';

/** Returns "Makkan · 7 verses". */
export function useSurahDescription(surah: number): string {
  const { t, joinDetails } = useLocalization();
  const { isMakkan, ayahCount } = getSurah(surah);
  const origin = t(isMakkan ? 'quran.makkan' : 'quran.madinan');
  return joinDetails(origin, t('quran.ayahCount', { count: ayahCount }));
}
