import { randomUUID } from 'node:crypto';
import { confirmDialog, createCsvFile, findButton, pickFile, test } from './support/admin';
import { createMember } from './support/api';
import { expect } from './support/app';
import { createProduct, placeOrder } from './support/shop';

const PAGE_SIZE = 25;

function findBackLink(consolePage, name) {
  return consolePage.getByRole('main').getByRole('link', { name, exact: true });
}

test('after confirming an order and viewing its slip, the operator returns to the filtered list', async ({
  consolePage,
  operator,
}) => {
  const { number } = await placeOrder(await createMember(), [await createProduct(operator)]);
  await consolePage.goto('');

  await consolePage.getByRole('link', { name: 'Orders to confirm' }).click();
  await consolePage.getByRole('link', { name: `#${number}` }).click();
  await findButton(consolePage, 'Confirm order').click();
  await confirmDialog(consolePage, 'Yes, it’s confirmed');
  await consolePage.getByRole('link', { name: 'Packing slip' }).click();
  await consolePage.getByRole('link', { name: 'Back to the order' }).click();
  await findBackLink(consolePage, 'Orders').click();

  await expect(findButton(consolePage, 'Placed')).toHaveAttribute('aria-pressed', 'true');
});

test('archiving the only product of the last page returns to the first page', async ({
  consolePage,
}) => {
  const batchName = randomUUID().slice(0, 8);
  const rows = Array.from(
    { length: PAGE_SIZE + 1 },
    (_, index) => `${batchName}-${index},Cap ${batchName},essentials,320,40`,
  );
  await consolePage.goto('products/import');
  const file = createCsvFile(['sku,name,category,price,stock', ...rows].join('\n'));
  await pickFile(consolePage, findButton(consolePage, 'Choose a file'), file);
  await findButton(consolePage, 'Import 26 products').click();
  await consolePage.getByRole('searchbox').fill(batchName);
  await consolePage.waitForURL(/search=/);
  await expect(consolePage.locator('[aria-busy=true]')).toHaveCount(0);
  const productLinks = consolePage.getByRole('link', { name: `Cap ${batchName}` });

  await findButton(consolePage, 'Next').click();
  await expect(productLinks).toHaveCount(1);
  await productLinks.click();
  await findButton(consolePage, 'Archive').click();
  await confirmDialog(consolePage, 'Archive');
  await findButton(consolePage, 'Put back on sale').waitFor();
  await findBackLink(consolePage, 'Products').click();

  await expect(productLinks).toHaveCount(PAGE_SIZE);
});
