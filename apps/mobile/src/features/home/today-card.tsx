import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocationSetting } from '../../domain/location';
import { getPrayerName, PRAYERS, type PrayerStatus } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { Card, Divider, Row, SPACING, Text, Touchable } from '../../ui';
import { PrayerStrip } from '../prayer';

const SOLAR_TIMES = ['sunrise', 'sunset', 'iftar'] as const;

interface TodayCardProps {
  location: LocationSetting;
  status: PrayerStatus;
}

export function TodayCard({ location, status }: TodayCardProps): ReactNode {
  const { t, formatTime } = useLocalization();
  const { today, sehriDay, next } = status;
  const prayerTimes = PRAYERS.map((prayer) => ({
    label: t(`prayer.names.${getPrayerName(prayer, today.date)}`),
    time: today[prayer],
  }));
  const solarTimes = [
    {
      label: t(sehriDay.date === today.date ? 'prayer.names.sehriEnd' : 'home.nextSehri'),
      time: sehriDay.sehriEnd,
    },
    ...SOLAR_TIMES.map((name) => ({ label: t(`prayer.names.${name}`), time: today[name] })),
  ];
  const spokenTimes = [...prayerTimes, ...solarTimes].map(
    ({ label, time }) => `${label} ${formatTime(time, location.tz)}`,
  );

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
          {solarTimes.map(({ label, time }) => (
            <View key={label} style={styles.solarTime}>
              <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
              <Text
                variant="label"
                weight="semibold"
                align="center"
                isTabular
                maxFontSizeMultiplier={1.3}
              >
                {formatTime(time, location.tz, { omitDayPeriod: true })}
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
