import { API_URL } from './api-url';

/** Answers the translation endpoints with `translations`. The development server has none. */
export async function serveTranslations(page, translations) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const summaries = translations.map(({ texts, footnotes, ...summary }) => summary);
  await page.route(`${API_URL}/translations`, (route) =>
    route.fulfill({ headers, json: summaries }),
  );
  for (const translation of translations) {
    await page.route(`${API_URL}/translations/${translation.id}`, (route) =>
      route.fulfill({ headers, json: translation }),
    );
  }
}

/** Returns how far the top of the passage that starts at `ayah` is below the top of the list. */
export async function getPassageOffset(page, ayah) {
  const listBox = await page.getByTestId('reader-viewport').boundingBox();
  const passageBox = await page.getByTestId(`passage-${ayah}`).boundingBox();
  return Math.abs(passageBox.y - listBox.y);
}

/**
 * Opens `reference` from the Quran tab's search, once its result has loaded the Quran's font. The
 * browser loads a font on first use, which would change the rows' heights after the reader opens.
 */
export async function openReference(page, reference) {
  await page.getByRole('searchbox').fill(reference);
  await page.getByRole('radiogroup').waitFor({ state: 'detached' });
  await page
    .getByRole('button', { name: /[\u064b-\u0652]/ })
    .last()
    .waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.keyboard.press('Enter');
  await page.getByTestId(`passage-${reference.split(':')[1]}`).hover();
}
