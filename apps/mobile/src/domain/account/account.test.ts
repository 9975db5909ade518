import { countSecondsUntilResend, displayNameSchema, emailSchema, extractSignInCode } from '.';

test.each([
  ['012', '012'],
  ['012 345', '012345'],
  ['০১২৩৪৫', '012345'],
  ['٠١٢٣٤٥', '012345'],
  ['0123456', '012345'],
  ['Valid for 10 minutes: 012345', '012345'],
  ['abc', ''],
])('extracts from "%s" the code "%s"', (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});

test('trims and lower-cases an email address', () => {
  expect(emailSchema.parse(' Member@Example.COM ')).toBe('member@example.com');
});

test.each([
  ['  ', false],
  ['🕌'.repeat(50), true],
  ['অ'.repeat(51), false],
])('validates the display name "%s" as %s', (name, expectedResult) => {
  expect(displayNameSchema.safeParse(name).success).toBe(expectedResult);
});

test.each([
  ['2027-01-10T08:00:00Z', 60],
  ['2027-01-10T08:00:59Z', 1],
  ['2027-01-10T08:05:00Z', 0],
  ['2027-01-09T08:00:00Z', 0],
])('at %s, a new code is offered in %i s', (now, expectedSeconds) => {
  const request = { email: 'member@example.com', sentAt: '2027-01-10T08:00:00.400Z' };

  expect(countSecondsUntilResend(request, new Date(now))).toBe(expectedSeconds);
});
