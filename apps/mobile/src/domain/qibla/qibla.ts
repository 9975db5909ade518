import { getGreatCircleBearing } from 'geolib';
import { calculateDistanceKm, type Coordinates } from '../location';

const KAABA: Coordinates = { lat: 21.4225, lon: 39.8262 };

export interface Qibla {
  /** Clockwise from true north, 0 to 360. */
  bearingDegrees: number;
  distanceKm: number;
}

export function calculateQibla({ lat, lon }: Coordinates): Qibla {
  return {
    bearingDegrees: getGreatCircleBearing({ lat, lon }, KAABA),
    distanceKm: calculateDistanceKm({ lat, lon }, KAABA),
  };
}
