import { listConfusedLetters } from '.';

test.each([
  ['letter-qaf', ['ك']],
  ['letter-kaf', ['ق']],
  ['letter-sin', ['ص', 'ث']],
  ['letter-mim', []],
])('lists the letters that are confused with %s', (letterId, expectedGlyphs) => {
  expect(listConfusedLetters(letterId).map(({ letter }) => letter.glyph)).toEqual(expectedGlyphs);
});
