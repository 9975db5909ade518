import { router } from 'expo-router';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { compareReminders } from '../../domain/reminders';
import { useLocalization } from '../../i18n';
import { remindersTable, useRows } from '../../store';
import { Button, Screen, StateView } from '../../ui';
import { AlertsBanner } from '../alerts';
import { ReminderCard } from './reminder-card';

export function RemindersScreen(): ReactNode {
  const { t } = useLocalization();
  const reminders = [...useRows(remindersTable)].sort(([, first], [, second]) =>
    compareReminders(first, second),
  );
  const addAction = { label: t('reminders.add'), onPress: () => router.push('/reminders/new') };

  if (reminders.length === 0) {
    return (
      <Screen title={t('reminders.title')}>
        <StateView
          icon={AlarmIcon}
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('reminders.title')} footer={<Button icon={PlusIcon} {...addAction} />}>
      <AlertsBanner />
      {reminders.map(([id, reminder]) => (
        <ReminderCard key={id} id={id} reminder={reminder} />
      ))}
    </Screen>
  );
}
