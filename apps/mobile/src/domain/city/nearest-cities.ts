import { calculateDistanceKm, type Coordinates, type LocationSetting } from '../location';
import { type City, COORDINATE_UNITS_PER_DEGREE, loadCityData, readCity } from './city-data';

/** Beyond this, a city's name or zone says little about a position. */
const NEARBY_KM = 100;
const RESIDENTS_PER_SQUARE_KM = 20_000;
const KM_PER_DEGREE_OF_LATITUDE = 111;

/** Estimates a city's extent, so that central Dhaka is not named after one of its neighbourhoods. */
function estimateRadiusKm({ population }: City): number {
  return Math.sqrt(population / (Math.PI * RESIDENTS_PER_SQUARE_KM));
}

/** Returns the cities within 100 km, nearest first; in a desert or at sea, the nearest one. */
function findNearbyCities(position: Coordinates, radiusKm = NEARBY_KM): [City, ...City[]] {
  const latitude = position.lat * COORDINATE_UNITS_PER_DEGREE;
  const maxDifference = (radiusKm / KM_PER_DEGREE_OF_LATITUDE) * COORDINATE_UNITS_PER_DEGREE;
  const [nearestCity, ...otherCities] = loadCityData()
    // Most rows are rejected by latitude alone, without being read.
    .latitudes.flatMap((rowLatitude, rowIndex) =>
      Math.abs(rowLatitude - latitude) <= maxDifference ? readCity(rowIndex) : [],
    )
    .map((city) => ({
      city,
      distanceKm: calculateDistanceKm(position, city) - estimateRadiusKm(city),
    }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .map(({ city }) => city);
  if (!nearestCity) return [findNearbyCities(position, radiusKm * 4)[0]];
  return [nearestCity, ...otherCities];
}

/** Returns the time zones of the cities around `position`, nearest first. */
export function listNearbyTimeZones(position: Coordinates): string[] {
  return [...new Set(findNearbyCities(position).map((city) => city.tz))];
}

export function createCityLocation({
  lat,
  lon,
  tz,
  name,
  translatedNames,
  countryCode,
}: City): LocationSetting {
  return {
    lat,
    lon,
    tz,
    cityLabel: name,
    translatedLabels: translatedNames,
    countryCode,
    source: 'manual',
  };
}

/** Names `position` after the nearest city in `tz`, so that a border village keeps its country. */
export function createPositionLocation(
  position: Coordinates,
  tz: string,
  source: LocationSetting['source'],
): LocationSetting {
  const cities = findNearbyCities(position);
  const city = cities.find((candidate) => candidate.tz === tz) ?? cities[0];
  return { ...createCityLocation(city), lat: position.lat, lon: position.lon, tz, source };
}
