import { test as baseTest, expect } from '@playwright/test';
import { createPhone } from '../../apps/mobile/test/scenario';
import { API_URL } from './api-url';

export { expect };

/** Copies the storage and options of a `createPhone` result into the page before it loads. */
export async function seedPage(page, { environment, options }) {
  const optionItems = Object.entries({ apiUrl: API_URL, ...options }).map(([name, value]) => [
    `option.${name}`,
    JSON.stringify(value),
  ]);
  await page.addInitScript(
    (items) => {
      // A reload is a restart of the app, which keeps what it stored.
      if (sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      for (const [key, value] of items) localStorage.setItem(key, value);
    },
    [...environment.items, ...optionItems],
  );
}

/** Opens the preview at `path`. `scenario` is that of `createPhone`; its clock runs from `now`. */
export async function openApp(page, path = '/', scenario = {}) {
  const phone = await createPhone(scenario);
  await page.clock.install({ time: phone.now });
  await seedPage(page, phone);
  await page.goto(path);
  await page.locator('#root [dir]').first().waitFor();
}

/** Returns the payloads of the calls that the fakes recorded under `name`. */
export async function getEvents(page, name) {
  const events = await page.evaluate(() => window.recordedEvents);
  return events.filter((event) => event.name === name).map((event) => event.payload);
}

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});
