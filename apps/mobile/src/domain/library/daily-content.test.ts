import { listDates } from '../time';
import { isDailyDua, loadBundledDuas, loadBundledHadith, selectDailyItem } from '.';

const DATE = '2027-01-10';

test.each([
  ['hadith', loadBundledHadith()],
  ['dua', loadBundledDuas().filter(isDailyDua)],
])('selects every %s once before it repeats one', (_kind, pool) => {
  const items = listDates(DATE, pool.length).map((date) => selectDailyItem(pool, date, []));

  expect(new Set(items)).toEqual(new Set(pool));
});

test('replaces a withdrawn item', () => {
  const pool = [{ id: 'a' }, { id: 'b' }];

  expect(listDates(DATE, 2).map((date) => selectDailyItem(pool, date, ['a']).id)).toEqual([
    'b',
    'b',
  ]);
});

test('returns null when every item is withdrawn', () => {
  expect(selectDailyItem([{ id: 'a' }], DATE, ['a'])).toBeNull();
});
