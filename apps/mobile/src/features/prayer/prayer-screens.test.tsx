import { DHAKA, ISTANBUL, MAKKAH, OSLO } from '../../../test/locations';
import { advanceTime, fireEvent, pressControl, renderApp, screen } from '../../../test/render-app';
import { prayerSettingsValue } from '../../store';

async function submitMosqueTimes(times) {
  for (const [label, text] of Object.entries(times))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await pressControl('Find my settings');
}

describe('Prayer times', () => {
  test('moves a prayer by its offset', async () => {
    await renderApp('/prayer-times');

    await pressControl(/^Asr, 3:53 PM/);
    await pressControl('Increase Adjust by minutes');
    await pressControl('Close');

    expect(
      screen.getByRole('button', { name: /^Asr, 3:54 PM, Next, 1 min later/ }),
    ).toBeOnTheScreen();
  });

  test('shows the day that is selected in the week strip', async () => {
    await renderApp('/prayer-times');

    await pressControl(/12 January 2027/, 'radio');

    expect(screen.getByText(/^12 January 2027/)).toBeOnTheScreen();
  });

  test('shows today for a malformed date in a link', async () => {
    await renderApp('/prayer-times?date=2027-02-31');

    expect(screen.getByText(/^10 January 2027/)).toBeOnTheScreen();
  });
});

describe('Calculation', () => {
  test.each([
    ['Oslo', true, OSLO],
    ['Dhaka', false, DHAKA],
  ])('in %s offers a high-latitude rule: %s', async (_, isOffered, location) => {
    await renderApp('/settings/calculation', { location });

    expect(screen.queryByRole('button', { name: /^Rule for short nights/ }) !== null).toBe(
      isOffered,
    );
  });

  test('raises the iftar precaution from the minimum of the method', async () => {
    const app = await renderApp('/settings/calculation', { location: MAKKAH });

    await pressControl('Increase Iftar after Maghrib');

    expect((await app.reopenStore()).getValue(prayerSettingsValue).iftarPrecautionMinutes).toBe(2);
  });

  test('tells the user when a change cannot be saved', async () => {
    await renderApp('/settings/calculation', { options: { storeWriteFails: true } });

    await pressControl('Increase Fajr');

    expect(screen.getByText(/latest changes aren’t saved yet/)).toBeOnTheScreen();
  });
});

test('the timetable has a row for each day of the selected month', async () => {
  await renderApp('/timetable');

  await pressControl('Next month');

  expect(screen.getAllByRole('row')).toHaveLength(28);
});

describe('Match my mosque', () => {
  const DIYANET_TIMES = {
    Fajr: '06:08',
    Dhuhr: '13:22',
    Asr: '16:28',
    Maghrib: '19:01',
    Isha: '20:20',
  };
  const scenario = {
    location: ISTANBUL,
    now: '2026-03-01T09:00:00Z',
    seed: (store) => store.updateValue(prayerSettingsValue, { method: 'ISNA' }),
  };

  test('applies the method that it finds', async () => {
    const app = await renderApp('/match-mosque', scenario);

    await submitMosqueTimes(DIYANET_TIMES);
    await pressControl('Use these settings');
    await advanceTime(0);

    expect((await app.reopenStore()).getValue(prayerSettingsValue).method).toBe('Turkey');
  });

  test('marks a malformed time on its field', async () => {
    await renderApp('/match-mosque', scenario);

    await submitMosqueTimes({ ...DIYANET_TIMES, Asr: '4:78' });

    expect(screen.getAllByText('Enter a time like 5:23 or 523.')).toHaveLength(1);
  });

  test('asks before typed times are discarded', async () => {
    const app = await renderApp('/match-mosque', { options: { confirmationAnswer: false } });
    fireEvent.changeText(screen.getByLabelText('Fajr'), '523');

    await pressControl('Back');

    expect(app.getPathname()).toBe('/match-mosque');
  });
});
