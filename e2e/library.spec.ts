import { disconnectApi } from './support/api';
import { expect, openApp, test } from './support/app';

test('the adhkar counters survive a restart, offline', async ({ page }) => {
  await disconnectApi(page);
  await openApp(page, '/duas');
  await page.getByRole('button', { name: /^Morning adhkar/ }).click();
  await page.getByRole('button', { name: 'Tap to count, 0 of 1', exact: true }).first().click();
  await page.getByRole('button', { name: 'Tap to count, 0 of 3' }).first().dblclick();
  await page.getByRole('button', { name: 'Tap to count, 2 of 3' }).waitFor();

  await page.reload();

  await page.getByRole('button', { name: 'Done, 1 of 1' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: 'Tap to count, 2 of 3' })).toBeVisible();
  await expect(page.getByText(/^1 of \d+ done today$/)).toBeVisible();
});

test('a hadith found by search joins the favourites, offline', async ({ page }) => {
  await disconnectApi(page);
  await openApp(page, '/hadith');
  await page.getByRole('searchbox').fill('sweat');
  await expect(page.getByRole('button', { name: 'Add to favourites' })).toHaveCount(1);
  await page.getByRole('button', { name: 'Add to favourites' }).click();

  await page.getByRole('button', { name: 'Clear' }).click();
  await page.getByRole('radio', { name: 'Favourites' }).click();

  await expect(page.getByText('1 hadith', { exact: true })).toBeVisible();
  await expect(page.getByText('Sunan Ibn Majah 2443')).toBeVisible();
});
