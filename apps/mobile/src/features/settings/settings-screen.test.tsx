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

test('turns crash reports off', async () => {
  const app = await renderApp('/settings');

  await pressControl(/^Send crash reports/, 'switch');

  expect(app.getEvents('monitoring')).toEqual([true, false]);
});

test('opens the privacy page in the language of the app', async () => {
  const app = await renderApp('/settings', { language: 'tr' });

  await pressControl('Telefonunuzdan neler çıkar', 'link');

  expect(app.getEvents('openUrl')).toEqual(['https://api.example.test/privacy?lang=tr']);
});
