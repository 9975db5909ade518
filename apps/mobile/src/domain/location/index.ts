export {
  calculateDistanceKm,
  type Coordinates,
  getLocationLabel,
  type LocationSetting,
  locationSettingSchema,
} from './location-setting';
export { isLongMove, requiresRecalculation } from './moves';
export { parseDegrees } from './parse-degrees';
