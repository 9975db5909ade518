import { router, useLocalSearchParams } from 'expo-router';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { type ReactNode, useState } from 'react';
import { useLocalization } from '../../i18n';
import { remindersTable, useStore } from '../../store';
import { Screen, StateView } from '../../ui';
import { ReminderForm } from './reminder-form';

export function EditReminderScreen(): ReactNode {
  const { t } = useLocalization();
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useStore();
  // Read once, so that the form stays in view while the screen closes after a deletion.
  const [reminder] = useState(() => store.getRow(remindersTable, id));

  if (reminder) return <ReminderForm id={id} initialReminder={reminder} isNew={false} />;
  return (
    <Screen title={t('reminders.edit')}>
      <StateView
        icon={AlarmIcon}
        title={t('reminders.notFound')}
        message={t('common.notFound.message')}
        action={{ label: t('reminders.title'), onPress: () => router.dismissTo('/reminders') }}
      />
    </Screen>
  );
}
