import { router } from 'expo-router';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reminder } from '../../domain/reminders';
import { useLocalization } from '../../i18n';
import { locationValue, remindersTable, useStore, useValue } from '../../store';
import { Card, IconTile, Row, SPACING, SwitchIndicator, Text, Touchable } from '../../ui';
import { formatReminderTitle, formatTiming, formatWeekdays } from './format-reminder';

export function ReminderCard({ id, reminder }: { id: string; reminder: Reminder }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const store = useStore();
  const needsLocation = useValue(locationValue) === null && reminder.timing.type === 'prayer';
  const title = formatReminderTitle(reminder, localization);
  const timing = formatTiming(reminder.timing, localization);
  const weekdays = needsLocation
    ? t('prayer.locationNeeded.title')
    : formatWeekdays(reminder.days, localization);
  const customIcon = reminder.isAlarm ? AlarmIcon : BellIcon;
  const color = reminder.enabled ? 'text' : 'textMuted';

  return (
    <Card isPadded={false}>
      <Row gap={0}>
        <Touchable
          label={[title, timing, weekdays].join(', ')}
          onPress={() => router.push({ pathname: '/reminders/[id]', params: { id } })}
          style={styles.details}
        >
          <IconTile
            icon={reminder.kind === 'durood' ? HeartIcon : customIcon}
            tone={reminder.kind === 'durood' ? 'accent' : 'primary'}
          />
          <View style={styles.texts}>
            <Text variant="heading" color={color}>
              {timing}
            </Text>
            <Text variant="label" weight="medium" color={color}>
              {title}
            </Text>
            <Text variant="label" color={needsLocation ? 'danger' : 'textMuted'}>
              {weekdays}
            </Text>
          </View>
        </Touchable>
        <Touchable
          role="switch"
          aria-checked={reminder.enabled}
          label={`${title}, ${timing}`}
          onPress={() =>
            store.setRow(remindersTable, id, { ...reminder, enabled: !reminder.enabled })
          }
          style={styles.switch}
        >
          <SwitchIndicator isOn={reminder.enabled} />
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  switch: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
