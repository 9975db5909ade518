import { redactError } from '.';

test.each([
  new TypeError('GET /mosques?lat=23.73&lon=90.39 failed'),
  new Error('cannot parse\n    at lat=23.73:1'),
  'lat=23.73',
  { url: '/mosques?lat=23.73' },
])('removes the content of %p', (error) => {
  const { name, message, stack } = redactError(error);

  expect(name + message + stack).not.toContain('23.73');
});

test('keeps the type and the place of an error', () => {
  expect(redactError(new RangeError('private')).stack).toMatch(
    /^RangeError\n\s+at .*monitoring\.test\.ts/,
  );
});
