import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useLocalization } from '../../i18n';
import type { PickerProps } from '../../services';
import { Button, Sheet, useTheme } from '../../ui';

interface SystemPickerProps extends PickerProps<Date> {
  mode: 'date' | 'time';
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Android's picker is a dialog; iOS's is a view, so it goes in a sheet. Dates are phone-local. */
export function SystemPicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: SystemPickerProps): ReactNode {
  const { t, language, uses24HourClock } = useLocalization();
  const { colors, isDark } = useTheme();
  const [draft, setDraft] = useState(value);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        value={draft}
        is24Hour={uses24HourClock}
        positiveButton={{ label: t('common.done') }}
        negativeButton={{ label: t('common.cancel') }}
        onValueChange={(_, date) => onConfirm(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet title={title} isOpen onClose={onCancel}>
      <DateTimePicker
        {...pickerProps}
        value={draft}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        locale={`${language}@calendar=gregorian;hours=${uses24HourClock ? 'h23' : 'h12'}`}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        onValueChange={(_, date) => setDraft(date)}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(draft)} />
    </Sheet>
  );
}
