import { listDates } from '../time';
import { DAILY_DUA_LOADERS, DAILY_HADITH_LOADERS, selectDailyItem } from '.';

const DATE = '2027-01-10';

/** Each argument is the ids of one file. */
function createLoaders(...files) {
  return files.map((ids) => jest.fn(() => ids.map((id) => ({ id }))));
}

function selectIds(loaders, dayCount, withdrawnIds = []) {
  return listDates(DATE, dayCount).map((date) => selectDailyItem(loaders, date, withdrawnIds).id);
}

test.each([
  ['hadith', DAILY_HADITH_LOADERS],
  ['dua', DAILY_DUA_LOADERS],
])('selects every daily %s within four months', (_kind, loaders) => {
  const expectedIds = loaders.flatMap((loadFile) => loadFile().map(({ id }) => id));

  expect(new Set(selectIds(loaders, 120))).toEqual(new Set(expectedIds));
});

test('selects each item of equal files once before it repeats one', () => {
  expect(selectIds(createLoaders(['a', 'b'], ['c', 'd']), 4).sort()).toEqual(['a', 'b', 'c', 'd']);
});

test('loads only one file', () => {
  const loaders = createLoaders(['a'], ['b'], ['c']);

  selectDailyItem(loaders, DATE, []);

  expect(loaders.flatMap(({ mock }) => mock.calls)).toHaveLength(1);
});

test('replaces a withdrawn item', () => {
  expect(selectIds(createLoaders(['a', 'b']), 2, ['a'])).toEqual(['b', 'b']);
});

test('skips a file whose items are all withdrawn', () => {
  expect(selectIds(createLoaders(['a'], ['b']), 2, ['a'])).toEqual(['b', 'b']);
});

test('returns null when every item is withdrawn', () => {
  expect(selectDailyItem(createLoaders(['a']), DATE, ['a'])).toBeNull();
});
