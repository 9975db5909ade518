import { advanceTime, fireEvent, pressControl, renderApp, screen } from '../../../test/render-app';
import { countTaps, ZAKAT_RECORD } from '../../../test/tool-records';
import { hijriSettingsValue, tasbihSessionsTable, zakatRecordsTable } from '../../store';

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

const seedZakatRecord = (store) => store.setRow(zakatRecordsTable, 'saved', ZAKAT_RECORD);
const seedTaps = (store) => countTaps(store, 'subhanAllah', '2027-01-10', 5);

test('finds a tool by a keyword', async () => {
  await renderApp('/tools');

  await pressControl('Search tools');
  await typeText('Search tools', 'Inherit');

  expect(screen.getByRole('button', { name: 'Faraidh' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Zakat' })).toBeNull();
});

describe('zakat', () => {
  test('echoes the amount that it read', async () => {
    await renderApp('/zakat');

    await typeText('Cash', '১,০০,০০০');

    expect(screen.getByText('Read as 100,000.00')).toBeOnTheScreen();
  });

  test('shows an error in place of a result for a negative amount', async () => {
    await renderApp('/zakat');

    await typeText('Silver price', '1');
    await typeText('Cash', '-5');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter zero or more.');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('asks for the price of gold that is held', async () => {
    await renderApp('/zakat');

    await typeText('Silver price', '1');
    await typeText('Gold you own', '10');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter today’s gold price');
  });

  test('saves a record with a reminder one Hijri year later', async () => {
    const app = await renderApp('/zakat', { now: '2026-02-19T12:00:00+06:00' });
    await typeText('Cash', '10,000');
    await typeText('Silver price', '1');

    await pressControl('Save');
    await pressControl(/^Remind me/, 'switch');

    expect([...(await app.reopenStore()).getRows(zakatRecordsTable).values()]).toMatchObject([
      { due: '250', date: '2026-02-19', reminderDate: '2027-02-09' },
    ]);
  });

  test('reopens a record in a calculator that was already open', async () => {
    await renderApp('/zakat', { seed: seedZakatRecord });
    await typeText('Cash', '7');

    await pressControl('Saved calculations');
    await pressControl(/^20,000\.00/);
    await pressControl('Open in the calculator');

    expect(screen.getByLabelText('Cash')).toHaveDisplayValue('450,000');
  });

  test('deletes a record', async () => {
    await renderApp('/zakat/records', { seed: seedZakatRecord });

    await pressControl(/^20,000\.00/);
    await pressControl('Delete');

    expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
  });
});

describe('faraidh', () => {
  test('asks for the estate before it calculates', async () => {
    await renderApp('/faraidh');

    await pressControl('Increase Sons');
    await pressControl('Calculate shares');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the value of the estate.');
  });

  test('refers to a scholar, with no shares, when a grandchild survives', async () => {
    await renderApp('/faraidh');
    await typeText('Net estate', '900');
    await pressControl('Increase Sons');

    await pressControl('Grandchildren', 'switch');
    await pressControl('Calculate shares');

    expect(screen.getByRole('heading', { name: 'Consult a scholar' })).toBeOnTheScreen();
    expect(screen.queryByText('900.00')).toBeNull();
  });

  test('shares the result with its reasons, blocked heirs and rounding', async () => {
    const app = await renderApp('/faraidh');
    await typeText('Net estate', '100');
    for (const group of ['Sons', 'Sons', 'Sons', 'Full sisters'])
      await pressControl(`Increase ${group}`);
    await pressControl('Calculate shares');

    await pressControl('Share');

    expect(app.getEvents('shareText')[0]).toMatch(
      /Each: 1\/3, or 33\.33.*Bukhari 6732.*Blocked by the son.*Rounding leaves 0\.01/s,
    );
  });
});

describe('tasbih', () => {
  test.each([
    ['Undo', 4],
    ['Reset', 0],
  ])('%s changes a count of 5 to %i', async (action, expectedCount) => {
    const app = await renderApp('/tasbih', { seed: seedTaps });

    await pressControl(action);

    expect((await app.reopenStore()).getRow(tasbihSessionsTable, 'subhanAllah').count).toBe(
      expectedCount,
    );
  });

  test('counts the user’s own dhikr towards a typed target', async () => {
    await renderApp('/tasbih');
    await pressControl('Your own dhikr');
    fireEvent.changeText(screen.getByDisplayValue(''), 'Ya Latif');
    await pressControl('Add dhikr');
    await pressControl('Target');
    await typeText('Your own target', '129');
    await pressControl('Save');

    await pressControl(/^Count/);

    expect(screen.getByRole('radio', { name: 'Ya Latif' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Count: 1, of 129 · round 1' })).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  test('opens the prayer times of a tapped day', async () => {
    await renderApp('/calendar');

    await pressControl(/^15 January 2027/);
    await pressControl(/^Prayer times/);

    expect(screen).toHavePathnameWithParams('/prayer-times?date=2027-01-15');
  });

  test('changes the Hijri setting of the whole app', async () => {
    const app = await renderApp('/calendar');

    await pressControl(/^Increase Hijri adjustment/);

    expect((await app.reopenStore()).getValue(hijriSettingsValue).adjustmentDays).toBe(0);
  });
});

describe('prayer log', () => {
  test('counts a missed prayer as one to make up', async () => {
    await renderApp('/prayer-log');

    await pressControl('Fajr: Missed', 'checkbox');

    expect(screen.getByRole('button', { name: 'Prayers to make up, 1' })).toBeOnTheScreen();
  });

  test('disables a prayer whose time has not come', async () => {
    await renderApp('/prayer-log');

    expect(screen.getByRole('checkbox', { name: 'Isha: Prayed' })).toBeDisabled();
  });

  test('makes up one of the earlier missed prayers', async () => {
    await renderApp('/prayer-log/make-up');
    await pressControl('Earlier missed prayers');
    await typeText('Asr', '30');
    await pressControl('Save');

    await pressControl('Asr, 30 left');

    expect(screen.getByText('29 left')).toBeOnTheScreen();
  });
});

describe('backup', () => {
  test('restores a shared file on another phone', async () => {
    const oldPhone = await renderApp('/backup', { seed: seedZakatRecord });
    await pressControl(/^Save a backup/);
    const [{ json }] = oldPhone.getEvents('shareFile');
    screen.unmount();
    const newPhone = await renderApp('/backup', { options: { pickedFileText: json } });

    await pressControl(/^Restore a backup/);
    await pressControl('Restore');

    expect((await newPhone.reopenStore()).getRow(zakatRecordsTable, 'saved')).toEqual(ZAKAT_RECORD);
  });

  test('exports nothing from the secure storage', async () => {
    const app = await renderApp('/backup');
    await app.services.secureStorage.setItem('sessionToken', 'secret-token');

    await pressControl(/^Save a backup/);

    expect(app.getEvents('shareFile')[0].json).not.toContain('secret-token');
  });

  test('explains why it refuses a damaged file', async () => {
    await renderApp('/backup', { options: { pickedFileText: '{"kind":' } });

    await pressControl(/^Restore a backup/);

    expect(screen.getByText(/^This file is damaged/)).toBeOnTheScreen();
  });
});
