import { pressControl, renderApp, screen } from '../../../test/render-app';
import { typeText } from '../../../test/type-text';

test('finds a tool by a keyword', async () => {
  await renderApp('/tools');

  await pressControl('Search tools');
  await typeText('Search tools', 'Inherit');

  expect(screen.getByRole('button', { name: 'Faraidh' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Zakat' })).toBeNull();
});
