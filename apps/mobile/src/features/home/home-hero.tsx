import { router } from 'expo-router';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { convertToHijriDate } from '../../domain/hijri';
import { getLocationLabel, type LocationSetting } from '../../domain/location';
import { getPrayerName, type PrayerStatus } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { hijriSettingsValue, useValue } from '../../store';
import {
  Countdown,
  Icon,
  IconButton,
  MIN_TOUCH_SIZE,
  Row,
  Sky,
  SPACING,
  Text,
  Touchable,
} from '../../ui';
import { formatPrayerName } from '../prayer';
import { FastCountdownLine } from '../ramadan';

/** How far the first card reaches up into the hero. */
export const CARD_OVERLAP = 36;
/** The width that the sun and the moon take at the end of the sky. */
const CELESTIAL_BODY_WIDTH = 100;
const MAX_HEADER_FONT_SCALE = 1.4;
const NO_BREAK_SPACE = '\u00a0';

interface HomeHeroProps {
  location: LocationSetting;
  status: PrayerStatus;
}

export function HomeHero({ location, status }: HomeHeroProps): ReactNode {
  const { t, language, formatDate, formatHijriDate, formatTime, joinDetails } = useLocalization();
  const hijriSettings = useValue(hijriSettingsValue);
  const { today, next, current } = status;
  const cityLabel = getLocationLabel(location, language);
  const dates = joinDetails(
    formatHijriDate(convertToHijriDate(today.date, hijriSettings)),
    formatDate(today.date, 'short').replaceAll(' ', NO_BREAK_SPACE),
  );

  return (
    <View style={styles.hero}>
      <Sky period={status.skyPeriod} horizonHeight={CARD_OVERLAP} />
      <Row gap={0} style={styles.header}>
        <Touchable
          label={t('home.changeLocation', { city: cityLabel, dates })}
          onPress={() => router.push('/settings/location')}
          style={styles.location}
        >
          <Row gap={6}>
            <Icon icon={MapPinIcon} size={18} color="onImage" weight="fill" />
            <Text
              weight="semibold"
              color="onImage"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.city}
            >
              {cityLabel}
            </Text>
          </Row>
          <Text variant="label" color="onImage" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {dates}
          </Text>
        </Touchable>
        <IconButton
          icon={CompassIcon}
          color="onImage"
          label={t('qibla.title')}
          onPress={() => router.push('/qibla')}
        />
        <IconButton
          icon={GearIcon}
          color="onImage"
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      </Row>

      <View style={styles.countdown}>
        <Text variant="heading" weight="medium" color="onImage">
          {t(`home.countdownTitles.${getPrayerName(next.prayer, next.date)}`)}
        </Text>
        <Countdown target={next.time} variant="display" color="onImage" />
        <View style={styles.captions}>
          <Text variant="label" color="onImage">
            {current
              ? t('home.currentPrayer', {
                  prayer: formatPrayerName(getPrayerName(current.prayer, current.date), t),
                  time: formatTime(current.end, location.tz),
                })
              : t('home.startsAt', { time: formatTime(next.time, location.tz) })}
          </Text>
          <FastCountdownLine location={location} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingStart: SPACING.lg + SPACING.xs, paddingBottom: CARD_OVERLAP + 48 },
  header: { paddingTop: SPACING.sm, paddingEnd: SPACING.sm },
  location: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  city: { flexShrink: 1 },
  countdown: { marginTop: SPACING.xl, paddingEnd: SPACING.lg },
  captions: { marginEnd: CELESTIAL_BODY_WIDTH - SPACING.lg },
});
