import { getQuranText, loadDivineNames } from '../apps/mobile/src/domain/library';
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
  { name: 'kalimas', path: '/kalimas' },
]);
