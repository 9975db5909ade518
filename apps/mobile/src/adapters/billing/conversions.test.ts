import { convertProduct, getPurchaseState } from './conversions';

function createOffer(displayPrice, price, phaseCount) {
  return { displayPrice, price, pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount) } };
}

const TRIAL_OFFER = createOffer('Free', 0, 2);
const GOOGLE_PRODUCT = { id: 'premium.monthly', platform: 'android', displayPrice: 'Free' };

test('takes the price of a Google product from its base plan, not from a trial', () => {
  const subscriptionOffers = [TRIAL_OFFER, createOffer('৳120.00', 120, 1)];

  expect(convertProduct({ ...GOOGLE_PRODUCT, subscriptionOffers })).toEqual({
    id: 'premium.monthly',
    displayPrice: '৳120.00',
    price: 120,
  });
});

test('drops a Google product that has no base plan', () => {
  expect(convertProduct({ ...GOOGLE_PRODUCT, subscriptionOffers: [] })).toBeNull();
});

test('takes the price of an Apple product from the product', () => {
  const product = { id: 'premium.monthly', displayPrice: '$1.99', price: 1.99 };

  expect(convertProduct({ ...product, platform: 'ios' })).toEqual(product);
});

test.each([
  [{ store: 'google', purchaseState: 'pending' }, 'pending'],
  [{ store: 'google', purchaseState: 'purchased', isAcknowledgedAndroid: false }, 'unfinished'],
  [{ store: 'google', purchaseState: 'purchased', isAcknowledgedAndroid: true }, 'finished'],
  [{ store: 'apple', purchaseState: 'purchased', id: 'queued' }, 'unfinished'],
  [{ store: 'apple', purchaseState: 'purchased', id: 'other' }, 'finished'],
])('the state of %j is %s', (purchase, expectedState) => {
  expect(getPurchaseState(purchase, ['queued'])).toBe(expectedState);
});
