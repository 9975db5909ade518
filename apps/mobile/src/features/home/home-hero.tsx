import { router } from 'expo-router';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { convertToHijriDate } from '../../domain/hijri';
import { getLocationLabel, type LocationSetting } from '../../domain/location';
import type { PrayerStatus } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { hijriSettingsValue, useValue } from '../../store';
import { Icon, IconButton, MIN_TOUCH_SIZE, Row, Sky, SPACING, Text, Touchable } from '../../ui';
import { HomeCountdown } from './home-countdown';

/** How far the first card reaches up into the hero. */
export const CARD_OVERLAP = 36;
const MAX_HEADER_FONT_SCALE = 1.4;
const NO_BREAK_SPACE = '\u00a0';

interface HomeHeroProps {
  location: LocationSetting;
  status: PrayerStatus;
}

export function HomeHero({ location, status }: HomeHeroProps): ReactNode {
  const { t, language, formatDate, formatHijriDate, joinDetails } = useLocalization();
  const hijriSettings = useValue(hijriSettingsValue);
  const { today } = status;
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

      <HomeCountdown location={location} status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingStart: SPACING.lg + SPACING.xs, paddingBottom: CARD_OVERLAP + 48 },
  header: { paddingTop: SPACING.sm, paddingEnd: SPACING.sm },
  location: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  city: { flexShrink: 1 },
});
