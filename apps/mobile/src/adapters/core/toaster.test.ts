import * as Burnt from 'burnt';
import { AccessibilityInfo, Platform, ToastAndroid } from 'react-native';
import { toaster } from './toaster';

jest.mock('burnt', () => ({ toast: jest.fn(), alert: jest.fn() }));
jest.mock('react-native', () => ({
  Platform: {},
  AccessibilityInfo: { announceForAccessibility: jest.fn() },
  ToastAndroid: { SHORT: 0, LONG: 1, show: jest.fn() },
}));

const LONG_MESSAGE = 'The order could not be placed. Check your connection.';

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['Copied', ToastAndroid.SHORT],
  [LONG_MESSAGE, ToastAndroid.LONG],
])('shows "%s" on Android for duration %i', (message, expectedDuration) => {
  Platform.OS = 'android';

  toaster.showError(message);

  expect(ToastAndroid.show).toHaveBeenCalledWith(message, expectedDuration);
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test('shows a short message as a toast', () => {
    toaster.showSuccess('Copied');

    expect(Burnt.toast).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Copied', preset: 'done' }),
    );
  });

  test('shows a long message as an alert, which wraps its text', () => {
    toaster.showError(LONG_MESSAGE);

    expect(Burnt.alert).toHaveBeenCalledWith(
      expect.objectContaining({ message: LONG_MESSAGE, preset: 'error' }),
    );
  });

  test('announces the message to VoiceOver', () => {
    toaster.showSuccess('Copied');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
  });
});
