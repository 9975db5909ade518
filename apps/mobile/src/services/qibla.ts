import type { SensorSample } from '../domain/qibla';
import type { Unsubscribe } from './core';

export const SAMPLE_INTERVAL_MS = 50;

/** The raw sensors, which need no location permission. */
export interface Compass {
  isAvailable(): Promise<boolean>;
  /** The sensors run only while there is a listener. */
  addSampleListener(listener: (sample: SensorSample) => void): Unsubscribe;
}

export interface QiblaServices {
  compass: Compass;
}
