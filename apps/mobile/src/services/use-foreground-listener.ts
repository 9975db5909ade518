import { useEffect, useEffectEvent } from 'react';
import { useServices } from './context';

/** Calls `listener` each time the app returns to the foreground. */
export function useForegroundListener(listener: () => void): void {
  const { device } = useServices();
  const handleForeground = useEffectEvent(listener);
  useEffect(
    () =>
      device.addAppStateListener((state) => {
        if (state === 'foreground') handleForeground();
      }),
    [device],
  );
}
