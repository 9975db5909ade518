// The phone app's generated Quran data, so that the console checks and shows the text that readers get.
import { unpackText } from '../../../../mobile/src/domain/quran/packed-texts';
import structure from '../../../../mobile/src/domain/quran/generated/structure.json';

/** Returns 0 if `surah` does not exist. */
export function getAyahCount(surah: number): number {
  return structure.surahs[surah - 1]?.ayahCount ?? 0;
}

/** Leaves out the ayahs that do not exist. */
export async function loadAyahTexts(
  surah: number,
  firstAyah: number,
  lastAyah: number,
): Promise<string[]> {
  const { default: packedTexts } =
    await import('../../../../mobile/src/domain/quran/generated/ayahs.json');
  const { startIndex = 0, ayahCount = 0 } = structure.surahs[surah - 1] ?? {};
  return Array.from({ length: ayahCount }, (_, offset) => startIndex + offset)
    .slice(firstAyah - 1, lastAyah)
    .map((ayahIndex) => unpackText(packedTexts, ayahIndex));
}
