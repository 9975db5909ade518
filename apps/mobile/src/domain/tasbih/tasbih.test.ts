import {
  changeDailyCount,
  createTasbihMonth,
  getTasbihProgress,
  listDhikrCounts,
  listTasbihDays,
  SEQUENCE_ID,
} from '.';

function createMonth(dhikrId, date, count) {
  return changeDailyCount(createTasbihMonth(dhikrId, date), date, count);
}

test.each([
  [0, { count: 0, round: 1, isTargetReached: false }],
  [33, { count: 33, round: 1, isTargetReached: true }],
  [34, { count: 1, round: 2, isTargetReached: false }],
])('splits %i taps into rounds of 33', (count, expected) => {
  expect(getTasbihProgress({ dhikrId: 'subhanAllah', count, target: 33 })).toMatchObject(expected);
});

test('counts without rounds when there is no target', () => {
  expect(getTasbihProgress({ dhikrId: 'tahlil', count: 500, target: null })).toMatchObject({
    count: 500,
    round: 1,
    isTargetReached: false,
  });
});

test.each([
  [32, { dhikrId: 'subhanAllah', count: 32, target: 33 }],
  [33, { dhikrId: 'alhamdulillah', count: 0, target: 33 }],
  [66, { dhikrId: 'allahuAkbar', count: 0, target: 34 }],
  [100, { dhikrId: 'allahuAkbar', count: 34, round: 1 }],
  [101, { dhikrId: 'subhanAllah', count: 1, round: 2 }],
])('selects the step of the sequence after %i taps', (count, expected) => {
  expect(getTasbihProgress({ dhikrId: SEQUENCE_ID, count, target: null })).toMatchObject(expected);
});

test('reaches a target of the sequence at 33, 66 and 100 only', () => {
  const counts = Array.from({ length: 102 }, (_, count) => count);

  const reachedCounts = counts.filter(
    (count) => getTasbihProgress({ dhikrId: SEQUENCE_ID, count, target: null }).isTargetReached,
  );

  expect(reachedCounts).toEqual([33, 66, 100]);
});

test('totals the history by day, newest first', () => {
  const days = listTasbihDays([
    createMonth('tahlil', '2026-12-31', 5),
    createMonth('tahlil', '2027-01-02', 7),
    createMonth('durood', '2027-01-02', 3),
  ]);

  expect(days.map(({ date, total }) => [date, total])).toEqual([
    ['2027-01-02', 10],
    ['2026-12-31', 5],
  ]);
});

test('lists only the dhikr that have a tap on a day, highest count first', () => {
  const [day] = listTasbihDays([
    createMonth('istighfar', '2027-01-01', 9),
    createMonth('durood', '2027-01-02', 3),
    createMonth('tahlil', '2027-01-02', 7),
  ]);

  expect(listDhikrCounts(day)).toEqual([
    { dhikrId: 'tahlil', count: 7 },
    { dhikrId: 'durood', count: 3 },
  ]);
});

test('keeps a day at zero when an undo follows midnight', () => {
  expect(listTasbihDays([createMonth('tahlil', '2027-01-02', -1)])).toEqual([]);
});
