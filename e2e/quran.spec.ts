import {
  formatAyahWithMarker,
  listAyahReferences,
  MAX_TEXT_SIZE,
  MIN_TEXT_SIZE,
} from '../apps/mobile/src/domain/quran';
import { entitlementValue, readerSettingsValue } from '../apps/mobile/src/store';
import { createTranslation, ENTITLEMENT } from '../apps/mobile/test/quran-fixtures';
import { disconnectApi } from './support/api';
import { expect, getEvents, openApp, test } from './support/app';
import { getPassageOffset, openReference, serveTranslations } from './support/quran';

const AYAT_AL_KURSI = formatAyahWithMarker({ surah: 2, ayah: 255 });
const MAX_OFFSET_PIXELS = 2;

const getButton = (page, name) => page.getByRole('button', { name });
const getPlayer = (page) => page.getByRole('toolbar', { name: 'Recitation player' });
const expectAyahAtTop = (page, ayah) =>
  expect.poll(() => getPassageOffset(page, ayah)).toBeLessThan(MAX_OFFSET_PIXELS);

test('acceptance check 4: bookmarks 2:255 with the network off', async ({ page, context }) => {
  await openApp(page, '/');
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Quran' }).click();
  await getButton(page, /^Al-Baqarah/).click();
  await getButton(page, 'Go to verse').click();
  await page.getByRole('textbox', { name: 'Verse number' }).fill('255');
  await getButton(page, /^Go$/).click();
  await expect(page.getByText(AYAT_AL_KURSI)).toBeInViewport();
  await getButton(page, 'Bookmark 2:255').click();
  await getButton(page, /^Back$/).click();
  await page.getByRole('radio', { name: 'Bookmarks' }).click();

  await expect(getButton(page, /^Al-Baqarah 2:255/)).toBeVisible();
});

for (const [layout, surah, ayah] of [
  ['ayah', 2, 255],
  ['ayah', 26, 100],
  ['page', 2, 255],
  ['page', 37, 182],
]) {
  test(`mounts at most three screens at ${surah}:${ayah} in the ${layout} layout`, async ({
    page,
  }) => {
    const seed = (store) => store.updateValue(readerSettingsValue, { layout });
    await openApp(page, `/surah/${surah}?ayah=${ayah}`, { seed });
    await expect(page.getByTestId(`passage-${ayah}`)).toBeInViewport();

    await page.clock.runFor(2000);

    const mountedHeight = await page
      .getByTestId(/^passage-/)
      .evaluateAll((rows) => rows.reduce((sum, row) => sum + row.clientHeight, 0));
    expect(mountedHeight).toBeLessThanOrEqual(3 * page.viewportSize().height);
  });
}

for (const layout of ['ayah', 'page']) {
  for (const textSize of [MIN_TEXT_SIZE, MAX_TEXT_SIZE]) {
    test(`lands on 2:255 in the ${layout} layout at text size ${textSize}`, async ({ page }) => {
      const seed = (store) => store.setValue(readerSettingsValue, { layout, textSize });

      await openApp(page, '/surah/2?ayah=255', { seed });

      await expectAyahAtTop(page, 255);
    });
  }
}

test('fits every unbreakable word on a 320 dp line at the largest text size', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const seed = (store) => store.updateValue(readerSettingsValue, { textSize: MAX_TEXT_SIZE });
  await openApp(page, '/surah/2?ayah=255', { seed });
  const words = listAyahReferences().flatMap((reference) =>
    formatAyahWithMarker(reference).split(' '),
  );

  const overflowingWords = await page.getByText(AYAT_AL_KURSI).evaluate(
    (element, candidates) => {
      const { font, paddingLeft } = getComputedStyle(element);
      const canvas = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font });
      const lineWidth = element.clientWidth - 2 * parseFloat(paddingLeft);
      return candidates.filter((word) => canvas.measureText(word).width > lineWidth);
    },
    [...new Set(words)],
  );

  expect(overflowingWords).toEqual([]);
});

test('continues at the scrolled position after a restart', async ({ page }) => {
  await openApp(page, '/quran');
  await openReference(page, '18:10');
  await expectAyahAtTop(page, 10);
  await page.getByTestId('reader-viewport').hover();
  await page.mouse.wheel(0, (await getPassageOffset(page, 12)) + 10);
  await expect(page.getByTestId('passage-11')).not.toBeInViewport();

  await page.goto('/quran');
  await getButton(page, /^Continue reading, Al-Kahf, Verse 12/).click();

  await expectAyahAtTop(page, 12);
});

test('searches a downloaded translation offline', async ({ page }) => {
  await serveTranslations(page, [createTranslation({ '2:153': 'Seek help in patience.' })]);
  await openApp(page, '/translations');
  await getButton(page, 'Download Sample translation').click();
  await expect(page.getByRole('radio', { name: 'Sample translation' })).toBeChecked();
  await disconnectApi(page);

  await page.goto('/quran');
  await page.getByRole('searchbox').fill('patience');

  await expect(getButton(page, /^Al-Baqarah 2:153/).getByTestId('search-match')).toHaveText(
    'patience.',
  );
});

test('follows the recitation to the next ayah', async ({ page }) => {
  await openApp(page, '/surah/2?ayah=255');

  await getButton(page, 'Play from 2:255').click();

  await expect(getPlayer(page)).toContainText('Al-Baqarah · 256');
  await getButton(page, 'Pause').click();
  await expectAyahAtTop(page, 256);
});

test('does not follow the recitation while the user scrolls', async ({ page }) => {
  await openApp(page, '/surah/2?ayah=255');
  await getButton(page, 'Play from 2:255').click();
  await getButton(page, 'Pause').click();
  await page.clock.setFixedTime(new Date('2027-01-10T15:00:00+06:00'));
  await page.getByTestId('reader-viewport').hover();
  await page.mouse.wheel(0, -2000);
  await expect(page.getByText(AYAT_AL_KURSI)).not.toBeInViewport();

  await getButton(page, 'Next verse').click();

  await expect(getPlayer(page)).toContainText('Al-Baqarah · 257');
  await expect(page.getByTestId('passage-256')).not.toBeInViewport();
});

test('follows the recitation into the next surah, and stays as a mini-player', async ({ page }) => {
  await openApp(page, '/quran');
  await page.getByRole('searchbox').fill('93:11');
  await page.keyboard.press('Enter');

  await getButton(page, 'Play from 93:11').click();
  await expect(page.getByRole('heading', { name: 'Ash-Sharh' })).toBeVisible();
  await getButton(page, /^Back$/).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(getPlayer(page)).toContainText('Ash-Sharh');
});

test('says that a download is needed when offline', async ({ page }) => {
  await disconnectApi(page);
  await openApp(page, '/surah/112');

  await getButton(page, 'Play from 112:1').click();

  await expect(page.getByRole('alert')).toContainText('Download needed');
});

test('plays a downloaded surah offline after a restart', async ({ page }) => {
  const seed = (store) => store.setValue(entitlementValue, ENTITLEMENT);
  await openApp(page, '/downloads?surah=112', { seed });
  await getButton(page, 'Download Al-Ikhlas').click();
  await expect(page.getByText(/^Downloaded/)).toBeVisible();
  await disconnectApi(page);

  await page.goto('/surah/112');
  await getButton(page, 'Play from 112:2').click();

  await expect(getPlayer(page)).toContainText('Al-Ikhlas · 3');
  expect((await getEvents(page, 'playAudio'))[0].uri).not.toContain('/audio/');
});
