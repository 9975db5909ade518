import { getAyahText } from '../quran';
import { normalizeSearchText } from '../search-text';
import { getQuranText, loadBundledDuas, loadDivineNames, selectPronunciation } from '.';

/** The Uthmani script leaves out some alifs and final yas that ordinary spelling has. */
function getSkeleton(text) {
  return normalizeSearchText(text).replace(/[اءي]/g, '');
}

function getFirstWord(reference) {
  return normalizeSearchText(getQuranText(reference)).split(' ')[0];
}

test('returns a single ayah verbatim', () => {
  expect(getQuranText({ surah: 2, ayah: 255 })).toBe(getAyahText({ surah: 2, ayah: 255 }));
});

test('ends each ayah of a run with its number', () => {
  const text = getQuranText({ surah: 112, ayah: 2, endAyah: 4 });

  expect(text.match(/\u06dd./g)).toEqual(['۝٢', '۝٣', '۝٤']);
});

test('each bundled dua that starts inside an ayah starts at the first word of the supplication', () => {
  const references = loadBundledDuas()
    .map(({ recitation }) => recitation.quran)
    .filter((reference) => reference?.startWord);

  expect(new Set(references.map(getFirstWord))).toEqual(
    new Set(['رب', 'ربنا', 'لا', 'سبحن', 'حسبنا']),
  );
});

test('each Name occurs in the ayah that it cites', () => {
  const unmatchedNames = loadDivineNames().filter(
    ({ arabic, occurrence }) =>
      occurrence &&
      !getSkeleton(getAyahText(occurrence)).includes(getSkeleton(arabic).replace(/^ل/, '')),
  );

  expect(unmatchedNames).toEqual([]);
});

test.each([
  ['en', 'latin'],
  ['tr', 'latin'],
  ['bn', 'bangla'],
  ['ar', null],
])('the pronunciation for %s is %s', (language, expected) => {
  expect(selectPronunciation({ latin: 'latin', bangla: 'bangla' }, language)).toBe(expected);
});
