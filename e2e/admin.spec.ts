import {
  confirmDialog,
  findButton,
  findField,
  listSeriousViolations,
  test,
  waitUntilLoaded,
} from './support/admin';
import { callApi, createOperator, generateEmail, readCode } from './support/api';
import { expect } from './support/app';

async function submitCode(page, email) {
  await findField(page, 'Email address').fill(email);
  await page.keyboard.press('Enter');
  await findField(page, 'Six-digit code').waitFor();
  await page.keyboard.type(await readCode(email));
  await page.keyboard.press('Enter');
}

test('an operator signs in by keyboard, stays signed in after a reload, and signs out', async ({
  consolePage,
}) => {
  const { user } = await createOperator();
  await consolePage.context().clearCookies();
  await consolePage.goto('orders');

  await submitCode(consolePage, user.email);
  await consolePage.getByRole('heading', { name: 'Orders' }).waitFor();
  await consolePage.reload();
  await findButton(consolePage, 'Sign out').click();

  await expect(consolePage.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('an address without the operator role is refused', async ({ consolePage }) => {
  await consolePage.context().clearCookies();
  await consolePage.goto('');

  await submitCode(consolePage, generateEmail());

  await expect(consolePage.getByText('This account isn’t an operator')).toBeVisible();
});

test('a form keeps its edits through an expired session', async ({ consolePage }) => {
  const { user } = await createOperator();
  await consolePage.goto('content/hadith');
  await findButton(consolePage, 'New hadith').click();
  await findField(consolePage, 'Arabic text').fill('نص');
  await consolePage.context().clearCookies();
  await findButton(consolePage, 'Save draft').click();

  await submitCode(consolePage, user.email);
  await findButton(consolePage, 'Save draft').click();

  await expect(consolePage.getByText('The draft is saved')).toBeVisible();
  await expect(findField(consolePage, 'Arabic text')).toHaveValue('نص');
});

test('leaving a form with edits asks first', async ({ consolePage }) => {
  await consolePage.goto('products/new');
  await findField(consolePage, 'Name').fill('Unsaved');

  await consolePage.getByRole('link', { name: 'Overview' }).click();
  await confirmDialog(consolePage, 'Keep editing');

  await expect(findField(consolePage, 'Name')).toHaveValue('Unsaved');
});

test('a list recovers from a failed request', async ({ consolePage }) => {
  await consolePage.route('**/admin/orders?*', (route) => route.abort(), { times: 1 });
  await consolePage.goto('orders');

  await findButton(consolePage, 'Try again').click();

  await expect(consolePage.getByRole('table', { name: 'Orders' })).toBeVisible();
});

test('a failed refresh warns that the page may be out of date', async ({ consolePage }) => {
  await consolePage.clock.install();
  await consolePage.goto('orders');
  await consolePage.getByRole('link', { name: /^Reports \d/ }).waitFor();
  await consolePage.route('**/admin/**', (route) => route.abort());

  await consolePage.clock.fastForward('01:00');

  await expect(consolePage.getByText('This page may be out of date')).toBeVisible();
});

test('the audit log shows who made a change', async ({ consolePage, operator }) => {
  const word = `word${Date.now()}`;
  await consolePage.goto('blocked-words');
  await findField(consolePage, 'Word or phrase to block').fill(word);
  await findButton(consolePage, 'Block').click();
  await consolePage.getByText(`“${word}” is blocked.`).waitFor();

  await consolePage.getByRole('link', { name: 'Audit log' }).click();

  await expect(consolePage.getByRole('row', { name: `Blocked “${word}”` })).toContainText(
    operator.user.email,
  );
});

const PATHS_BY_AREA = {
  shop: async (operator) => {
    const [order] = (await operator.call('GET', '/admin/orders?status=placed')).items;
    const [product] = (await callApi('GET', '/products')).items;
    return [
      '',
      'orders',
      `orders/${order.id}`,
      `orders/${order.id}/packing-slip`,
      'products',
      `products/${product.id}`,
      'products/import',
      'delivery',
    ];
  },
  community: () => [
    'reports',
    'suspensions',
    'blocked-words',
    'installed-data',
    'audit-log',
    'unknown',
  ],
  publishing: () => [
    'content/hadith?view=built-in',
    'content/hadith/intentions',
    'content/dua/ayat-al-kursi',
    'content/course/course-new',
    'content/clip',
  ],
};

for (const colorScheme of ['light', 'dark']) {
  for (const [area, listPaths] of Object.entries(PATHS_BY_AREA)) {
    test(`axe finds no serious violation on the ${area} pages in ${colorScheme}`, async ({
      consolePage,
      operator,
    }) => {
      test.slow();
      await consolePage.emulateMedia({ colorScheme });
      const violations = [];

      for (const path of await listPaths(operator)) {
        await consolePage.goto(path);
        await waitUntilLoaded(consolePage);
        violations.push(...(await listSeriousViolations(consolePage)));
      }

      expect(violations).toEqual([]);
    });
  }

  test(`axe finds no serious violation on the sign-in page in ${colorScheme}`, async ({
    consolePage,
  }) => {
    await consolePage.emulateMedia({ colorScheme });
    await consolePage.context().clearCookies();
    await consolePage.goto('');
    await waitUntilLoaded(consolePage);

    expect(await listSeriousViolations(consolePage)).toEqual([]);
  });
}

test('axe finds no serious violation in a dialog', async ({ consolePage }) => {
  await consolePage.goto('content/course/foundations');
  await findButton(consolePage, 'Preview').click();
  await consolePage.getByRole('dialog').getByRole('combobox', { name: 'Lesson' }).waitFor();

  expect(await listSeriousViolations(consolePage)).toEqual([]);
});
