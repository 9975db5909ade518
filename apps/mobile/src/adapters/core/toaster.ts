import * as Burnt from 'burnt';
import { AccessibilityInfo, Platform, ToastAndroid } from 'react-native';
import type { Toaster } from '../../services';

/** The iOS toast has one line of about this many characters, and truncates the rest. */
const MAX_SHORT_MESSAGE_LENGTH = 24;
const IOS_DURATION_SECONDS = { short: 2, long: 4 };

function showMessage(message: string, preset: 'done' | 'error'): void {
  const isShort = message.length <= MAX_SHORT_MESSAGE_LENGTH;
  if (Platform.OS === 'android') {
    // Burnt passes milliseconds as the duration, which Android treats as SHORT.
    ToastAndroid.show(message, isShort ? ToastAndroid.SHORT : ToastAndroid.LONG);
    return;
  }
  // VoiceOver does not read Burnt's views when they appear.
  AccessibilityInfo.announceForAccessibility(message);
  if (isShort) void Burnt.toast({ title: message, preset, duration: IOS_DURATION_SECONDS.short });
  else void Burnt.alert({ title: '', message, preset, duration: IOS_DURATION_SECONDS.long });
}

export const toaster: Toaster = {
  showSuccess: (message) => showMessage(message, 'done'),
  showError: (message) => showMessage(message, 'error'),
};
