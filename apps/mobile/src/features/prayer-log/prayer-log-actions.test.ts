import { openEnvironmentStore } from '../../../test/scenario';
import { countPrayerStates, getPrayerState, listMissedDates } from '../../domain/prayer-log';
import { listDates } from '../../domain/time';
import { prayerLogPausedSinceValue } from '../../store';
import {
  makeUpPrayer,
  markPrayer,
  readPrayerLog,
  resumeLog,
  setDayExcused,
} from './prayer-log-actions';

let store;
beforeEach(async () => {
  store = await openEnvironmentStore();
  markPrayer(store, '2027-01-02', 'fajr', 'missed');
  markPrayer(store, '2026-12-30', 'fajr', 'missed');
});

const listMissedFajr = () => listMissedDates(readPrayerLog(store)).fajr;

test('counts an unmarked prayer apart from a missed one', () => {
  expect(countPrayerStates(readPrayerLog(store), ['2027-01-02'])).toMatchObject({
    missed: 1,
    unmarked: 4,
  });
});

test('makes up the oldest missed prayer first', () => {
  makeUpPrayer(store, 'fajr');

  expect(listMissedFajr()).toEqual(['2027-01-02']);
});

test('undoes a make-up', () => {
  const undoMakeUp = makeUpPrayer(store, 'fajr');

  undoMakeUp();

  expect(listMissedFajr()).toEqual(['2026-12-30', '2027-01-02']);
});

test('owes nothing for an excused day', () => {
  setDayExcused(store, '2026-12-30', true);

  expect(listMissedFajr()).toEqual(['2027-01-02']);
});

test('keeps the days of a pause excused after it ends, across a month boundary', () => {
  store.setValue(prayerLogPausedSinceValue, '2026-12-31');

  resumeLog(store, '2027-01-02');

  const states = listDates('2026-12-30', 4).map((date) =>
    getPrayerState(readPrayerLog(store), date, 'asr'),
  );
  expect(states).toEqual(['unmarked', 'excused', 'excused', 'unmarked']);
});

test('excuses no day when a pause ends on its first day', () => {
  store.setValue(prayerLogPausedSinceValue, '2027-01-02');

  resumeLog(store, '2027-01-02');

  expect(listMissedFajr()).toContain('2027-01-02');
});
