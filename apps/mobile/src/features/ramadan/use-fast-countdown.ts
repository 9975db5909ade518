import { useCallback } from 'react';
import type { LocationSetting } from '../../domain/location';
import { type FastCountdown, getFastCountdown } from '../../domain/ramadan';
import { useClockValue } from '../../services';
import { hijriSettingsValue, prayerSettingsValue, useValue } from '../../store';

/** Re-renders at the end of each phase. */
export function useFastCountdown(location: LocationSetting): FastCountdown {
  const prayerSettings = useValue(prayerSettingsValue);
  const hijriSettings = useValue(hijriSettingsValue);
  return useClockValue(
    useCallback(
      (now: Date) => getFastCountdown(now, location, prayerSettings, hijriSettings),
      [location, prayerSettings, hijriSettings],
    ),
  );
}
