import { getDistance } from 'geolib';
import { z } from 'zod';
import { type Language, LANGUAGES } from '../language';
import { isTimeZone } from '../time';

export interface Coordinates {
  lat: number;
  lon: number;
}

export const locationSettingSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  cityLabel: z.string(),
  /** `cityLabel` in the languages for which a translation is known. */
  translatedLabels: z.partialRecord(z.enum(LANGUAGES), z.string()).optional(),
  /** ISO 3166 alpha-2. */
  countryCode: z.string().optional(),
  /** IANA time zone name. */
  tz: z.string().refine(isTimeZone),
  source: z.enum(['gps', 'manual']),
});
export type LocationSetting = z.infer<typeof locationSettingSchema>;

export function getLocationLabel(location: LocationSetting, language: Language): string {
  return location.translatedLabels?.[language] ?? location.cityLabel;
}

export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  return getDistance({ lat: from.lat, lon: from.lon }, { lat: to.lat, lon: to.lon }) / 1000;
}
