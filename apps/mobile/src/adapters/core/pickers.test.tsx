import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { createLocalization, LocalizationContext } from '../../i18n';
import { DatePicker } from './date-picker';
import { TimePicker } from './time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const localization = createLocalization('en', true);
const wrapper = ({ children }) => (
  <LocalizationContext value={localization}>{children}</LocalizationContext>
);
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
});

test('a new render leaves the open dialog and its selection alone', () => {
  const createPicker = () => <DatePicker value="2027-01-10" onConfirm={jest.fn()} />;
  const { rerender } = render(createPicker(), { wrapper });

  rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the date picker returns the local date, also late in the day', () => {
  const onConfirm = jest.fn();
  render(<DatePicker value="2027-01-10" onConfirm={onConfirm} />, { wrapper });

  getDialogOptions().onValueChange({}, new Date(2027, 1, 28, 23, 59));

  expect(onConfirm).toHaveBeenCalledWith('2027-02-28');
});

test('the time picker returns the time it was given, if that is confirmed unchanged', () => {
  const onConfirm = jest.fn();
  render(<TimePicker value={{ hour: 2, minute: 30 }} onConfirm={onConfirm} />, { wrapper });

  getDialogOptions().onValueChange({}, getDialogOptions().value);

  expect(onConfirm).toHaveBeenCalledWith({ hour: 2, minute: 30 });
});

test('unmounting closes the dialog', () => {
  const { unmount } = render(<DatePicker value="2027-01-10" />, { wrapper });

  unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
