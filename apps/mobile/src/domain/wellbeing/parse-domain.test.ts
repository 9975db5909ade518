import fc from 'fast-check';
import { parseDomain } from '.';

const FUZZ_OPTIONS = { seed: 1, numRuns: 2000 };
// Random text is rarely a domain, so most inputs are joined from the parts of a URL.
const urlPart = fc.constantFrom(
  ...[
    'https://',
    'www.',
    '*.',
    'example',
    '.com',
    '.com',
    '.',
    '。',
    ':',
    '80',
    '@',
    '/',
    '\\',
    '?',
    '#',
  ],
  ...['-', '_', ' ', '\n', '\u200e', '\u0307', 'İ', 'Ａ', '℀', 'ü', 'বাংলা', 'مصر'],
);
const typedText = fc.oneof(
  { arbitrary: fc.string({ unit: urlPart }), weight: 4 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);

test.each([
  ['example.com', 'example.com'],
  [' HTTPS://user@WWW.Example.com.:443/x?y=a b#z ', 'example.com'],
  ['m.example.com/a@b.org', 'm.example.com'],
  ['*.example.com', 'example.com'],
  ['*.www.example.com', 'example.com'],
  ['İNSTAGRAM.COM', 'instagram.com'],
  ['Bücher.example', 'bücher.example'],
  ['উদাহরণ.বাংলা', 'উদাহরণ.বাংলা'],
  ['\u202aexample.com\u202c\u200f', 'example.com'],
  ['www.com', 'www.com'],
])('reads "%s" as the domain %s', (text, expectedDomain) => {
  expect(parseDomain(text)).toBe(expectedDomain);
});

test.each(['', 'facebook', 'two words.com', 'a..com', '.com', 'https://', `${'a'.repeat(64)}.com`])(
  'finds no domain in "%s"',
  (text) => {
    expect(parseDomain(text)).toBeNull();
  },
);

test('any text gives null, or two or more labels without URL punctuation', () => {
  fc.assert(
    fc.property(typedText, (text) => {
      const domain = parseDomain(text);

      if (domain !== null) expect(domain).toMatch(/^[^\s/\\?#:@*.A-Z]+(\.[^\s/\\?#:@*.A-Z]+)+$/);
    }),
    FUZZ_OPTIONS,
  );
});

test('a parsed domain parses to itself', () => {
  fc.assert(
    fc.property(typedText, (text) => {
      const domain = parseDomain(text);

      if (domain !== null) expect(parseDomain(domain)).toBe(domain);
    }),
    FUZZ_OPTIONS,
  );
});

test('any web address gives the host that URL reads from it', () => {
  const webUrl = fc.webUrl({
    authoritySettings: { withPort: true, withUserInfo: true },
    withQueryParameters: true,
    withFragments: true,
  });

  fc.assert(
    fc.property(webUrl, (url) => {
      const { hostname } = new URL(url);
      fc.pre(!hostname.startsWith('www.'));

      expect(parseDomain(url)).toBe(hostname);
    }),
    { seed: 1, numRuns: 500 },
  );
});
