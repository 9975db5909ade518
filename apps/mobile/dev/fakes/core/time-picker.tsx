import { parseTime, Time } from '@internationalized/date';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { ClockTime } from '../../../src/domain/time';
import type { PickerProps } from '../../../src/services';
import { TypedPicker } from './typed-picker';

export function TimePicker({ value, onConfirm, ...props }: PickerProps<ClockTime>): ReactNode {
  return (
    <TypedPicker
      {...props}
      format="HH:mm"
      value={new Time(value.hour, value.minute).toString().slice(0, 5)}
      isValid={(text) => z.iso.time().safeParse(text).success}
      onConfirm={(text) => {
        const { hour, minute } = parseTime(text);
        onConfirm({ hour, minute });
      }}
    />
  );
}
