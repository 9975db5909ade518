import { readFileSync } from 'node:fs';
import { DHAKA, LONDON } from '../../../test/locations';
import { openEnvironmentStore } from '../../../test/scenario';
import { countTaps, ZAKAT_RECORD } from '../../../test/tool-records';
import { listTasbihDays } from '../../domain/tasbih';
import {
  isOnboardedValue,
  lastReadValue,
  locationValue,
  prayerBacklogTable,
  prayerLogTable,
  routineLogTable,
  tasbihHistoryTable,
  zakatRecordsTable,
} from '../../store';
import { getFormatVersion, MIGRATIONS } from '../../store/migrations';
import { markPrayer, saveBacklog } from '../prayer-log/prayer-log-actions';
import { ALL_TABLES, ALL_VALUES } from './backup-format';
import { createBackupJson } from './create-backup';
import { mergeBackup } from './merge-backup';
import { parseBackup } from './parse-backup';

/** Never edit it: users hold files like it, and every later version must open them whole. */
const VERSION_1_JSON = readFileSync(`${__dirname}/fixtures/version-1.json`, 'utf8');

let sourceStore;
let targetStore;
beforeEach(async () => {
  sourceStore = await openEnvironmentStore();
  targetStore = await openEnvironmentStore();
});

const exportFile = (store) => JSON.parse(createBackupJson(store, new Date('2027-01-10')));

function transferBackup(replacesSettings = false) {
  const { backup } = parseBackup(JSON.stringify(exportFile(sourceStore)));
  mergeBackup(targetStore, backup, { replacesSettings });
}

test('restores every row and value of a version 1 file', () => {
  const { tables, values } = JSON.parse(VERSION_1_JSON);

  mergeBackup(targetStore, parseBackup(VERSION_1_JSON).backup, { replacesSettings: true });

  expect(exportFile(targetStore)).toMatchObject({ tables, values });
});

test('exports each definition with isBackedUp', () => {
  const { tables, values } = exportFile(sourceStore);

  const expectedNames = [...ALL_TABLES, ...ALL_VALUES]
    .filter(({ isBackedUp }) => isBackedUp)
    .map(({ name }) => name);
  expect([...Object.keys(tables), ...Object.keys(values)]).toEqual(expectedNames);
});

test('ignores a value without isBackedUp in a file', () => {
  const json = JSON.stringify({ ...exportFile(sourceStore), values: { isOnboarded: true } });

  mergeBackup(targetStore, parseBackup(json).backup, { replacesSettings: true });

  expect(targetStore.getValue(isOnboardedValue)).toBe(false);
});

test('adds rows by id and keeps the local row on a conflict', () => {
  sourceStore.setRow(zakatRecordsTable, 'both', { ...ZAKAT_RECORD, due: '1' });
  sourceStore.setRow(zakatRecordsTable, 'old', { ...ZAKAT_RECORD, due: '2' });
  targetStore.setRow(zakatRecordsTable, 'both', { ...ZAKAT_RECORD, due: '3' });
  targetStore.setRow(zakatRecordsTable, 'new', { ...ZAKAT_RECORD, due: '4' });

  transferBackup();

  const dues = [...targetStore.getRows(zakatRecordsTable)].map(([id, { due }]) => [id, due]);
  expect(Object.fromEntries(dues)).toEqual({ both: '3', old: '2', new: '4' });
});

test('keeps the prayers that both phones logged in one month', () => {
  markPrayer(sourceStore, '2027-01-01', 'fajr', 'prayed');
  markPrayer(sourceStore, '2027-01-02', 'fajr', 'prayed');
  markPrayer(targetStore, '2027-01-02', 'asr', 'missed');

  transferBackup();

  expect(targetStore.getRow(prayerLogTable, '2027-01')).toEqual({
    '2027-01-01': { marks: { fajr: 'prayed' } },
    '2027-01-02': { marks: { fajr: 'prayed', asr: 'missed' } },
  });
});

test('imports a made-up prayer over a local miss', () => {
  markPrayer(sourceStore, '2027-01-01', 'fajr', 'madeUp');
  markPrayer(targetStore, '2027-01-01', 'fajr', 'missed');

  transferBackup();

  expect(targetStore.getRow(prayerLogTable, '2027-01')['2027-01-01'].marks.fajr).toBe('madeUp');
});

