import { advanceTime, pressControl, renderApp, screen } from '../../../test/render-app';

async function renderQibla(options) {
  const app = await renderApp('/qibla', { options });
  await advanceTime(1000);
  return app;
}

test('says how far to turn, without location permission', async () => {
  await renderQibla({ magneticHeading: 254, locationPermission: 'blocked' });

  expect(screen.getByRole('heading', { name: 'Turn right 24°' })).toBeOnTheScreen();
});

test('plays one haptic while it stays aligned', async () => {
  const app = await renderQibla({ magneticHeading: 278 });

  expect(app.getEvents('haptic')).toEqual(['success']);
});

test('shows the calibration hint in a disturbed field', async () => {
  await renderQibla({ fieldMicrotesla: 90 });

  expect(screen.getByText(/figure of eight/)).toBeOnTheScreen();
});

test('gives the bearing as a number without a compass', async () => {
  await renderQibla({ hasCompass: false });

  expect(screen.getByText('Face true north, then turn 277.6° clockwise.')).toBeOnTheScreen();
});

test('stops the sensors while another screen covers it', async () => {
  const app = await renderQibla();

  await pressControl('Location: Dhaka');

  expect(app.getEvents('compass')).toEqual(['started', 'stopped']);
});

test('asks for a location when none is set', async () => {
  await renderApp('/qibla', { location: null });

  expect(screen.getByRole('heading', { name: 'Location needed' })).toBeOnTheScreen();
});
