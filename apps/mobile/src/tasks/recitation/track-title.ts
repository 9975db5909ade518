import { type AyahReference, getSurahNames } from '../../domain/quran';
import { getDisplayedAyah } from '../../domain/recitation';
import type { Localization } from '../../i18n';

/** Returns "Al-Baqarah · 255". */
export function formatTrackTitle(
  { surah, ayah }: AyahReference,
  { t, language }: Localization,
): string {
  return t('recitation.trackTitle', {
    surah: getSurahNames(surah)[language],
    ayah: getDisplayedAyah(ayah),
  });
}
