import { router } from 'expo-router';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { ErrorState, ItemList, ListSkeleton, Screen, StateView } from '../../ui';
import { UpcomingAlertRow } from './upcoming-alert-row';
import { useAlertStatus } from './use-alert-status';
import { useUpcomingAlerts } from './use-upcoming-alerts';

const ESTIMATED_ROW_HEIGHT = 70;

export function UpcomingAlertsScreen(): ReactNode {
  const { t } = useLocalization();
  const { status, hasReadFailed, refresh } = useAlertStatus();
  const alerts = useUpcomingAlerts(status);
  const title = t('alerts.diagnostics.upcoming');

  if (!alerts) {
    return (
      <Screen title={title}>
        {hasReadFailed ? <ErrorState onRetry={refresh} /> : <ListSkeleton />}
      </Screen>
    );
  }
  return (
    <Screen title={title} isScrollable={false}>
      <ItemList
        items={alerts}
        variant="grouped"
        estimatedItemHeight={ESTIMATED_ROW_HEIGHT}
        renderItem={(alert) => <UpcomingAlertRow alert={alert} />}
        emptyState={
          <StateView
            icon={BellSlashIcon}
            title={t('alerts.diagnostics.summaries.empty')}
            message={t('alerts.diagnostics.emptyHint')}
            action={{ label: t('prayer.title'), onPress: () => router.navigate('/prayer-times') }}
          />
        }
      />
    </Screen>
  );
}
