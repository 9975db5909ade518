import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../domain/time';
import { useServices } from './context';

/**
 * Returns `calculate(now)`, and re-renders only when that result expires or the clock moves back.
 * `calculate` must keep its identity between renders.
 */
export function useClockValue<Value extends { validUntil: Date }>(
  calculate: (now: Date) => Value,
): Value {
  const { clock, device } = useServices();

  const getSnapshot = useMemo(
    () => createSnapshotGetter(() => clock.getNow(), calculate),
    [clock, calculate],
  );

  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const refresh = (): void => {
        clearTimeout(timer);
        const remainingMs = getSnapshot().validUntil.getTime() - clock.getNow().getTime();
        // Timers do not follow a change of the system clock, so none runs longer than a minute.
        timer = setTimeout(refresh, Math.min(remainingMs, MINUTE_MS));
        notify();
      };
      refresh();
      const unsubscribe = device.addAppStateListener(refresh);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, device, getSnapshot],
  );

  return useSyncExternalStore(subscribe, getSnapshot);
}

function createSnapshotGetter<Value extends { validUntil: Date }>(
  getNow: () => Date,
  calculate: (now: Date) => Value,
): () => Value {
  let snapshot: { calculatedAt: Date; value: Value } | undefined;
  return () => {
    const now = getNow();
    if (!snapshot || now >= snapshot.value.validUntil || now < snapshot.calculatedAt) {
      snapshot = { calculatedAt: now, value: calculate(now) };
    }
    return snapshot.value;
  };
}

/** Returns the current time, rounded down to `intervalMs`, and re-renders once each interval. */
export function useNow(intervalMs: number): Date {
  const calculateTick = useCallback(
    (now: Date) => {
      const tickMs = Math.floor(now.getTime() / intervalMs) * intervalMs;
      return { tick: new Date(tickMs), validUntil: new Date(tickMs + intervalMs) };
    },
    [intervalMs],
  );
  return useClockValue(calculateTick).tick;
}
