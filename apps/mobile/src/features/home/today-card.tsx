import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocationSetting } from '../../domain/location';
import { getPrayerName, PRAYERS, type PrayerStatus } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { Card, Divider, Row, SPACING, Text, Touchable } from '../../ui';
import { PrayerStrip } from '../prayer';

const SOLAR_TIMES = ['sehriEnd', 'sunrise', 'sunset', 'iftar'] as const;

interface TodayCardProps {
  location: LocationSetting;
  status: PrayerStatus;
}

export function TodayCard({ location, status: { today, next } }: TodayCardProps): ReactNode {
  const { t, formatTime } = useLocalization();
  const spokenTimes = [...PRAYERS, ...SOLAR_TIMES].map((name) => {
    const label = t(`prayer.names.${name === 'dhuhr' ? getPrayerName(name, today.date) : name}`);
    return `${label} ${formatTime(today[name], location.tz)}`;
  });

  return (
    <Card isPadded={false}>
      <Touchable
        label={`${t('prayer.title')}: ${spokenTimes.join(', ')}`}
        onPress={() => router.push('/prayer-times')}
        style={styles.content}
      >
        <PrayerStrip day={today} tz={location.tz} next={next} />
        <Divider inset={SPACING.sm} />
        <Row gap={0} style={styles.solarTimes}>
          {SOLAR_TIMES.map((name) => (
            <View key={name} style={styles.solarTime}>
              <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
                {t(`prayer.names.${name}`)}
              </Text>
              <Text
                variant="label"
                weight="semibold"
                align="center"
                isTabular
                maxFontSizeMultiplier={1.3}
              >
                {formatTime(today[name], location.tz, { omitDayPeriod: true })}
              </Text>
            </View>
          ))}
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.sm },
  solarTimes: { alignItems: 'flex-end', paddingBottom: SPACING.xs },
  solarTime: { flex: 1 },
});
