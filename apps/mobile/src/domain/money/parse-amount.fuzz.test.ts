import Big from 'big.js';
import fc from 'fast-check';
import { formatDecimal } from '../../i18n/format-decimal';
import { LANGUAGES, localizeDigits, normalizeDigits } from '../language';
import { decimalSchema, parseAmount } from '.';

const FUZZ_OPTIONS = { seed: 1, numRuns: 3000 };
const KEYPAD_TOKENS = [...'0159০৭٠٣۴.,٫٬، \u00a0\u200f-', '000', '234', '50'];

const languageArbitrary = fc.constantFrom(...LANGUAGES);
const keypadTextArbitrary = fc.string({ unit: fc.constantFrom(...KEYPAD_TOKENS), maxLength: 6 });
const decimalArbitrary = fc
  .tuple(fc.bigInt({ min: 0n, max: 10n ** 15n - 1n }), fc.integer({ min: 0, max: 6 }))
  .map(([digits, scale]) => new Big(`${digits}e-${scale}`).toFixed());

function getSignificantDigits(text) {
  return normalizeDigits(text)
    .replace(/\D/g, '')
    .replace(/^0+|0+$/g, '');
}

test('returns null or a storable decimal for any text', () => {
  const textArbitrary = fc.oneof(keypadTextArbitrary, fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(textArbitrary, languageArbitrary, (text, language) => {
      const amount = parseAmount(text, language);

      expect(amount === null || decimalSchema.safeParse(amount.toFixed()).success).toBe(true);
    }),
    FUZZ_OPTIONS,
  );
});

test('keeps every significant digit of text that it accepts', () => {
  fc.assert(
    fc.property(keypadTextArbitrary, languageArbitrary, (text, language) => {
      const amount = parseAmount(text, language);
      fc.pre(amount !== null);

      expect(getSignificantDigits(amount.toFixed())).toBe(getSignificantDigits(text));
    }),
    FUZZ_OPTIONS,
  );
});

test('reads back every amount that the app formats', () => {
  fc.assert(
    fc.property(decimalArbitrary, languageArbitrary, (decimal, language) => {
      expect(parseAmount(formatDecimal(decimal, language), language)?.toFixed()).toBe(decimal);
    }),
    FUZZ_OPTIONS,
  );
});

test('never misreads a grouped amount with a fraction, whatever its separators and digits', () => {
  const formatArbitrary = fc.record({
    separators: fc.constantFrom(',.', '.,', ' .', ' ,', '\u00a0,', '٬٫'),
    digitLanguage: languageArbitrary,
  });
  const groupedDecimalArbitrary = fc
    .tuple(fc.integer({ min: 1000 }), fc.integer({ min: 1, max: 9999 }))
    .map(([integer, fraction]) => `${integer}.${fraction}`);

  fc.assert(
    fc.property(
      groupedDecimalArbitrary,
      formatArbitrary,
      languageArbitrary,
      (decimal, { separators, digitLanguage }, language) => {
        const text = formatDecimal(decimal, 'en').replace(
          /[,.]/g,
          (mark) => separators[mark === ',' ? 0 : 1],
        );

        const amount = parseAmount(localizeDigits(text, digitLanguage), language);

        expect([undefined, new Big(decimal).toFixed()]).toContain(amount?.toFixed());
      },
    ),
    FUZZ_OPTIONS,
  );
});

test('refuses an amount with a letter in it', () => {
  const letterArbitrary = fc.constantFrom(...'ekxOlকك');

  fc.assert(
    fc.property(
      keypadTextArbitrary,
      letterArbitrary,
      keypadTextArbitrary,
      languageArbitrary,
      (prefix, letter, suffix, language) => {
        expect(parseAmount(prefix + letter + suffix, language)).toBeNull();
      },
    ),
    FUZZ_OPTIONS,
  );
});
