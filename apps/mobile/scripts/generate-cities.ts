// Builds the offline city index from GeoNames (CC BY 4.0). `CityData` describes the output.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { CityData } from '../src/domain/city/city-data';
import { createSearchKey, createSoundKey, isLatinKey } from '../src/domain/city/search-key';
import { type Language, LANGUAGES } from '../src/domain/language';
import { type Place, readPlaces } from './cities/read-places';
import translatedNames from './cities/translated-names.json';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/domain/city/generated');
const MIN_POPULATION_FOR_LATIN_ALIASES = 100_000;
/** GeoNames writes machine transliterations in lower case, and airport codes in upper case. */
const LATIN_ALIAS = /^\p{Lu}\p{Ll}[\p{Script=Latin} '’-]+$/u;
const BANGLA_OR_ARABIC_ALIAS = /^[\p{Script=Bengali}\p{Script=Arabic}\p{M} ]+$/u;
/** Arabic proper: GeoNames mixes it with Persian and Urdu, and does not say which is which. */
const ARABIC_NAME = /^[\u0621-\u0652 ]+$/;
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

function listAliases({ aliases, population, countryCode }: Place): string[] {
  const hasLatinAliases = population >= MIN_POPULATION_FOR_LATIN_ALIASES || countryCode === 'BD';
  return aliases.filter(
    (alias) => BANGLA_OR_ARABIC_ALIAS.test(alias) || (hasLatinAliases && LATIN_ALIAS.test(alias)),
  );
}

function createIndexLine(nameKeys: string[], aliasKeys: string[], rowIndex: number): string {
  const keys = [...new Set(nameKeys)].map((key) => `|${key}=`);
  const otherKeys = [...new Set(aliasKeys)]
    .filter((key) => !nameKeys.includes(key))
    .map((key) => `~${key}=`);
  return keys.length + otherKeys.length === 0
    ? ''
    : `${keys.join('')}${otherKeys.join('')}#${rowIndex}\n`;
}

const places = readPlaces();
const timeZones = [...new Set(places.map((place) => place.tz))];
const regionNames = [...new Set(places.map((place) => place.regionName))];
const countryCodes = [...new Set(places.map((place) => place.countryCode))];
const countryNames = LANGUAGES.map((language) => {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  return [language, Object.fromEntries(countryCodes.map((code) => [code, displayNames.of(code)]))];
});

const data: CityData = {
  rows: [],
  translatedNames: {},
  timeZones,
  regionNames,
  countryNames: Object.fromEntries(countryNames) as CityData['countryNames'],
  latinIndex: '',
  nonLatinIndex: '',
  soundIndex: '',
};

for (const [rowIndex, place] of places.entries()) {
  const { en: name = getDisplayName(place), ...otherNames } = getTranslatedNames(place);
  const magnitude = Math.log10(Math.max(place.population, 1000)).toFixed(1);
  const coordinates = [place.lat, place.lon].map((degrees) => Number(degrees.toFixed(3)));
  data.rows.push(
    [
      ...coordinates,
      name,
      place.countryCode,
      regionNames.indexOf(place.regionName),
      timeZones.indexOf(place.tz),
      magnitude,
    ].join('\t'),
  );
  if (Object.keys(otherNames).length > 0) data.translatedNames[rowIndex] = otherNames;

  const nameKeys = [name, place.name, ...Object.values(otherNames)].map(createSearchKey);
  const aliasKeys = listAliases(place).map(createSearchKey);
  const isNonLatinKey = (key: string): boolean => !isLatinKey(key);
  data.latinIndex += createIndexLine(
    nameKeys.filter(isLatinKey),
    aliasKeys.filter(isLatinKey),
    rowIndex,
  );
  data.nonLatinIndex += createIndexLine(
    nameKeys.filter(isNonLatinKey),
    aliasKeys.filter(isNonLatinKey),
    rowIndex,
  );
  data.soundIndex += createIndexLine(nameKeys.filter(isLatinKey).map(createSoundKey), [], rowIndex);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(path.join(OUTPUT_DIRECTORY, 'cities.json'), JSON.stringify(data));
