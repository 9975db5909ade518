import { expect, getEvents, openApp, test } from './support/app';

async function openTool(page, name, scenario) {
  await openApp(page, '/tools', scenario);
  await page.getByRole('button', { name, exact: true }).click();
}

test('acceptance check 5: cash of 10,000 at a silver price of 1 owes 250.00', async ({ page }) => {
  await openTool(page, 'Zakat');

  await page.getByLabel('Cash').pressSequentially('10,000');
  await page.getByRole('radio', { name: 'Silver, 595 g' }).click();
  await page.getByLabel('Silver price').pressSequentially('1');

  await expect(page.getByRole('status')).toHaveText(/^Zakat due250\.00$/);
});

test('acceptance check 6: cash of 100 at a silver price of 1 owes nothing', async ({ page }) => {
  await openTool(page, 'Zakat');

  await page.getByLabel('Cash').pressSequentially('100');
  await page.getByLabel('Silver price').pressSequentially('1');

  await expect(page.getByRole('status')).toHaveText(/below the nisab0\.00$/);
});

test('acceptance check 7: a wife, a son and a daughter divide 1,000', async ({ page }) => {
  await openTool(page, 'Faraidh');

  await page.getByLabel('Net estate').pressSequentially('1,000');
  for (const group of ['Wives', 'Sons', 'Daughters'])
    await page.getByRole('button', { name: `Increase ${group}` }).click();
  await page.getByRole('button', { name: 'Calculate shares' }).click();

  await expect(page.getByRole('listitem')).toHaveText([
    /^Wife1\/8125\.00/,
    /^Son7\/12583\.33/,
    /^Daughter7\/24291\.67/,
  ]);
});

test('keeps a zakat draft across a restart', async ({ page }) => {
  await openApp(page, '/zakat', { language: 'tr' });
  await page.getByLabel('Nakit').fill('10000,5');

  await page.reload();

  await expect(page.getByLabel('Nakit')).toHaveValue('10.000,5');
});

test('counts 40 rapid tasbih taps, vibrates once at 33, and keeps them across a restart', async ({
  page,
}) => {
  await openApp(page, '/tasbih');
  const counter = page.getByRole('button', { name: /^Count/ });
  const { x, y, width, height } = await counter.boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2, { clickCount: 40 });
  const haptics = await getEvents(page, 'haptic');
  await page.reload();

  expect(haptics).toEqual([...Array(32).fill('tap'), 'success', ...Array(7).fill('tap')]);
  await expect(counter).toHaveAccessibleName('Count: 7, of 33 · round 2');
});
