import { changeRecitedCount, countCompletedDuas, getRecitedCount } from '.';

const TODAY = '2027-01-10';
const DUA = { id: 'dua', repeatCount: 3 };

function createProgress(count, date = TODAY) {
  return { date, counts: [[DUA.id, count]] };
}

test.each([
  [0, 1, 1],
  [3, 1, 3],
  [2, -1, 1],
  [0, -1, 0],
])('a count of %i changed by %i is %i', (count, change, expectedCount) => {
  expect(changeRecitedCount(createProgress(count), DUA, TODAY, change)).toEqual(
    createProgress(expectedCount),
  );
});

test('counts start at zero on a new day', () => {
  expect(getRecitedCount(createProgress(3, '2027-01-09'), DUA, TODAY)).toBe(0);
});

test('a dua is complete only at its repeat count', () => {
  expect([2, 3].map((count) => countCompletedDuas(createProgress(count), [DUA], TODAY))).toEqual([
    0, 1,
  ]);
});
