import { createLocalization } from '../apps/mobile/src/i18n';
import { recipientValue } from '../apps/mobile/src/store';
import {
  API_URL,
  callApi,
  completeSignIn,
  createMember,
  createOperator,
  disconnectApi,
  loseNextResponse,
} from './support/api';
import { expect, openApp, test } from './support/app';
import { createProduct, fillCart, placeOrder, RECIPIENT } from './support/shop';

let operator;
test.beforeAll(async () => {
  operator = await createOperator();
});

function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Opens the checkout of a member who has ordered before and has `quantity` of `product` in the cart. */
async function openCheckout(page, member, product, quantity = 1) {
  await openApp(page, '/cart', {
    seed(store, environment) {
      member.seed(store, environment);
      store.setValue(recipientValue, RECIPIENT);
      fillCart(store, [product], quantity);
    },
  });
  await getButton(page, 'Checkout').click();
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(RECIPIENT.address);
}

test('acceptance check 8: an order appears as placed, and cancelling it sets cancelled', async ({
  page,
}) => {
  const [member, product] = [await createMember(), await createProduct(operator)];
  await openApp(page, '/', { seed: member.seed });

  await page.getByRole('tab', { name: 'Shop' }).click();
  await page.getByRole('searchbox').fill(product.sku);
  await getButton(page, `${product.name}, ৳\u00a0250.50`).click();
  await getButton(page, 'Add to cart').click();
  await getButton(page, /^Increase quantity/).click();
  await getButton(page, 'View cart').click();
  await getButton(page, 'Checkout').click();
  await page.getByRole('textbox', { name: 'Full name' }).fill(RECIPIENT.name);
  await page.getByRole('textbox', { name: 'Phone number' }).fill('০১০০০-০০০০০০');
  await page.getByRole('textbox', { name: 'Address' }).fill(RECIPIENT.address);
  await getButton(page, /^Place order.*501$/).click();
  await expect(page.getByRole('heading', { name: 'Thank you for your order' })).toBeVisible();
  await getButton(page, 'My Orders').click();

  await getButton(page, /^Order #\d+, Placed/).click();
  await getButton(page, 'Cancel order').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel order' }).click();
  await expect(page.getByText('You cancelled this order.')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Order #\d+, Cancelled/)).toBeVisible();
  expect((await member.call('GET', '/orders/mine')).items).toMatchObject([
    { ...RECIPIENT, status: 'cancelled', total: '501.00' },
  ]);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Cart, 0 items')).toBeVisible();
});

test('a guest signs in and continues to the checkout', async ({ page }) => {
  const product = await createProduct(operator);
  await openApp(page, '/cart', { seed: (store) => fillCart(store, [product]) });

  await getButton(page, 'Checkout').click();
  await completeSignIn(page);

  await expect(getButton(page, /^Place order.*250.50$/)).toBeVisible();
});

test('a shortfall refuses the order and flags the item until it is corrected', async ({ page }) => {
  const product = await createProduct(operator, { stock: 3 });
  await openCheckout(page, await createMember(), product, 3);
  await placeOrder(await createMember(), [product], 2);

  await getButton(page, /^Place order/).click();

  await expect(page.getByRole('group', { name: product.name })).toContainText('Only 1 left');
  await expect(getButton(page, 'Checkout')).toBeDisabled();
  await getButton(page, 'Change to 1').click();
  await expect(getButton(page, 'Checkout')).toBeEnabled();
});

test('an order whose response was lost is finished after a restart, once', async ({ page }) => {
  const [member, product] = [await createMember(), await createProduct(operator)];
  await openCheckout(page, member, product);
  await loseNextResponse(page, `${API_URL}/orders`, () => getButton(page, /^Place order/).click());
  await expect(page.getByText('We didn’t hear back about your order')).toBeVisible();

  await page.goto(`/products/${product.id}`);
  await getButton(page, /^Increase quantity/).click();
  await getButton(page, 'Finish my order').click();

  await expect(page.getByRole('heading', { name: 'Thank you for your order' })).toBeVisible();
  expect((await member.call('GET', '/orders/mine')).items).toMatchObject([
    { items: [{ quantity: 1 }] },
  ]);
});

test('the catalogue recovers from being offline', async ({ page }) => {
  const reconnectApi = await disconnectApi(page);
  await openApp(page, '/shop');
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();

  await reconnectApi();
  await getButton(page, 'Try again').click();

  await expect(getButton(page, /^Add .* to cart$/).first()).toBeVisible();
});

test('scrolling loads the rest of the catalogue', async ({ page }) => {
  await openApp(page, '/shop');
  await getButton(page, /^Add .* to cart$/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Travel prayer mat')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

/** Drags a finger along the height `y`, which is in CSS pixels like `fromX` and `toX`. */
async function swipeHorizontally(page, { y, fromX, toX }) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const stepCount = 10;
  await sendTouch('touchStart', [{ x: fromX, y }]);
  for (let step = 1; step <= stepCount; step++)
    await sendTouch('touchMove', [{ x: fromX + ((toX - fromX) * step) / stepCount, y }]);
  await sendTouch('touchEnd', []);
}

for (const { language, fromX, toX } of [
  { language: 'en', fromX: 340, toX: 50 },
  { language: 'ar', fromX: 50, toX: 340 },
]) {
  test(`in ${language}, a swipe against the reading direction shows the next picture`, async ({
    page,
  }) => {
    const { t } = createLocalization(language, false);
    const [product] = (await callApi('GET', '/products?search=attar-oud')).items;
    await openApp(page, `/products/${product.id}`, { language });
    const secondThumbnail = page.getByRole('radio', {
      name: t('shop.product.image', { position: 2, total: 2 }),
    });
    await expect(secondThumbnail).not.toBeChecked();

    await swipeHorizontally(page, { y: 220, fromX, toX });

    await expect(secondThumbnail).toBeChecked();
  });
}
