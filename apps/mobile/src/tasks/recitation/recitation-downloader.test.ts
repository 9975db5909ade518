import { ENTITLEMENT, FREE_RECITER, PREMIUM_RECITER } from '../../../test/quran-fixtures';
import {
  ACCESS_TOKEN,
  createRecitationContext,
  flushPromises,
} from '../../../test/recitation-context';
import { isSurahDownloaded } from '../../domain/recitation';
import { createRecitationDownloader } from './recitation-downloader';

async function createDownloader({ isPremium = true } = {}) {
  const context = await createRecitationContext({ isPremium });
  const downloader = createRecitationDownloader(context);
  return {
    context,
    downloader,
    recordingStore: context.services.recordingStore,
    getStoredSurah: (surah) => downloader.getState().storedSurahs.free.get(surah),
  };
}

function failAtAyah(failingAyah) {
  return async ({ ayah }) => {
    if (ayah === failingAyah) throw new Error('transfer failed');
  };
}

test('downloads the basmala and every ayah, and adds up their sizes', async () => {
  const { downloader, getStoredSurah } = await createDownloader();

  await downloader.downloadSurah(FREE_RECITER, 112);

  expect(getStoredSurah(112)).toEqual({ surah: 112, ayahs: [0, 1, 2, 3, 4], sizeBytes: 5000 });
});

test('does not count a surah with a failed file as downloaded', async () => {
  const { downloader, recordingStore, getStoredSurah } = await createDownloader();
  recordingStore.beforeSave = failAtAyah(4);

  await downloader.downloadSurah(FREE_RECITER, 112);

  expect(isSurahDownloaded(FREE_RECITER, getStoredSurah(112))).toBe(false);
});

test('reports a failed file as offline when the server is unreachable', async () => {
  const { context, downloader, recordingStore } = await createDownloader();
  recordingStore.beforeSave = failAtAyah(1);
  context.services.quranCatalog.listReciters = () => Promise.reject(new Error('no network'));

  await downloader.downloadSurah(FREE_RECITER, 112);

  expect(downloader.getState().failure).toBe('offline');
});

test('reports a failed file as premiumRequired after a refund', async () => {
  const { context, downloader, recordingStore } = await createDownloader();
  recordingStore.beforeSave = failAtAyah(1);
  context.billingServer.entitlementByToken.set(ACCESS_TOKEN, { ...ENTITLEMENT, premium: false });

  await downloader.downloadSurah(PREMIUM_RECITER, 112);

  expect(downloader.getState().failure).toBe('premiumRequired');
});

test('resumes after a restart without downloading a file twice', async () => {
  const { context, downloader, recordingStore } = await createDownloader();
  recordingStore.beforeSave = failAtAyah(3);
  await downloader.downloadSurah(FREE_RECITER, 112);
  recordingStore.beforeSave = async () => undefined;

  await createRecitationDownloader(context).downloadSurah(FREE_RECITER, 112);

  expect(recordingStore.recordings.map(({ ayah }) => ayah)).toEqual([0, 1, 2, 3, 4]);
});

test('aborts a cancelled surah, keeps its complete files and runs the next', async () => {
  const { downloader, recordingStore, getStoredSurah } = await createDownloader();
  recordingStore.beforeSave = async ({ surah, ayah }, signal) => {
    if (surah !== 112 || ayah !== 2) return;
    await new Promise((_, reject) => signal.addEventListener('abort', reject));
  };
  void downloader.downloadSurah(FREE_RECITER, 112);
  const nextDownload = downloader.downloadSurah(FREE_RECITER, 108);
  await flushPromises();

  downloader.cancelDownload('free', 112);
  await nextDownload;

  expect([getStoredSurah(112).ayahs, getStoredSurah(108).ayahs]).toEqual([
    [0, 1],
    [0, 1, 2, 3],
  ]);
  expect(downloader.getState()).toMatchObject({ queue: [], failure: null });
});

test('reports a disk that fills during a transfer', async () => {
  const { downloader, recordingStore } = await createDownloader();
  recordingStore.beforeSave = async () => {
    recordingStore.freeBytes = 0;
    throw new Error('ENOSPC');
  };

  await downloader.downloadSurah(FREE_RECITER, 112);

  expect(downloader.getState().failure).toBe('storageFull');
});

test('downloads nothing without premium', async () => {
  const { downloader, recordingStore } = await createDownloader({ isPremium: false });

  await downloader.downloadSurah(FREE_RECITER, 112);

  expect(recordingStore.recordings).toEqual([]);
  expect(downloader.getState().failure).toBe('premiumRequired');
});

test('deletes the files of one surah', async () => {
  const { downloader, recordingStore, getStoredSurah } = await createDownloader();
  await downloader.downloadSurah(FREE_RECITER, 112);
  await downloader.downloadSurah(FREE_RECITER, 108);

  await downloader.deleteSurah('free', 112);

  expect(getStoredSurah(112)).toBeUndefined();
  expect(await recordingStore.listSurahs('free')).toMatchObject([{ surah: 108 }]);
});
