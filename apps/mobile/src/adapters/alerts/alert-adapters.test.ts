import * as Notifications from 'expo-notifications';
import { createPhone, openEnvironmentStore } from '../../../test/scenario';
import { prayerSettingsValue } from '../../store';
import { rescheduleAlerts } from '../../tasks/reschedule-alerts';
import { createAndroidDeliverySettings } from './delivery-settings';
import { createNotificationScheduler } from './notification-scheduler';

const mockAlarmPermission = {
  canScheduleExactAlarms: jest.fn(),
  isAlarmVolumeMuted: jest.fn(),
  isBackgroundRestricted: jest.fn(),
  isIgnoringBatteryOptimizations: jest.fn(),
};
jest.mock('expo', () => ({ requireNativeModule: () => mockAlarmPermission }));

// The library needs its native modules at import. The enum values are those of its source.
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 },
  AndroidAudioUsage: { ALARM: 4, NOTIFICATION: 5 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const { AndroidAudioUsage, AndroidImportance } = Notifications;

// Fajr in Dhaka on 10 January 2027 is at 05:23, which is 23:23 UTC on the day before.
const MINUTE_BEFORE_FAJR = '2027-01-10T05:22:00+06:00';

/** Reschedules through the real adapter, and returns the first request and the Android channel. */
async function scheduleFajr({ platform, hasAzanSound = true, alertType = 'azan' }) {
  const { environment, now } = await createPhone({ now: MINUTE_BEFORE_FAJR });
  const store = await openEnvironmentStore(environment);
  const { alerts } = store.getValue(prayerSettingsValue);
  store.updateValue(prayerSettingsValue, { alerts: { ...alerts, fajr: alertType } });
  const services = {
    notificationScheduler: createNotificationScheduler(platform, hasAzanSound),
    clock: { getNow: () => now },
    device: { platform, getTimeZone: () => 'Asia/Dhaka', uses24HourClock: () => false },
  };

  await rescheduleAlerts({ services, store });

  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  const channels = new Map(Notifications.setNotificationChannelAsync.mock.calls);
  return { request, channel: channels.get(request.trigger.channelId) };
}

beforeEach(() => jest.resetAllMocks());

test('acceptance check 3: Android gets a request for Fajr on a channel with the azan', async () => {
  const { request, channel } = await scheduleFajr({ platform: 'android' });

  expect(request).toMatchObject({
    content: { title: 'Time for Fajr', sound: true, data: { route: '/prayer-times' } },
    trigger: { type: 'date', date: new Date('2027-01-10T05:23:00+06:00') },
  });
  expect(channel).toMatchObject({
    sound: 'azan.ogg',
    importance: AndroidImportance.HIGH,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  });
});

test('acceptance check 3: iOS gets a calendar request for Fajr with the azan clip', async () => {
  const { request } = await scheduleFajr({ platform: 'ios' });

  expect(request).toMatchObject({
    content: { sound: 'azan_clip.wav', interruptionLevel: 'timeSensitive' },
    trigger: {
      type: 'calendar',
      timezone: 'UTC',
      year: 2027,
      month: 1,
      day: 9,
      hour: 23,
      minute: 23,
      second: 0,
    },
  });
});

test('on Android, a silent alert leaves it to its channel to vibrate without a sound', async () => {
  const { request, channel } = await scheduleFajr({ platform: 'android', alertType: 'silent' });

  expect(request.content.sound).toBe(true);
  expect(channel).toMatchObject({ sound: null, enableVibrate: true });
});

test('a request carries the expiry that the Android receiver reads', async () => {
  const { request } = await scheduleFajr({ platform: 'android' });

  expect(request.content.data.expiryMs).toBe(Date.parse('2027-01-10T06:23:00+06:00'));
});

test('on iOS, a silent alert has no sound', async () => {
  const { request } = await scheduleFajr({ platform: 'ios', alertType: 'silent' });

  expect(request.content.sound).toBe(false);
});

test('a build without the azan uses the system sound, on a channel of its own', async () => {
  const { request, channel } = await scheduleFajr({ platform: 'android', hasAzanSound: false });

  expect(request).toMatchObject({
    content: { sound: true },
    trigger: { channelId: 'azan-system-sound-v1' },
  });
  expect(channel).not.toHaveProperty('sound');
});

test('the tap that launched the app is delivered, and cleared so that it is not repeated', () => {
  const data = { route: '/ramadan' };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  createNotificationScheduler('ios', true).addTapListener(listener);

  expect(listener.mock.calls).toEqual([[data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ['as created', { importance: AndroidImportance.HIGH, sound: 'custom' }, 'allowed'],
  ['set to silent', { importance: AndroidImportance.LOW, sound: 'custom' }, 'blocked'],
  ['turned off', { importance: AndroidImportance.NONE, sound: 'custom' }, 'blocked'],
  ['without a sound', { importance: AndroidImportance.HIGH, sound: null }, 'blocked'],
  ['not yet created', null, 'allowed'],
])('reads the state of an azan channel %s', async (_description, channel, expectedState) => {
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

  const states = await createAndroidDeliverySettings({}, true).getStates();

  expect(states.sound).toBe(expectedState);
});
