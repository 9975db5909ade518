import { useCallback } from 'react';
import type { LocationSetting } from '../../domain/location';
import { getPrayerStatus, type PrayerStatus } from '../../domain/prayer';
import { useClockValue } from '../../services';
import { prayerSettingsValue, useValue } from '../../store';

/** Re-renders when a prayer or a window starts or ends, and at midnight; not on each second. */
export function usePrayerStatus(location: LocationSetting): PrayerStatus {
  const settings = useValue(prayerSettingsValue);
  return useClockValue(
    useCallback((now: Date) => getPrayerStatus(now, location, settings), [location, settings]),
  );
}
