import type { Recording, StoredSurah } from '../../../src/domain/recitation';
import type { AudioSource, RecordingStore } from '../../../src/services/quran';
import type { FakeEnvironment } from '../environment';

const CACHE_NAME = 'recordings';
const DEFAULT_FREE_BYTES = 8e9;
export const STORED_URI_PREFIX = '/stored-recordings/';

export async function fetchAudio(
  environment: FakeEnvironment,
  { uri, headers }: AudioSource,
  signal?: AbortSignal,
): Promise<Blob> {
  const response = await environment.fetch(uri, { headers, signal });
  if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}`);
  return response.blob();
}

export async function readStoredAudio(uri: string): Promise<Blob> {
  const response = await (await caches.open(CACHE_NAME)).match(uri);
  if (!response) throw new Error(`${uri} is not stored`);
  return response.blob();
}

function getStoredUri({ reciterId, surah, ayah }: Recording): string {
  return `${STORED_URI_PREFIX}${reciterId}/${surah}/${ayah}`;
}

/** Keeps the audio in the Cache API, and its listing in storage. Option: `freeBytes`. */
export function createFakeRecordingStore(environment: FakeEnvironment): RecordingStore {
  const { storage, getOption } = environment;

  function readSurahs(reciterId: string): StoredSurah[] {
    return JSON.parse(storage.getItem(`recordings.${reciterId}`) ?? '[]') as StoredSurah[];
  }

  function findSurah(reciterId: string, surah: number): StoredSurah {
    const stored = readSurahs(reciterId).find((candidate) => candidate.surah === surah);
    return stored ?? { surah, ayahs: [], sizeBytes: 0 };
  }

  function writeSurah(reciterId: string, stored: StoredSurah): void {
    const surahs = readSurahs(reciterId).filter(({ surah }) => surah !== stored.surah);
    if (stored.ayahs.length > 0) surahs.push(stored);
    storage.setItem(`recordings.${reciterId}`, JSON.stringify(surahs));
  }

  return {
    listSurahs: async (reciterId) => readSurahs(reciterId),
    async findFileUri(recording) {
      const { ayahs } = findSurah(recording.reciterId, recording.surah);
      return ayahs.includes(recording.ayah) ? getStoredUri(recording) : null;
    },
    async downloadFile(recording, source, signal) {
      const blob = await fetchAudio(environment, source, signal);
      await (await caches.open(CACHE_NAME)).put(getStoredUri(recording), new Response(blob));
      const { reciterId, surah, ayah } = recording;
      const { ayahs, sizeBytes } = findSurah(reciterId, surah);
      writeSurah(reciterId, { surah, ayahs: [...ayahs, ayah], sizeBytes: sizeBytes + blob.size });
      return blob.size;
    },
    async deleteSurah(reciterId, surah) {
      const cache = await caches.open(CACHE_NAME);
      for (const ayah of findSurah(reciterId, surah).ayahs) {
        await cache.delete(getStoredUri({ reciterId, surah, ayah }));
      }
      writeSurah(reciterId, { surah, ayahs: [], sizeBytes: 0 });
    },
    getFreeBytes: () => getOption('freeBytes', DEFAULT_FREE_BYTES),
  };
}
