import { normalizeSearchText } from '../search-text';

/** "Cox’s Bāzār" and "coxs bazar" share the key "coxsbazar". It never holds index punctuation. */
export function createSearchKey(text: string): string {
  return normalizeSearchText(text).replace(/[^a-z0-9\u0621-\u06ff\u0980-\u09ff]/g, '');
}

export function isLatinKey(key: string): boolean {
  return /^[a-z0-9]*$/.test(key);
}

/** Reduces a Latin key to its first letter and its consonants, which spellings tend to agree on. */
export function createSoundKey(key: string): string {
  const consonants = key.slice(0, 1) + key.slice(1).replace(/[aeiouyhw]/g, '');
  return consonants
    .replace(/[cq]/g, 'k')
    .replace(/z/g, 'j')
    .replace(/(.)\1+/g, '$1');
}
