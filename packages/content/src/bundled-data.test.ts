import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import kalimas from '../data/kalimas.json';
import names from '../data/names.json';
import { divineNameSchema, DUA_OCCASIONS, duaSchema, hadithSchema, kalimaSchema } from '.';

/** Returns the items of every file in `data/<directoryName>`. */
function readDataDirectory(directoryName) {
  const directory = path.join(__dirname, '../data', directoryName);
  return readdirSync(directory).flatMap((fileName) =>
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
  );
}

const hadith = readDataDirectory('hadith');
const duas = readDataDirectory('duas');

const SCRIPT_PATTERNS = {
  en: /^[^\u0600-\u06ff\u0980-\u09ff]+$/,
  tr: /^[^\u0600-\u06ff\u0980-\u09ff]+$/,
  latin: /^[^\u0600-\u06ff\u0980-\u09ff]+$/,
  bn: /^[^a-z\u0600-\u06ff]+$/i,
  bangla: /^[^a-z\u0600-\u06ff]+$/i,
  ar: /^[^a-z\u0980-\u09ff]+$/i,
  arabic: /^[\u0621-\u0652\u0670 ،:…]+$/,
};

function listFields(value) {
  return Object.entries(value).flatMap(([key, child]) =>
    typeof child === 'object' ? listFields(child) : [{ key, text: child }],
  );
}

describe.each([
  ['hadith', hadith, hadithSchema, 90],
  ['duas', duas, duaSchema, 70],
  ['names', names, divineNameSchema, 99],
  ['kalimas', kalimas, kalimaSchema, 6],
])('the bundled %s', (_name, items, schema, minItemCount) => {
  test('match their schema, without unknown fields', () => {
    expect(z.array(schema).min(minItemCount).parse(items)).toEqual(items);
  });

  test('have unique ids', () => {
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
  });

  test('write each language in its own script', () => {
    const invalidFields = listFields(items).filter(
      ({ key, text }) => key in SCRIPT_PATTERNS && !SCRIPT_PATTERNS[key].test(text),
    );

    expect(invalidFields).toEqual([]);
  });
});

test.each(['en', 'bn', 'ar', 'tr'])('the schema requires the %s meaning', (language) => {
  const item = { ...hadith[0], meaning: { ...hadith[0].meaning, [language]: ' ' } };

  expect(hadithSchema.safeParse(item).success).toBe(false);
});

test('every occasion has a dua', () => {
  expect(new Set(duas.flatMap(({ occasions }) => occasions))).toEqual(new Set(DUA_OCCASIONS));
});

test('the Names are numbered from 1 to 99', () => {
  expect(names.map(({ number }) => number)).toEqual(
    Array.from({ length: 99 }, (_, index) => index + 1),
  );
});
