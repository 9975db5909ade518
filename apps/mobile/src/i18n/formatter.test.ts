import { createLocalization } from '.';

test.each([
  ['en', false, { hour: 0, minute: 5 }, '12:05 AM'],
  ['en', false, { hour: 12, minute: 0 }, '12:00 PM'],
  ['en', true, { hour: 5, minute: 7 }, '05:07'],
  ['bn', false, { hour: 15, minute: 53 }, 'বিকাল ৩:৫৩'],
  ['ar', false, { hour: 5, minute: 23 }, '٥:٢٣ ص'],
  ['tr', true, { hour: 19, minute: 1 }, '19:01'],
])('formats a time in %s (24-hour: %s)', (language, uses24HourClock, time, expectedText) => {
  expect(createLocalization(language, uses24HourClock).formatClockTime(time)).toBe(expectedText);
});

test.each([
  ['en', '12,345,678,901,234,567.89'],
  ['tr', '12.345.678.901.234.567,89'],
  ['bn', '১২,৩৪,৫৬,৭৮,৯০,১২,৩৪,৫৬৭.৮৯'],
  ['ar', '١٢٬٣٤٥٬٦٧٨٬٩٠١٬٢٣٤٬٥٦٧٫٨٩'],
])('formats a large amount exactly in %s', (language, expectedText) => {
  expect(createLocalization(language, false).formatNumber('12345678901234567.89', 2)).toBe(
    expectedText,
  );
});

test.each([
  [3_723_000, '1:02:03'],
  [1, '0:00:01'],
  [-5000, '0:00:00'],
])('formats a countdown of %d ms as %s', (durationMs, expectedText) => {
  expect(createLocalization('en', false).formatCountdown(durationMs)).toBe(expectedText);
});

test.each([
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [3, '٣ أيام'],
  [11, '١١ يومًا'],
  [100, '١٠٠ يوم'],
])('selects the Arabic plural form for %d', (count, expectedText) => {
  expect(createLocalization('ar', false).t('common.dayCount', { count })).toBe(expectedText);
});

test.each(['$t(common.back)', '{{label}}', '<b>&'])('interpolates %s as plain text', (label) => {
  expect(createLocalization('en', false).t('common.increase', { label })).toBe(`Increase ${label}`);
});
