import { renderApp, screen } from '../../../test/render-app';

test.each(['system', 'light', 'dark'])('gives native dialogs the %s theme', async (theme) => {
  const app = await renderApp('/', { theme });

  expect(app.getEvents('nativeTheme')).toEqual([theme]);
});

test('offers the way home from an unknown link', async () => {
  await renderApp('/no-such-screen');

  expect(await screen.findByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});
