import type { ReactNode } from 'react';
import type { LocationSetting } from '../../domain/location';
import { useLocalization } from '../../i18n';
import { Countdown } from '../../ui';
import { useFastCountdown } from './use-fast-countdown';

/** One line over a sky: the time left until sehri ends or iftar. Nothing outside Ramadan. */
export function FastCountdownLine({ location }: { location: LocationSetting }): ReactNode {
  const { t } = useLocalization();
  const { boundary, validUntil, ramadanDay } = useFastCountdown(location);
  // On a moon-dependent day the date above this line reads 1 Shawwal.
  if (!ramadanDay || ramadanDay.isMoonDependent) return null;
  return (
    <Countdown
      target={validUntil}
      variant="label"
      weight="semibold"
      color="gold"
      formatLabel={(time) => t(`ramadan.countdownLines.${boundary}`, { time })}
    />
  );
}
