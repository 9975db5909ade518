import { createBillingServer } from '../../../test/billing-server';
import { pressControl, renderApp, screen } from '../../../test/render-app';
import { entitlementValue } from '../../store';

const SUBSCRIBE_LABEL = 'Subscribe for $14.99 a year';
const PURCHASE = { id: '1', productId: 'premium.yearly', expiresAt: '2028-01-10T08:00:00Z' };

function renderPremium(options = {}, scenario = {}) {
  return renderApp('/premium', { options, fetch: createBillingServer().fetch, ...scenario });
}

function createEntitlementSeed(expiresAt) {
  return (store) =>
    store.setValue(entitlementValue, { premium: true, productId: 'premium.yearly', expiresAt });
}

test('buys the selected plan', async () => {
  await renderPremium();

  await pressControl(/^Monthly/, 'radio');
  await pressControl('Subscribe for $1.99 a month');

  expect(await screen.findByText('Monthly · Active until 9 February 2027')).toBeTruthy();
});

test.each([
  ['cancelled', 'Purchase cancelled. You weren’t charged.'],
  ['failed', 'The purchase didn’t go through. Check your payment method and try again.'],
  ['pending', 'Waiting for payment'],
  ['deferred', 'Waiting for payment'],
])('a %s purchase shows "%s"', async (purchaseAnswer, expectedText) => {
  await renderPremium({ purchaseAnswer });

  await pressControl(SUBSCRIBE_LABEL);

  expect(await screen.findByText(expectedText)).toBeTruthy();
});

test('hides the plans while a paid purchase is unverified', async () => {
  await renderApp('/premium');

  await pressControl(SUBSCRIBE_LABEL);

  await screen.findByText('Not confirmed yet');
  expect(screen.queryByRole('button', { name: SUBSCRIBE_LABEL })).toBeNull();
});

test('verifies an unfinished purchase at launch', async () => {
  await renderPremium({ storePurchases: [{ ...PURCHASE, state: 'unfinished' }] });

  expect(await screen.findByText('Premium is active')).toBeTruthy();
});

test('unlocks a pending purchase that was paid while the app was in the background', async () => {
  const app = await renderPremium({ storePurchases: [{ ...PURCHASE, state: 'pending' }] });
  await screen.findByText('Waiting for payment');

  app.environment.setOption('storePurchases', [{ ...PURCHASE, state: 'unfinished' }]);
  await app.setAppState('foreground');

  expect(await screen.findByText('Premium is active')).toBeTruthy();
});

test('loads the plans on retry after the store was unavailable', async () => {
  const { environment } = await renderPremium({ isStoreAvailable: false });
  await screen.findByText('Can’t reach Google Play');

  environment.setOption('isStoreAvailable', true);
  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeTruthy();
});

test('says so when there is nothing to restore', async () => {
  const { getEvents } = await renderPremium();

  await pressControl('Restore purchase');

  expect(getEvents('toast')).toEqual(['No active subscription on this account']);
});

test('says that an expired subscription has ended', async () => {
  await renderPremium({}, { seed: createEntitlementSeed('2027-01-09T00:00:00Z') });

  expect(await screen.findByText('Your Premium has ended')).toBeTruthy();
});

test('opens the store to manage an active subscription', async () => {
  const { getEvents } = await renderPremium(
    {},
    { seed: createEntitlementSeed(PURCHASE.expiresAt) },
  );

  await pressControl(/^Manage subscription/);

  expect(getEvents('openSubscriptionSettings')).toEqual(['premium.yearly']);
});
