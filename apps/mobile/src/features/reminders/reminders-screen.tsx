import { router } from 'expo-router';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { compareReminders } from '../../domain/reminders';
import { useLocalization } from '../../i18n';
import { remindersTable, useRows } from '../../store';
import { Button, ItemList, Screen, SPACING, StateView } from '../../ui';
import { AlertsBanner } from '../alerts';
import { ReminderCard } from './reminder-card';

const ESTIMATED_CARD_HEIGHT = 104;

export function RemindersScreen(): ReactNode {
  const { t } = useLocalization();
  const items = [...useRows(remindersTable)]
    .map(([id, reminder]) => ({ id, reminder }))
    .sort((first, second) => compareReminders(first.reminder, second.reminder));
  const addAction = { label: t('reminders.add'), onPress: () => router.push('/reminders/new') };

  if (items.length === 0) {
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
    <Screen
      title={t('reminders.title')}
      isScrollable={false}
      footer={<Button icon={PlusIcon} {...addAction} />}
    >
      <ItemList
        items={items}
        estimatedItemHeight={ESTIMATED_CARD_HEIGHT}
        header={
          <View style={styles.header}>
            <AlertsBanner />
          </View>
        }
        renderItem={(item) => <ReminderCard {...item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
