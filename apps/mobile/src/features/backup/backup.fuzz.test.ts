import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { openEnvironmentStore } from '../../../test/scenario';
import { ZAKAT_RECORD } from '../../../test/tool-records';
import { PRAYERS } from '../../domain/prayer';
import { addDays } from '../../domain/time';
import { customDhikrTable, zakatRecordsTable } from '../../store';
import { markPrayer } from '../prayer-log/prayer-log-actions';
import { changeTasbihCount } from '../tasbih/tasbih-counter';
import { createBackupJson } from './create-backup';
import { mergeBackup } from './merge-backup';
import { parseBackup } from './parse-backup';

const FIXTURE = JSON.parse(readFileSync(`${__dirname}/fixtures/version-1.json`, 'utf8'));
const FIXTURE_JSON = JSON.stringify(FIXTURE);
const CREATED_AT = '2027-01-10T00:00:00.000Z';
const BACKUP_ERRORS = ['notBackup', 'damaged', 'newer'];

/** Returns the key path of every node under `node`. */
function listKeyPaths(node, parentPath = []) {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) => [
    [...parentPath, key],
    ...listKeyPaths(child, [...parentPath, key]),
  ]);
}

function replaceNode(keyPath, value) {
  const file = JSON.parse(FIXTURE_JSON);
  keyPath.slice(0, -1).reduce((node, key) => node[key], file)[keyPath.at(-1)] = value;
  return JSON.stringify(file);
}

function replaceCharacter(index, text) {
  return FIXTURE_JSON.slice(0, index) + text + FIXTURE_JSON.slice(index + 1);
}

const exportStore = (store) => JSON.parse(createBackupJson(store, new Date(CREATED_AT)));

function importBackup(store, json) {
  mergeBackup(store, parseBackup(json).backup, { replacesSettings: true });
}

const indexArbitrary = fc.nat(FIXTURE_JSON.length - 1);
const mutatedJsonArbitrary = fc.oneof(
  fc
    .tuple(indexArbitrary, fc.constantFrom('', ...'0139a-:"{]'))
    .map(([index, text]) => replaceCharacter(index, text)),
  fc
    .tuple(fc.constantFrom(...listKeyPaths(FIXTURE)), fc.jsonValue({ maxDepth: 1 }))
    .map(([keyPath, value]) => replaceNode(keyPath, value)),
);

const dateArbitrary = fc.nat(60).map((dayOffset) => addDays('2027-12-15', dayOffset));
/** Each is a function that writes one record to a store. */
const writesArbitrary = fc.array(
  fc.oneof(
    fc
      .tuple(
        dateArbitrary,
        fc.constantFrom(...PRAYERS),
        fc.constantFrom('prayed', 'missed', 'madeUp', 'cleared'),
      )
      .map(
        ([date, prayer, mark]) =>
          (store) =>
            markPrayer(store, date, prayer, mark),
      ),
    fc.tuple(fc.constantFrom('tahlil', 'durood'), dateArbitrary).map(
      ([dhikrId, date]) =>
        (store) =>
          changeTasbihCount(store, dhikrId, date, 1),
    ),
    fc.tuple(fc.uuid(), fc.string({ unit: 'binary', minLength: 1, maxLength: 30 })).map(
      ([dhikrId, text]) =>
        (store) =>
          store.setRow(customDhikrTable, dhikrId, {
            text,
            createdAt: CREATED_AT,
            isRemoved: false,
          }),
    ),
    fc.tuple(fc.uuid(), fc.bigInt({ min: 0n, max: 10n ** 15n })).map(
      ([recordId, cash]) =>
        (store) =>
          store.setRow(zakatRecordsTable, recordId, { ...ZAKAT_RECORD, cash: `${cash}.01` }),
    ),
  ),
  { maxLength: 20, size: 'max' },
);

async function createStore(writes = []) {
  const store = await openEnvironmentStore();
  for (const writeRecord of writes) writeRecord(store);
  return store;
}

test('refuses arbitrary text and arbitrary JSON', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(BACKUP_ERRORS).toContain(parseBackup(text).error);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('refuses a file that is truncated at any index', () => {
  fc.assert(
    fc.property(indexArbitrary, (index) => {
      expect(parseBackup(FIXTURE_JSON.slice(0, index))).toEqual({ error: 'damaged' });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('either refuses a mutated file or restores all of its rows unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(mutatedJsonArbitrary, async (json) => {
      fc.pre(!BACKUP_ERRORS.includes(parseBackup(json).error));
      const store = await createStore();

      importBackup(store, json);

      expect(exportStore(store).tables).toMatchObject(JSON.parse(json).tables);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('restores an exported store exactly', async () => {
  await fc.assert(
    fc.asyncProperty(writesArbitrary, async (writes) => {
      const file = exportStore(await createStore(writes));
      const targetStore = await createStore();

      importBackup(targetStore, JSON.stringify(file));

      expect(exportStore(targetStore)).toEqual(file);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('changes nothing on a second import into a store with records', async () => {
  await fc.assert(
    fc.asyncProperty(writesArbitrary, writesArbitrary, async (sourceWrites, targetWrites) => {
      const json = JSON.stringify(exportStore(await createStore(sourceWrites)));
      const targetStore = await createStore(targetWrites);
      importBackup(targetStore, json);
      const expectedFile = exportStore(targetStore);

      importBackup(targetStore, json);

      expect(exportStore(targetStore)).toEqual(expectedFile);
    }),
    { seed: 1, numRuns: 40 },
  );
});
