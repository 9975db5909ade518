export { LocationNeeded } from './location-needed';
