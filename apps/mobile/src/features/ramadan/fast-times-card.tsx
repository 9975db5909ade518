import { router } from 'expo-router';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PrayerDay } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { Card, Icon, RADIUS, SPACING, Text, Touchable, useTheme } from '../../ui';

const TIME_NAMES = ['sehriEnd', 'iftar'] as const;
const MAX_FONT_SCALE = 1.3;
/** How far the card reaches up into the hero. */
const HERO_OVERLAP = 28;

interface FastTimesCardProps {
  prayerDay: PrayerDay;
  tz: string;
}

/** The start and end of one fast, and a link to the iftar dua. */
export function FastTimesCard({ prayerDay, tz }: FastTimesCardProps): ReactNode {
  const { t, formatTime } = useLocalization();
  const { colors } = useTheme();
  return (
    <Card isPadded={false} style={styles.card}>
      {TIME_NAMES.map((name) => (
        <View key={name} accessible style={styles.column}>
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t(`prayer.names.${name}`)}
          </Text>
          <Text variant="heading" align="center" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatTime(prayerDay[name], tz, { omitDayPeriod: true })}
          </Text>
        </View>
      ))}
      <Touchable
        label={t('ramadan.iftarDua')}
        onPress={() => router.push('/duas/iftar')}
        style={[styles.column, styles.link, { backgroundColor: colors.accentSubtle }]}
      >
        <Icon icon={SparkleIcon} size={22} color="accent" weight="duotone" />
        <Text
          variant="caption"
          weight="semibold"
          color="accent"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('ramadan.iftarDua')}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginTop: -HERO_OVERLAP, padding: SPACING.sm },
  column: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xs },
  link: { borderRadius: RADIUS.small },
});
