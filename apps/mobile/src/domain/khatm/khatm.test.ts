import { calculateKhatmDay, createKhatmPlan, setReadPageCount } from '.';

const FIRST_DAY = '2027-02-01';
const tenDayPlan = createKhatmPlan(FIRST_DAY, '2027-02-10');

test('divides the 604 pages among the days, rounding up', () => {
  expect(calculateKhatmDay(tenDayPlan, FIRST_DAY)).toMatchObject({
    firstPage: 1,
    lastPage: 61,
    remainingDayCount: 10,
  });
});

test("keeps today's target while the user reads", () => {
  const plan = setReadPageCount(tenDayPlan, 12, FIRST_DAY);

  expect(calculateKhatmDay(plan, FIRST_DAY)).toMatchObject({
    status: 'inProgress',
    readPageCount: 12,
    targetPageCount: 61,
  });
});

test('spreads a missed day over the remaining days', () => {
  const plan = setReadPageCount(tenDayPlan, 61, FIRST_DAY);

  // 543 pages in 8 days.
  expect(calculateKhatmDay(plan, '2027-02-03')).toMatchObject({
    firstPage: 62,
    targetPageCount: 68,
  });
});

test('restarts today at a count that the user lowered below the start of the day', () => {
  const plan = setReadPageCount(setReadPageCount(tenDayPlan, 61, FIRST_DAY), 50, '2027-02-02');

  expect(calculateKhatmDay(plan, '2027-02-02')).toMatchObject({ firstPage: 51, readPageCount: 0 });
});

test.each([
  [61, FIRST_DAY, 'doneForToday'],
  [61, '2027-02-10', 'inProgress'],
  [61, '2027-02-11', 'overdue'],
  [604, '2027-02-11', 'complete'],
])('with %i pages read, the status on %s is %s', (readPageCount, today, expectedStatus) => {
  const plan = setReadPageCount(tenDayPlan, readPageCount, FIRST_DAY);

  expect(calculateKhatmDay(plan, today).status).toBe(expectedStatus);
});
