import type { ReactNode } from 'react';
import { getLocalDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import type { PendingNotification } from '../../services/alerts';
import { ListRow, Text } from '../../ui';

/** Shows `alert` at the time that the phone's clock will read. */
export function UpcomingAlertRow({ alert }: { alert: PendingNotification }): ReactNode {
  const { formatDate, formatTime } = useLocalization();
  const tz = useServices().device.getTimeZone();
  return (
    <ListRow
      title={alert.title}
      subtitle={formatDate(getLocalDate(alert.time, tz), 'short')}
      trailing={
        <Text variant="label" weight="semibold" isTabular maxFontSizeMultiplier={1.5}>
          {formatTime(alert.time, tz)}
        </Text>
      }
    />
  );
}
