/** Texts with one ASCII character for each of theirs. Hermes stores ASCII in half the space. */
export interface PackedTexts {
  /** The distinct characters of the texts. A packed character is an index into it. */
  alphabet: string;
  texts: string[];
}

/** The range of printable ASCII. */
const FIRST_CHARACTER_CODE = 0x20;
const MAX_ALPHABET_LENGTH = 95;

export function packTexts(texts: readonly string[]): PackedTexts {
  const alphabet = [...new Set(texts.join(''))].join('');
  if (alphabet.length > MAX_ALPHABET_LENGTH) {
    throw new RangeError(
      `texts must have at most ${MAX_ALPHABET_LENGTH} distinct characters, got ${alphabet.length}`,
    );
  }
  const packCharacter = (character: string): string =>
    String.fromCharCode(FIRST_CHARACTER_CODE + alphabet.indexOf(character));
  return { alphabet, texts: texts.map((text) => Array.from(text, packCharacter).join('')) };
}

export function unpackText({ alphabet, texts }: PackedTexts, index: number): string {
  const unpackCharacter = (character: string): string =>
    alphabet.charAt(character.charCodeAt(0) - FIRST_CHARACTER_CODE);
  return Array.from(texts[index] as string, unpackCharacter).join('');
}
