import { createReminder } from '../../../test/alert-fixtures';
import { ISTANBUL } from '../../../test/locations';
import { fireEvent, layOutList, pressControl, renderApp, screen } from '../../../test/render-app';
import { remindersTable } from '../../store';

const WITH_REMINDER = { seed: (store) => store.setRow(remindersTable, 'id', createReminder()) };

async function listStoredReminders(app) {
  return [...(await app.reopenStore()).getRows(remindersTable).values()];
}

async function listPendingReminders(app) {
  const pending = await app.services.notificationScheduler.listPending();
  return pending.filter(({ id }) => id.startsWith('reminder/'));
}

test('creates a custom reminder 45 minutes before Fajr', async () => {
  const app = await renderApp('/reminders');
  await pressControl('Add a reminder');
  await pressControl('Custom', 'radio');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Tahajjud ');
  await pressControl('Around a prayer', 'radio');
  for (let pressCount = 0; pressCount < 3; pressCount++) await pressControl('Increase Minutes');

  await pressControl('Save');
  await layOutList('item-list');

  expect(
    screen.getByRole('button', { name: 'Tahajjud, 45 min before Fajr, Every day' }),
  ).toBeOnTheScreen();
  expect(await listPendingReminders(app)).toHaveLength(7);
});

test('stores an edited time and weekdays', async () => {
  const app = await renderApp('/reminders/id', WITH_REMINDER);
  await pressControl(/^Time/);
  fireEvent.changeText(screen.getByLabelText('HH:mm'), '21:30');
  await pressControl('Done');
  await pressControl('Sun', 'checkbox');

  await pressControl('Save');

  expect(await listStoredReminders(app)).toMatchObject([
    { timing: { type: 'clock', hour: 21, minute: 30 }, days: [1, 2, 3, 4, 5, 6] },
  ]);
});

test('starts the week on Monday in Türkiye', async () => {
  await renderApp('/reminders/new', { location: ISTANBUL });

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Mon');
});

test('refuses a custom reminder without a name', async () => {
  const app = await renderApp('/reminders/new');
  await pressControl('Custom', 'radio');

  await pressControl('Save');

  expect(screen.getByText('Give this reminder a name.')).toBeOnTheScreen();
  expect(await listStoredReminders(app)).toEqual([]);
});

test('refuses a reminder without a weekday', async () => {
  const app = await renderApp('/reminders/new');
  for (const weekday of ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']) {
    await pressControl(weekday, 'checkbox');
  }

  await pressControl('Save');

  expect(screen.getAllByText('Choose at least one day.')).not.toHaveLength(0);
  expect(await listStoredReminders(app)).toEqual([]);
});

test('cancels the notifications of a reminder that is turned off', async () => {
  const app = await renderApp('/reminders', WITH_REMINDER);
  await layOutList('item-list');
  expect(await listPendingReminders(app)).toHaveLength(7);

  await pressControl(/^Durood/, 'switch');

  expect(await listPendingReminders(app)).toEqual([]);
});

test.each([
  [true, 0],
  [false, 1],
])('answering %s to the delete question leaves %d', async (confirmationAnswer, expectedCount) => {
  const app = await renderApp('/reminders/id', {
    ...WITH_REMINDER,
    options: { confirmationAnswer },
  });

  await pressControl('Delete');

  expect(await listStoredReminders(app)).toHaveLength(expectedCount);
});

test('asks before discarding a changed form', async () => {
  const app = await renderApp('/reminders', { options: { confirmationAnswer: false } });
  await pressControl('Add a reminder');
  await pressControl('Custom', 'radio');

  await pressControl('Back');

  expect(app.getPathname()).toBe('/reminders/new');
});

test('says that a reminder relative to a prayer needs a location', async () => {
  await renderApp('/reminders/new', { location: null });

  await pressControl('Around a prayer', 'radio');

  expect(screen.getByText('Set your location for this reminder to ring.')).toBeOnTheScreen();
});
