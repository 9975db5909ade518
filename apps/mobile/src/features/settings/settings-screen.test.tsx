import { pressControl, renderApp, screen } from '../../../test/render-app';
import { themeValue } from '../../store';

test('switches the labels to the selected language without a restart', async () => {
  await renderApp('/settings');

  await pressControl(/^Language/);
  await pressControl('Türkçe', 'radio');

  expect(screen.getByRole('heading', { name: 'Ayarlar' })).toBeOnTheScreen();
});

test('stores the selected theme', async () => {
  const app = await renderApp('/settings');

  await pressControl(/^Theme/);
  await pressControl('Dark', 'radio');

  expect((await app.reopenStore()).getValue(themeValue)).toBe('dark');
});
