import { LANGUAGES } from '../language';
import { type City, getCountryName, loadCityData, readCity } from './city-data';
import { findRowIndexes } from './search-index';
import { createSearchKey, createSoundKey, isLatinKey } from './search-key';

const MAX_RESULT_COUNT = 20;
const MAX_MATCHES_PER_PATTERN = 40;
const MIN_FUZZY_KEY_LENGTH = 4;

/** A city's score is its population's order of magnitude, plus the bonus of its best match. */
interface Pattern {
  index: string;
  text: string;
  bonus: number;
}

function listPatterns(key: string): Pattern[] {
  const { latinIndex, nonLatinIndex, soundIndex } = loadCityData();
  const index = isLatinKey(key) ? latinIndex : nonLatinIndex;
  const patterns = [
    { index, text: `|${key}=`, bonus: 3 },
    { index, text: `~${key}=`, bonus: 1.5 },
    { index, text: `|${key}`, bonus: 0.5 },
    // Large cities have aliases that start with almost anything.
    { index, text: `~${key}`, bonus: -1.5 },
  ];
  if (key.length < MIN_FUZZY_KEY_LENGTH || /\d/.test(key)) return patterns;

  patterns.push({ index, text: key, bonus: -3 });
  if (isLatinKey(key))
    patterns.push({ index: soundIndex, text: `|${createSoundKey(key)}=`, bonus: -4 });
  return patterns;
}

function rankCities(name: string): City[] {
  const key = createSearchKey(name);
  if (key === '') return [];

  const matches = new Map<number, { city: City; score: number }>();
  for (const { index, text, bonus } of listPatterns(key)) {
    for (const rowIndex of findRowIndexes(index, text, MAX_MATCHES_PER_PATTERN)) {
      if (matches.has(rowIndex)) continue;
      const city = readCity(rowIndex);
      matches.set(rowIndex, { city, score: Math.log10(city.population) + bonus });
    }
  }
  return [...matches.values()].sort((a, b) => b.score - a.score).map(({ city }) => city);
}

function isInArea(city: City, areaKey: string): boolean {
  const countryNames = LANGUAGES.map((language) => getCountryName(city.countryCode, language));
  return [city.countryCode, city.regionName, ...countryNames].some((name) =>
    createSearchKey(name).startsWith(areaKey),
  );
}

/** Finds cities by name in any of the app's scripts, best match first. "Name, area" narrows them. */
export function searchCities(query: string): City[] {
  const hasComma = /[,،]/.test(query);
  const wholeQueryMatches = hasComma ? [] : rankCities(query);
  if (wholeQueryMatches.length > 0) return wholeQueryMatches.slice(0, MAX_RESULT_COUNT);

  // Without a comma, the last word may name the area.
  const [name = '', area = ''] = hasComma ? query.split(/[,،]/) : query.trim().split(/\s+(?=\S+$)/);
  const cities = rankCities(name).slice(0, MAX_MATCHES_PER_PATTERN);
  const areaKey = createSearchKey(area);
  const citiesInArea = cities.filter((city) => isInArea(city, areaKey));
  return (citiesInArea.length > 0 ? citiesInArea : cities).slice(0, MAX_RESULT_COUNT);
}
