import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactNode } from 'react';
import { getLocationLabel, type LocationSetting } from '../../domain/location';
import type { PrayerDay } from '../../domain/prayer';
import { getUtcOffsetMs, MINUTE_MS } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { Banner } from '../../ui';

/** Says when the times of `days` are estimated, or are in another time zone than the phone. */
export function TimesNotes({
  days,
  location,
}: {
  days: PrayerDay[];
  location: LocationSetting;
}): ReactNode {
  const { t, language, formatDuration } = useLocalization();
  const { device } = useServices();
  const noon = days[0]?.dhuhr;
  const aheadMinutes = noon
    ? (getUtcOffsetMs(noon, location.tz) - getUtcOffsetMs(noon, device.getTimeZone())) / MINUTE_MS
    : 0;
  const estimatedTimes = days.flatMap((day) => day.estimatedTimes);

  return (
    <>
      {estimatedTimes.length > 0 && (
        <Banner
          icon={SunHorizonIcon}
          message={t(
            estimatedTimes.includes('sunrise')
              ? 'prayer.estimated.polar'
              : 'prayer.estimated.twilight',
          )}
        />
      )}
      {aheadMinutes !== 0 && (
        <Banner
          tone="primary"
          icon={GlobeIcon}
          message={t(aheadMinutes > 0 ? 'prayer.timeZone.ahead' : 'prayer.timeZone.behind', {
            city: getLocationLabel(location, language),
            duration: formatDuration(Math.abs(aheadMinutes)),
          })}
        />
      )}
    </>
  );
}
