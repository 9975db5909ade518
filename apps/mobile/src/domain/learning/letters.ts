import type { ArticulationPoint, Letter, LocalizedText } from '@islamic-all-one/content';
import { getMakhraj } from './bundled-content';

export interface LetterEntry {
  letter: Letter;
  point: ArticulationPoint;
}

/** Lists the letters in order of articulation, from the throat to the lips. */
export function listLetterEntries(): LetterEntry[] {
  return getMakhraj().points.flatMap((point) => point.letters.map((letter) => ({ letter, point })));
}

export function listConfusedLetters(
  letterId: string,
): { letter: Letter; difference: LocalizedText }[] {
  const otherLetters = listLetterEntries()
    .map((entry) => entry.letter)
    .filter((letter) => letter.id !== letterId);
  return getMakhraj()
    .confusedPairs.filter((pair) => pair.letterIds.includes(letterId))
    .flatMap(({ letterIds, difference }) =>
      otherLetters
        .filter((letter) => letterIds.includes(letter.id))
        .map((letter) => ({ letter, difference })),
    );
}
