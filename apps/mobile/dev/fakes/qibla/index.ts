import { type QiblaServices, SAMPLE_INTERVAL_MS } from '../../../src/services/qibla';
import type { FakeEnvironment } from '../environment';

/** The dip of the field in Dhaka. */
const INCLINATION_RADIANS = 0.65;

/** A phone that lies flat. Options: `hasCompass`, `magneticHeading` in degrees, `fieldMicrotesla`. */
export function createQiblaFakes({ getOption, recordEvent }: FakeEnvironment): QiblaServices {
  return {
    compass: {
      isAvailable: async () => getOption('hasCompass', true),
      addSampleListener(listener) {
        recordEvent('compass', 'started');
        const timer = setInterval(() => {
          const headingRadians = (getOption('magneticHeading', 254) * Math.PI) / 180;
          const strength = getOption('fieldMicrotesla', 47);
          const horizontal = strength * Math.cos(INCLINATION_RADIANS);
          listener({
            up: { x: 0, y: 0, z: 1 },
            magneticField: {
              x: -horizontal * Math.sin(headingRadians),
              y: horizontal * Math.cos(headingRadians),
              z: -strength * Math.sin(INCLINATION_RADIANS),
            },
          });
        }, SAMPLE_INTERVAL_MS);
        return () => {
          clearInterval(timer);
          recordEvent('compass', 'stopped');
        };
      },
    },
  };
}
