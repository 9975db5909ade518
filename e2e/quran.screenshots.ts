import { getSurahNames } from '../apps/mobile/src/domain/quran';
import {
  bookmarksTable,
  entitlementValue,
  khatmPlanValue,
  lastReadValue,
  readerSettingsValue,
  recitationSettingsValue,
} from '../apps/mobile/src/store';
import { createTranslation, ENTITLEMENT } from '../apps/mobile/test/quran-fixtures';
import { disconnectApi } from './support/api';
import { openReference, serveTranslations } from './support/quran';
import { defineScreenshots } from './support/screenshots';

const PLAN = {
  finishDate: '2027-02-02',
  readPageCount: 132,
  progressDate: '2027-01-10',
  dayStartPageCount: 120,
};
const TRANSLATIONS = [
  createTranslation(
    {
      '1:1': 'Sample text, in place of the translation of the first verse.',
      '1:2': 'Sample text with a footnote[1], long enough to wrap onto a second line.',
    },
    { '1:2': '[1] A sample footnote, which explains one word of the verse.' },
  ),
  { ...createTranslation(), id: 'sample-bn', language: 'bn', title: 'Bengali sample translation' },
];

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const createPlanScenario = (changes) => ({
  seed: (store) => store.setValue(khatmPlanValue, { ...PLAN, ...changes }),
});

function seedReading(store) {
  store.setValue(lastReadValue, { surah: 18, ayah: 28 });
  store.setValue(khatmPlanValue, PLAN);
  for (const [surah, ayah] of [
    [2, 255],
    [94, 5],
  ]) {
    store.setRow(bookmarksTable, `${surah}:${ayah}`, {
      surah,
      ayah,
      createdAt: '2027-01-09T10:00:00Z',
    });
  }
}

function seedPremium(store) {
  store.setValue(entitlementValue, ENTITLEMENT);
}

/** The phone has no access token, so the server refuses this reciter. */
function seedPremiumReciter(store) {
  seedPremium(store);
  store.updateValue(recitationSettingsValue, { reciterId: 'test-tones-low' });
}

function seedDownloads(store, { storage }) {
  seedPremium(store);
  const listAyahs = (count) => Array.from({ length: count + 1 }, (_, ayah) => ayah);
  const surahs = [
    { surah: 1, ayahs: listAyahs(7), sizeBytes: 420_000 },
    { surah: 2, ayahs: listAyahs(112), sizeBytes: 21_300_000 },
  ];
  storage.setItem('recordings.test-tones', JSON.stringify(surahs));
}

async function createTranslationScenario({ page }) {
  await serveTranslations(page, TRANSLATIONS);
}

async function createOfflineScenario({ page }) {
  await disconnectApi(page);
}

async function downloadTranslation({ page, t }) {
  await pressButton(page, t('quran.translations.download', { title: TRANSLATIONS[0].title }));
  await page.getByRole('radio', { name: TRANSLATIONS[0].title }).waitFor();
}

async function openTranslatedReader(context) {
  await downloadTranslation(context);
  await context.page.goto('/surah/1');
  await context.page.getByTestId('passage-2').waitFor();
}

async function startPlayback({ page, t }) {
  const name = new RegExp(t('quran.reader.playAyah', { reference: '.*:[2২٢]' }));
  await pressButton(page, name);
}

async function pausePlayback(context) {
  await startPlayback(context);
  await context.page.locator('[role=toolbar] [aria-busy=false]').last().waitFor();
  await pressButton(context.page, context.t('recitation.pause'));
}

const createSearchState = (name, query) => ({
  name,
  path: '/quran',
  prepare: async ({ page }) => {
    await page.getByRole('searchbox').fill(query);
    await page.getByRole('radiogroup').waitFor({ state: 'detached' });
  },
});

const createListState = (name, kind, scenario) => ({
  name,
  path: '/quran',
  scenario,
  prepare: ({ page, t }) => page.getByRole('radio', { name: t(`quran.lists.${kind}`) }).click(),
});

const createPlayerState = (name, ...buttonKeys) => ({
  name,
  path: '/surah/94',
  async prepare(context) {
    await pausePlayback(context);
    for (const key of buttonKeys) await pressButton(context.page, context.t(key));
  },
});

