import { createContentFetch, createHadithChange } from '../../../test/content-server';
import {
  advanceTime,
  fireEvent,
  layOutList,
  pressControl,
  renderApp,
  screen,
} from '../../../test/render-app';
import { loadBundledHadith, selectDailyItem } from '../../domain/library';
import { MINUTE_MS } from '../../domain/time';
import { libraryFavouritesTable } from '../../store';

const getDailyHadith = (date) => selectDailyItem(loadBundledHadith(), date, []);

async function typeQuery(query) {
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
  await advanceTime(100);
}

test('Home changes its hadith at midnight in the location’s time zone', async () => {
  await renderApp('/', { now: '2027-01-10T23:59:30+06:00' });
  await screen.findByText(getDailyHadith('2027-01-10').meaning.en);

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(getDailyHadith('2027-01-11').meaning.en)).toBeOnTheScreen();
});

test('Home shows the operator’s correction of the daily hadith', async () => {
  const change = createHadithChange(getDailyHadith('2027-01-10').id, 'Corrected meaning');

  await renderApp('/', { fetch: createContentFetch([change]) });

  expect(await screen.findByText('Corrected meaning')).toBeOnTheScreen();
});

test('search finds a published hadith', async () => {
  await renderApp('/hadith', {
    fetch: createContentFetch([createHadithChange('new', 'Zamzam water')]),
  });

  await typeQuery('zamzam');
  await layOutList('library-list');

  expect(screen.getByRole('button', { name: 'Zamzam water' })).toBeOnTheScreen();
});

test('a search without matches offers to show everything', async () => {
  await renderApp('/duas');
  await typeQuery('xyzzy');

  await pressControl('Show all');

  expect(screen.getByRole('button', { name: /^Morning adhkar/ })).toBeOnTheScreen();
});

test('a withdrawn hadith is no longer shown', async () => {
  await renderApp('/hadith/intentions', {
    fetch: createContentFetch([{ kind: 'hadith', id: 'intentions' }]),
  });

  expect(await screen.findByText('This text isn’t available')).toBeOnTheScreen();
});

test('stores a favourite', async () => {
  const app = await renderApp('/duas/iftar');

  await pressControl('Add to favourites');

  expect([...(await app.reopenStore()).getRows(libraryFavouritesTable).keys()]).toEqual([
    'dua:iftar',
  ]);
});

test('shares the Arabic text, the meaning and the source', async () => {
  const shareText = jest.fn(async () => undefined);
  const { arabic } = loadBundledHadith().find(({ id }) => id === 'regret-is-repentance');
  await renderApp('/hadith/regret-is-repentance', { services: { textSharing: { shareText } } });

  await pressControl('Share');

  expect(shareText).toHaveBeenCalledWith(
    `${arabic}\n\nRemorse is repentance.\n\nSunan Ibn Majah 4252`,
  );
});

test('steps from one Name to the next', async () => {
  await renderApp('/names/2');

  await pressControl('Next');

  expect(screen.getByRole('heading', { name: 'Ar-Rahim' })).toBeOnTheScreen();
});
