import { readFileSync } from 'node:fs';
import { DHAKA, LONDON } from '../../../test/locations';
import { openEnvironmentStore } from '../../../test/scenario';
import { countTaps, ZAKAT_RECORD } from '../../../test/tool-records';
import { listTasbihDays } from '../../domain/tasbih';
import {
  isOnboardedValue,
  locationValue,
  prayerLogTable,
  tasbihHistoryTable,
  zakatRecordsTable,
} from '../../store';
import { getFormatVersion, MIGRATIONS } from '../../store/migrations';
import { markPrayer } from '../prayer-log/prayer-log-actions';
import { ALL_TABLES, ALL_VALUES } from './backup-format';
import { createBackupJson } from './create-backup';
import { mergeBackup } from './merge-backup';
import { parseBackup } from './parse-backup';

/** Never edit it: users hold files like it, and every later version must open them whole. */
const VERSION_1_JSON = readFileSync(`${__dirname}/fixtures/version-1.json`, 'utf8');

let oldStore;
let newStore;
beforeEach(async () => {
  oldStore = await openEnvironmentStore();
  newStore = await openEnvironmentStore();
});

const exportFile = (store) => JSON.parse(createBackupJson(store, new Date('2027-01-10')));

function transferBackup(replacesSettings = false) {
  const { backup } = parseBackup(JSON.stringify(exportFile(oldStore)));
  mergeBackup(newStore, backup, { replacesSettings });
}

test('restores every row and value of a version 1 file', () => {
  const { tables, values } = JSON.parse(VERSION_1_JSON);

  mergeBackup(newStore, parseBackup(VERSION_1_JSON).backup, { replacesSettings: true });

  expect(exportFile(newStore)).toMatchObject({ tables, values });
});

test('exports each definition unless it opts out', () => {
  const { tables, values } = exportFile(oldStore);

  const expectedNames = [...ALL_TABLES, ...ALL_VALUES]
    .filter(({ isBackedUp }) => isBackedUp)
    .map(({ name }) => name);
  expect([...Object.keys(tables), ...Object.keys(values)]).toEqual(expectedNames);
});

test('ignores a value that opts out, if a file has it', () => {
  const json = JSON.stringify({ ...exportFile(oldStore), values: { isOnboarded: true } });

  mergeBackup(newStore, parseBackup(json).backup, { replacesSettings: true });

  expect(newStore.getValue(isOnboardedValue)).toBe(false);
});

test('adds rows by id and keeps the local row on a clash', () => {
  oldStore.setRow(zakatRecordsTable, 'both', { ...ZAKAT_RECORD, due: '1' });
  oldStore.setRow(zakatRecordsTable, 'old', { ...ZAKAT_RECORD, due: '2' });
  newStore.setRow(zakatRecordsTable, 'both', { ...ZAKAT_RECORD, due: '3' });
  newStore.setRow(zakatRecordsTable, 'new', { ...ZAKAT_RECORD, due: '4' });

  transferBackup();

  const dues = [...newStore.getRows(zakatRecordsTable)].map(([id, { due }]) => [id, due]);
  expect(Object.fromEntries(dues)).toEqual({ both: '3', old: '2', new: '4' });
});

test('keeps the prayers that both phones logged in one month', () => {
  markPrayer(oldStore, '2027-01-01', 'fajr', 'prayed');
  markPrayer(oldStore, '2027-01-02', 'fajr', 'prayed');
  markPrayer(newStore, '2027-01-02', 'asr', 'missed');

  transferBackup();

  expect(newStore.getRow(prayerLogTable, '2027-01')).toEqual({
    '2027-01-01': { marks: { fajr: 'prayed' } },
    '2027-01-02': { marks: { fajr: 'prayed', asr: 'missed' } },
  });
});

test('takes over a prayer that the other phone made up', () => {
  markPrayer(oldStore, '2027-01-01', 'fajr', 'madeUp');
  markPrayer(newStore, '2027-01-01', 'fajr', 'missed');

  transferBackup();

  expect(newStore.getRow(prayerLogTable, '2027-01')['2027-01-01'].marks.fajr).toBe('madeUp');
});

test('keeps the tasbih days of both phones, without doubling on a second import', () => {
  countTaps(oldStore, 'tahlil', '2027-01-01', 3);
  countTaps(newStore, 'tahlil', '2027-01-02', 5);

  transferBackup();
  transferBackup();

  expect(
    listTasbihDays(newStore.getRows(tasbihHistoryTable).values()).map(({ total }) => total),
  ).toEqual([5, 3]);
});

test.each([
  [false, DHAKA],
  [true, LONDON],
])('with replacesSettings %s, ends with the expected location', (replacesSettings, expected) => {
  oldStore.setValue(locationValue, LONDON);
  newStore.setValue(locationValue, DHAKA);

  transferBackup(replacesSettings);

  expect(newStore.getValue(locationValue)).toEqual(expected);
});

test('takes a setting that this phone has not set', () => {
  oldStore.setValue(locationValue, LONDON);

  transferBackup(false);

  expect(newStore.getValue(locationValue)).toEqual(LONDON);
});

test('migrates an older file before validating it', () => {
  const { due, ...oldRecord } = ZAKAT_RECORD;
  const json = JSON.stringify({
    ...exportFile(oldStore),
    tables: { zakatRecords: { first: oldRecord } },
  });
  const addDue = (rawStore) =>
    rawStore.setCell('zakatRecords', 'first', 'json', JSON.stringify({ ...oldRecord, due }));

  const { backup } = parseBackup(json, [...MIGRATIONS, addDue]);

  expect(backup.rows.map(({ row }) => row)).toEqual([ZAKAT_RECORD]);
});

test.each([
  ['another app’s file', { kind: 'other' }, 'notBackup'],
  ['a later format version', { formatVersion: getFormatVersion() + 1 }, 'newer'],
  ['an unknown table', { tables: { laterTable: { first: {} } } }, 'newer'],
  ['an unknown value', { values: { laterValue: 1 } }, 'newer'],
  ['missing tables', { tables: undefined }, 'damaged'],
  [
    'an invalid row',
    { tables: { zakatRecords: { first: { ...ZAKAT_RECORD, cash: '-1' } } } },
    'damaged',
  ],
  ['an invalid time zone', { values: { location: { ...DHAKA, tz: 'Asia/Dhakx' } } }, 'damaged'],
])('refuses %s', (_, changes, expectedError) => {
  expect(parseBackup(JSON.stringify({ ...exportFile(oldStore), ...changes }))).toEqual({
    error: expectedError,
  });
});

test('refuses a truncated file', () => {
  expect(parseBackup(VERSION_1_JSON.slice(0, -20))).toEqual({ error: 'damaged' });
});
