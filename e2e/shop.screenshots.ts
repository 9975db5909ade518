import { pendingCheckoutValue, recipientValue } from '../apps/mobile/src/store';
import { API_URL, callApi, createMember, createOperator, disconnectApi } from './support/api';
import { defineScreenshots } from './support/screenshots';
import { fillCart, placeOrder, RECIPIENT } from './support/shop';

async function findDemoProducts(...skus) {
  const pages = await Promise.all(skus.map((sku) => callApi('GET', `/products?search=${sku}`)));
  return pages.map((page) => page.items[0]);
}

/** Returns a scenario with a signed-in member and a cart of two products. */
function createCartScenario(seedMore) {
  return async () => {
    const [member, products] = [
      await createMember(),
      await findDemoProducts('daily-miswak', 'attar-jasmine'),
    ];
    return {
      seed(store, environment) {
        member.seed(store, environment);
        fillCart(store, products, 2);
        seedMore?.(store, products);
      },
    };
  };
}

/** The newest order is placed, the next shipped, and the oldest cancelled. */
async function createOrdersScenario() {
  const [member, operator] = [await createMember(), await createOperator()];
  const products = await findDemoProducts('daily-miswak', 'daily-mat', 'tasbih-finger');
  const cancelled = await placeOrder(member, products.slice(2));
  await member.call('POST', `/orders/${cancelled.id}/cancel`);
  const shipped = await placeOrder(member, products);
  for (const status of ['confirmed', 'shipped'])
    await operator.call('POST', `/admin/orders/${shipped.id}/status`, {
      status,
      trackingNumber: 'DEMO-20481',
    });
  await placeOrder(member, products.slice(0, 2));
  return { seed: member.seed };
}

async function waitForImages({ page }) {
  await page.locator('img').filter({ visible: true }).first().waitFor();
  // An image off screen loads only when it is scrolled to.
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, left, width } = image.getBoundingClientRect();
      return image.complete || width === 0 || top >= innerHeight || left >= innerWidth - 20;
    }),
  );
}

function waitForText(key) {
  return ({ page, t }) => page.getByText(t(key)).first().waitFor();
}

function openOrder(status) {
  return async ({ page, t }) => {
    await page.getByRole('button', { name: t(`shop.statuses.${status}`) }).click();
    await page.getByText(t('shop.checkout.summary'), { exact: true }).waitFor();
    await waitForImages({ page });
  };
}

function pressPlaceOrder({ page, t }) {
  return page
    .getByRole('button', { name: t('shop.checkout.place', { total: '' }).replace(/\)$/, '') })
    .click();
}

const rememberRecipient = (store) => store.setValue(recipientValue, RECIPIENT);
const seedPendingCheckout = (store) =>
  store.setValue(pendingCheckoutValue, {
    recipient: RECIPIENT,
    currency: 'BDT',
    deliveryFee: '0.00',
  });
const signInMember = async () => ({ seed: (await createMember()).seed });

