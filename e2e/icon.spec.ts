import { expect, openApp, test } from './support/app';

test('the icon of an empty state is drawn above its star', async ({ page }) => {
  await openApp(page, '/no-such-screen');
  const icon = page.getByTestId('phosphor-react-native-signpost-duotone');

  const isOnTop = await icon.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

  expect(isOnTop).toBe(true);
});
