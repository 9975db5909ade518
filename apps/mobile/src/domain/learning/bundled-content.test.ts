import { SHORT_SURAH_IDS } from '@islamic-all-one/content';
import { getQuranText } from '../library';
import { getSurah, isValidAyahReference } from '../quran';
import {
  getMakhraj,
  getStepRecitations,
  listBundledCourses,
  listJanazahGuides,
  listLetterEntries,
  listMasalas,
  listNamazGuides,
} from '.';

function findQuranReferences(value) {
  if (value === null || typeof value !== 'object') return [];
  return 'surah' in value ? [value] : Object.values(value).flatMap(findQuranReferences);
}

test('every Quran reference names existing ayahs', () => {
  const references = findQuranReferences([
    getMakhraj(),
    getStepRecitations(),
    listBundledCourses(),
    listJanazahGuides(),
    listNamazGuides(),
    listMasalas(),
  ]);

  const invalidReferences = references.filter(
    ({ surah, ayah, endAyah = ayah }) => !isValidAyahReference({ surah, ayah: endAyah }),
  );

  expect(references.length).toBeGreaterThan(0);
  expect(invalidReferences).toEqual([]);
});

test.each(['al-fatihah', ...SHORT_SURAH_IDS])('%s is quoted whole', (id) => {
  const { quran } = getStepRecitations()[id].recitation;

  expect(quran).toMatchObject({ ayah: 1, endAyah: getSurah(quran.surah).ayahCount });
});

test.each(listLetterEntries())('the example ayah of $letter.id contains it', ({ letter }) => {
  expect(getQuranText(letter.example)).toContain(letter.glyph);
});
