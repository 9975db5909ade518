import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LocationSetting } from '../../domain/location';
import { getRamadanStart, getRamadanYear } from '../../domain/ramadan';
import { useLocalization } from '../../i18n';
import { hijriSettingsValue, useToday, useValue } from '../../store';
import {
  ChipGroup,
  IconButton,
  LightStatusBar,
  ScreenHeader,
  SKY_GRADIENTS,
  Sky,
  SPACING,
  useBottomInset,
  useTheme,
} from '../../ui';
import { FastTimesCard } from './fast-times-card';
import { FastTracker } from './fast-tracker';
import { RamadanHero } from './ramadan-hero';
import { RoutineChecklist } from './routine-checklist';
import { Timetable } from './timetable';
import { useFastCountdown } from './use-fast-countdown';

const TABS = ['tracker', 'timetable', 'routine'] as const;
type Tab = (typeof TABS)[number];

export function RamadanContent({ location }: { location: LocationSetting }): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const today = useToday();
  const hijriSettings = useValue(hijriSettingsValue);
  const { phase, prayerDay, ramadanDay } = useFastCountdown(location);
  const year = getRamadanYear(today, hijriSettings);
  const [tab, setTab] = useState<Tab>(
    today >= getRamadanStart(year, hijriSettings) ? 'tracker' : 'timetable',
  );
  const skyPeriod = ramadanDay && phase === 'beforeIftar' ? 'dusk' : 'night';

  return (
    <View style={{ flex: 1, backgroundColor: colors.background, paddingBottom: bottomInset }}>
      <LightStatusBar />
      <View style={{ backgroundColor: SKY_GRADIENTS[skyPeriod][0] }}>
        <ScreenHeader
          isOnImage
          title={t('ramadan.titleWithYear', { year })}
          actions={
            <IconButton
              icon={BellIcon}
              color="onImage"
              label={t('ramadan.alerts.title')}
              onPress={() => router.push('/ramadan/alerts')}
            />
          }
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View>
          <Sky period={skyPeriod} />
          <RamadanHero year={year} location={location} />
        </View>
        <View style={styles.content}>
          {ramadanDay && <FastTimesCard prayerDay={prayerDay} tz={location.tz} />}
          <ChipGroup<Tab>
            label={t('ramadan.title')}
            options={TABS.map((value) => ({ value, label: t(`ramadan.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'tracker' && <FastTracker latestYear={year} />}
          {tab === 'timetable' && <Timetable year={year} location={location} />}
          {tab === 'routine' && <RoutineChecklist />}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
