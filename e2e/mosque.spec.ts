import { ISTANBUL } from '../apps/mobile/test/locations';
import { API_URL, disconnectApi } from './support/api';
import { expect, getEvents, openApp, test } from './support/app';

const getRows = (page) => page.getByRole('button', { name: /, [\d.]+ k?m$/ });

test('finds the nearest mosque from rounded coordinates and opens it in maps', async ({ page }) => {
  const searchRequest = page.waitForRequest(`${API_URL}/mosques?*`);
  await openApp(page, '/mosques', { location: ISTANBUL });

  await expect(getRows(page).first()).toContainText('Ayasofya Camii');
  await getRows(page).first().click();
  await page.getByRole('button', { name: 'Open in maps' }).click();

  expect((await searchRequest).url()).toContain('?lat=41.01&lon=28.98&radius=5');
  expect(await getEvents(page, 'openUrl')).toEqual([expect.stringContaining('Ayasofya')]);
});

test('shows cached mosques after a restart without a connection', async ({ page }) => {
  await openApp(page, '/mosques', { location: ISTANBUL });
  await getRows(page).first().waitFor();

  await disconnectApi(page);
  await page.reload();

  await expect(page.getByText(/saved from earlier searches/)).toBeVisible();
  await expect(getRows(page).first()).toContainText('Ayasofya Camii');
});

test('shows the retry state when the server does not answer for 10 s', async ({ page }) => {
  await page.route(`${API_URL}/mosques?*`, () => undefined);
  const searchRequest = page.waitForRequest(`${API_URL}/mosques?*`);
  await openApp(page, '/mosques', { location: ISTANBUL });
  await searchRequest;

  await page.clock.fastForward(10_000);
  await expect(page.getByText('This is taking too long')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getRows(page).first()).toBeVisible();
});
