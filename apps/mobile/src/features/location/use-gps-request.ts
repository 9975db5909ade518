import { useEffect, useRef, useState } from 'react';
import { createPositionLocation } from '../../domain/city';
import type { LocationSetting } from '../../domain/location';
import { useServices } from '../../services';

export type GpsState = 'idle' | 'locating' | 'denied' | 'blocked' | 'unavailable';

interface GpsRequest {
  state: GpsState;
  /** Asks for permission and a fix. It never rejects: `state` holds the failure. */
  start(): Promise<void>;
  /** Ignores the result of the request in progress. */
  cancel(): void;
}

export function useGpsRequest(onLocated: (location: LocationSetting) => void): GpsRequest {
  const { locator, device, errorReporter } = useServices();
  const [state, setState] = useState<GpsState>('idle');
  // A fix can arrive after the user has left the screen or started to search for a city.
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function start(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setState('locating');
    try {
      const permission = await locator.requestPermission();
      if (permission !== 'granted') return setState(permission);
      const position = await locator.getPosition({ isInteractive: true });
      if (controller.signal.aborted) return;
      setState('idle');
      onLocated(createPositionLocation(position, device.getTimeZone(), 'gps'));
    } catch (error) {
      errorReporter.reportError(error);
      if (!controller.signal.aborted) setState('unavailable');
    }
  }

  function cancel(): void {
    controllerRef.current?.abort();
    setState('idle');
  }

  return { state, start, cancel };
}
