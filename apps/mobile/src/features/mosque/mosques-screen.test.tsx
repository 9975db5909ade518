import { ApiError } from '@islamic-all-one/api-client';
import { createFakeMosqueSource } from '../../../test/fake-mosque-source';
import { DHAKA } from '../../../test/locations';
import {
  advanceTime,
  fireEvent,
  layOutList,
  pressControl,
  renderApp,
  screen,
} from '../../../test/render-app';

const TIMEOUT = new ApiError('no response within 10000 ms', { code: 'timeout' });

async function renderMosques({ mosqueSource = createFakeMosqueSource(), ...scenario } = {}) {
  const app = await renderApp('/mosques', { services: { mosqueSource }, ...scenario });
  await advanceTime(100);
  if (screen.queryByTestId('item-list')) await layOutList('item-list');
  return { ...app, mosqueSource };
}

function getRowLabels() {
  const rows = screen.getAllByRole('button', { name: /, [\d.]+ k?m$/ });
  return rows.map((row) => row.props.accessibilityLabel ?? row.props['aria-label']);
}

test('lists mosques by exact distance and names an unnamed one', async () => {
  await renderMosques();

  expect(getRowLabels()).toEqual([
    'Sample Jame Masjid, 220 m',
    'Mosque, 1.1 km',
    'Far Sample Masjid, 3.3 km',
  ]);
});

test('sends only rounded coordinates', async () => {
  const { mosqueSource } = await renderMosques();

  expect(mosqueSource.requests).toEqual([{ lat: 23.73, lon: 90.39, radiusKm: 5 }]);
});

test('measures from a new fix when the location came from the phone', async () => {
  await renderMosques({
    location: { ...DHAKA, source: 'gps' },
    options: { locationPermission: 'granted', position: { lat: 23.7579, lon: 90.3944 } },
  });

  expect(getRowLabels()[0]).toBe('Far Sample Masjid, 110 m');
});

test('explains a refused location permission', async () => {
  const { getEvents } = await renderMosques({ options: { locationPermissionAnswer: 'blocked' } });

  fireEvent.press(screen.getByText('Use my position'));
  await advanceTime(100);

  expect(getEvents('toast')).toEqual([expect.stringContaining('Allow location')]);
});

test('opens the mosque of a marker in the maps app', async () => {
  const { getEvents } = await renderMosques();

  fireEvent.press(await screen.findByTestId('marker-2', { includeHiddenElements: true }));
  await pressControl('Open in maps');

  expect(getEvents('openUrl')).toEqual(['geo:0,0?q=23.7309,90.3944(Sample%20Jame%20Masjid)']);
});

test('shows only the list without tiles', async () => {
  await renderMosques({ options: { hasMapTiles: false } });

  expect(screen.queryByTestId('marker-2', { includeHiddenElements: true })).toBeNull();
  expect(getRowLabels()).toHaveLength(3);
});

test('shows cached results after a timeout', async () => {
  const { mosqueSource } = await renderMosques();
  mosqueSource.error = TIMEOUT;

  await pressControl('2 km', 'radio');

  expect(await screen.findByText(/saved from earlier searches/)).toBeOnTheScreen();
  expect(getRowLabels()).toEqual(['Sample Jame Masjid, 220 m', 'Mosque, 1.1 km']);
});

test('offers a retry after a timeout with nothing cached', async () => {
  const mosqueSource = Object.assign(createFakeMosqueSource(), { error: TIMEOUT });
  await renderMosques({ mosqueSource });
  expect(screen.getByText(/Try again later/)).toBeOnTheScreen();
  mosqueSource.error = null;

  await pressControl('Try again');
  await layOutList('item-list');

  expect(await screen.findByText('Sample Jame Masjid')).toBeOnTheScreen();
});

test('offers a wider radius when nothing is near', async () => {
  const { mosqueSource } = await renderMosques({ mosqueSource: createFakeMosqueSource([]) });

  await pressControl('Search within 10 km');

  expect(mosqueSource.requests.at(-1).radiusKm).toBe(10);
});

test('searches nothing without a location', async () => {
  const { mosqueSource } = await renderMosques({ location: null });

  expect(screen.getByText('Location needed')).toBeOnTheScreen();
  expect(mosqueSource.requests).toEqual([]);
});
