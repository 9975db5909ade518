import { createPhone, openEnvironmentStore } from '../../test/scenario';
import { buildWidgetTimeline } from './update-widgets';

async function getContentAt(instant, scenario) {
  const { environment, now } = await createPhone(scenario);
  const services = {
    clock: { getNow: () => now },
    device: { getLanguageCodes: () => ['en'], uses24HourClock: () => false },
  };
  const timeline = buildWidgetTimeline({
    services,
    store: await openEnvironmentStore(environment),
  });
  return timeline.findLast(({ startMs }) => startMs <= Date.parse(instant)).content;
}

test.each([
  ['2027-01-10T14:40:00+06:00', 'Asr'],
  ['2027-01-10T15:53:00+06:00', 'Maghrib'],
  ['2027-01-10T23:00:00+06:00', 'Fajr'],
  ['2027-01-15T09:00:00+06:00', 'Jumu‘ah'],
  ['2027-01-17T14:40:00+06:00', 'Asr'],
  ['2027-01-18T00:00:00+06:00', 'Open the app to see prayer times'],
])('without another update, at %s the widget shows %s', async (instant, expectedTitle) => {
  expect((await getContentAt(instant)).title).toBe(expectedTitle);
});

test('the Hijri date changes at midnight', async () => {
  expect((await getContentAt('2027-01-11T00:00:00+06:00')).subtitle).toBe('Dhaka · 2 Sha‘ban 1448');
});

test('the times are in the language of the user', async () => {
  const { prayers } = await getContentAt('2027-01-10T15:00:00+06:00', { language: 'bn' });

  expect(prayers.filter((prayer) => prayer.isNext)).toEqual([
    { name: 'আসর', time: '৩:৫৩', isNext: true },
  ]);
});

test('without a location there are no times', async () => {
  expect((await getContentAt('2027-01-10T15:00:00+06:00', { location: null })).prayers).toEqual([]);
});