defineScreenshots('shop', [
  {
    name: 'catalog',
    path: '/shop',
    async scenario() {
      const products = await findDemoProducts('tasbih-finger');
      return { seed: (store) => fillCart(store, products, 2) };
    },
    prepare: waitForImages,
  },
  {
    name: 'category',
    path: '/shop',
    async prepare({ page, t }) {
      await page.getByRole('radio', { name: t('shop.categories.premium') }).click();
      await page.getByText(t('shop.product.lowStock', { stock: 3 })).waitFor();
      await waitForImages({ page });
    },
  },
  {
    name: 'catalog-pending',
    path: '/shop',
    scenario: createCartScenario(seedPendingCheckout),
    prepare: waitForImages,
  },
  {
    name: 'loading',
    path: '/shop',
    scenario: ({ page }) => page.route(`${API_URL}/products*`, () => {}).then(() => ({})),
  },
  {
    name: 'offline',
    path: '/shop',
    scenario: ({ page }) => disconnectApi(page).then(() => ({})),
    prepare: waitForText('api.offline.title'),
  },
  {
    name: 'no-match',
    path: '/shop',
    async prepare({ page, t }) {
      await page.getByRole('searchbox').fill('zzz');
      await waitForText('shop.catalog.noMatchTitle')({ page, t });
    },
  },
  {
    name: 'product',
    path: '/shop',
    async prepare({ page, t, language }) {
      const [product] = await findDemoProducts('attar-oud');
      await page.getByText(product.translations[language]?.name ?? product.name).click();
      await page.getByRole('button', { name: t('shop.product.add'), exact: true }).click();
      await waitForImages({ page });
    },
  },
  {
    name: 'product-sold-out',
    path: '/shop',
    async prepare({ page, t }) {
      await page.getByRole('searchbox').fill('premium-panel');
      await page.getByRole('button', { name: t('shop.product.soldOut') }).click();
      await waitForText('shop.delivery.free')({ page, t });
      await waitForImages({ page });
    },
  },
  {
    name: 'product-gone',
    path: '/products/unknown',
    prepare: waitForText('shop.product.goneTitle'),
  },
  { name: 'cart', path: '/cart', scenario: createCartScenario(), prepare: waitForImages },
  {
    name: 'cart-undo',
    path: '/cart',
    scenario: createCartScenario(),
    async prepare({ page, t }) {
      const name = t('shop.cart.remove', { name: '' }).trim();
      await page.getByRole('button', { name }).first().click();
      await waitForImages({ page });
    },
  },
  { name: 'cart-empty', path: '/cart' },
  {
    name: 'cart-problems',
    path: '/cart',
    async scenario() {
      const [lantern, honey] = await findDemoProducts('premium-lantern', 'daily-honey');
      return { seed: (store) => fillCart(store, [lantern, { ...honey, price: '990.00' }], 4) };
    },
    prepare: waitForText('shop.cart.changedTitle'),
  },
  {
    name: 'pending',
    path: '/cart',
    scenario: createCartScenario(seedPendingCheckout),
    prepare: waitForImages,
  },
  {
    name: 'checkout',
    path: '/checkout',
    scenario: createCartScenario(rememberRecipient),
    prepare: waitForText('shop.checkout.payment'),
  },
  {
    name: 'checkout-errors',
    path: '/checkout',
    scenario: createCartScenario(),
    prepare: pressPlaceOrder,
  },
  {
    name: 'checkout-refused',
    path: '/checkout',
    scenario: createCartScenario(rememberRecipient),
    async prepare({ page, t }) {
      const json = { error: 'deliveryFee differs', code: 'delivery_fee_changed' };
      await page.route(`${API_URL}/orders`, (route) => route.fulfill({ status: 409, json }));
      await pressPlaceOrder({ page, t });
      await page.getByRole('alert').waitFor();
      await page.getByText(t('shop.totals.total'), { exact: true }).scrollIntoViewIfNeeded();
      await waitForImages({ page });
    },
  },
  {
    name: 'confirmation',
    path: '/checkout',
    scenario: createCartScenario(rememberRecipient),
    async prepare({ page, t }) {
      await pressPlaceOrder({ page, t });
      await waitForText('shop.confirmation.title')({ page, t });
      await waitForImages({ page });
    },
  },
  { name: 'orders', path: '/orders', scenario: createOrdersScenario, prepare: waitForImages },
  {
    name: 'orders-empty',
    path: '/orders',
    scenario: signInMember,
    prepare: waitForText('shop.orders.emptyTitle'),
  },
  { name: 'orders-guest', path: '/orders' },
  {
    name: 'order-not-found',
    path: '/orders/unknown',
    scenario: signInMember,
    prepare: waitForText('shop.orders.notFoundTitle'),
  },
  ...['placed', 'shipped', 'cancelled'].map((status) => ({
    name: `order-${status}`,
    path: '/orders',
    scenario: createOrdersScenario,
    prepare: openOrder(status),
  })),
]);
