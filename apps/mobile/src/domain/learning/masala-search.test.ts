import { listMasalas, searchMasalas } from '.';

test.each([
  ['en', 'Nail POLISH'],
  ['bn', 'নেইলপলিশ'],
  ['ar', 'طِلاء الاظفار'],
  ['tr', 'OJE'],
  ['bn', 'nail polish'],
])('finds a masala in %s by "%s"', (language, query) => {
  expect(searchMasalas(query, language).map(({ id }) => id)).toEqual(['nail-polish']);
});

test('ranks a match in the question above an earlier match in an answer', () => {
  const ids = searchMasalas('vomiting', 'en').map(({ id }) => id);

  expect(ids).toEqual(['vomiting', 'what-breaks-wudu']);
});

test('finds a masala by a question whose other words it lacks', () => {
  const [masala] = searchMasalas('wearing nail polish okay', 'en');

  expect(masala.id).toBe('nail-polish');
});

test('returns nothing when fewer than half of the words occur', () => {
  expect(searchMasalas('wudu xyzzy plugh', 'en')).toEqual([]);
});

test('returns every masala for a blank query', () => {
  expect(searchMasalas('  ', 'en')).toEqual(listMasalas());
});

test('treats regular-expression characters as text', () => {
  expect(searchMasalas('[a-z]+', 'en')).toEqual([]);
});
