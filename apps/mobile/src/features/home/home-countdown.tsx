import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LocationSetting } from '../../domain/location';
import { getPrayerName, type PrayerOccurrence, type PrayerStatus } from '../../domain/prayer';
import type { FastCountdown } from '../../domain/ramadan';
import { useLocalization } from '../../i18n';
import { Countdown, SPACING, Text } from '../../ui';
import { formatPrayerName } from '../prayer';
import { FastCountdownLine, useFastCountdown } from '../ramadan';

/** The width that the sun and the moon take at the end of the sky. */
const CELESTIAL_BODY_WIDTH = 100;
/** Below this window width, a countdown of ten hours at full size would reach the moon. */
const COMPACT_WIDTH = 360;

interface HomeCountdownProps {
  location: LocationSetting;
  status: PrayerStatus;
}

/**
 * Returns the phase of the fast if its end replaces `next` in the countdown. People eat and fast by
 * that countdown, and a precaution puts the limits of the fast outside Fajr and Maghrib.
 */
function getLeadingFastPhase(
  { phase, prayerDay, ramadanDay }: FastCountdown,
  next: PrayerOccurrence,
): 'beforeSehriEnd' | 'beforeIftar' | null {
  if (!ramadanDay || ramadanDay.isMoonDependent) return null;
  if (phase === 'beforeSehriEnd' && next.prayer === 'fajr') return phase;
  if (phase === 'beforeIftar' && next.time >= prayerDay.maghrib) return phase;
  return null;
}

export function HomeCountdown({
  location,
  status: { next, current },
}: HomeCountdownProps): ReactNode {
  const { t, formatTime } = useLocalization();
  const fast = useFastCountdown(location);
  const fastPhase = getLeadingFastPhase(fast, next);
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  return (
    <View style={styles.countdown}>
      <Text variant="heading" weight="medium" color={fastPhase ? 'gold' : 'onImage'}>
        {fastPhase
          ? t(`ramadan.countdownTitles.${fastPhase}`)
          : t(`home.countdownTitles.${getPrayerName(next.prayer, next.date)}`)}
      </Text>
      <Countdown
        target={fastPhase ? fast.validUntil : next.time}
        variant="display"
        style={isCompact && styles.compactDigits}
        color="onImage"
      />
      <View style={styles.captions}>
        <Text variant="label" color="onImage">
          {current
            ? t('home.currentPrayer', {
                prayer: formatPrayerName(getPrayerName(current.prayer, current.date), t),
                time: formatTime(current.end, location.tz),
              })
            : t('home.startsAt', { time: formatTime(next.time, location.tz) })}
        </Text>
        {!fastPhase && <FastCountdownLine location={location} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { marginTop: SPACING.xl, paddingEnd: SPACING.lg },
  compactDigits: { fontSize: 46 },
  captions: { marginEnd: CELESTIAL_BODY_WIDTH - SPACING.lg },
});
