import type { ReactNode } from 'react';
import { z } from 'zod';
import type { DatePickerProps } from '../../../src/services';
import { TypedPicker } from './typed-picker';

export function DatePicker({ minDate, maxDate, ...props }: DatePickerProps): ReactNode {
  const isValid = (text: string): boolean =>
    z.iso.date().safeParse(text).success && text >= (minDate ?? text) && text <= (maxDate ?? text);
  return <TypedPicker {...props} format="YYYY-MM-DD" isValid={isValid} />;
}
