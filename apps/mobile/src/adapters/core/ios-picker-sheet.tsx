import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useLocalization } from '../../i18n';
import { Button, Sheet, useTheme } from '../../ui';
import type { SystemPickerProps } from './system-picker-props';

/** The iOS picker is a view, not a dialog, so it goes in a sheet. */
export function IosPickerSheet({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: SystemPickerProps): ReactNode {
  const { t, language, uses24HourClock } = useLocalization();
  const { colors, isDark } = useTheme();
  const [draft, setDraft] = useState(value);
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
