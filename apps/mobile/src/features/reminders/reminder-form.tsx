import { zodResolver } from '@hookform/resolvers/zod';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import {
  MAX_REMINDER_LABEL_LENGTH,
  type Reminder,
  REMINDER_KINDS,
  reminderSchema,
} from '../../domain/reminders';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { remindersTable, useStore } from '../../store';
import {
  Button,
  ChipGroup,
  IconButton,
  ListCard,
  navigateBack,
  Screen,
  SectionTitle,
  SwitchRow,
  TextField,
  useDiscardGuard,
  useRunAction,
} from '../../ui';
import { ReminderPreview } from './reminder-preview';
import { TimingField } from './timing-field';
import { WeekdayField } from './weekday-field';

interface ReminderFormProps {
  id: string;
  initialReminder: Reminder;
  isNew: boolean;
}

export function ReminderForm({ id, initialReminder, isNew }: ReminderFormProps): ReactNode {
  const { t } = useLocalization();
  const { dialogs, device } = useServices();
  const store = useStore();
  const runAction = useRunAction();
  const { control, handleSubmit, formState } = useForm<Reminder>({
    resolver: zodResolver(reminderSchema),
    defaultValues: initialReminder,
  });
  const [kind, timing, days] = useWatch({ control, name: ['kind', 'timing', 'days'] });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    navigateBack();
  }

  // Saving turns the reminder on, as in an alarm clock.
  const saveReminder = handleSubmit((reminder) => {
    store.setRow(remindersTable, id, { ...reminder, enabled: true });
    closeForm();
  });

  async function deleteReminder(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('reminders.deleteQuestion'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    store.deleteRow(remindersTable, id);
    closeForm();
  }

  return (
    <Screen
      title={t(isNew ? 'reminders.new' : 'reminders.edit')}
      actions={
        !isNew && (
          <IconButton
            icon={TrashIcon}
            color="danger"
            label={t('common.delete')}
            onPress={() => runAction(deleteReminder)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={() => runAction(saveReminder)} />}
    >
      <ReminderPreview timing={timing} days={days} />
      <Controller
        control={control}
        name="kind"
        rules={{ deps: formState.isSubmitted ? 'label' : undefined }}
        render={({ field }) => (
          <ChipGroup
            label={t('reminders.kind')}
            options={REMINDER_KINDS.map((value) => ({
              value,
              label: t(`reminders.kinds.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="label"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t(`reminders.labels.${kind}`)}
            placeholder={t(`reminders.placeholders.${kind}`)}
            maxLength={MAX_REMINDER_LABEL_LENGTH}
            enterKeyHint="done"
            value={field.value}
            error={fieldState.error && t('reminders.errors.label')}
            onChangeText={field.onChange}
          />
        )}
      />
      <SectionTitle>{t('reminders.when')}</SectionTitle>
      <Controller
        control={control}
        name="timing"
        render={({ field }) => <TimingField value={field.value} onChange={field.onChange} />}
      />
      <SectionTitle>{t('reminders.repeat')}</SectionTitle>
      <Controller
        control={control}
        name="days"
        render={({ field }) => <WeekdayField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="isAlarm"
        render={({ field }) => (
          <ListCard>
            <SwitchRow
              title={t('reminders.alarm')}
              subtitle={t(`alerts.alarmHints.${device.platform}`)}
              isOn={field.value}
              onChange={field.onChange}
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
