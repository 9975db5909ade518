import { pressControl, renderApp, screen } from '../../../test/render-app';
import { hijriSettingsValue } from '../../store';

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
