import {
  type AyahReference,
  type Destination,
  searchAyahs,
  searchDestinations,
} from '../../../domain/quran';
import { searchTranslation, type Translation } from '../../../domain/quran-translation';

export type SearchItem =
  | Destination
  | { kind: 'arabicHeading' | 'translationHeading'; count: number }
  | { kind: 'arabicMatch'; reference: AyahReference }
  | { kind: 'translationMatch'; reference: AyahReference; translation: Translation };

/** Lists the destinations, then the matches in the Arabic, then those in the translation. */
export function listSearchItems(query: string, translation: Translation | null): SearchItem[] {
  const arabicMatches = searchAyahs(query).map((reference): SearchItem => ({
    kind: 'arabicMatch',
    reference,
  }));
  const translationMatches = translation
    ? searchTranslation(translation, query).map((reference): SearchItem => ({
        kind: 'translationMatch',
        reference,
        translation,
      }))
    : [];
  return [
    ...searchDestinations(query),
    ...addHeading('arabicHeading', arabicMatches),
    ...addHeading('translationHeading', translationMatches),
  ];
}

function addHeading(
  kind: 'arabicHeading' | 'translationHeading',
  items: SearchItem[],
): SearchItem[] {
  return items.length === 0 ? [] : [{ kind, count: items.length }, ...items];
}
