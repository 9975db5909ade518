import { type ReactNode, useState } from 'react';
import { getLocalDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import type { PendingNotification } from '../../services/alerts';
import { Button, ListCard, ListRow, SectionTitle, Text } from '../../ui';

const COLLAPSED_ROW_COUNT = 5;

/** Shows each alert at the time that the phone's clock will read. */
export function UpcomingAlertList({ alerts }: { alerts: PendingNotification[] }): ReactNode {
  const { t, formatDate, formatTime } = useLocalization();
  const tz = useServices().device.getTimeZone();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAlerts = isExpanded ? alerts : alerts.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionTitle>{t('alerts.diagnostics.upcoming')}</SectionTitle>
      <ListCard>
        {visibleAlerts.map(({ id, title, time }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={formatDate(getLocalDate(time, tz), 'short')}
            trailing={
              <Text variant="label" weight="semibold" isTabular>
                {formatTime(time, tz)}
              </Text>
            }
          />
        ))}
      </ListCard>
      {visibleAlerts.length < alerts.length && (
        <Button
          variant="plain"
          label={t('alerts.diagnostics.showAll', { total: alerts.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
