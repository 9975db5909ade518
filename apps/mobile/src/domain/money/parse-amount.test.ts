import { parseAmount, readAmount } from '.';

test.each([
  ['en', '10,000', '10000'],
  ['en', '1,00,000', '100000'],
  ['en', '1,234,567.89', '1234567.89'],
  ['en', ' 10 000 ', '10000'],
  ['en', '.5', '0.5'],
  ['en', '10.000', '10'],
  ['en', '999999999999999.99', '999999999999999.99'],
  ['bn', '১,০০,০০০.৫০', '100000.5'],
  ['bn', '10,000', '10000'],
  ['ar', '١٠٬٠٠٠٫٥', '10000.5'],
  ['ar', '\u200f١٠،٠٠٠', '10000'],
  ['tr', '10.000', '10000'],
  ['tr', '10.000,50', '10000.5'],
  ['tr', '11,664', '11.664'],
])('reads the separators of %s in "%s"', (language, text, expected) => {
  expect(parseAmount(text, language)?.toFixed()).toBe(expected);
});

test.each([
  ['en', '12,5', '12.5'],
  ['en', '0,125', '0.125'],
  ['bn', '১২,৫০', '12.5'],
  ['tr', '12.5', '12.5'],
  ['tr', '0.125', '0.125'],
])('reads the other decimal mark in %s "%s"', (language, text, expected) => {
  expect(parseAmount(text, language)?.toFixed()).toBe(expected);
});

test.each([
  ['  ', 'empty'],
  ['-5', 'negative'],
  ['−১০', 'negative'],
  ['5-', 'negative'],
  ['.', 'malformed'],
  ['1.2.3', 'malformed'],
  ['1,2,3', 'malformed'],
  ['1,00000', 'malformed'],
  ['1234,567', 'malformed'],
  ['12 5', 'malformed'],
  ['1 234,567', 'malformed'],
  ['1e5', 'malformed'],
  ['10k', 'malformed'],
  ['1234567890123456', 'tooLong'],
  ['0.1234567', 'tooLong'],
])('refuses "%s" as %s', (text, expectedError) => {
  expect(readAmount(text, 'en')).toEqual({ error: expectedError });
});
