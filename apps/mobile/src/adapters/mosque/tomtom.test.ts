import { checkTiles, createMapStyle } from './tomtom';

test.each([
  [false, 'street-light'],
  [true, 'street-dark'],
])('with isDark %s, requests %s tiles', (isDark, expectedStyle) => {
  expect(createMapStyle('key', isDark).sources.tomtom.tiles).toEqual([
    `https://api.tomtom.com/maps/orbis/display/raster/tile/{z}/{x}/{y}?apiVersion=2&key=key&style=${expectedStyle}&tileSize=512`,
  ]);
});

test('requests no tile without a key', async () => {
  const fetchTile = jest.fn();

  expect(await checkTiles('', fetchTile)).toBe(false);
  expect(fetchTile).not.toHaveBeenCalled();
});

test.each([
  [200, true],
  [403, false],
])('on status %d, reports tile availability as %s', async (status, expectedResult) => {
  expect(await checkTiles('key', async () => new Response(null, { status }))).toBe(expectedResult);
});
