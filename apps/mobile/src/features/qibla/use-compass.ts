import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { Coordinates } from '../../domain/location';
import { type CompassReading, createCompassFilter } from '../../domain/qibla';
import { type Unsubscribe, useServices } from '../../services';

/** The latest reading, outside React state, so that a sample re-renders only what shows it. */
export interface ReadingSource {
  getReading(): CompassReading | null;
  addListener(listener: () => void): Unsubscribe;
}

function createReadingSource(): ReadingSource & { publishReading(reading: CompassReading): void } {
  const listeners = new Set<() => void>();
  let latestReading: CompassReading | null = null;
  return {
    getReading: () => latestReading,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publishReading(reading) {
      latestReading = reading;
      for (const listener of listeners) listener();
    },
  };
}

/** Runs the sensors while the screen is focused. `isAvailable` is null until it is known. */
export function useCompass(
  position: Coordinates,
  bearingDegrees: number,
): { isAvailable: boolean | null; source: ReadingSource } {
  const { compass, clock, haptics, errorReporter } = useServices();
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  const [source] = useState(createReadingSource);

  useEffect(() => {
    compass.isAvailable().then(setIsAvailable, (error: unknown) => {
      errorReporter.reportError(error);
      setIsAvailable(false);
    });
  }, [compass, errorReporter]);

  // expo-sensors itself pauses the sensors while the app is in the background.
  useFocusEffect(
    useCallback(() => {
      if (!isAvailable) return undefined;
      const filterSample = createCompassFilter(position, bearingDegrees, clock.getNow());
      return compass.addSampleListener((sample) => {
        const reading = filterSample(sample);
        if (reading.isAligned && !source.getReading()?.isAligned) haptics.playSuccess();
        source.publishReading(reading);
      });
    }, [isAvailable, position, bearingDegrees, compass, clock, haptics, source]),
  );

  return { isAvailable, source };
}

/** Re-renders when the primitive that `select` derives from the reading changes. */
export function useReadingValue<Value extends string | number | boolean | null>(
  source: ReadingSource,
  select: (reading: CompassReading | null) => Value,
): Value {
  return useSyncExternalStore(source.addListener, () => select(source.getReading()));
}
