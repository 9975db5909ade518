import { fireEvent, pressControl, renderApp, screen } from '../../../test/render-app';
import { fastDaysTable, routineItemsValue, routineLogTable } from '../../store';

// In Bangladesh, Ramadan 1448 starts on 9 February 2027.
const DAY_12 = { now: '2027-02-20T12:00:00+06:00' };

function seedUnfastedDays(store) {
  const isMadeUp = false;
  store.setRow(fastDaysTable, '1448-2', { ramadanYear: 1448, day: 2, state: 'missed', isMadeUp });
  store.setRow(fastDaysTable, '1447-9', { ramadanYear: 1447, day: 9, state: 'excused', isMadeUp });
}

const readFastDay = async (app, rowId) => (await app.reopenStore()).getRow(fastDaysTable, rowId);

test('shows the days left outside Ramadan', async () => {
  await renderApp('/ramadan');

  expect(screen.getByText('30 days')).toBeOnTheScreen();
});

test.each([
  ['2027-02-19T18:30:00+06:00', 'Sehri ends in 10:41:00'],
  ['2027-02-20T12:30:00+06:00', 'Iftar in 5:29:00'],
  ['2027-02-20T18:00:00+06:00', 'It’s time for iftar'],
])('at %s Home shows "%s"', async (now, expectedText) => {
  await renderApp('/', { now });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the greeting on the day of Eid', async () => {
  await renderApp('/ramadan', { now: '2027-03-11T09:00:00+06:00' });

  expect(screen.getByText('Eid Mubarak')).toBeOnTheScreen();
});

test('Home has no fasting countdown outside Ramadan', async () => {
  await renderApp('/');

  expect(screen.queryByText(/^Iftar in/)).toBeNull();
});

test('shows the times of the current fast', async () => {
  await renderApp('/ramadan', DAY_12);

  expect(screen.getAllByText(/^5:\d\d$/).map(({ props }) => props.children)).toEqual([
    '5:11',
    '5:59',
  ]);
});

test('shares 30 days, with day 30 marked as depending on the moon', async () => {
  const app = await renderApp('/ramadan');

  await pressControl('Share the timetable');

  const [text] = app.getEvents('shareText');
  expect(text.match(/Sehri ends/g)).toHaveLength(30);
  expect(text).toMatch(/^30\* · .*10 Mar[^]*^\* Day 30 depends on the moon/m);
});

describe('the tracker', () => {
  test('marks today as fasted in one tap', async () => {
    const app = await renderApp('/ramadan', DAY_12);

    await pressControl('I’m fasting today');

    expect(await readFastDay(app, '1448-12')).toMatchObject({ state: 'fasted' });
  });

  test('marks a day of a past year', async () => {
    const app = await renderApp('/ramadan', DAY_12);
    await pressControl('Previous year');
    await pressControl('Day 20, Not marked');

    await pressControl(/^Excused/, 'radio');

    expect(await readFastDay(app, '1447-20')).toMatchObject({ state: 'excused' });
  });

  test('clears a day', async () => {
    const app = await renderApp('/ramadan', { ...DAY_12, seed: seedUnfastedDays });
    await pressControl('Day 2, Missed');

    await pressControl('Clear');

    expect(await readFastDay(app, '1448-2')).toBeUndefined();
  });

  test('disables a future day', async () => {
    await renderApp('/ramadan', DAY_12);

    expect(screen.getByRole('button', { name: 'Day 13, Not marked' })).toBeDisabled();
  });

  test('makes up the oldest fast of all years first', async () => {
    const app = await renderApp('/ramadan', { ...DAY_12, seed: seedUnfastedDays });

    await pressControl('Increase Made up');

    expect(screen.getByText('1 fast to make up')).toBeOnTheScreen();
    expect(await readFastDay(app, '1447-9')).toMatchObject({ isMadeUp: true });
  });
});

describe('the routine', () => {
  test('stores a completed item under the selected day', async () => {
    const app = await renderApp('/ramadan', DAY_12);
    await pressControl('Routine', 'radio');
    await pressControl('Previous day');

    await pressControl('Taraweeh', 'checkbox');

    expect((await app.reopenStore()).getRow(routineLogTable, '2027-02')).toEqual({
      '2027-02-19': ['taraweeh'],
    });
  });

  test('adds an item', async () => {
    const app = await renderApp('/ramadan/routine');
    await pressControl('Add an item');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Call my parents');

    await pressControl('Save');

    const items = (await app.reopenStore()).getValue(routineItemsValue);
    expect(items.at(-1).label).toBe('Call my parents');
  });

  test('refuses a blank name', async () => {
    await renderApp('/ramadan/routine');
    await pressControl('Add an item');
    fireEvent.changeText(screen.getByLabelText('Name'), '  ');

    await pressControl('Save');

    expect(screen.getByText('Give this item a name.')).toBeOnTheScreen();
  });

  test('deletes an item', async () => {
    const app = await renderApp('/ramadan/routine');
    await pressControl('Give charity');

    await pressControl('Delete');

    const items = (await app.reopenStore()).getValue(routineItemsValue);
    expect(items.map(({ id }) => id)).not.toContain('charity');
  });
});

describe('the alerts', () => {
  test('schedule the wake-up alarm an hour before sehri ends', async () => {
    const app = await renderApp('/ramadan/alerts', { now: '2027-02-20T00:00:00+06:00' });
    await pressControl(/^Wake me for sehri/);

    await pressControl('1 h before sehri ends', 'radio');

    expect(await app.services.notificationScheduler.listPending()).toContainEqual(
      expect.objectContaining({ channel: 'alarm', time: new Date('2027-02-20T04:11:00+06:00') }),
    );
  });

  test('warn on iOS that the mute switch silences the alarm', async () => {
    await renderApp('/ramadan/alerts', { options: { platform: 'ios' } });

    expect(screen.getByText(/mute switch silences it/)).toBeOnTheScreen();
  });
});
