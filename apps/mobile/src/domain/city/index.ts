export { type City, getCountryName } from './city-data';
export { createCityLocation, createPositionLocation, listNearbyTimeZones } from './nearest-cities';
export { searchCities } from './search-cities';
