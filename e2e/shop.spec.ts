import { recipientValue } from '../apps/mobile/src/store';
import {
  API_URL,
  completeSignIn,
  createMember,
  createOperator,
  disconnectApi,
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
  await page.route(
    `${API_URL}/orders`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, /^Place order/).click();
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
