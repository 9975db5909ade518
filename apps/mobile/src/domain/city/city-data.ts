import type { Language } from '../language';
import type { Coordinates } from '../location';

/** Hermes stores an integer in half the space of a fraction. */
export const COORDINATE_UNITS_PER_DEGREE = 1000;

export interface Area {
  countryCode: string;
  regionName: string;
  tz: string;
}

/** The output of `scripts/generate-cities.ts`: columns by row index, most populous city first. */
export interface CityData {
  names: string[];
  latitudes: number[];
  longitudes: number[];
  populations: number[];
  /** Indexes into `areas`. */
  areaIndexes: number[];
  translatedNames: Record<number, Partial<Record<Language, string>>>;
  areas: Area[];
  countryNames: Record<Language, Record<string, string>>;
  /** Search indexes. The Latin keys are apart because Hermes stores ASCII in half the space. */
  latinIndex: string;
  nonLatinIndex: string;
  soundIndex: string;
}

export interface City extends Coordinates, Area {
  id: number;
  name: string;
  translatedNames: Partial<Record<Language, string>>;
  population: number;
}

export function loadCityData(): CityData {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluated on first use
  return require('./generated/cities.json') as CityData;
}

export function readCity(rowIndex: number): City {
  const { names, translatedNames, latitudes, longitudes, populations, areaIndexes, areas } =
    loadCityData();
  return {
    id: rowIndex,
    name: names[rowIndex] as string,
    translatedNames: translatedNames[rowIndex] ?? {},
    lat: (latitudes[rowIndex] as number) / COORDINATE_UNITS_PER_DEGREE,
    lon: (longitudes[rowIndex] as number) / COORDINATE_UNITS_PER_DEGREE,
    population: populations[rowIndex] as number,
    ...(areas[areaIndexes[rowIndex] as number] as Area),
  };
}

export function getCountryName(countryCode: string, language: Language): string {
  return loadCityData().countryNames[language][countryCode] ?? countryCode;
}
