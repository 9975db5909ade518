import { useCallback } from 'react';
import { addDays, getLocalDate, getStartOfDay, type IsoDate } from '../domain/time';
import { useClockValue, useServices } from '../services';
import { useValue } from './hooks';
import { locationValue } from './schemas/settings';

/** Returns the location's time zone, or the phone's while no location is set. */
export function useTimeZone(): string {
  const { device } = useServices();
  return useValue(locationValue)?.tz ?? device.getTimeZone();
}

/** Returns today's date in `useTimeZone()`, and re-renders at its midnight. */
export function useToday(): IsoDate {
  const tz = useTimeZone();
  const calculateToday = useCallback(
    (now: Date) => {
      const date = getLocalDate(now, tz);
      return { date, validUntil: getStartOfDay(addDays(date, 1), tz) };
    },
    [tz],
  );
  return useClockValue(calculateToday).date;
}
