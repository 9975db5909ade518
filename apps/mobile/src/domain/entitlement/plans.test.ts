import { listPlanOffers } from '.';

const MONTHLY = { id: 'premium.monthly', displayPrice: '৳100.00', price: 100 };
const YEARLY = { id: 'premium.yearly', displayPrice: '৳800.00', price: 800 };

test('lists the yearly plan first, with the prices that the store formatted', () => {
  expect(listPlanOffers([MONTHLY, YEARLY])).toEqual([
    { productId: 'premium.yearly', period: 'year', displayPrice: '৳800.00', savingPercent: 33 },
    { productId: 'premium.monthly', period: 'month', displayPrice: '৳100.00', savingPercent: 0 },
  ]);
});

test.each([
  [601, 49],
  [1200, 0],
  [1300, 0],
])('a yearly price of %d against 100 a month saves %d percent', (price, expectedPercent) => {
  expect(listPlanOffers([MONTHLY, { ...YEARLY, price }])[0].savingPercent).toBe(expectedPercent);
});

test('omits a plan that the store does not sell', () => {
  expect(listPlanOffers([YEARLY])).toMatchObject([{ period: 'year', savingPercent: 0 }]);
});
