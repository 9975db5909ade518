import { NO_HEIRS } from '../apps/mobile/src/domain/faraidh';
import { createBackupJson } from '../apps/mobile/src/features/backup/create-backup';
import {
  markPrayer,
  setDayExcused,
} from '../apps/mobile/src/features/prayer-log/prayer-log-actions';
import {
  faraidhDraftValue,
  fitraDraftValue,
  prayerLogPausedSinceValue,
  zakatDraftValue,
  zakatRecordsTable,
} from '../apps/mobile/src/store';
import { countTaps, logPrayers, ZAKAT_RECORD } from '../apps/mobile/test/tool-records';
import { defineScreenshots, pressButton } from './support/screenshots';

const chooseOption =
  (key) =>
  ({ page, t }) =>
    page.getByRole('radio', { name: t(key) }).click();
const scrollToText =
  (key) =>
  ({ page, t }) =>
    page.getByText(t(key)).last().scrollIntoViewIfNeeded();

const tasbihScenario = {
  seed(store) {
    countTaps(store, 'istighfar', '2027-01-09', 100);
    countTaps(store, 'afterPrayer', '2027-01-10', 100);
    countTaps(store, 'subhanAllah', '2027-01-10', 54);
  },
};
const zakatScenario = {
  seed(store) {
    store.setValue(zakatDraftValue, ZAKAT_RECORD);
    store.setValue(fitraDraftValue, { householdSize: 4, rate: '110' });
    store.setRow(zakatRecordsTable, 'first', { ...ZAKAT_RECORD, date: '2026-01-21' });
    store.setRow(zakatRecordsTable, 'second', { ...ZAKAT_RECORD, reminderDate: '2027-12-30' });
  },
};
const prayerLogScenario = {
  now: '2027-01-21T16:40:00+06:00',
  seed(store) {
    logPrayers(store, '2027-01-01', 19);
    markPrayer(store, '2027-01-18', 'asr', 'madeUp');
    setDayExcused(store, '2027-01-20', true);
  },
};

function createFaraidhScenario(heirs, otherRelatives = []) {
  const draft = { estate: '1000', heirs: { ...NO_HEIRS, ...heirs }, otherRelatives };
  return { seed: (store) => store.setValue(faraidhDraftValue, draft) };
}

defineScreenshots('tools', [
  { name: 'grid', path: '/tools' },
  {
    name: 'no-match',
    path: '/tools',
    async prepare(context) {
      await pressButton('tools.search')(context);
      await context.page.getByRole('searchbox').fill('xyz');
    },
  },
]);

defineScreenshots('tasbih', [
  { name: 'counter', path: '/tasbih', scenario: tasbihScenario },
  {
    name: 'target',
    path: '/tasbih',
    prepare: ({ page, t }) =>
      page.getByRole('button', { name: t('tasbih.target'), exact: true }).click(),
  },
  { name: 'own-dhikr', path: '/tasbih', prepare: pressButton('tasbih.custom.title') },
  {
    name: 'history',
    path: '/tasbih/history',
    scenario: tasbihScenario,
    prepare: scrollToText('tasbih.names.istighfar'),
  },
  { name: 'empty-history', path: '/tasbih/history' },
]);

defineScreenshots('zakat', [
  { name: 'empty', path: '/zakat' },
  {
    name: 'missing-price',
    path: '/zakat',
    async prepare(context) {
      await context.page.getByLabel(context.t('zakat.fields.cash')).fill('10000');
      await pressButton('common.continue')(context);
    },
  },
  {
    name: 'steps',
    path: '/zakat',
    scenario: zakatScenario,
    prepare: scrollToText('zakat.steps.aboveNisab'),
  },
  { name: 'records', path: '/zakat/records', scenario: zakatScenario },
  { name: 'no-records', path: '/zakat/records' },
  { name: 'record', path: '/zakat/records/second', scenario: zakatScenario },
  { name: 'deleted-record', path: '/zakat/records/deleted' },
  { name: 'fitra-empty', path: '/zakat/fitra' },
  { name: 'fitra', path: '/zakat/fitra', scenario: zakatScenario },
]);

defineScreenshots('faraidh', [
  {
    name: 'form',
    path: '/faraidh',
    scenario: createFaraidhScenario({ wives: 1, mother: 1, sons: 2 }),
  },
  { name: 'relatives', path: '/faraidh', prepare: scrollToText('faraidh.relatives.uncles') },
  {
    name: 'shares',
    path: '/faraidh/shares',
    scenario: createFaraidhScenario({ wives: 1, sons: 1, daughters: 1 }),
  },
  {
    name: 'awl',
    path: '/faraidh/shares',
    scenario: createFaraidhScenario({ husband: 1, father: 1, daughters: 3, fullBrothers: 1 }, [
      'uncles',
    ]),
    prepare: scrollToText('faraidh.note'),
  },
  { name: 'sole-spouse', path: '/faraidh/shares', scenario: createFaraidhScenario({ wives: 1 }) },
  {
    name: 'consult',
    path: '/faraidh/shares',
    scenario: createFaraidhScenario({ sons: 1 }, ['grandchildren']),
  },
]);

defineScreenshots('calendar', [
  { name: 'hijri', path: '/calendar' },
  {
    name: 'gregorian',
    path: '/calendar',
    scenario: { now: '2027-03-10T12:00:00+06:00' },
    prepare: chooseOption('calendar.systems.gregorian'),
  },
  {
    name: 'day',
    path: '/calendar',
    scenario: { now: '2027-03-06T12:00:00+06:00' },
    prepare: scrollToText('calendar.upcoming'),
  },
  {
    name: 'upcoming',
    path: '/calendar',
    scenario: { location: null },
    prepare: scrollToText('calendar.sightingNote'),
  },
]);

defineScreenshots('prayer-log', [
  { name: 'week', path: '/prayer-log', scenario: prayerLogScenario },
  {
    name: 'month',
    path: '/prayer-log',
    scenario: prayerLogScenario,
    prepare: chooseOption('prayerLog.periods.month'),
  },
  {
    name: 'day',
    path: '/prayer-log',
    scenario: prayerLogScenario,
    prepare: scrollToText('prayerLog.pause.hint'),
  },
  {
    name: 'paused',
    path: '/prayer-log',
    scenario: { seed: (store) => store.setValue(prayerLogPausedSinceValue, '2027-01-08') },
  },
  { name: 'make-up', path: '/prayer-log/make-up', scenario: prayerLogScenario },
  { name: 'backlog', path: '/prayer-log/make-up', prepare: pressButton('prayerLog.backlog.title') },
]);

defineScreenshots('backup', [
  {
    name: 'restore',
    path: '/backup',
    scenario: {
      seed: (store, environment) =>
        environment.storage.setItem(
          'option.pickedFileText',
          JSON.stringify(createBackupJson(store, new Date('2026-12-01'))),
        ),
    },
    prepare: pressButton('backup.restore.title'),
  },
  {
    name: 'damaged',
    path: '/backup',
    scenario: { options: { pickedFileText: '{"kind":' } },
    prepare: pressButton('backup.restore.title'),
  },
]);
