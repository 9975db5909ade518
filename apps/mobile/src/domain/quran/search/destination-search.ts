import { normalizeDigits } from '../../language';
import { getJuzStart, getPageStart } from '../ayah-position';
import { JUZ_COUNT, PAGE_COUNT, SURAH_COUNT, type AyahReference } from '../ayah-reference';
import { getSurah, isValidAyahReference } from '../surah';
import { searchSurahs } from './surah-search';

export type Destination =
  | { kind: 'surah'; surah: number }
  | { kind: 'ayah'; reference: AyahReference }
  | { kind: 'juz' | 'page'; number: number; reference: AyahReference }
  | { kind: 'unknownSurah' }
  | { kind: 'unknownAyah'; surah: number; ayahCount: number };

type SectionKind = 'surah' | 'juz' | 'page';

/** Bangla keyboards offer the visarga for a colon, and pasted text has brackets and bidi marks. */
const SEPARATORS = /(?:[\s:.,،/()[\]\-\u061c\u200e\u200f\u2066-\u2069]|\u0983)+/g;

/** Accents count here: "şûrâ" is the Turkish name of surah 42, and not a keyword. */
const SECTION_KEYWORDS: Record<SectionKind, RegExp> = {
  surah: /^(sura[ht]?|s[uû]re|স[ুূ]রা|(ال)?سور[ةه])$/,
  juz: /^(juz|para|c[uü]z|পারা|(ال)?جزء)$/,
  page: /^(page|sayfa|পৃষ্ঠা|(ال)?صفح[ةه])$/,
};
const AYAH_KEYWORD = /(^| )(verse|aya[ht]?|[aâ]yet|আয়াত|(ال)?[آا]ي[ةه])(?= |$)/;

function resolveReference(reference: AyahReference): Destination {
  const { surah } = reference;
  if (surah < 1 || surah > SURAH_COUNT) return { kind: 'unknownSurah' };
  if (isValidAyahReference(reference)) return { kind: 'ayah', reference };
  return { kind: 'unknownAyah', surah, ayahCount: getSurah(surah).ayahCount };
}

/** Lists the surah, the juz and the page that have `number`. */
function listSections(number: number): Destination[] {
  if (number < 1 || number > PAGE_COUNT) return [];
  const destinations: Destination[] = [];
  if (number <= SURAH_COUNT) destinations.push({ kind: 'surah', surah: number });
  if (number <= JUZ_COUNT) {
    destinations.push({ kind: 'juz', number, reference: getJuzStart(number) });
  }
  destinations.push({ kind: 'page', number, reference: getPageStart(number) });
  return destinations;
}

/** `words` is empty, a section's keyword or a surah's name. */
function resolveNumber(number: number, words: string): Destination[] {
  const sections = listSections(number);
  if (words === '') return sections.length > 0 ? sections : [{ kind: 'unknownSurah' }];

  const [keywordKind] =
    Object.entries(SECTION_KEYWORDS).find(([, pattern]) => pattern.test(words)) ?? [];
  if (keywordKind) return sections.filter(({ kind }) => kind === keywordKind);

  const [surah] = searchSurahs(words);
  return surah === undefined ? [] : [resolveReference({ surah, ayah: number })];
}

/** True if `words` can stand beside a full reference in `surah`, as in "Al-Baqarah 2:255". */
function isSurahLabel(words: string, surah: number): boolean {
  return words === '' || SECTION_KEYWORDS.surah.test(words) || searchSurahs(words).includes(surah);
}

/**
 * Reads `query` as a reference ("2:255", "baqara 255"), a section ("juz 30") or a surah name.
 * A range, such as "2:255-257", is read as its first ayah.
 */
export function searchDestinations(query: string): Destination[] {
  const text = normalizeDigits(query).normalize('NFC').toLowerCase();
  const [firstNumber, secondNumber] = text.match(/\d+/g)?.map(Number) ?? [];
  const words = text.replace(/\d/g, ' ').replace(SEPARATORS, ' ').replace(AYAH_KEYWORD, '').trim();

  if (firstNumber === undefined) {
    return searchSurahs(words).map((surah) => ({ kind: 'surah', surah }));
  }
  if (secondNumber !== undefined && isSurahLabel(words, firstNumber)) {
    return [resolveReference({ surah: firstNumber, ayah: secondNumber })];
  }
  return resolveNumber(firstNumber, words);
}
