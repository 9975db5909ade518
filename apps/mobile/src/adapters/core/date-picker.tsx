import { CalendarDate } from '@internationalized/date';
import type { ReactNode } from 'react';
import type { IsoDate } from '../../domain/time';
import type { DatePickerProps } from '../../services';
import { SystemPicker } from './system-picker';

function convertToLocalNoon(date: IsoDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function DatePicker({
  value,
  minDate,
  maxDate,
  onConfirm,
  ...props
}: DatePickerProps): ReactNode {
  return (
    <SystemPicker
      {...props}
      mode="date"
      value={convertToLocalNoon(value)}
      minimumDate={minDate ? convertToLocalNoon(minDate) : undefined}
      maximumDate={maxDate ? convertToLocalNoon(maxDate) : undefined}
      onConfirm={(date) =>
        onConfirm(
          new CalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate()).toString(),
        )
      }
    />
  );
}
