import { entitlementValue, recitationSettingsValue } from '../apps/mobile/src/store';
import { ENTITLEMENT } from '../apps/mobile/test/quran-fixtures';
import { createPhone } from '../apps/mobile/test/scenario';
import { disconnectApi } from './support/api';
import { expect, openApp, test } from './support/app';

/** The server judges an expiry by the real clock, and serves this reciter only to a subscriber. */
function createScenario() {
  const seed = (store) =>
    store.setValue(recitationSettingsValue, {
      ...store.getValue(recitationSettingsValue),
      reciterId: 'test-tones-low',
    });
  return { now: new Date().toISOString(), seed };
}

/** Replaces the app's data with that of a new install after onboarding. The options are the phone's, and stay. */
async function reinstallApp(page) {
  const { environment } = await createPhone(createScenario());
  // A page of the same origin on which the app does not run, so that nothing is written back.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    async (items) => {
      for (const key of Object.keys(localStorage)) {
        if (!key.startsWith('option.')) localStorage.removeItem(key);
      }
      for (const cacheName of await caches.keys()) await caches.delete(cacheName);
      for (const [key, value] of items) localStorage.setItem(key, value);
    },
    [...environment.items],
  );
}

test('acceptance check 12: a guest restores premium after a reinstall, and downloads a surah', async ({
  page,
}) => {
  await openApp(page, '/premium', createScenario());
  await page.getByRole('button', { name: 'Subscribe for $14.99 a year' }).click();
  await expect(page.getByText('Premium is active')).toBeVisible();

  await reinstallApp(page);
  // A launch with a connection would restore the purchase before the button is pressed.
  const reconnectApi = await disconnectApi(page);
  await page.goto('/premium');
  await expect(page.getByText('Not confirmed yet')).toBeVisible();
  await reconnectApi();
  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await expect(page.getByText('Premium is active')).toBeVisible();

  await page.getByRole('button', { name: /^Offline recitation/ }).click();
  const premiumAudio = page.waitForResponse(/\/audio\/test-tones-low\/001007\.mp3/);
  await page.getByRole('button', { name: /^Download Al-Fatiha/ }).click();
  expect((await premiumAudio).status()).toBe(200);
  await expect(page.getByText(/^Downloaded/)).toBeVisible();
});

test('a receipt that the server refuses leaves downloads locked', async ({ page }) => {
  const purchase = { id: '1', productId: 'other', expiresAt: '2099-01-01T00:00:00Z' };
  const options = { storePurchases: [{ ...purchase, state: 'unfinished' }] };
  await openApp(page, '/downloads', { ...createScenario(), options });

  await page.getByRole('button', { name: /^Download Al-Fatiha/ }).click();

  await expect(page.getByText('We couldn’t accept this purchase')).toBeVisible();
});

test('a 403 for premium audio leads to Premium', async ({ page }) => {
  const { now, seed: seedReciter } = createScenario();
  // Without an access token, the server refuses the audio of an entitlement that looks active.
  const seed = (store) => {
    seedReciter(store);
    store.setValue(entitlementValue, { ...ENTITLEMENT, expiresAt: null });
  };
  await openApp(page, '/surah/112', { now, seed });

  await page.getByRole('button', { name: 'Play from 112:2' }).click();
  await page.getByRole('alert').getByRole('button', { name: 'See Premium' }).click();

  await expect(page.getByRole('button', { name: 'Restore purchase' })).toBeVisible();
});
