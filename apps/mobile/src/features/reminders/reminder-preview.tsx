import type { ReactNode } from 'react';
import type { Reminder } from '../../domain/reminders';
import { getLocalDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { FeatureCard, Text } from '../../ui';
import { formatTiming } from './format-reminder';
import { useNextReminderTime } from './use-next-reminder-time';

/** Says in words what the form's fields amount to, and when the reminder is next due. */
export function ReminderPreview({ timing, days }: Pick<Reminder, 'timing' | 'days'>): ReactNode {
  const localization = useLocalization();
  const { t, formatDate, formatTime } = localization;
  const tz = useServices().device.getTimeZone();
  const nextTime = useNextReminderTime({ timing, days });
  const missingInput = days.length === 0 ? 'days' : 'location';
  return (
    <FeatureCard aria-live="polite">
      <Text variant="title" color="onImage">
        {formatTiming(timing, localization)}
      </Text>
      <Text variant="label" color="gold">
        {nextTime
          ? t('reminders.next', {
              date: formatDate(getLocalDate(nextTime, tz), 'short'),
              time: formatTime(nextTime, tz),
            })
          : t(`reminders.errors.${missingInput}`)}
      </Text>
    </FeatureCard>
  );
}
