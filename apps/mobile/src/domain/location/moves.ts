import { calculateDistanceKm, type Coordinates, type LocationSetting } from './location-setting';

const RECALCULATION_DISTANCE_KM = 5;
const LONG_MOVE_DISTANCE_KM = 150;

export function requiresRecalculation(
  location: LocationSetting,
  position: Coordinates,
  tz: string,
): boolean {
  return location.tz !== tz || calculateDistanceKm(location, position) > RECALCULATION_DISTANCE_KM;
}

/** Whether settings that were chosen at `from` may no longer suit `to`. */
export function isLongMove(from: LocationSetting, to: LocationSetting): boolean {
  return (
    from.countryCode !== to.countryCode || calculateDistanceKm(from, to) > LONG_MOVE_DISTANCE_KM
  );
}
