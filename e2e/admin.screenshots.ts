import {
  createCsvFile,
  findButton,
  findField,
  pickFile,
  test,
  waitUntilLoaded,
} from './support/admin';
import { generateEmail } from './support/api';
import { joinCommunity } from './support/feed';

async function getOrderPath(operator) {
  const { items } = await operator.call('GET', '/admin/orders?status=confirmed');
  return `orders/${items.at(-1).id}`;
}

async function getProductPath(operator) {
  const { items } = await operator.call('GET', '/admin/products?search=oud');
  return `products/${items[0].id}`;
}

const IMPORT_FILE = createCsvFile(
  'sku,name,category,price,stock\ncap-white,White prayer cap,Essentials,320,40\ncap-black,Black prayer cap,Essentials,free,25\nmiswak-3,Miswak pack,Gifts,120,-4\n',
);

const LONG_IMPORT_FILE = createCsvFile(
  [
    'sku,name,category,price,stock,Supplier',
    'attar-oud,,,1300,50,',
    ...Array.from({ length: 60 }, (_, index) => `cap-${index},Prayer cap,Essentials,320,40,`),
  ].join('\n'),
);

/** `path` may be an async function of the operator. `setUp` runs before the page opens, and `prepare` after it has loaded. */
const STATES = [
  { name: 'sign-in', path: '', setUp: (page) => page.context().clearCookies() },
  {
    name: 'sign-in-code',
    path: '',
    setUp: (page) => page.context().clearCookies(),
    async prepare(page) {
      await findField(page, 'Email address').fill(generateEmail());
      await findButton(page, 'Send code').click();
      await findButton(page, 'Sign in').click();
    },
  },
  {
    name: 'overview',
    path: '',
    prepare: (page) => page.locator('.recharts-rectangle').first().waitFor(),
  },
  {
    name: 'stale-data',
    path: 'orders',
    async prepare(page) {
      await page.route('**/admin/**', (route) => route.abort());
      await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
      await page.getByText('This page may be out of date').waitFor();
    },
  },
  { name: 'orders', path: 'orders' },
  { name: 'orders-no-match', path: 'orders?search=nobody' },
  {
    name: 'orders-error',
    path: 'orders',
    setUp: (page) => page.route('**/admin/orders?*', (route) => route.abort()),
  },
  { name: 'order', path: getOrderPath },
  {
    name: 'order-confirmation',
    path: getOrderPath,
    async prepare(page) {
      await findButton(page, 'Cancel order').click();
      await findButton(page, 'Keep order').waitFor();
    },
  },
  {
    name: 'packing-slip',
    path: async (operator) => `${await getOrderPath(operator)}/packing-slip`,
  },
  { name: 'products', path: 'products?search=attar' },
  { name: 'product', path: getProductPath },
  {
    name: 'product-errors',
    path: 'products/new',
    prepare: (page) => findButton(page, 'Save product').click(),
  },
  { name: 'import', path: 'products/import' },
  {
    name: 'import-preview',
    path: 'products/import',
    async prepare(page) {
      await pickFile(page, findButton(page, 'Choose a file'), IMPORT_FILE);
      await page.getByRole('table', { name: 'Rows to fix' }).waitFor();
    },
  },
  {
    name: 'import-ready',
    path: 'products/import',
    async prepare(page) {
      await pickFile(page, findButton(page, 'Choose a file'), LONG_IMPORT_FILE);
      await page.getByRole('table', { name: 'Rows that are ready' }).waitFor();
    },
  },
  { name: 'delivery', path: 'delivery' },
  {
    name: 'delivery-conflict',
    path: 'delivery',
    async prepare(page, operator) {
      const settings = await operator.call('GET', '/admin/shop/settings');
      await operator.call('PUT', '/admin/shop/settings', { ...settings, version: undefined });
      await findField(page, 'Delivery fee').fill('60');
      await findButton(page, 'Save settings').click();
      await findButton(page, 'Save mine over theirs').waitFor();
    },
  },
  { name: 'reports', path: 'reports' },
  {
    name: 'suspensions',
    path: 'suspensions',
    setUp: async (_page, operator) =>
      operator.call('PUT', `/admin/suspensions/${(await joinCommunity()).user.id}`),
  },
  {
    name: 'blocked-words',
    path: 'blocked-words',
    setUp: (_page, operator) =>
      operator.call('POST', '/admin/blocked-words', { word: 'free lottery' }),
  },
  { name: 'hadith-list', path: 'content/hadith?view=built-in' },
  { name: 'course-list-empty', path: 'content/course' },
  { name: 'hadith', path: 'content/hadith/intentions' },
  { name: 'dua', path: 'content/dua/dua-new' },
  {
    name: 'dua-preview',
    path: 'content/dua/ayat-al-kursi',
    async prepare(page) {
      await findButton(page, 'Preview').click();
      await page.getByRole('dialog').locator('.scripture').waitFor();
    },
  },
  { name: 'course', path: 'content/course/foundations' },
  {
    name: 'lesson',
    path: 'content/course/foundations',
    async prepare(page) {
      await page.getByRole('button', { name: /Allah is One/ }).click();
      await findField(page.getByRole('group', { name: 'section 2' }), 'Turkish')
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'course-errors',
    path: 'content/course/course-new',
    prepare: (page) => findButton(page, 'Publish').click(),
  },
  { name: 'guide-audio', path: 'content/clip' },
  { name: 'installed-data', path: 'installed-data' },
  { name: 'audit-log', path: 'audit-log' },
  { name: 'not-found', path: 'unknown' },
];

const WINDOWS = [
  { viewport: { width: 1440, height: 900 }, suffix: '', colorSchemes: ['light', 'dark'] },
  { viewport: { width: 390, height: 844 }, suffix: '.narrow', colorSchemes: ['light'] },
];

for (const { name, path, setUp, prepare } of STATES) {
  for (const { viewport, suffix, colorSchemes } of WINDOWS) {
    test(`admin/${name}${suffix}`, async ({ consolePage, operator }) => {
      await consolePage.setViewportSize(viewport);
      await setUp?.(consolePage, operator);
      await consolePage.goto(typeof path === 'function' ? await path(operator) : path);
      await waitUntilLoaded(consolePage);
      await prepare?.(consolePage, operator);
      await consolePage.waitForLoadState('networkidle');
      for (const colorScheme of colorSchemes) {
        await consolePage.emulateMedia({ colorScheme });
        await consolePage.locator(`html[data-mantine-color-scheme=${colorScheme}]`).waitFor();
        await consolePage.screenshot({
          path: `screenshots/admin/${name}${suffix}.${colorScheme}.png`,
          animations: 'disabled',
        });
      }
    });
  }
}
