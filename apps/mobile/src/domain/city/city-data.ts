import type { Language } from '../language';
import type { Coordinates } from '../location';

/** The output of `scripts/generate-cities.ts`. */
export interface CityData {
  /**
   * Most populous first. Tab-separated: lat, lon, name, country code, index into `regionNames`,
   * index into `timeZones`, log10 of the population.
   */
  rows: string[];
  translatedNames: Record<number, Partial<Record<Language, string>>>;
  timeZones: string[];
  regionNames: string[];
  countryNames: Record<Language, Record<string, string>>;
  /**
   * One line a row: `|name=` for each name, `~alias=` for each alias, then `#rowIndex`.
   * `indexOf` over one string is native code, so it is fast without a JIT compiler. The Latin keys
   * are apart because Hermes stores an all-ASCII string in half the space.
   */
  latinIndex: string;
  nonLatinIndex: string;
  soundIndex: string;
}

export interface City extends Coordinates {
  id: number;
  name: string;
  translatedNames: Partial<Record<Language, string>>;
  regionName: string;
  countryCode: string;
  tz: string;
  populationMagnitude: number;
}

export function loadCityData(): CityData {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluated on first use
  return require('./generated/cities.json') as CityData;
}

export function readCity(rowIndex: number): City {
  const { rows, translatedNames, regionNames, timeZones } = loadCityData();
  const [lat, lon, name = '', countryCode = '', regionIndex, timeZoneIndex, magnitude] = (
    rows[rowIndex] ?? ''
  ).split('\t');
  return {
    id: rowIndex,
    name,
    translatedNames: translatedNames[rowIndex] ?? {},
    regionName: regionNames[Number(regionIndex)] ?? '',
    countryCode,
    lat: Number(lat),
    lon: Number(lon),
    tz: timeZones[Number(timeZoneIndex)] ?? 'UTC',
    populationMagnitude: Number(magnitude),
  };
}

export function getCountryName(countryCode: string, language: Language): string {
  return loadCityData().countryNames[language][countryCode] ?? countryCode;
}
