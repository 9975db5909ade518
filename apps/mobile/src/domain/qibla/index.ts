export {
  type CompassReading,
  createCompassFilter,
  type SensorSample,
  type Vector,
} from './compass';
export { calculateQibla } from './qibla';
