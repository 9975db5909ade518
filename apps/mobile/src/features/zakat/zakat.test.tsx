import { layOutList, pressControl, renderApp, screen } from '../../../test/render-app';
import { seedZakatRecord } from '../../../test/tool-records';
import { typeText } from '../../../test/type-text';
import { zakatRecordsTable } from '../../store';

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
  await layOutList('item-list');
  await pressControl(/^20,000\.00/);
  await pressControl('Open in the calculator');

  expect(screen.getByLabelText('Cash')).toHaveDisplayValue('450,000');
});

test('deletes a record', async () => {
  await renderApp('/zakat/records', { seed: seedZakatRecord });

  await layOutList('item-list');
  await pressControl(/^20,000\.00/);
  await pressControl('Delete');

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('saves an unchanged calculation once', async () => {
  const app = await renderApp('/zakat');
  await typeText('Silver price', '1');
  await pressControl('Save');
  await pressControl('Back');

  await pressControl('Save');

  expect((await app.reopenStore()).getRows(zakatRecordsTable).size).toBe(1);
});

test('multiplies the fitra rate by the household', async () => {
  await renderApp('/zakat/fitra');
  await typeText('Rate for one person', '110');

  await pressControl('Increase People in the household');

  expect(screen.getByText('220.00')).toBeOnTheScreen();
});
