import { createBillingServer } from '../../../test/billing-server';
import { ENTITLEMENT, FREE_RECITER, PREMIUM_RECITER } from '../../../test/quran-fixtures';
import { advanceTime, layOutList, pressControl, renderApp, screen } from '../../../test/render-app';
import { entitlementValue, recitationSettingsValue, recitersValue } from '../../store';

const seedReciters = (store) => store.setValue(recitersValue, [FREE_RECITER, PREMIUM_RECITER]);

function seedSubscriber(store) {
  seedReciters(store);
  store.setValue(entitlementValue, ENTITLEMENT);
}

async function choosePremiumReciter() {
  await layOutList('reader-list');
  await pressControl('Play from 112:1');
  await pressControl(/Playback options$/);
  await pressControl(/^Reciter/);
  await pressControl(/^Low test tones/, 'radio');
  await advanceTime(0);
}

test('opens Premium for a download without an entitlement', async () => {
  const app = await renderApp('/downloads', { seed: seedReciters });
  await layOutList('download-list');

  await pressControl('Download Al-Fatihah');

  expect(app.getPathname()).toBe('/premium');
});

test('opens Premium for a premium reciter without an entitlement', async () => {
  const app = await renderApp('/surah/112', { seed: seedReciters });

  await choosePremiumReciter();

  expect(app.getPathname()).toBe('/premium');
});

test('selects the premium reciter for which the user subscribed', async () => {
  const { fetch } = createBillingServer();
  const app = await renderApp('/surah/112', { seed: seedReciters, fetch });
  await choosePremiumReciter();

  await pressControl('Subscribe for $14.99 a year');
  await screen.findByText('Premium is active');

  expect((await app.reopenStore()).getValue(recitationSettingsValue).reciterId).toBe('premium');
});

test.each([
  ['selects it for a subscriber', seedSubscriber, 'premium'],
  ['does not select it without an entitlement', seedReciters, null],
])('choosing a premium reciter in the downloads %s', async (_, seed, expectedReciterId) => {
  const app = await renderApp('/downloads', { seed });
  await layOutList('download-list');
  await pressControl(/^Reciter/);

  await pressControl(/^Low test tones/, 'radio');

  const { reciterId } = (await app.reopenStore()).getValue(recitationSettingsValue);
  expect(reciterId).toBe(expectedReciterId);
});
