import type { ReactNode } from 'react';
import type { LocationSetting } from '../../domain/location';
import { useLocalization } from '../../i18n';
import { Countdown, Text } from '../../ui';
import { useFastCountdown } from './use-fast-countdown';

const TEXT_PROPS = { variant: 'label', weight: 'semibold', color: 'gold' } as const;

/** One line over a sky: the time left until sehri ends or iftar. Nothing outside Ramadan. */
export function FastCountdownLine({ location }: { location: LocationSetting }): ReactNode {
  const { t } = useLocalization();
  const { phase, validUntil, ramadanDay } = useFastCountdown(location);
  // On a moon-dependent day the date above this line reads 1 Shawwal.
  if (!ramadanDay || ramadanDay.isMoonDependent) return null;
  if (phase === 'iftar') return <Text {...TEXT_PROPS}>{t('ramadan.iftarNow')}</Text>;
  return (
    <Countdown
      {...TEXT_PROPS}
      target={validUntil}
      formatLabel={(time) => t(`ramadan.countdownLines.${phase}`, { time })}
    />
  );
}
