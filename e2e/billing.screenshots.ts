import { entitlementValue } from '../apps/mobile/src/store';
import { disconnectApi } from './support/api';
import { defineScreenshots } from './support/screenshots';

function createEntitlementScenario(expiresAt) {
  const entitlement = { premium: true, productId: 'premium.yearly', expiresAt };
  return { seed: (store) => store.setValue(entitlementValue, entitlement) };
}

function createPurchaseScenario(state, productId = 'premium.yearly') {
  const purchase = { id: '1', productId, expiresAt: '2099-01-01T00:00:00Z', state };
  return { options: { storePurchases: [purchase] } };
}

function waitForText(key) {
  return ({ page, t }) => page.getByText(t(key)).first().waitFor();
}

function subscribeUntil(key) {
  return async ({ page, t }) => {
    const name = t('billing.plans.year.subscribe', { price: '$14.99' });
    await page.getByRole('button', { name }).click();
    await waitForText(key)({ page, t });
  };
}

const STATES = [
  { name: 'offer', prepare: waitForText('billing.plans.year.name') },
  {
    name: 'plans',
    prepare: ({ page }) => page.getByRole('radio').last().click(),
  },
  { name: 'active', scenario: createEntitlementScenario('2028-01-10T08:00:00Z') },
  { name: 'expired', scenario: createEntitlementScenario('2027-01-01T08:00:00Z') },
  {
    name: 'store-unavailable',
    scenario: { options: { isStoreAvailable: false } },
    prepare: waitForText('billing.unavailable.message'),
  },
  ...['cancelled', 'failed'].map((purchaseAnswer) => ({
    name: purchaseAnswer,
    scenario: { options: { purchaseAnswer } },
    prepare: subscribeUntil(`billing.${purchaseAnswer}`),
  })),
  {
    name: 'pending',
    scenario: createPurchaseScenario('pending'),
    prepare: waitForText('billing.problems.pending.title'),
  },
  {
    name: 'unverified',
    async scenario({ page }) {
      await disconnectApi(page);
      return createPurchaseScenario('unfinished');
    },
    prepare: waitForText('billing.problems.unverified.title'),
  },
  {
    name: 'rejected',
    scenario: createPurchaseScenario('unfinished', 'other'),
    prepare: waitForText('billing.problems.rejected.title'),
  },
];

defineScreenshots(
  'billing',
  STATES.map((state) => ({ path: '/premium', ...state })),
);
