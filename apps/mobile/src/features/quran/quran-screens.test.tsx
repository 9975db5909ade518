import { fireEvent, layOutList, pressControl, renderApp, screen } from '../../../test/render-app';
import { getAyahText } from '../../domain/quran';
import { khatmPlanValue, lastReadValue, readerSettingsValue } from '../../store';

// First in the file, because the module registry lasts for the whole file.
test('renders Home without evaluating the Quran data', async () => {
  const isEvaluated = (name) =>
    require.resolve(`../../domain/quran/generated/${name}.json`) in require.cache;

  await renderApp('/');
  await screen.findByRole('timer');

  expect(['ayahs', 'structure', 'word-table'].filter(isEvaluated)).toEqual([]);
  getAyahText({ surah: 1, ayah: 1 });
  expect(isEvaluated('ayahs')).toBe(true);
});

test('says how many verses the surah has when a reference exceeds them', async () => {
  await renderApp('/quran');

  fireEvent.changeText(await screen.findByRole('searchbox'), '2:300');
  await layOutList('search-results');

  expect(screen.getByText('Al-Baqarah has 286 verses.')).toBeOnTheScreen();
});

test('copies the verbatim text with its reference', async () => {
  const app = await renderApp('/surah/112');
  await layOutList('reader-list');

  await pressControl('More for 112:1');
  await pressControl('Copy');

  expect(app.getEvents('copyText')).toEqual([
    `${getAyahText({ surah: 112, ayah: 1 })}\n\nAl-Ikhlas 112:1`,
  ]);
});

test('keeps the screen awake only while the reader is open', async () => {
  const app = await renderApp('/surah/112');

  await pressControl('Back');

  expect(app.getEvents('wakeLock')).toEqual(['acquired', 'released']);
});

test('opens the next surah and saves it as the last-read position', async () => {
  const app = await renderApp('/surah/112');
  await layOutList('reader-list');

  await pressControl('Next surah: Al-Falaq');

  expect((await app.reopenStore()).getValue(lastReadValue)).toEqual({ surah: 113, ayah: 1 });
});

test('refuses a jump beyond the last verse', async () => {
  await renderApp('/surah/112');
  await pressControl('Go to verse');

  fireEvent.changeText(screen.getByLabelText('Verse number'), '5');
  await pressControl('Go');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number from 1 to 4.');
});

test("starts a 30-day khatm plan and marks today's pages", async () => {
  const app = await renderApp('/khatm');

  await pressControl('Start the plan');
  await pressControl('Mark today’s pages as read');

  expect((await app.reopenStore()).getValue(khatmPlanValue)).toMatchObject({
    finishDate: '2027-02-08',
    readPageCount: 21,
  });
});

test('plays a surah from its heading in the page layout', async () => {
  const seed = (store) => store.updateValue(readerSettingsValue, { layout: 'page' });
  await renderApp('/surah/112', { seed });
  await layOutList('reader-list');

  await pressControl('Listen to this surah');

  expect(screen.getByText('Al-Ikhlas · 1')).toBeOnTheScreen();
});
