import { getQuranText, loadDivineNames } from '../apps/mobile/src/domain/library';
import { libraryFavouritesTable } from '../apps/mobile/src/store';
import { answerContentRequest, createImportedChanges } from '../apps/mobile/test/content-server';
import { API_URL } from './support/api';
import { defineScreenshots } from './support/screenshots';

const createTextWaiter =
  (key) =>
  ({ page, t }) =>
    page.getByText(t(key)).first().waitFor();
const createButtonWaiter =
  (key) =>
  ({ page, t }) =>
    page
      .getByRole('button', { name: t(key) })
      .first()
      .waitFor();

function createSearch(query, awaitResult) {
  return async (context) => {
    await context.page.getByRole('searchbox').fill(query);
    await awaitResult(context);
  };
}

const waitForFavouriteButton = createButtonWaiter('library.favourites.add');

/** The server has 1,920 imported hadith, and never answers for the page after the 800th. */
async function serveImportedHadith({ page }) {
  const changes = createImportedChanges(1920);
  await page.route(`${API_URL}/content/**`, async (route) => {
    const url = new URL(route.request().url());
    if (url.pathname === '/content/changes' && url.searchParams.get('after') === '800') return;
    await route.fulfill({ json: answerContentRequest(changes, url) });
  });
}

function findDownloadOffer({ page, t }) {
  return page.getByRole('button', { name: t('library.download.size', { size: 11 }) });
}

defineScreenshots('library', [
  {
    name: 'home-cards',
    path: '/',
    async prepare({ page, t }) {
      await page.getByText(t('library.hadith.daily')).waitFor();
      await page.getByRole('button', { name: t('library.duas.daily') }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'hadith-list', path: '/hadith', prepare: waitForFavouriteButton },
  {
    name: 'hadith-offer',
    path: '/hadith',
    scenario: serveImportedHadith,
    prepare: (context) => findDownloadOffer(context).waitFor(),
  },
  {
    name: 'hadith-downloading',
    path: '/hadith',
    scenario: serveImportedHadith,
    async prepare(context) {
      await findDownloadOffer(context).click();
      await context.page.getByRole('alertdialog').getByRole('button').last().click();
      await context.page.locator('[aria-valuenow="42"]').waitFor();
    },
  },
  {
    name: 'hadith-no-results',
    path: '/hadith',
    prepare: createSearch('xyzzy', createTextWaiter('library.noResults.title')),
  },
  { name: 'hadith', path: '/hadith/learn-the-quran', prepare: waitForFavouriteButton },
  {
    name: 'missing',
    path: '/hadith/withdrawn',
    prepare: createTextWaiter('library.missing.title'),
  },
  { name: 'duas', path: '/duas', prepare: createTextWaiter('library.duas.byOccasion') },
  {
    name: 'dua-search',
    path: '/duas',
    prepare: createSearch('qulubana', ({ page }) =>
      page.getByText(getQuranText({ surah: 3, ayah: 8 })).waitFor(),
    ),
  },
  { name: 'occasion', path: '/duas/occasions/fasting', prepare: waitForFavouriteButton },
  { name: 'dua', path: '/duas/in-pain', prepare: waitForFavouriteButton },
  {
    name: 'no-favourites',
    path: '/duas/occasions/favourites',
    prepare: createTextWaiter('library.favourites.emptyTitle'),
  },
  {
    name: 'favourites',
    path: '/duas/occasions/favourites',
    scenario: {
      seed: (store) =>
        store.setRow(libraryFavouritesTable, 'dua:iftar', { addedAt: '2027-01-09T10:00:00Z' }),
    },
    prepare: createButtonWaiter('library.favourites.remove'),
  },
  {
    name: 'adhkar',
    path: '/duas/occasions/morning',
    async prepare({ page, t }) {
      const counters = page.getByRole('button', { name: t('library.adhkar.count') });
      await counters.first().click();
      await counters.first().click();
    },
  },
  {
    name: 'names',
    path: '/names',
    prepare: ({ page }) => page.getByText(loadDivineNames()[1].arabic).waitFor(),
  },
  { name: 'name', path: '/names/48' },
  { name: 'long-name', path: '/names/85' },
  { name: 'kalimas', path: '/kalimas', prepare: createButtonWaiter('common.share') },
]);
