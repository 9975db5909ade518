import { DHAKA, ISTANBUL } from '../../../test/locations';
import { advanceTime, fireEvent, pressControl, renderApp, screen } from '../../../test/render-app';
import { SECOND_MS } from '../../domain/time';
import { locationValue } from '../../store';

const PATH = '/settings/location';
const FIX_DELAY_MS = 30 * SECOND_MS;

const slowLocator = {
  requestPermission: async () => 'granted',
  getPosition: () => new Promise((resolve) => setTimeout(resolve, FIX_DELAY_MS, ISTANBUL)),
};

const getStoredLocation = async (app) => (await app.reopenStore()).getValue(locationValue);

test('stores the position of a GPS fix', async () => {
  const app = await renderApp(PATH, { services: { locator: slowLocator } });

  await pressControl('Use my location');
  await advanceTime(FIX_DELAY_MS);

  expect(await getStoredLocation(app)).toMatchObject({ lat: ISTANBUL.lat, source: 'gps' });
});

test.each([
  ['searches for a city', async () => fireEvent.changeText(screen.getByRole('searchbox'), 'oslo')],
  ['opens the coordinates form', () => pressControl('Enter coordinates')],
  ['leaves the screen', () => pressControl('Back')],
])('ignores a GPS fix that arrives after the user %s', async (_, interruptRequest) => {
  const app = await renderApp(PATH, { services: { locator: slowLocator } });
  await pressControl('Use my location');

  await interruptRequest();
  await advanceTime(FIX_DELAY_MS);

  expect(await getStoredLocation(app)).toEqual(DHAKA);
});

test('opens the phone’s settings when the permission is blocked', async () => {
  const app = await renderApp(PATH, { options: { locationPermissionAnswer: 'blocked' } });
  await pressControl('Use my location');

  await pressControl('Open phone settings');

  expect(app.getEvents('openAppSettings')).toHaveLength(1);
});

test('marks a latitude that is out of range', async () => {
  await renderApp(PATH);
  await pressControl('Enter coordinates');
  fireEvent.changeText(screen.getByLabelText('Latitude'), '91');

  await pressControl('Use this place');

  expect(screen.getByText('Enter a number from −90 to 90.')).toBeOnTheScreen();
});
