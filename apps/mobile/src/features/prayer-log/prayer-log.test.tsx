import { pressControl, renderApp, screen } from '../../../test/render-app';
import { typeText } from '../../../test/type-text';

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
