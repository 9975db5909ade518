import type { PickerProps } from '../../services';

/** Dates are in the phone's time zone. */
export interface SystemPickerProps extends PickerProps<Date> {
  mode: 'date' | 'time';
  minimumDate?: Date;
  maximumDate?: Date;
}
