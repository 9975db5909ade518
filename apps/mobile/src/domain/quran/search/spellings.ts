import { normalizeSearchText } from '../../search-text';

const DAGGER_ALEF = '\u0670';

/** Alefs that the simple text writes out and modern spelling omits. The first group is kept. */
const OMITTED_ALEFS = /(ه)ا(?=ذ|كذا|ولاء|هنا)|(ذ)ا(?=لك)|(ل)ا(?=كن|يك|ه)|(رحم)ا(?=ن)/g;

/** Common modern spellings that neither source text has, on normalized words. */
const SPELLING_VARIANTS: readonly [pattern: RegExp, replacement: string][] = [
  // Nouns with an open ta: رحمت for رحمة.
  [/^([وفبل]*(?:رحم|نعم|امرا|سن|لعن|معصي|كلم|بقي|قر|فطر|شجر|جن|ابن))ت$/, '$1ه'],
  // A hamza before waw: رءوف for رؤوف, مسئول for مسؤول.
  [/ءو/, 'وو'],
  [/مسيول/, 'مسوول'],
  [/سماوات/, 'سموات'],
  [/داوود/, 'داود'],
  [/^(و?)ماي(ه|تين)$/, '$1مي$2'],
];

/**
 * Lists the normalized spellings that find one word of the Quran. `simpleWord` is the same word of
 * the simple text, normalized.
 */
export function listSpellings(uthmaniWord: string, simpleWord: string): string[] {
  const modernWord = uthmaniWord.includes(DAGGER_ALEF)
    ? simpleWord.replace(OMITTED_ALEFS, '$1$2$3$4')
    : simpleWord;
  const variants = SPELLING_VARIANTS.map(([pattern, replacement]) =>
    modernWord.replace(pattern, replacement),
  );
  return [
    ...new Set([normalizeSearchText(uthmaniWord), simpleWord, modernWord, ...variants]),
  ].sort();
}
