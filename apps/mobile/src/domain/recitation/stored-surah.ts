import { getSurahRange, hasBasmalaHeading, listAyahNumbers } from '../quran';
import { BASMALA_AYAH } from './playback-order';
import type { Reciter } from './reciter';

/** One ayah's recording. `ayah` is `BASMALA_AYAH` for the basmala that heads `surah`. */
export interface Recording {
  reciterId: string;
  surah: number;
  ayah: number;
}

/** The complete files of one surah on the phone. */
export interface StoredSurah {
  surah: number;
  ayahs: number[];
  sizeBytes: number;
}

/** Returns `002255.mp3`. Without the padding, 1:11 and 11:1 would have one name. */
export function formatRecordingFileName(surah: number, ayah: number): string {
  return `${String(surah).padStart(3, '0')}${String(ayah).padStart(3, '0')}.mp3`;
}

/** Returns the ayah number in a recording's file name, or null for any other name. */
export function parseRecordingAyah(fileName: string): number | null {
  const match = /^\d{3}(\d{3})\.mp3$/.exec(fileName);
  return match ? Number(match[1]) : null;
}

/** Returns the recording's path on the server, where the basmala is the recording of 1:1. */
export function getRecordingPath({ reciterId, surah, ayah }: Recording): string {
  const fileName =
    ayah === BASMALA_AYAH ? formatRecordingFileName(1, 1) : formatRecordingFileName(surah, ayah);
  return `/audio/${reciterId}/${fileName}`;
}

export function hasBasmalaRecording(reciter: Reciter, surah: number): boolean {
  return hasBasmalaHeading(surah) && reciter.surahs.includes(1);
}

/** Lists the ayahs that a download of `surah` still needs, in playback order. */
export function listMissingAyahs(reciter: Reciter, surah: number, stored?: StoredSurah): number[] {
  const storedAyahs = new Set(stored?.ayahs);
  return [
    ...(hasBasmalaRecording(reciter, surah) ? [BASMALA_AYAH] : []),
    ...listAyahNumbers(getSurahRange(surah)),
  ].filter((ayah) => !storedAyahs.has(ayah));
}

export function countStoredAyahs(stored?: StoredSurah): number {
  return stored?.ayahs.filter((ayah) => ayah !== BASMALA_AYAH).length ?? 0;
}

export function isSurahDownloaded(reciter: Reciter, stored: StoredSurah): boolean {
  return listMissingAyahs(reciter, stored.surah, stored).length === 0;
}