test('imports the backlog of a prayer that was left empty on this phone', () => {
  const emptyBacklog = { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 };
  saveBacklog(sourceStore, { ...emptyBacklog, isha: 40 });
  saveBacklog(targetStore, { ...emptyBacklog, fajr: 3 });

  transferBackup();

  expect(targetStore.getRow(prayerBacklogTable, 'isha')).toEqual({ count: 40 });
});

test('keeps the routine items that both phones completed on one day', () => {
  sourceStore.setRow(routineLogTable, '2027-02', { '2027-02-20': ['sehri', 'quran'] });
  targetStore.setRow(routineLogTable, '2027-02', { '2027-02-20': ['quran', 'taraweeh'] });

  transferBackup();

  expect(targetStore.getRow(routineLogTable, '2027-02')).toEqual({
    '2027-02-20': ['quran', 'taraweeh', 'sehri'],
  });
});

test('keeps a reading position that the file lacks, even with replacesSettings', () => {
  targetStore.setValue(lastReadValue, { surah: 18, ayah: 28 });

  transferBackup(true);

  expect(targetStore.getValue(lastReadValue)).toEqual({ surah: 18, ayah: 28 });
});

test('keeps the tasbih days of both phones, without doubling on a second import', () => {
  countTaps(sourceStore, 'tahlil', '2027-01-01', 3);
  countTaps(targetStore, 'tahlil', '2027-01-02', 5);

  transferBackup();
  transferBackup();

  expect(
    listTasbihDays(targetStore.getRows(tasbihHistoryTable).values()).map(({ total }) => total),
  ).toEqual([5, 3]);
});

test.each([
  [false, DHAKA],
  [true, LONDON],
])('with replacesSettings %s, ends with the expected location', (replacesSettings, expected) => {
  sourceStore.setValue(locationValue, LONDON);
  targetStore.setValue(locationValue, DHAKA);

  transferBackup(replacesSettings);

  expect(targetStore.getValue(locationValue)).toEqual(expected);
});

test('imports a setting that this phone has not set', () => {
  sourceStore.setValue(locationValue, LONDON);

  transferBackup(false);

  expect(targetStore.getValue(locationValue)).toEqual(LONDON);
});

test('migrates an older file before validating it', () => {
  const { due, ...oldRecord } = ZAKAT_RECORD;
  const json = JSON.stringify({
    ...exportFile(sourceStore),
    tables: { zakatRecords: { first: oldRecord } },
  });
  const addDue = (rawStore) =>
    rawStore.setCell('zakatRecords', 'first', 'json', JSON.stringify({ ...oldRecord, due }));

  const { backup } = parseBackup(json, [...MIGRATIONS, addDue]);

  expect(backup.rows.map(({ row }) => row)).toEqual([ZAKAT_RECORD]);
});

test('keeps every row and value through a migration', () => {
  const migrations = [...MIGRATIONS, () => {}];

  expect(parseBackup(VERSION_1_JSON, migrations)).toEqual(parseBackup(VERSION_1_JSON));
});

test('reads a file with a byte order mark', () => {
  expect(parseBackup(`\ufeff${VERSION_1_JSON}`)).toEqual(parseBackup(VERSION_1_JSON));
});

test.each([
  ['another app’s file', { kind: 'other' }, 'notBackup'],
  ['a later format version', { formatVersion: getFormatVersion() + 1 }, 'newer'],
  ['an unknown table', { tables: { laterTable: { first: {} } } }, 'newer'],
  ['an unknown value', { values: { laterValue: 1 } }, 'newer'],
  ['an unknown field', { values: { location: { ...DHAKA, laterField: 1 } } }, 'newer'],
  ['missing tables', { tables: undefined }, 'damaged'],
  [
    'an invalid row',
    { tables: { zakatRecords: { first: { ...ZAKAT_RECORD, cash: '-1' } } } },
    'damaged',
  ],
  ['an invalid time zone', { values: { location: { ...DHAKA, tz: 'Asia/Dhakx' } } }, 'damaged'],
])('refuses %s', (_, changes, expectedError) => {
  expect(parseBackup(JSON.stringify({ ...exportFile(sourceStore), ...changes }))).toEqual({
    error: expectedError,
  });
});

test('refuses a truncated file', () => {
  expect(parseBackup(VERSION_1_JSON.slice(0, -20))).toEqual({ error: 'damaged' });
});
