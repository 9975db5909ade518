import { createPrayerRecord } from '../../../test/alert-fixtures';
import { advanceTime, layOutList, pressControl, renderApp, screen } from '../../../test/render-app';
import { NOTIFICATION_ROUTES } from '../../domain/notifications';
import { prayerSettingsValue } from '../../store';

const listPending = (app) => app.services.notificationScheduler.listPending();
const findPending = async (app, id) => (await listPending(app)).find((alert) => alert.id === id);

describe('rescheduling', () => {
  test('follows a change of a prayer’s alert type', async () => {
    const app = await renderApp('/prayer-times');

    await pressControl(/^Asr/);
    await pressControl('Silent notification', 'radio');

    expect((await findPending(app, 'asr/2027-01-10')).channel).toBe('silent');
  });

  test('follows a change of a prayer’s pre-alert', async () => {
    const app = await renderApp('/prayer-times');

    await pressControl(/^Asr/);
    await pressControl('15 min', 'radio');

    expect((await findPending(app, 'preAlert/asr/2027-01-10')).title).toBe('Asr in 15 min');
  });

  test('follows a change of language', async () => {
    const app = await renderApp('/settings');

    await pressControl(/^Language/);
    await pressControl('Türkçe', 'radio');

    expect((await findPending(app, 'asr/2027-01-10')).title).toBe('İkindi vakti');
  });

  test('extends the schedule on a return to the foreground', async () => {
    const app = await renderApp('/alert-diagnostics');
    jest.setSystemTime(new Date('2027-01-13T14:40:00+06:00'));

    await app.setAppState('foreground');

    expect(await findPending(app, 'fajr/2027-01-20')).toBeDefined();
  });
});

test.each([...new Set(Object.values(NOTIFICATION_ROUTES))])(
  'a tap that launches the app opens %s',
  async (route) => {
    const app = await renderApp('/', { options: { launchNotificationData: { route } } });

    expect(app.getPathname()).toBe(route);
    expect(screen.queryByText('This page doesn’t exist')).toBeNull();
  },
);

describe('Home’s banner', () => {
  test('disappears once notifications are allowed, and the alerts are scheduled', async () => {
    const app = await renderApp('/', { options: { notificationPermission: 'denied' } });

    await pressControl('Allow notifications');

    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(await listPending(app)).toHaveLength(36);
  });

  test('opens the phone’s settings when the prompt is blocked', async () => {
    const app = await renderApp('/', { options: { notificationPermission: 'blocked' } });

    await pressControl('Allow notifications');

    expect(app.getEvents('openAppSettings')).toHaveLength(1);
  });

  test('asks for exact alarms', async () => {
    const app = await renderApp('/', { options: { deliveryStates: { exactAlarms: 'blocked' } } });

    await pressControl('Allow alarms');

    expect(app.getEvents('openDeliverySetting')).toEqual(['exactAlarms']);
  });

  test('shows a scheduling failure until a retry succeeds', async () => {
    const app = await renderApp('/', { options: { isSchedulingFailing: true } });
    expect(screen.getByText('Your alerts couldn’t be set')).toBeOnTheScreen();
    app.environment.setOption('isSchedulingFailing', false);

    await pressControl('Try again');

    expect(screen.queryByText('Your alerts couldn’t be set')).toBeNull();
  });
});

describe('Alert check', () => {
  test.each([
    ['exactAlarms', 'Allow alarms'],
    ['sound', 'Turn the sound on'],
    ['alarmVolume', 'Raise the volume'],
    ['battery', 'Open app settings'],
  ])('opens the blocked setting %s', async (setting, buttonName) => {
    const options = { deliveryStates: { [setting]: 'blocked' } };
    const app = await renderApp('/alert-diagnostics', { options });

    await pressControl(buttonName);

    expect(app.getEvents('openDeliverySetting')).toEqual([setting]);
  });

  test('reports ready on returning from the fixed setting', async () => {
    const options = { deliveryStates: { sound: 'blocked' } };
    const app = await renderApp('/alert-diagnostics', { options });
    app.environment.setOption('deliveryStates', {});

    await app.setAppState('foreground');

    expect(screen.getByText('Ready for the next azan')).toBeOnTheScreen();
  });

  test('offers a retry when the settings cannot be read', async () => {
    const getStates = jest
      .fn()
      .mockRejectedValueOnce(new Error('read failed'))
      .mockResolvedValue({});
    await renderApp('/alert-diagnostics', { services: { deliverySettings: { getStates } } });

    await pressControl('Try again');

    expect(screen.getByText('Ready for the next azan')).toBeOnTheScreen();
  });

  test('lists the upcoming alerts', async () => {
    await renderApp('/alert-diagnostics');

    expect(screen.getByText('Time for Asr')).toBeOnTheScreen();
  });

  test('leads to the later alerts', async () => {
    await renderApp('/alert-diagnostics');

    await pressControl('Show all 36');
    await layOutList('item-list');

    expect(screen.getAllByText('Time for Fajr')[0]).toBeOnTheScreen();
  });

  test('says when every alert is off', async () => {
    const alerts = createPrayerRecord('off');
    await renderApp('/alert-diagnostics', {
      seed: (store) => store.updateValue(prayerSettingsValue, { alerts }),
    });

    expect(screen.getByText('No alerts are set')).toBeOnTheScreen();
  });

  test('says when the build has no azan', async () => {
    await renderApp('/alert-diagnostics', { options: { hasAzanSound: false } });

    expect(screen.getByText(/has no azan recording/)).toBeOnTheScreen();
  });

  test('schedules a test alert on the azan channel', async () => {
    const app = await renderApp('/alert-diagnostics');

    await pressControl('Send a test alert');

    expect(await findPending(app, 'test')).toMatchObject({ channel: 'azan' });
  });
});

test('onboarding asks for exact alarms after notifications, and ends once allowed', async () => {
  const options = { notificationPermission: 'denied', deliveryStates: { exactAlarms: 'blocked' } };
  const app = await renderApp('/onboarding/alerts', { isFreshInstall: true, options });
  await pressControl('Allow notifications');
  await pressControl('Allow alarms');
  app.environment.setOption('deliveryStates', {});

  await app.setAppState('foreground');
  await advanceTime(0);

  expect(app.getPathname()).toBe('/');
});
