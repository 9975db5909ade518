import { createApiClient } from '@islamic-all-one/api-client';
import { createQuranCatalog } from '../src/adapters/quran/quran-catalog';
import { entitlementValue } from '../src/store';
import { createBillingServer } from './billing-server';
import { ENTITLEMENT, FREE_RECITER, PREMIUM_RECITER } from './quran-fixtures';
import { failingErrorReporter, openEnvironmentStore } from './scenario';

const RECORDING_BYTES = 1000;
export const ACCESS_TOKEN = 'test-access-token';

/** Lets every pending promise callback run. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** An `AudioPlayer` that records its tracks and calls. `emitEvent` calls the last track's listener. */
function createManualAudioPlayer() {
  const player = {
    tracks: [],
    preloadedUris: [],
    calls: [],
    emitEvent: () => undefined,
    preload: ({ uri }) => player.preloadedUris.push(uri),
    play(track, listener) {
      player.emitEvent('replaced');
      player.tracks.push(track);
      player.emitEvent = listener;
      const recordCall =
        (name) =>
        (...args) =>
          player.calls.push([name, ...args].join(' '));
      return {
        pause: recordCall('pause'),
        resume: recordCall('resume'),
        setRate: recordCall('setRate'),
        stop: recordCall('stop'),
      };
    },
  };
  return player;
}

/** A `RecordingStore` in memory. `beforeSave(recording, signal)` can delay or fail a download. */
function createMemoryRecordingStore() {
  const store = {
    recordings: [],
    freeBytes: 1e9,
    beforeSave: async () => undefined,
    getFreeBytes: () => store.freeBytes,
    async listSurahs(reciterId) {
      const recordings = store.recordings.filter((each) => each.reciterId === reciterId);
      return [...new Set(recordings.map(({ surah }) => surah))].map((surah) => {
        const ayahs = recordings.filter((each) => each.surah === surah).map(({ ayah }) => ayah);
        return { surah, ayahs, sizeBytes: ayahs.length * RECORDING_BYTES };
      });
    },
    async findFileUri({ surah, ayah }) {
      const isStored = store.recordings.some((each) => each.surah === surah && each.ayah === ayah);
      return isStored ? `file:///${surah}/${ayah}` : null;
    },
    async downloadFile(recording, _source, signal) {
      await store.beforeSave(recording, signal);
      store.recordings.push(recording);
      return RECORDING_BYTES;
    },
    async deleteSurah(_reciterId, surah) {
      store.recordings = store.recordings.filter((each) => each.surah !== surah);
    },
  };
  return store;
}

/**
 * Creates the `TaskContext` of the Quran tasks. Set `services.clock.now` to move the time, and
 * `billingServer.entitlementByToken` to change the subscription of `ACCESS_TOKEN`.
 */
export async function createRecitationContext({
  isPremium = false,
  reciters = [FREE_RECITER, PREMIUM_RECITER],
} = {}) {
  const store = await openEnvironmentStore();
  if (isPremium) store.setValue(entitlementValue, ENTITLEMENT);
  const clock = { now: new Date('2027-01-10T12:00:00Z'), getNow: () => clock.now };
  const billingServer = createBillingServer();
  billingServer.entitlementByToken.set(ACCESS_TOKEN, ENTITLEMENT);
  const services = {
    clock,
    device: { getLanguageCodes: () => ['en'], uses24HourClock: () => false },
    errorReporter: failingErrorReporter,
    secureStorage: { getItem: async () => (isPremium ? ACCESS_TOKEN : null) },
    api: createApiClient({ baseUrl: 'http://api.test', fetch: billingServer.fetch }),
    billingClient: { listPurchases: async () => [] },
    audioPlayer: createManualAudioPlayer(),
    recordingStore: createMemoryRecordingStore(),
    quranCatalog: { ...createQuranCatalog({ apiUrl: '' }), listReciters: async () => reciters },
  };
  return { services, store, billingServer };
}
