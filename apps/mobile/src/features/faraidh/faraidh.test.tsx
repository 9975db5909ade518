import { pressControl, renderApp, screen } from '../../../test/render-app';
import { typeText } from '../../../test/type-text';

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
