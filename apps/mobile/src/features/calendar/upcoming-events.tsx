import { type ReactNode, useMemo } from 'react';
import { listUpcomingEvents } from '../../domain/calendar';
import { countDaysBetween } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useToday } from '../../store';
import { ListCard, ListRow } from '../../ui';
import { getEventIcon } from './get-event-icon';
import { useEventOptions } from './use-event-options';

const UPCOMING_EVENT_COUNT = 6;

export function UpcomingEvents(): ReactNode {
  const { t, formatDate, joinDetails } = useLocalization();
  const today = useToday();
  const options = useEventOptions();
  const events = useMemo(
    () => listUpcomingEvents(today, UPCOMING_EVENT_COUNT, options),
    [today, options],
  );
  return (
    <ListCard>
      {events.map((event) => {
        const date = formatDate(event.date, 'short');
        const count = countDaysBetween(today, event.date);
        return (
          <ListRow
            key={event.name}
            icon={getEventIcon(event)}
            tone="accent"
            title={t(`calendar.events.${event.name}`)}
            subtitle={joinDetails(
              event.isNight ? t('calendar.eveningOf', { date }) : date,
              count === 0 ? t('common.today') : t('calendar.inDays', { count }),
            )}
          />
        );
      })}
    </ListCard>
  );
}
