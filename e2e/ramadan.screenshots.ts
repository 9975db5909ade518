import { fastDaysTable, routineItemsValue, routineLogTable } from '../apps/mobile/src/store';
import { defineScreenshots } from './support/screenshots';

const path = '/ramadan';
const UNFASTED_STATES = { 7: 'missed', 9: 'excused', 10: 'excused' };

const scenario = {
  now: '2027-02-21T17:21:00+06:00',
  seed(store) {
    for (let day = 1; day <= 12; day++) {
      const state = UNFASTED_STATES[day] ?? 'fasted';
      store.setRow(fastDaysTable, `1448-${day}`, {
        ramadanYear: 1448,
        day,
        state,
        isMadeUp: false,
      });
    }
    store.setRow(routineLogTable, '2027-02', { '2027-02-21': ['sehri', 'quran', 'dhikr'] });
  },
};

function selectTab(tab) {
  return ({ page, t }) => page.getByRole('radio', { name: t(`ramadan.tabs.${tab}`) }).click();
}

defineScreenshots('ramadan', [
  { name: 'coming', path },
  { name: 'distant', path, scenario: { now: '2027-04-01T12:00:00+06:00' } },
  { name: 'coming-tracker', path, prepare: selectTab('tracker') },
  { name: 'tracker', path, scenario },
  { name: 'iftar', path, scenario: { ...scenario, now: '2027-02-21T18:05:00+06:00' } },
  { name: 'day-30', path, scenario: { now: '2027-03-10T04:00:00+06:00' } },
  { name: 'eid', path, scenario: { now: '2027-03-10T20:00:00+06:00' } },
  { name: 'timetable', path, scenario, prepare: selectTab('timetable') },
  {
    name: 'timetable-end',
    path,
    prepare: ({ page, t }) =>
      page.getByText(t('ramadan.timetable.sightingNote')).scrollIntoViewIfNeeded(),
  },
  { name: 'routine', path, scenario, prepare: selectTab('routine') },
  {
    name: 'make-up',
    path,
    scenario,
    prepare: ({ page, t }) =>
      page
        .getByRole('button', { name: t('common.increase', { label: t('ramadan.makeUp.done') }) })
        .click(),
  },
  {
    name: 'day-sheet',
    path,
    scenario,
    prepare: ({ page, t }) =>
      page.getByRole('button', { name: t('ramadan.states.missed') }).click(),
  },
  {
    name: 'routine-item',
    path: '/ramadan/routine',
    prepare: ({ page, t }) =>
      page.getByRole('button', { name: t('ramadan.routine.presets.quran') }).click(),
  },
  {
    name: 'routine-empty',
    path: '/ramadan/routine',
    scenario: { seed: (store) => store.setValue(routineItemsValue, []) },
  },
  { name: 'alerts', path: '/ramadan/alerts', scenario: { options: { platform: 'ios' } } },
  { name: 'no-location', path, scenario: { location: null } },
  { name: 'home', path: '/', scenario: { now: '2027-02-20T04:30:00+06:00' } },
]);
