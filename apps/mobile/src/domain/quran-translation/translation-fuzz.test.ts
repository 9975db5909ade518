import fc from 'fast-check';
import { createTranslation } from '../../../test/quran-fixtures';
import {
  highlightTranslation,
  parseTranslationFile,
  searchTranslation,
  splitFootnoteMarkers,
} from '.';

/** Each run parses or indexes 6,236 ayahs. */
const PARAMETERS = { seed: 1, numRuns: 50 };
const TEXT_TOKENS = [...' \n.,[]\u001f\u0301İΣ', '[1]', '[12]', 'pray', 'ধৈর্য', 'ﷺ'];

const sample = createTranslation();
const sampleJson = JSON.stringify(sample);
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...TEXT_TOKENS) }),
);

test('rejects a file that is truncated at any offset', () => {
  fc.assert(
    fc.property(fc.nat(sampleJson.length - 1), (length) => {
      expect(parseTranslationFile(sampleJson.slice(0, length))).toBeNull();
    }),
    PARAMETERS,
  );
});

test('rejects any other JSON in place of the file, its texts or its footnotes', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      const files = [value, { ...sample, texts: value }, { ...sample, footnotes: value }];

      expect(files.map((file) => parseTranslationFile(JSON.stringify(file)))).toEqual([
        null,
        null,
        null,
      ]);
    }),
    PARAMETERS,
  );
});

test('accepts no id that could leave the downloads directory', () => {
  fc.assert(
    fc.property(fc.string(), fc.constantFrom('/', '..', '\\'), (text, pathToken) => {
      const id = `a${text}${pathToken}`;

      expect(parseTranslationFile(JSON.stringify({ ...sample, id }))).toBeNull();
    }),
    PARAMETERS,
  );
});

test('finds a word in its own ayah, whatever the other ayahs contain', () => {
  fc.assert(
    fc.property(fc.array(textArbitrary, { minLength: 7, maxLength: 7 }), (firstTexts) => {
      const texts = [...firstTexts, 'Needle', ...sample.texts.slice(8)];

      expect(searchTranslation({ ...sample, texts }, 'needle')).toEqual([{ surah: 2, ayah: 1 }]);
    }),
    PARAMETERS,
  );
});

test('highlights a word among any other text', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
      const translation = { ...sample, texts: [`${prefix} Needle ${suffix}`] };

      expect(highlightTranslation(translation, { surah: 1, ayah: 1 }, 'needle')).toContainEqual({
        text: 'Needle',
        isMatch: true,
      });
    }),
    PARAMETERS,
  );
});

test('loses no character when it splits the footnote markers', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(splitFootnoteMarkers(text).join('')).toBe(text);
    }),
    PARAMETERS,
  );
});
