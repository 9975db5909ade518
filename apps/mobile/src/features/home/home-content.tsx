import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LocationSetting } from '../../domain/location';
import { Deferred, LightStatusBar, SKY_GRADIENTS, SPACING } from '../../ui';
import { AlertsBanner } from '../alerts';
import { DailyDuaCard, DailyHadithCard } from '../library';
import { MovePrompt } from '../location';
import { TimesNotes, usePrayerStatus } from '../prayer';
import { ForbiddenTimeBanner } from './forbidden-time-banner';
import { CARD_OVERLAP, HomeHero } from './home-hero';
import { HomeShortcuts } from './home-shortcuts';
import { TodayCard } from './today-card';

export function HomeContent({ location }: { location: LocationSetting }): ReactNode {
  const status = usePrayerStatus(location);
  const insets = useSafeAreaInsets();
  return (
    <>
      <LightStatusBar />
      <View style={{ height: insets.top, backgroundColor: SKY_GRADIENTS[status.skyPeriod][0] }} />
      <ScrollView showsVerticalScrollIndicator={false}>
        <HomeHero location={location} status={status} />
        <View style={styles.sections}>
          <TodayCard location={location} status={status} />
          <Deferred>
            <AlertsBanner />
            <MovePrompt location={location} />
          </Deferred>
          <ForbiddenTimeBanner window={status.activeWindow} tz={location.tz} />
          <TimesNotes days={[status.today]} location={location} />
          <HomeShortcuts />
          <Deferred>
            <DailyHadithCard />
            <DailyDuaCard />
          </Deferred>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  sections: {
    marginTop: -CARD_OVERLAP,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});
