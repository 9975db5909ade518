import { createTranslation } from '../../../test/quran-fixtures';
import { highlightTranslation, searchTranslation } from '.';

const translation = createTranslation({
  '1:1': 'Patience is a gift.',
  '1:2': 'Keep the prayer[1], and be patient,',
  '2:1': 'ধৈর্য ধারণ করো।',
  '114:6': 'Işık ve İman',
});

test.each([
  ['PATIEN', ['1:1', '1:2']],
  ['prayer and', ['1:2']],
  ['ধৈর্য', ['2:1']],
  ['isik ve iman', ['114:6']],
  ['rayer', []],
  ['gift keep', []],
  ['p', []],
  ['2:255', []],
])('finds "%s" in %j', (query, expectedReferences) => {
  const references = searchTranslation(translation, query);

  expect(references.map(({ surah, ayah }) => `${surah}:${ayah}`)).toEqual(expectedReferences);
});

test('marks the matching words, across punctuation and a footnote marker', () => {
  expect(highlightTranslation(translation, { surah: 1, ayah: 2 }, 'prayer and')).toEqual([
    { text: 'Keep the ', isMatch: false },
    { text: 'prayer, and', isMatch: true },
    { text: ' be patient,', isMatch: false },
  ]);
});
