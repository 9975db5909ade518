import { normalizeSearchText } from '../../search-text';
import { SURAH_ALIASES, SURAH_NAMES } from '../surah-names';

/** The word "surah" beside a name. Alone, "sura" is the Turkish name of surah 42. */
const SURAH_WORD = /^(s[ou]+ra[ht]?|সুরা|سوره) | (surah?|suresi)$/;
const ARTICLE = /^(a[ldnrstz]|adh|ash|el|আ[লনরসশযতদ]) |^ال(?=..)/;
/** A key shorter than this matches only the start of a name. */
const MIN_INFIX_LENGTH = 4;

/** Folds the letters that transliterations disagree on, in this order. */
const SOUND_FOLDS: readonly [pattern: RegExp, replacement: string][] = [
  [/ /g, ''],
  [/ee|y/g, 'i'],
  [/oo|ou|[ovw]/g, 'u'],
  [/e/g, 'a'],
  [/q/g, 'k'],
  [/c/g, 'j'],
  [/[st]h(?=.)|sh/g, 's'],
  [/dh/g, 'z'],
  [/kh/g, 'h'],
  [/gh/g, 'g'],
  [/ah$/, 'a'],
  [/্ব|[়্ঁ]/g, ''],
  [/[শষছ]/g, 'স'],
  [/য/g, 'জ'],
  [/াহ$/, 'া'],
  [/(.)\1+/g, '$1'],
];

/** Returns the phonetic keys of `name`, with and without its article. */
function createNameKeys(name: string): string[] {
  const normalizedName = normalizeSearchText(name).replace(SURAH_WORD, '');
  return [normalizedName, normalizedName.replace(ARTICLE, '')]
    .map((text) =>
      SOUND_FOLDS.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), text),
    )
    .filter((key) => key !== '');
}

let cachedSurahKeys: string[] | undefined;

/** By surah index: its keys, with a space before, between and after. */
function getSurahKeys(): string[] {
  return (cachedSurahKeys ??= SURAH_NAMES.map((names, index) => {
    const allNames = [...Object.values(names), ...(SURAH_ALIASES[index + 1] ?? [])];
    return ` ${allNames.flatMap(createNameKeys).join(' ')} `;
  }));
}

/** Finds surah numbers by a name in any language: whole names first, then prefixes, then parts. */
export function searchSurahs(query: string): number[] {
  const keys = createNameKeys(query);
  const needles = [
    ...keys.map((key) => ` ${key} `),
    ...keys.map((key) => ` ${key}`),
    ...keys.filter((key) => key.length >= MIN_INFIX_LENGTH),
  ];
  const surahs = new Set<number>();
  for (const needle of new Set(needles)) {
    getSurahKeys().forEach((surahKeys, index) => {
      if (surahKeys.includes(needle)) surahs.add(index + 1);
    });
  }
  return [...surahs];
}
