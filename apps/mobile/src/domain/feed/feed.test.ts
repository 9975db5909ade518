import {
  calculateContentAge,
  countCharacters,
  createExcerpt,
  detectScriptLanguage,
  isDraftPublishable,
  isVideoAccepted,
} from '.';

const MEGABYTE = 1024 * 1024;

test.each([
  ['salam', 5],
  ['  salam \n', 5],
  ['🌙🌙', 2],
  ['سلام', 4],
  ['সালাম', 5],
])('countCharacters counts the code points of %j', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test.each([
  ['Jumu‘ah مبارك', 'en'],
  ['İyi bayramlar', 'en'],
  ['١. «جمعة» mubarak', 'ar'],
  ['🌙 2027 রমজান', 'bn'],
  ['🌙 2027', null],
])('detectScriptLanguage reads the first letter of %j', (text, expectedLanguage) => {
  expect(detectScriptLanguage(text)).toBe(expectedLanguage);
});

test.each([
  ['returns null for text that fits', 'one two', null],
  ['cuts at whitespace', 'one two three', 'one two'],
  ['limits the line count', 'a\nb\nc', 'a\nb'],
  ['keeps surrogate pairs whole', '🌙'.repeat(11), '🌙'.repeat(10)],
])('createExcerpt %s', (_, text, expectedExcerpt) => {
  expect(createExcerpt(text, 10, 2)).toBe(expectedExcerpt);
});

test.each([
  ['2027-01-10T12:05:00Z', { unit: 'now' }],
  ['2027-01-10T11:00:01Z', { unit: 'minutes', count: 59 }],
  ['2027-01-10T11:00:00Z', { unit: 'hours', count: 1 }],
  ['2027-01-03T12:00:01Z', { unit: 'days', count: 6 }],
  ['2027-01-03T12:00:00Z', { unit: 'date' }],
])('calculateContentAge of %s at noon on 10 January', (createdAt, expectedAge) => {
  const now = new Date('2027-01-10T12:00:00Z');
  expect(calculateContentAge(new Date(createdAt), now)).toEqual(expectedAge);
});

test.each([
  [60_000, 200 * MEGABYTE, true],
  [600_000, 50 * MEGABYTE, true],
  [60_001, 50 * MEGABYTE + 1, false],
  [null, 51 * MEGABYTE, false],
])('isVideoAccepted for %s ms and %s bytes is %s', (durationMs, byteSize, isAccepted) => {
  expect(isVideoAccepted({ durationMs, byteSize })).toBe(isAccepted);
});

test.each([
  ['whitespace only', { text: ' \n', files: [] }, false],
  ['an image only', { text: '', files: [{ fileName: 'a.jpg' }] }, true],
  ['2,000 emoji', { text: '🌙'.repeat(2000), files: [] }, true],
  ['2,001 letters', { text: 'a'.repeat(2001), files: [] }, false],
])('isDraftPublishable with %s', (_, draft, isPublishable) => {
  expect(isDraftPublishable(draft)).toBe(isPublishable);
});
