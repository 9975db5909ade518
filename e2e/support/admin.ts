import AxeBuilder from '@axe-core/playwright';
import { API_URL, createOperator } from './api';
import { test as appTest, expect } from './app';

const CONSOLE_URL = `${API_URL}/console/`;

export function findButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

export function findField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function confirmDialog(page, label) {
  return findButton(page.getByRole('dialog'), label).click();
}

/** Fills the four languages of the field `label`. English is `text`, and each other has a suffix. */
export async function fillLanguages(scope, label, text) {
  const group = scope.getByRole('group', { name: label, exact: true });
  const textByLanguage = {
    English: text,
    Bangla: `${text} বাংলা`,
    Arabic: `${text} عربي`,
    Turkish: `${text} Türkçe`,
  };
  for (const [language, value] of Object.entries(textByLanguage))
    await findField(group, language).fill(value);
}

export async function pickFile(page, button, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(file);
}

export function createCsvFile(text) {
  return { name: 'products.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

export async function waitUntilLoaded(page) {
  await page.getByRole('heading', { level: 1 }).waitFor();
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
}

export async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${page.url()} ${id}: ${html} ${failureSummary}`),
    );
}

/**
 * Adds `consolePage`, a desktop window in which `operator` is signed in, beside the phone's `page`.
 * A test fails on an uncaught error or a breach of the content security policy in it.
 */
export const test = appTest.extend({
  operator: [
    async ({ browserName: _browserName }, runTest) => runTest(await createOperator()),
    { scope: 'worker' },
  ],
  async consolePage({ browser, operator }, runTest) {
    const context = await browser.newContext({
      baseURL: CONSOLE_URL,
      viewport: { width: 1440, height: 900 },
      hasTouch: false,
      reducedMotion: 'reduce',
    });
    await context.addCookies([
      {
        name: '__Host-console',
        value: operator.token,
        domain: new URL(API_URL).hostname,
        path: '/',
        secure: true,
      },
    ]);
    const page = await context.newPage();
    const failures = [];
    page.on('pageerror', (error) => failures.push(error));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) failures.push(message.text());
    });
    await runTest(page);
    await context.close();
    expect(failures).toEqual([]);
  },
});
