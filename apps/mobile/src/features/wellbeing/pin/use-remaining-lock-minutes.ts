import { useCallback } from 'react';
import { MINUTE_MS } from '../../../domain/time';
import { getRemainingLockMs } from '../../../domain/wellbeing';
import { useClockValue } from '../../../services';
import { usePinRecord, useWellbeingServices } from '../queries';

/** Returns the minutes, rounded up, for which the PIN is locked. 0 means that it is not. */
export function useRemainingLockMinutes(): number {
  const { wellbeing } = useWellbeingServices();
  const record = usePinRecord().data;
  const calculateLock = useCallback(
    (now: Date) => {
      const remainingMs = record ? getRemainingLockMs(record, wellbeing.getUptime()) : 0;
      return {
        minutes: Math.ceil(remainingMs / MINUTE_MS),
        validUntil: new Date(now.getTime() + (remainingMs % MINUTE_MS || MINUTE_MS)),
      };
    },
    [record, wellbeing],
  );
  return useClockValue(calculateLock).minutes;
}
