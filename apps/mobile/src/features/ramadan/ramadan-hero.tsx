import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLocationLabel, type LocationSetting } from '../../domain/location';
import { getRamadanStart } from '../../domain/ramadan';
import { countDaysBetween } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { hijriSettingsValue, useToday, useValue } from '../../store';
import { Countdown, SPACING, Text } from '../../ui';
import { useFastCountdown } from './use-fast-countdown';

/** At display size, a three-digit count would reach the crescent. */
const MAX_DISPLAY_SIZE_DAYS = 99;

interface RamadanHeroProps {
  year: number;
  location: LocationSetting;
}

/** The text over the sky: the countdown of the fast, or the days left until Ramadan of `year`. */
export function RamadanHero({ year, location }: RamadanHeroProps): ReactNode {
  const { t, language, formatDate, joinDetails } = useLocalization();
  const { phase, validUntil, ramadanDay } = useFastCountdown(location);
  const startDate = getRamadanStart(year, useValue(hijriSettingsValue));
  const daysLeft = countDaysBetween(useToday(), startDate);

  if (ramadanDay) {
    return (
      <View style={styles.hero}>
        {phase === 'iftar' ? (
          <Text variant="title" color="onImage" aria-live="polite" style={styles.besideCrescent}>
            {t('ramadan.iftarNow')}
          </Text>
        ) : (
          <>
            <Text variant="heading" weight="medium" color="onImage">
              {t(`ramadan.countdownTitles.${phase}`)}
            </Text>
            <Countdown target={validUntil} variant="display" color="onImage" />
          </>
        )}
        <Text variant="label" color="onImage" style={styles.besideCrescent}>
          {ramadanDay.isMoonDependent
            ? t('ramadan.moonDependent')
            : joinDetails(
                t('ramadan.day', { day: ramadanDay.day }),
                getLocationLabel(location, language),
              )}
        </Text>
      </View>
    );
  }
  // From the last iftar until the end of Eid, `year` is still that of the Ramadan that has ended.
  if (daysLeft < 0) {
    return (
      <View style={styles.hero}>
        <Text variant="title" color="onImage" style={styles.besideCrescent}>
          {t('ramadan.eidGreeting')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.hero}>
      <Text variant="heading" weight="medium" color="onImage">
        {t('ramadan.startsIn')}
      </Text>
      <Text variant={daysLeft > MAX_DISPLAY_SIZE_DAYS ? 'title' : 'display'} color="onImage">
        {t('common.dayCount', { count: daysLeft })}
      </Text>
      <Text variant="label" color="onImage" style={styles.besideCrescent}>
        {t('ramadan.expectedOn', { date: formatDate(startDate, 'long') })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  besideCrescent: { maxWidth: '66%' },
  hero: {
    minHeight: 170,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: 56,
  },
});
