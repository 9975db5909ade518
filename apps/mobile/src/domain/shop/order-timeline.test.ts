import { createTimeline } from '.';

const PLACED = { status: 'placed', occurredAt: '2027-01-10T08:00:00Z' };

test('an open order lists the steps still to come', () => {
  expect(createTimeline([PLACED])).toEqual([
    PLACED,
    { status: 'confirmed' },
    { status: 'shipped' },
    { status: 'delivered' },
  ]);
});

test('a cancelled order ends at its cancellation', () => {
  const history = [PLACED, { status: 'cancelled', occurredAt: '2027-01-10T09:00:00Z' }];
  expect(createTimeline(history)).toEqual(history);
});
