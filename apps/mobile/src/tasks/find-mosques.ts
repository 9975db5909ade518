import { z } from 'zod';
import type { Coordinates } from '../domain/location';
import {
  mergeCachedMosques,
  type Mosque,
  mosqueSchema,
  type NearbyMosque,
  roundCoordinates,
  selectNearestMosques,
} from '../domain/mosque';
import type { Services } from '../services';

const CACHE_FILE_NAME = 'mosques.json';

type SearchServices = Pick<Services, 'mosqueSource' | 'textFileStore' | 'errorReporter'>;

export interface MosqueSearchResult {
  mosques: NearbyMosque[];
  /** True if the search failed, and `mosques` come from earlier searches. */
  isCached: boolean;
}

async function readCache({ textFileStore, errorReporter }: SearchServices): Promise<Mosque[]> {
  try {
    const json = await textFileStore.readText(CACHE_FILE_NAME);
    return z.array(mosqueSchema).parse(JSON.parse(json ?? '[]'));
  } catch (error) {
    errorReporter.reportError(error);
    return [];
  }
}

async function addToCache(services: SearchServices, results: Mosque[]): Promise<void> {
  const mosques = mergeCachedMosques(await readCache(services), results);
  await services.textFileStore.writeText(CACHE_FILE_NAME, JSON.stringify(mosques));
}

/** Rejects only if the search fails and no cached mosque lies within `radiusKm`. */
export async function findMosques(
  services: SearchServices,
  position: Coordinates,
  radiusKm: number,
): Promise<MosqueSearchResult> {
  try {
    const results = await services.mosqueSource.searchMosques(roundCoordinates(position), radiusKm);
    await addToCache(services, results).catch(services.errorReporter.reportError);
    return { mosques: selectNearestMosques(results, position, radiusKm), isCached: false };
  } catch (error) {
    const mosques = selectNearestMosques(await readCache(services), position, radiusKm);
    if (mosques.length === 0) throw error;
    return { mosques, isCached: true };
  }
}
