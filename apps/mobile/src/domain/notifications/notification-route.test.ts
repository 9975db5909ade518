import { parseNotificationRoute } from '.';

test.each([
  '/',
  '/prayer-times',
  '/orders/42?source=push',
  '/posts/00000000-0000-4000-8000-000000000002',
])('accepts the path %s', (route) => {
  expect(parseNotificationRoute({ route })).toBe(route);
});

test.each([
  [undefined],
  [{}],
  [{ route: 7 }],
  [{ route: 'https://example.test' }],
  [{ route: '//example.test' }],
])('finds no in-app path in %j', (data) => {
  expect(parseNotificationRoute(data)).toBeNull();
});
