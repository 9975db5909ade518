import { isEntitlementActive } from '.';

const NOW = new Date('2027-01-10T12:00:00Z');

test.each([
  [null, false],
  [{ premium: false, expiresAt: null }, false],
  [{ premium: true, expiresAt: null }, true],
  [{ premium: true, expiresAt: '2027-01-10T12:00:01Z' }, true],
  [{ premium: true, expiresAt: '2027-01-10T12:00:00Z' }, false],
])('isEntitlementActive(%j) is %s', (entitlement, expected) => {
  expect(isEntitlementActive(entitlement, NOW)).toBe(expected);
});
