import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import type { PendingNotification } from '../../services/alerts';
import { Button, ListCard, SectionTitle } from '../../ui';
import { UpcomingAlertRow } from './upcoming-alert-row';

const MAX_ROW_COUNT = 3;

/** The soonest of `alerts`, and a button to all of them. */
export function UpcomingAlertList({ alerts }: { alerts: PendingNotification[] }): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <SectionTitle>{t('alerts.diagnostics.upcoming')}</SectionTitle>
      <ListCard>
        {alerts.slice(0, MAX_ROW_COUNT).map((alert) => (
          <UpcomingAlertRow key={alert.id} alert={alert} />
        ))}
      </ListCard>
      {alerts.length > MAX_ROW_COUNT && (
        <Button
          variant="plain"
          label={t('alerts.diagnostics.showAll', { total: alerts.length })}
          onPress={() => router.push('/upcoming-alerts')}
        />
      )}
    </>
  );
}
