import type { Coordinates } from '../location';

/** West, south, east, north. A longitude passes ±180 rather than wrap around. */
export type Bounds = [number, number, number, number];

/** Returns `lon`, shifted by a full turn if that brings it nearer to `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** About 200 m, so that a single mosque does not fill the map. */
const MIN_HALF_SPAN_DEGREES = 0.002;

export function calculateBounds(center: Coordinates, mosques: readonly Coordinates[]): Bounds {
  const lats = mosques.map(({ lat }) => lat);
  const lons = mosques.map(({ lon }) => unwrapLongitude(lon, center.lon));
  return [
    Math.min(center.lon - MIN_HALF_SPAN_DEGREES, ...lons),
    Math.min(center.lat - MIN_HALF_SPAN_DEGREES, ...lats),
    Math.max(center.lon + MIN_HALF_SPAN_DEGREES, ...lons),
    Math.max(center.lat + MIN_HALF_SPAN_DEGREES, ...lats),
  ];
}
