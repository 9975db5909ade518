import type { ReactNode } from 'react';
import type { ClockTime } from '../../domain/time';
import type { PickerProps } from '../../services';
import { SystemPicker } from './system-picker';

export function TimePicker({ value, onConfirm, ...props }: PickerProps<ClockTime>): ReactNode {
  return (
    <SystemPicker
      {...props}
      mode="time"
      // A fixed day, so that no DST transition removes an hour from the picker.
      value={new Date(2001, 0, 15, value.hour, value.minute)}
      onConfirm={(date) => onConfirm({ hour: date.getHours(), minute: date.getMinutes() })}
    />
  );
}
