import { localizeDigits } from '../language';
import { getAyahIndex } from './ayah-position';
import type { AyahReference } from './ayah-reference';
import { loadAyahTexts } from './generated-data';
import { unpackText } from './packed-texts';

/** Returns the verbatim Uthmani text. Throws a RangeError if the ayah does not exist. */
export function getAyahText(reference: AyahReference): string {
  return unpackText(loadAyahTexts(), getAyahIndex(reference));
}

export function getBasmala(): string {
  return getAyahText({ surah: 1, ayah: 1 });
}

const NO_BREAK_SPACE = '\u00a0';
const END_OF_AYAH = '\u06dd';
/** A space before a pause or sajdah sign, or after the hizb sign. */
const SIGN_SPACES = / (?=[\u06d6-\u06dc\u06e9])|(\u06de) /g;

/**
 * Returns the text followed by its numbered marker, for display. The signs and the marker are tied
 * to their word, so that none stands alone at the edge of a line.
 */
export function formatAyahWithMarker(reference: AyahReference): string {
  const text = getAyahText(reference).replace(SIGN_SPACES, `$1${NO_BREAK_SPACE}`);
  return text + NO_BREAK_SPACE + END_OF_AYAH + localizeDigits(String(reference.ayah), 'ar');
}
