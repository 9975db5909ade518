import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { recipientValue } from '../apps/mobile/src/store';
import {
  confirmDialog,
  createCsvFile,
  findButton,
  findField,
  pickFile,
  test,
} from './support/admin';
import { createMember } from './support/api';
import { expect, openApp } from './support/app';
import { getDemoFilePath } from './support/feed';
import { createProduct, placeOrder, RECIPIENT } from './support/shop';

const createSku = () => randomUUID().slice(0, 8);

async function saveProduct(consolePage) {
  await findButton(consolePage, 'Save product').click();
  await consolePage.getByText('The product is saved.').waitFor();
}

test('a new product is ordered in the app, then confirmed and shipped, and the app shows each status', async ({
  page,
  consolePage,
}) => {
  test.slow();
  const sku = createSku();
  await consolePage.goto('products/new');
  await findField(consolePage, 'Name').fill(`Prayer cap ${sku}`);
  await findField(consolePage, 'Price').fill('320');
  await findField(consolePage, 'In stock').fill('4');
  await findField(consolePage, 'Product code').fill(sku);
  await pickFile(consolePage, findButton(consolePage, 'Add photos'), getDemoFilePath('tiles.jpg'));
  await consolePage.getByRole('img', { name: 'Photo 1' }).waitFor();
  await findButton(consolePage, 'Save product').click();
  await consolePage.getByRole('heading', { name: `Prayer cap ${sku}` }).waitFor();

  const member = await createMember();
  await openApp(page, '/shop', {
    seed(store, environment) {
      member.seed(store, environment);
      store.setValue(recipientValue, RECIPIENT);
    },
  });
  await page.getByRole('searchbox').fill(sku);
  await findButton(page, new RegExp(`^Prayer cap ${sku},`)).click();
  await findButton(page, 'Add to cart').click();
  await findButton(page, 'View cart').click();
  await findButton(page, 'Checkout').click();
  await findButton(page, /^Place order.*320$/).click();
  await findButton(page, 'My Orders').click();
  await expect(findButton(page, /^Order #\d+, Placed/)).toBeVisible();

  const [{ number }] = (await member.call('GET', '/orders/mine')).items;
  await consolePage.getByRole('link', { name: /^Orders/ }).click();
  await consolePage.getByRole('searchbox').fill(`#${number}`);
  await expect(consolePage.getByRole('row')).toHaveCount(2);
  await consolePage.getByRole('link', { name: `#${number}` }).click();
  await findButton(consolePage, 'Confirm order').click();
  await confirmDialog(consolePage, 'Yes, it’s confirmed');
  await consolePage.getByRole('heading', { name: 'Ready to pack and ship' }).waitFor();
  await page.reload();
  await expect(findButton(page, /^Order #\d+, Confirmed/)).toBeVisible();

  await findField(consolePage, 'Tracking number').fill(`TRACK-${sku}`);
  await findButton(consolePage, 'Mark as shipped').click();
  await confirmDialog(consolePage, 'Yes, it’s shipped');
  await consolePage.getByRole('heading', { name: 'On its way' }).waitFor();
  await page.reload();
  await findButton(page, /^Order #\d+, Shipped/).click();
  await expect(page.getByText(`TRACK-${sku}`)).toBeVisible();
});

test('saving a product form keeps the sales made since it opened', async ({
  consolePage,
  operator,
}) => {
  const product = await createProduct(operator, { stock: 10 });
  await consolePage.goto(`products/${product.id}`);
  await findField(consolePage, 'In stock').fill('15');
  await placeOrder(await createMember(), [product], 3);

  await saveProduct(consolePage);

  await expect(findField(consolePage, 'In stock')).toHaveValue('12');
});

test('a conflicting product edit is kept until the operator chooses', async ({
  consolePage,
  operator,
}) => {
  const {
    id,
    currency: _currency,
    isArchived: _isArchived,
    stock: _stock,
    ...fields
  } = await createProduct(operator);
  await consolePage.goto(`products/${id}`);
  await findField(consolePage, 'Name').fill('My name');
  await operator.call('PUT', `/admin/products/${id}`, {
    ...fields,
    name: 'Their name',
    stockChange: 0,
  });

  await findButton(consolePage, 'Save product').click();
  await consolePage.getByRole('heading', { name: 'Their name' }).waitFor();
  await findButton(consolePage, 'Save mine over theirs').click();

  await expect(consolePage.getByRole('heading', { name: 'My name' })).toBeVisible();
});

test('an import is refused until every row is right', async ({ consolePage }) => {
  const sku = createSku();
  const createFile = (price) =>
    createCsvFile(
      `\ufeffSKU;Name;Category;Price\r\n${sku}-1;Miswak;Essentials;12,50\r\n${sku}-2;Attar;Attar;${price}\r\n`,
    );
  await consolePage.goto('products/import');

  await pickFile(consolePage, findButton(consolePage, 'Choose a file'), createFile('free'));
  await expect(consolePage.getByRole('table', { name: 'Rows to fix' })).toContainText(
    'Enter a price above 0',
  );
  await expect(findButton(consolePage, 'Import 2 products')).toBeDisabled();
  await pickFile(consolePage, findButton(consolePage, 'Choose another file'), createFile('90'));
  await findButton(consolePage, 'Import 2 products').click();

  await consolePage.getByRole('searchbox').fill(sku);
  await expect(consolePage.getByRole('row', { name: `${sku}-1` })).toContainText('12.50');
});

test('an import preview shows a long file one page at a time', async ({ consolePage }) => {
  const rows = Array.from({ length: 26 }, (_, index) => `${createSku()},Cap ${index + 1},attar,5`);
  await consolePage.goto('products/import');
  const file = createCsvFile(['sku,name,category,price', ...rows].join('\n'));
  await pickFile(consolePage, findButton(consolePage, 'Choose a file'), file);

  await findButton(consolePage, 'Page 2').click();

  await expect(consolePage.getByRole('row', { name: 'Cap' })).toHaveText([/Cap 26/]);
});

test('an import preview names the columns that it ignores', async ({ consolePage }) => {
  await consolePage.goto('products/import');
  const file = createCsvFile(`sku,name,category,price,Stok\n${createSku()},Cap,attar,5,9`);

  await pickFile(consolePage, findButton(consolePage, 'Choose a file'), file);

  await expect(consolePage.getByRole('alert', { name: /1 column/ })).toContainText('Stok');
});

test('a product code that is taken is marked at its field', async ({ consolePage, operator }) => {
  const [product, otherProduct] = [await createProduct(operator), await createProduct(operator)];
  await consolePage.goto(`products/${product.id}`);

  await findField(consolePage, 'Product code').fill(otherProduct.sku);
  await findButton(consolePage, 'Save product').click();

  await expect(findField(consolePage, 'Product code')).toHaveAccessibleDescription(
    /no other product has/,
  );
});

test('the export holds only the filtered orders', async ({ consolePage, operator }) => {
  const { number } = await placeOrder(await createMember(), [await createProduct(operator)]);
  await consolePage.goto(`orders?search=%23${number}`);

  const download = consolePage.waitForEvent('download');
  await consolePage.getByRole('link', { name: 'Export CSV' }).click();

  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\n');
  expect(lines).toEqual([
    expect.stringContaining('placed_at_utc'),
    expect.stringContaining(String(number)),
  ]);
});

test('Back from an order returns to the same page of the list', async ({ consolePage }) => {
  await consolePage.goto('orders');
  await findButton(consolePage, 'Next').click();
  await consolePage.getByText('Page 2').waitFor();
  await consolePage.getByRole('table').getByRole('link').last().click();
  await consolePage.getByRole('heading', { name: /^Order #/ }).waitFor();

  await consolePage.goBack();

  await expect(consolePage.getByText('Page 2')).toBeVisible();
});

test('cancelling an order returns its stock', async ({ consolePage, operator }) => {
  const product = await createProduct(operator, { stock: 10 });
  const order = await placeOrder(await createMember(), [product], 3);
  await consolePage.goto(`orders/${order.id}`);

  await findButton(consolePage, 'Cancel order').click();
  await confirmDialog(consolePage, 'Cancel order');
  await consolePage.getByText('Cancelled by an operator').waitFor();

  await consolePage.getByRole('link', { name: product.name }).click();
  await expect(findField(consolePage, 'In stock')).toHaveValue('10');
});

test('an archived product moves to the archived list', async ({ consolePage, operator }) => {
  const product = await createProduct(operator);
  await consolePage.goto(`products/${product.id}`);

  await findButton(consolePage, 'Archive').click();
  await confirmDialog(consolePage, 'Archive');
  await findButton(consolePage, 'Put back on sale').waitFor();

  await consolePage.goto(`products?search=${product.sku}`);
  await consolePage.getByText('Nothing matches').waitFor();
  await findButton(consolePage, 'Archived').click();
  await expect(consolePage.getByRole('link', { name: product.name })).toBeVisible();
});

test.describe('delivery settings', () => {
  // The shop has one row of settings, so concurrent saves would conflict.
  test.describe.configure({ mode: 'default' });

  test('a delivery area is saved in its language', async ({ consolePage, operator }) => {
    const area = `Bölge ${createSku()}`;
    await consolePage.goto('delivery');

    await findField(consolePage, 'Turkish').fill(area);
    await findButton(consolePage, 'Save settings').click();
    await consolePage.getByText('The delivery settings are saved.').waitFor();

    const settings = await operator.call('GET', '/admin/shop/settings');
    expect(settings.deliveryAreaTranslations.tr).toBe(area);
  });

  test('a conflicting delivery edit is kept until the operator chooses', async ({
    consolePage,
    operator,
  }) => {
    const area = `Area ${createSku()}`;
    await consolePage.goto('delivery');
    await findField(consolePage, 'Arabic').fill(area);
    await operator.call(
      'PUT',
      '/admin/shop/settings',
      await operator.call('GET', '/admin/shop/settings'),
    );

    await findButton(consolePage, 'Save settings').click();
    await findButton(consolePage, 'Save mine over theirs').click();
    await consolePage.getByText('The delivery settings are saved.').waitFor();

    const settings = await operator.call('GET', '/admin/shop/settings');
    expect(settings.deliveryAreaTranslations.ar).toBe(area);
  });
});