const createSheetState = (name, buttonKey) => ({
  name,
  path: '/surah/18',
  prepare: ({ page, t }) => pressButton(page, t(buttonKey)),
});

defineScreenshots('quran', [
  createListState('surahs', 'surah', { seed: seedReading }),
  createListState('juz', 'juz'),
  createListState('bookmarks', 'bookmark', { seed: seedReading }),
  createListState('bookmarks-empty', 'bookmark'),
  createSearchState('search-arabic', 'الرحمن'),
  createSearchState('search-number', '30'),
  createSearchState('search-invalid', '2:300'),
  createSearchState('search-empty', 'patience'),
  { name: 'reader', path: '/surah/2?ayah=255', scenario: { seed: seedReading } },
  { name: 'reader-sajdah', path: '/quran', prepare: ({ page }) => openReference(page, '96:19') },
  {
    name: 'reader-page',
    path: '/surah/19?ayah=10',
    scenario: { seed: (store) => store.updateValue(readerSettingsValue, { layout: 'page' }) },
  },
  {
    name: 'reader-page-heading',
    path: '/surah/36',
    scenario: { seed: (store) => store.updateValue(readerSettingsValue, { layout: 'page' }) },
  },
  { name: 'reader-not-found', path: '/surah/2?ayah=300' },
  createSheetState('reader-settings', 'quran.reader.settings'),
  createSheetState('reader-jump', 'quran.reader.jump'),
  {
    name: 'reader-translation',
    path: '/translations',
    scenario: createTranslationScenario,
    prepare: openTranslatedReader,
  },
  {
    name: 'reader-footnotes',
    path: '/translations',
    scenario: createTranslationScenario,
    async prepare(context) {
      await openTranslatedReader(context);
      await pressButton(context.page, 'with a footnote');
    },
  },
  {
    name: 'search-translation',
    path: '/translations',
    scenario: createTranslationScenario,
    async prepare(context) {
      await downloadTranslation(context);
      await context.page.goto('/quran');
      await context.page.getByRole('searchbox').fill('sample');
      await context.page.getByTestId('search-match').first().waitFor();
    },
  },
  {
    name: 'translations',
    path: '/translations',
    scenario: createTranslationScenario,
    prepare: downloadTranslation,
  },
  { name: 'translations-offline', path: '/translations', scenario: createOfflineScenario },
  createPlayerState('player'),
  createPlayerState('player-options', 'recitation.options'),
  createPlayerState('player-reciters', 'recitation.options', 'recitation.reciter'),
  createPlayerState('player-range', 'recitation.options', 'recitation.repeatRange'),
  {
    name: 'mini-player',
    path: '/surah/94',
    async prepare(context) {
      await pausePlayback(context);
      await context.page
        .getByRole('button', { name: context.t('common.back'), exact: true })
        .click();
    },
  },
  {
    name: 'player-offline',
    path: '/surah/94',
    scenario: createOfflineScenario,
    prepare: startPlayback,
  },
  {
    name: 'player-premium-required',
    path: '/surah/94',
    scenario: { seed: seedPremiumReciter },
    async prepare(context) {
      await startPlayback(context);
      await context.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'downloads-premium-required',
    path: '/downloads',
    scenario: { seed: seedPremiumReciter },
    async prepare({ page, t, language }) {
      await pressButton(
        page,
        t('recitation.downloads.download', { name: getSurahNames(1)[language] }),
      );
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'downloads-locked',
    path: '/downloads',
    prepare: ({ page }) => page.getByRole('button').nth(3).waitFor(),
  },
  { name: 'downloads-offline', path: '/downloads', scenario: createOfflineScenario },
  {
    name: 'downloads-full',
    path: '/downloads',
    scenario: { seed: seedDownloads, options: { freeBytes: 0 } },
    prepare: ({ page, t }) =>
      pressButton(page, new RegExp(t('recitation.downloads.resume', { name: '.*' }))),
  },
  { name: 'khatm-setup', path: '/khatm' },
  { name: 'khatm', path: '/khatm', scenario: createPlanScenario() },
  {
    name: 'khatm-overdue',
    path: '/khatm',
    scenario: createPlanScenario({ finishDate: '2027-01-08' }),
  },
  { name: 'khatm-complete', path: '/khatm', scenario: createPlanScenario({ readPageCount: 604 }) },
]);
