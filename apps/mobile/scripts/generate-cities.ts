// Builds the offline city index from GeoNames (CC BY 4.0). `CityData` describes the output.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  type Area,
  type CityData,
  COORDINATE_UNITS_PER_DEGREE,
} from '../src/domain/city/city-data';
import { createIndexEntry } from '../src/domain/city/search-index';
import { createSearchKey, createSoundKey, isLatinKey } from '../src/domain/city/search-key';
import { type Language, LANGUAGES } from '../src/domain/language';
import { type Place, readPlaces } from './cities/read-places';
import translatedNames from './cities/translated-names.json';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/domain/city/generated');
/** GeoNames gives some towns a population of 0, which has no logarithm. */
const MIN_RANKED_POPULATION = 1000;
const MIN_POPULATION_FOR_LATIN_ALIASES = 100_000;
/** GeoNames writes machine transliterations in lower case, and airport codes in upper case. */
const LATIN_ALIAS = /^\p{Lu}\p{Ll}[\p{Script=Latin} '’-]+$/u;
const BANGLA_OR_ARABIC_ALIAS = /^[\p{Script=Bengali}\p{Script=Arabic}\p{M} ]+$/u;
/** Arabic proper: GeoNames mixes it with Persian and Urdu, and does not say which is which. */
const ARABIC_NAME = /^[\u0621-\u0652 ]+$/;
/** Matches a search key with a letter of Persian, Urdu, Kurdish or Uyghur that Arabic lacks. */
const EXTENDED_ARABIC_KEY = /[\u0671-\u06ff]/;
const EXTENDED_ARABIC_COUNTRIES = ['AF', 'IN', 'IQ', 'IR', 'PK'];
const ARAB_COUNTRIES = 'AE BH DZ EG IQ JO KW LB LY MA MR OM PS QA SA SD SY TN YE'.split(' ');

type Names = Partial<Record<Language, string>>;

function getTranslatedNames({ name, countryCode, aliases }: Place): Names {
  const writtenNames = (translatedNames as Record<string, Names>)[`${countryCode}:${name}`];
  const arabicAliases = aliases.filter((alias) => ARABIC_NAME.test(alias));
  const hasOneArabicName = ARAB_COUNTRIES.includes(countryCode) && arabicAliases.length === 1;
  return { ...(hasOneArabicName && { ar: arabicAliases[0] }), ...writtenNames };
}

/** GeoNames marks long vowels and emphatic consonants, which everyday spelling omits. */
function getDisplayName({ name, countryCode }: Place): string {
  const isRomanized = ['BD', 'IN', 'PK', 'AF', 'IR', ...ARAB_COUNTRIES].includes(countryCode);
  return isRomanized ? name.normalize('NFD').replace(/\p{M}/gu, '') : name;
}

function listAliasKeys({ aliases, population, countryCode }: Place): string[] {
  const hasLatinAliases = population >= MIN_POPULATION_FOR_LATIN_ALIASES || countryCode === 'BD';
  const usesExtendedArabic = EXTENDED_ARABIC_COUNTRIES.includes(countryCode);
  return aliases
    .filter(
      (alias) => BANGLA_OR_ARABIC_ALIAS.test(alias) || (hasLatinAliases && LATIN_ALIAS.test(alias)),
    )
    .map(createSearchKey)
    .filter((key) => usesExtendedArabic || !EXTENDED_ARABIC_KEY.test(key));
}

function getAreaKey({ countryCode, regionName, tz }: Area): string {
  return [countryCode, regionName, tz].join('|');
}

const places = readPlaces();
const areasByKey = new Map(
  places.map(({ countryCode, regionName, tz }) => {
    const area = { countryCode, regionName, tz };
    return [getAreaKey(area), area];
  }),
);
const areaKeys = [...areasByKey.keys()];
const countryCodes = [...new Set(places.map((place) => place.countryCode))];
const countryNames = LANGUAGES.map((language) => {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  return [language, Object.fromEntries(countryCodes.map((code) => [code, displayNames.of(code)]))];
});

const data: CityData = {
  names: [],
  latitudes: places.map(({ lat }) => Math.round(lat * COORDINATE_UNITS_PER_DEGREE)),
  longitudes: places.map(({ lon }) => Math.round(lon * COORDINATE_UNITS_PER_DEGREE)),
  populations: places.map(({ population }) => Math.max(population, MIN_RANKED_POPULATION)),
  areaIndexes: places.map((place) => areaKeys.indexOf(getAreaKey(place))),
  translatedNames: {},
  areas: [...areasByKey.values()],
  countryNames: Object.fromEntries(countryNames) as CityData['countryNames'],
  latinIndex: '',
  nonLatinIndex: '',
  soundIndex: '',
};

for (const [rowIndex, place] of places.entries()) {
  const { en: name = getDisplayName(place), ...otherNames } = getTranslatedNames(place);
  data.names.push(name);
  if (Object.keys(otherNames).length > 0) data.translatedNames[rowIndex] = otherNames;

  const nameKeys = [name, place.name, ...Object.values(otherNames)].map(createSearchKey);
  const aliasKeys = listAliasKeys(place);
  const isNonLatinKey = (key: string): boolean => !isLatinKey(key);
  data.latinIndex += createIndexEntry(
    nameKeys.filter(isLatinKey),
    aliasKeys.filter(isLatinKey),
    rowIndex,
  );
  data.nonLatinIndex += createIndexEntry(
    nameKeys.filter(isNonLatinKey),
    aliasKeys.filter(isNonLatinKey),
    rowIndex,
  );
  data.soundIndex += createIndexEntry(
    nameKeys.filter(isLatinKey).map(createSoundKey),
    [],
    rowIndex,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(path.join(OUTPUT_DIRECTORY, 'cities.json'), JSON.stringify(data));
