export { type City, getCountryName } from './city-data';
export * from './nearest-cities';
export { searchCities } from './search-cities';
