import {
  API_URL,
  createMember,
  createOperator,
  disconnectApi,
  generateEmail,
  loseNextResponse,
  readCode,
} from './support/api';
import { expect, openApp, test } from './support/app';
import { createProduct, RECIPIENT } from './support/shop';

const PENDING_TITLE = 'We didn’t hear back about your order';

test('a shopper whose connection drops at every step orders once and retypes nothing', async ({
  page,
}) => {
  const operator = await createOperator();
  const product = await createProduct(operator);
  const email = generateEmail();
  const getButton = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const getField = (name) => page.getByRole('textbox', { name });
  const expectText = (text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();

  async function restartInShop() {
    await page.clock.fastForward('01:00');
    await page.goto('/');
    await page.getByRole('tab', { name: 'Shop' }).click();
  }

  async function restartAndCheckOut() {
    await restartInShop();
    await getButton('Cart, 1 item').click();
    await getButton('Checkout').click();
  }

  await test.step('browses', async () => {
    const reconnectApi = await disconnectApi(page);
    await openApp(page, '/', { isFreshInstall: true });
    await getButton('Continue').click();
    await getButton('Use my location').click();
    await expectText('Today’s prayer times');
    await getButton('Continue').click();
    await getButton('Not now').click();
    await page.getByRole('tab', { name: 'Shop' }).click();
    await expectText('You’re offline');
    await reconnectApi();
    await getButton('Try again').click();
    await page.getByRole('searchbox').fill(product.sku);
    await expect(getButton(/^Add .* to cart$/)).toHaveCount(1);
    await getButton(`Add ${product.name} to cart`).click();
  });

  await test.step('signs in, with a restart while reading the email', async () => {
    await getButton('Cart, 1 item').click();
    let reconnectApi = await disconnectApi(page);
    await getButton('Checkout').click();
    await getField('Email address').fill(email);
    await getButton('Send code').click();
    await expect(page.getByRole('status')).toContainText('No connection');
    await reconnectApi();
    await getButton('Send code').click();
    await expectText('Check your email');

    await restartAndCheckOut();
    reconnectApi = await disconnectApi(page);
    await getField('Six-digit code').fill(await readCode(email));
    await expect(page.getByRole('alert')).toContainText('No connection');
    await reconnectApi();
    await getButton('Continue').click();
    await getField('Your name').fill(RECIPIENT.name);
    await getButton('Continue').click();
  });

  await test.step('fills in the form, with a restart halfway', async () => {
    await getField('Phone number').fill(RECIPIENT.phone);
    await restartAndCheckOut();
    await getField('Address').fill(RECIPIENT.address);
  });

  const member = await createMember({ email });
  const listOrders = async () => (await member.call('GET', '/orders/mine')).items;

  await test.step('orders: the request is lost, then the response, then the app restarts', async () => {
    const reconnectApi = await disconnectApi(page);
    await getButton(/^Place order/).click();
    await expectText(PENDING_TITLE);
    expect(await listOrders()).toEqual([]);
    await reconnectApi();

    await loseNextResponse(page, `${API_URL}/orders`, () => getButton('Finish my order').click());
    await restartInShop();
    await getButton('View cart').click();
    await getButton('Finish my order').click();
    await expectText('Thank you for your order');
  });

  await test.step('cancels, and the response is lost', async () => {
    await getButton('My Orders').click();
    await getButton(/^Order #\d+, Placed/).click();
    await getButton('Cancel order').click();
    await loseNextResponse(page, `${API_URL}/orders/*/cancel`, () =>
      page.getByRole('alertdialog').getByRole('button', { name: 'Cancel order' }).click(),
    );
    await expectText('You cancelled this order.');
  });

  expect(await listOrders()).toMatchObject([{ ...RECIPIENT, status: 'cancelled' }]);
  expect(await operator.call('GET', `/admin/products/${product.id}`)).toMatchObject({ stock: 10 });
});
