import { fireEvent, pressControl, renderApp, screen } from '../../../test/render-app';
import { countTaps } from '../../../test/tool-records';
import { typeText } from '../../../test/type-text';
import { tasbihSessionsTable } from '../../store';

const seedTaps = (store) => countTaps(store, 'subhanAllah', '2027-01-10', 5);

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
