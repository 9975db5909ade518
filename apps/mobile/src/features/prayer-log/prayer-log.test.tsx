import { pressControl, renderApp, screen } from '../../../test/render-app';
import { logPrayers } from '../../../test/tool-records';
import { typeText } from '../../../test/type-text';

test('counts a missed prayer as one to make up', async () => {
  await renderApp('/prayer-log');

  await pressControl('Fajr: Missed', 'checkbox');

  expect(screen.getByRole('button', { name: 'Prayers to make up, 1' })).toBeOnTheScreen();
});

test('counts the prayers of both months in a week that spans two', async () => {
  const seed = (store) => logPrayers(store, '2027-01-31', 2);

  await renderApp('/prayer-log', { now: '2027-02-02T12:00:00+06:00', seed });

  expect(screen.getByText('Prayed 9')).toBeOnTheScreen();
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
