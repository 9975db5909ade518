import {
  createSearchIndex,
  getDuaSearchText,
  getHadithSearchText,
  getNameSearchText,
  loadBundledDuas,
  loadBundledHadith,
  loadDivineNames,
} from '.';

function searchIds(items, getText, language, query) {
  const index = createSearchIndex(items, (item) => getText(item, language));
  return index.search(query).map(({ id }) => id);
}

test.each([
  ['en', 'WAGE worker', 'pay-the-worker'],
  ['en', 'انما الاعمال', 'intentions'],
  ['ar', 'السواك', 'siwak'],
  ['bn', 'সেহরি', 'blessing-of-sehri'],
  ['tr', 'ISCIYE ucretini', 'pay-the-worker'],
])('in %s, "%s" finds the hadith %s', (language, query, expectedId) => {
  expect(searchIds(loadBundledHadith(), getHadithSearchText, language, query)).toEqual([
    expectedId,
  ]);
});

test('finds a dua by its pronunciation', () => {
  expect(searchIds(loadBundledDuas(), getDuaSearchText, 'en', 'rabbi zidni')).toEqual([
    'more-knowledge',
  ]);
});

test('finds a Name by its transliteration in another language', () => {
  expect(searchIds(loadDivineNames(), getNameSearchText, 'bn', 'wadud')).toEqual(['al-wadud']);
});

test('returns every item for a query without words', () => {
  expect(createSearchIndex(['a', 'b'], String).search(' ? ')).toEqual(['a', 'b']);
});

test('searches items that the background indexing has not reached', () => {
  const index = createSearchIndex(['one', 'two', 'three'], String);

  expect(index.indexItems(1)).toBe(false);
  expect(index.search('three')).toEqual(['three']);
});
