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
