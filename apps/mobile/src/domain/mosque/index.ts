export { type Bounds, calculateBounds, unwrapLongitude } from './map-bounds';
export { createMapsUrl } from './maps-url';
export {
  MAX_SHOWN_MOSQUE_COUNT,
  mergeCachedMosques,
  type Mosque,
  mosqueSchema,
  type NearbyMosque,
  RADIUS_OPTIONS_KM,
  roundCoordinates,
  selectNearestMosques,
} from './nearby-mosques';
