import { DHAKA, ISTANBUL, OSLO } from '../../../test/locations';
import { advanceTime, pressControl, renderApp, screen } from '../../../test/render-app';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import { locationValue, prayerSettingsValue } from '../../store';

const GPS_IN_DHAKA = {
  location: { ...DHAKA, source: 'gps' },
  options: { locationPermission: 'granted' },
};

function listElementProps() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string').map(
    (node) => node.props,
  );
}

test('a tick of the countdown re-renders one element', async () => {
  await renderApp('/');
  await advanceTime(5 * SECOND_MS);
  const propsBefore = listElementProps();

  await advanceTime(SECOND_MS);

  const changedProps = listElementProps().filter((props, index) => props !== propsBefore[index]);
  expect(changedProps.map((props) => props.role)).toEqual(['timer']);
});

test('counts down to the following prayer once one starts', async () => {
  await renderApp('/', { now: '2027-01-10T15:52:30+06:00' });

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Maghrib in')).toBeOnTheScreen();
});

test('changes the date at midnight', async () => {
  await renderApp('/', { now: '2027-01-10T23:59:58+06:00' });

  await advanceTime(3 * SECOND_MS);

  expect(screen.getByText(/Mon 11 Jan/)).toBeOnTheScreen();
});

test('recalculates on return to the foreground', async () => {
  const app = await renderApp('/');

  jest.setSystemTime(Date.now() + 8 * HOUR_MS);
  await app.setAppState('foreground');

  expect(screen.getByText('Fajr in')).toBeOnTheScreen();
});

test('shows tomorrow’s end of sehri after Maghrib', async () => {
  // The Islamic Foundation printed 05:12 for 19 February and 05:11 for 20 February.
  await renderApp('/', { now: '2026-02-19T21:00:00+06:00' });

  expect(screen.getByRole('button', { name: /Next sehri 5:11 AM/ })).toBeOnTheScreen();
});

// On this day sehri ends at 05:11, Fajr is at 05:12, Maghrib at 17:57 and iftar at 17:59.
test.each([
  ['04:30', 'Sehri ends in', '0:41:00'],
  ['13:00', 'Asr in', '3:20:00'],
  ['17:00', 'Iftar in', '0:59:00'],
  ['17:58', 'Iftar in', '0:01:00'],
  ['18:00', 'Isha in', '1:12:00'],
])('at %s in Ramadan the countdown reads "%s %s"', async (time, title, remainingTime) => {
  await renderApp('/', { now: `2027-02-20T${time}:00+06:00` });

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(remainingTime)).toBeOnTheScreen();
});

test('names Jumu‘ah on a Friday', async () => {
  await renderApp('/', { now: '2027-01-15T10:00:00+06:00' });

  expect(screen.getByText('Jumu‘ah in')).toBeOnTheScreen();
});

test('labels a time zone that differs from that of the phone', async () => {
  await renderApp('/', { options: { timeZone: 'Europe/Istanbul' } });

  expect(screen.getByText('Times are in Dhaka time, 3 h ahead of your phone.')).toBeOnTheScreen();
});

test('says when times are estimated', async () => {
  await renderApp('/', { location: OSLO, now: '2027-06-21T12:00:00Z' });

  expect(screen.getByText(/^\* Estimated/)).toBeOnTheScreen();
});

test.each([
  ['4 km keeps', DHAKA.lat + 0.036, DHAKA.lat],
  ['6 km replaces', DHAKA.lat + 0.054, DHAKA.lat + 0.054],
])('a move of %s the GPS location', async (_, lat, expectedLat) => {
  const app = await renderApp('/', GPS_IN_DHAKA);

  app.environment.setOption('position', { lat, lon: DHAKA.lon });
  await app.setAppState('foreground');

  expect((await app.reopenStore()).getValue(locationValue).lat).toBe(expectedLat);
});

test.each([
  ['Use local settings', 'Turkey'],
  ['Keep mine', 'Karachi'],
])('after a long move, "%s" leaves the method %s', async (answer, expectedMethod) => {
  const app = await renderApp('/', { seed: (store) => store.setValue(locationValue, ISTANBUL) });

  await pressControl(answer);

  expect((await app.reopenStore()).getValue(prayerSettingsValue).method).toBe(expectedMethod);
  expect(screen.queryByText('Now in Istanbul')).toBeNull();
});

test('asks after a move that changes only the precautions for the fast', async () => {
  const kolkata = { ...DHAKA, cityLabel: 'Kolkata', countryCode: 'IN', lat: 22.57, lon: 88.36 };

  await renderApp('/', {
    location: kolkata,
    seed: (store) => store.setValue(locationValue, DHAKA),
  });

  expect(screen.getByText('Now in Dhaka')).toBeOnTheScreen();
});

test('a store that cannot be read opens on a retry', async () => {
  const app = await renderApp('/', { options: { storeReadFails: true } });

  app.environment.setOption('storeReadFails', false);
  await pressControl('Try again');

  expect(screen.getByText('Asr in')).toBeOnTheScreen();
});
