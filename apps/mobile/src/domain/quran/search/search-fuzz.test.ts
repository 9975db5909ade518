import fc from 'fast-check';
import {
  getAyahText,
  highlightAyah,
  isValidAyahReference,
  listAyahReferences,
  parseAyahNumber,
  searchAyahs,
  searchDestinations,
} from '..';
import { LANGUAGES, localizeDigits } from '../../language';
import { isArabicWord } from './arabic-words';

const PARAMETERS = { seed: 1, numRuns: 300 };
const QUERY_TOKENS = [
  ...'012٢২:ঃ .-(\\*\n\u200fً',
  '114',
  '255',
  '605',
  '9'.repeat(400),
  'الله',
  'من',
  'يا',
  'juz',
  'page',
  'surah',
  'nas',
];

const queryArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...QUERY_TOKENS), maxLength: 5 }),
);
const referenceArbitrary = fc.nat(6235).map((index) => listAyahReferences()[index]);
const languageArbitrary = fc.constantFrom(...LANGUAGES);

test('every destination of any query exists', () => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const references = searchDestinations(query).flatMap((destination) => {
        if ('reference' in destination) return [destination.reference];
        return 'surah' in destination ? [{ surah: destination.surah, ayah: 1 }] : [];
      });

      expect(references.filter((reference) => !isValidAyahReference(reference))).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('reads back any reference, in any digits and with any separator', () => {
  const separatorArbitrary = fc.constantFrom(':', ' ', ' : ', '.', ',', '،', '/', '-', 'ঃ');
  fc.assert(
    fc.property(
      referenceArbitrary,
      separatorArbitrary,
      languageArbitrary,
      (reference, separator, language) => {
        const query = localizeDigits(`${reference.surah}${separator}${reference.ayah}`, language);

        expect(searchDestinations(query)).toEqual([{ kind: 'ayah', reference }]);
      },
    ),
    PARAMETERS,
  );
});

test('the first and the last result of any query have a highlighted word', () => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const references = searchAyahs(query);

      for (const reference of [...references.slice(0, 1), ...references.slice(-1)]) {
        expect(highlightAyah(reference, query).some(({ isMatch }) => isMatch)).toBe(true);
      }
    }),
    PARAMETERS,
  );
});

test('finds an ayah by any three consecutive words of it', () => {
  fc.assert(
    fc.property(referenceArbitrary, fc.nat(), (reference, offset) => {
      const words = getAyahText(reference).split(' ').filter(isArabicWord);
      fc.pre(words.length >= 3);
      const startIndex = offset % (words.length - 2);

      expect(searchAyahs(words.slice(startIndex, startIndex + 3).join(' '))).toContain(reference);
    }),
    PARAMETERS,
  );
});

test('parses an ayah number in any digits only if the surah has it', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5, max: 300 }), languageArbitrary, (number, language) => {
      const expectedAyah = number >= 1 && number <= 286 ? number : null;

      expect(parseAyahNumber(localizeDigits(` ${number} `, language), 286)).toBe(expectedAyah);
    }),
    PARAMETERS,
  );
});

test.each(['', '1e2', '0x10', '1.0', '+1', '1 2'])('rejects the ayah number %j', (text) => {
  expect(parseAyahNumber(text, 286)).toBeNull();
});
