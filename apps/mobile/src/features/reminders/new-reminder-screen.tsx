import { type ReactNode, useState } from 'react';
import { DEFAULT_REMINDER } from '../../domain/reminders';
import { useServices } from '../../services';
import { ReminderForm } from './reminder-form';

export function NewReminderScreen(): ReactNode {
  const { device } = useServices();
  // One id for the screen, so that a double tap on Save creates one reminder.
  const [id] = useState(() => device.createId());
  return <ReminderForm id={id} initialReminder={DEFAULT_REMINDER} isNew />;
}
