import {
  createContentFetch,
  createHadithChange,
  createImportedChanges,
} from '../../../test/content-server';
import {
  advanceTime,
  fireEvent,
  layOutList,
  pressControl,
  renderApp,
  screen,
} from '../../../test/render-app';
import { DAILY_HADITH_LOADERS, loadBundledHadith, selectDailyItem } from '../../domain/library';
import { MINUTE_MS } from '../../domain/time';
import { libraryFavouritesTable } from '../../store';

const getDailyHadith = (date) => selectDailyItem(DAILY_HADITH_LOADERS, date, []);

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
  await layOutList('item-list');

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

describe('imported hadith', () => {
  const OFFER_LABEL = '200 more hadith, Download to read offline · 1 MB';
  const importFetch = createContentFetch(createImportedChanges(200));

  async function renderHadithList({ fetch = importFetch, isConfirmed = true } = {}) {
    const dialogs = { requestConfirmation: async () => isConfirmed };
    const app = await renderApp('/hadith', { fetch, services: { dialogs } });
    await layOutList('item-list');
    return app;
  }

  /** Answers the download's second page with `answerRequest`. */
  function replaceSecondPage(answerRequest) {
    return (request, options) =>
      request.url.includes('/changes?after=100&excludeImported=false')
        ? answerRequest(options)
        : importFetch(request);
  }

  function waitForAbort({ signal }) {
    return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error())));
  }

  test('are not downloaded if the user declines', async () => {
    await renderHadithList({ isConfirmed: false });

    await pressControl(OFFER_LABEL);

    expect(screen.getByText('92 hadith')).toBeOnTheScreen();
  });

  test('join the list after the user confirms', async () => {
    await renderHadithList();

    await pressControl(OFFER_LABEL);

    expect(await screen.findByText('292 hadith')).toBeOnTheScreen();
  });

  test('show the progress of their download', async () => {
    await renderHadithList({ fetch: replaceSecondPage(waitForAbort) });

    await pressControl(OFFER_LABEL);

    expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
  });

  test('are offered again, without an error, after the user stops the download', async () => {
    const app = await renderHadithList({ fetch: replaceSecondPage(waitForAbort) });
    await pressControl(OFFER_LABEL);

    await pressControl('Stop the download');

    expect(await screen.findByText('100 new or revised hadith')).toBeOnTheScreen();
    expect(app.getEvents('toast')).toEqual([]);
  });

  test('show why their download failed', async () => {
    const fetch = replaceSecondPage(() => Promise.reject(new TypeError()));
    const app = await renderHadithList({ fetch });

    await pressControl(OFFER_LABEL);
    await advanceTime(100);

    expect(app.getEvents('toast')).toEqual([expect.stringMatching(/connection|offline/i)]);
  });

  test('clear the search when they are removed', async () => {
    await renderHadithList();
    await pressControl(OFFER_LABEL);
    await typeQuery('Imported');

    await pressControl('Remove downloaded hadith');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  test('leave the list when the user removes them', async () => {
    await renderHadithList();
    await pressControl(OFFER_LABEL);

    await pressControl('Remove downloaded hadith');

    expect(await screen.findByText('92 hadith')).toBeOnTheScreen();
  });
});
