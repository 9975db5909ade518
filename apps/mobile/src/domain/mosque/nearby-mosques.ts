import { getDistance } from 'geolib';
import { z } from 'zod';
import type { Coordinates } from '../location';

export const RADIUS_OPTIONS_KM = [1, 2, 5, 10] as const;
export const MAX_SHOWN_MOSQUE_COUNT = 50;
const MAX_CACHED_MOSQUE_COUNT = 1000;

export const mosqueSchema = z.object({
  id: z.number(),
  lat: z.number(),
  lon: z.number(),
  /** Empty if the mosque has no recorded name. */
  name: z.string(),
});
export type Mosque = z.infer<typeof mosqueSchema>;

export interface NearbyMosque extends Mosque {
  distanceMeters: number;
}

/** Two decimals are about 1 km, which is all that the server learns of the user's position. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export function selectNearestMosques(
  mosques: readonly Mosque[],
  { lat, lon }: Coordinates,
  radiusKm: number,
): NearbyMosque[] {
  return mosques
    .map((mosque) => ({
      ...mosque,
      distanceMeters: getDistance({ lat, lon }, { lat: mosque.lat, lon: mosque.lon }),
    }))
    .filter((mosque) => mosque.distanceMeters <= radiusKm * 1000)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_SHOWN_MOSQUE_COUNT);
}

/** Puts `results` before the mosques of earlier searches, and drops the oldest. */
export function mergeCachedMosques(
  cached: readonly Mosque[],
  results: readonly Mosque[],
): Mosque[] {
  const resultIds = new Set(results.map((mosque) => mosque.id));
  const earlierMosques = cached.filter((mosque) => !resultIds.has(mosque.id));
  return [...results, ...earlierMosques].slice(0, MAX_CACHED_MOSQUE_COUNT);
}
