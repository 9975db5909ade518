import { Accelerometer, Magnetometer } from 'expo-sensors';
import type { Vector } from '../../domain/qibla';
import { type QiblaServices, SAMPLE_INTERVAL_MS } from '../../services/qibla';
import type { BaseServices } from '../../services/services';

export function createQiblaAdapters({ device }: BaseServices): QiblaServices {
  // At rest, Android's accelerometer points away from the ground and iOS's towards it.
  const upSign = device.platform === 'ios' ? -1 : 1;
  return {
    compass: {
      isAvailable: async () =>
        (await Magnetometer.isAvailableAsync()) && Accelerometer.isAvailableAsync(),
      addSampleListener(listener) {
        let up: Vector | undefined;
        Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
        Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
        const subscriptions = [
          Accelerometer.addListener(({ x, y, z }) => {
            up = { x: upSign * x, y: upSign * y, z: upSign * z };
          }),
          Magnetometer.addListener((magneticField) => up && listener({ up, magneticField })),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
      },
    },
  };
}
