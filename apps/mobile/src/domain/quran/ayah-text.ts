import { getAyahIndex } from './ayah-position';
import type { AyahReference } from './ayah-reference';
import { loadAyahTexts } from './generated-data';

/** Returns the verbatim Uthmani text. Throws a RangeError if the ayah does not exist. */
export function getAyahText(reference: AyahReference): string {
  return loadAyahTexts()[getAyahIndex(reference)] as string;
}

export function getBasmala(): string {
  return getAyahText({ surah: 1, ayah: 1 });
}
