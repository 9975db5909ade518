import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n';
import type { PendingNotification } from '../../services/alerts';
import { CardSlice, SectionTitle, SPACING } from '../../ui';
import { UpcomingAlertRow } from './upcoming-alert-row';

const ESTIMATED_ROW_HEIGHT = 78;

interface UpcomingAlertListProps {
  alerts: PendingNotification[];
  /** Scrolls with the list, above its title. */
  children: ReactNode;
}

export function UpcomingAlertList({ alerts, children }: UpcomingAlertListProps): ReactNode {
  const { t, direction } = useLocalization();
  return (
    <LegendList
      testID="upcoming-alerts"
      data={alerts}
      rtl={direction === 'rtl'}
      recycleItems
      extraData={alerts.length}
      drawDistance={ESTIMATED_ROW_HEIGHT}
      contentContainerStyle={styles.content}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          <CardSlice isFirst={index === 0} isLast={index === alerts.length - 1}>
            <UpcomingAlertRow alert={item} />
          </CardSlice>
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {alerts.length > 0 && <SectionTitle>{t('alerts.diagnostics.upcoming')}</SectionTitle>}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  item: { paddingHorizontal: SPACING.lg },
  content: { paddingBottom: SPACING.md },
});
