import { createHash } from 'node:crypto';
import {
  formatAyahWithMarker,
  getAyahText,
  getJuzNumber,
  getJuzStart,
  getPageNumber,
  getPageStart,
  hasBasmalaHeading,
  isSajdahAyah,
  listAyahNumbers,
  listAyahPassages,
  listAyahReferences,
  listPagePassages,
  listSurahs,
} from '.';

const TANZIL_UTHMANI_SHA256 = '3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66';

test('bundles all 6,236 ayahs of the Tanzil text verbatim', () => {
  const texts = listAyahReferences().map(getAyahText);

  expect(texts).toHaveLength(6236);
  expect(createHash('sha256').update(texts.join('\n')).digest('hex')).toBe(TANZIL_UTHMANI_SHA256);
});

test.each([
  [{ surah: 2, ayah: 287 }, 'ayah of surah 2 must be from 1 to 286, got 287'],
  [{ surah: 2, ayah: 0 }, 'got 0'],
  [{ surah: 2, ayah: 1.5 }, 'got 1.5'],
  [{ surah: 115, ayah: 1 }, 'surah must be an integer from 1 to 114, got 115'],
])('rejects the reference %j', (reference, expectedMessage) => {
  expect(() => getAyahText(reference)).toThrow(expectedMessage);
});

test('heads every surah with the basmala, except 1, where it is an ayah, and 9', () => {
  const surahs = listSurahs().map(({ number }) => number);

  expect(surahs.filter((surah) => !hasBasmalaHeading(surah))).toEqual([1, 9]);
});

test.each([
  [1, 1, 1, 1],
  [2, 141, 1, 21],
  [2, 142, 2, 22],
  [2, 255, 3, 42],
  [18, 1, 15, 293],
  [114, 6, 30, 604],
])('locates %i:%i in juz %i, on page %i', (surah, ayah, expectedJuz, expectedPage) => {
  expect(getJuzNumber({ surah, ayah })).toBe(expectedJuz);
  expect(getPageNumber({ surah, ayah })).toBe(expectedPage);
});

test('starts juz 30 and page 582 at 78:1', () => {
  expect([getJuzStart(30), getPageStart(582)]).toEqual(Array(2).fill({ surah: 78, ayah: 1 }));
});

test('marks as sajdah exactly the ayahs whose text has the sajdah sign', () => {
  const references = listAyahReferences();

  expect(references.filter(isSajdahAyah)).toEqual(
    references.filter((reference) => getAyahText(reference).includes('۩')),
  );
});

test.each([
  [10, '\u06dd١٠'],
  [255, '\u06dd٢٥٥'],
])('ends ayah %i with its digits in logical order', (ayah, expectedMarker) => {
  expect(formatAyahWithMarker({ surah: 2, ayah }).endsWith(`\u00a0${expectedMarker}`)).toBe(true);
});

test('changes only spaces when it formats an ayah for display', () => {
  const changedReferences = listAyahReferences().filter(
    (reference) =>
      formatAyahWithMarker(reference)
        .replace(/\u00a0\u06dd[٠-٩]+$/, '')
        .replaceAll('\u00a0', ' ') !== getAyahText(reference),
  );

  expect(changedReferences).toEqual([]);
});

test('flags the ayahs of Al-Baqarah that start a juz', () => {
  const passages = listAyahPassages(2).filter(({ startedJuz }) => startedJuz !== null);

  expect(passages.map(({ firstAyah }) => firstAyah)).toEqual([142, 253]);
});

test('covers each ayah once in the page layout', () => {
  expect(listPagePassages(2, 255).flatMap(listAyahNumbers)).toEqual(
    Array.from({ length: 286 }, (_, index) => index + 1),
  );
});

test('starts a passage at the anchor ayah and at the one before it in the page layout', () => {
  expect(listPagePassages(2, 255).filter(({ page }) => page === 42)).toMatchObject([
    { firstAyah: 253, lastAyah: 253, endsPage: false },
    { firstAyah: 254, lastAyah: 254, endsPage: false },
    { firstAyah: 255, lastAyah: 256, endsPage: true },
  ]);
});
