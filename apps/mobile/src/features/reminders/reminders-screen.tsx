import { LegendList } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { compareReminders } from '../../domain/reminders';
import { useLocalization } from '../../i18n';
import { remindersTable, useRows } from '../../store';
import { Button, Screen, SPACING, StateView } from '../../ui';
import { AlertsBanner } from '../alerts';
import { ReminderCard } from './reminder-card';

const ESTIMATED_CARD_HEIGHT = 104;

export function RemindersScreen(): ReactNode {
  const { t, direction } = useLocalization();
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
    <Screen
      title={t('reminders.title')}
      isScrollable={false}
      footer={<Button icon={PlusIcon} {...addAction} />}
    >
      <LegendList
        testID="reminders"
        data={reminders}
        rtl={direction === 'rtl'}
        recycleItems={false}
        estimatedItemSize={ESTIMATED_CARD_HEIGHT}
        keyExtractor={([id]) => id}
        renderItem={({ item: [id, reminder] }) => (
          <View style={styles.item}>
            <ReminderCard id={id} reminder={reminder} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <AlertsBanner />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  item: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
