import {
  calculateBounds,
  createMapsUrl,
  mergeCachedMosques,
  roundCoordinates,
  selectNearestMosques,
} from '.';

const ORIGIN = { lat: 0, lon: 0 };

/** 0.001 degrees of latitude are 111 m. */
function createMosque(id, lat = id * 0.001) {
  return { id, lat, lon: 0, name: '' };
}

const getIds = (mosques) => mosques.map(({ id }) => id);

test('rounds coordinates to two decimals', () => {
  expect(roundCoordinates({ lat: 23.7289, lon: -0.1238 })).toEqual({ lat: 23.73, lon: -0.12 });
});

test('sorts by exact distance and drops what lies beyond the radius', () => {
  const mosques = [createMosque(10), createMosque(8), createMosque(1)];

  expect(selectNearestMosques(mosques, ORIGIN, 1)).toMatchObject([
    { id: 1, distanceMeters: 111 },
    { id: 8 },
  ]);
});

test('keeps the nearest 50', () => {
  const mosques = Array.from({ length: 60 }, (_, index) => createMosque(60 - index));

  const nearest = selectNearestMosques(mosques, ORIGIN, 10);

  expect([nearest.length, nearest.at(-1).id]).toEqual([50, 50]);
});

test('replaces a cached mosque with its newer version', () => {
  const merged = mergeCachedMosques([createMosque(1), createMosque(2)], [createMosque(2, 5)]);

  expect(merged).toEqual([createMosque(2, 5), createMosque(1)]);
});

test('drops the oldest mosque from a full cache', () => {
  const cached = Array.from({ length: 1000 }, (_, index) => createMosque(index + 1));

  expect(getIds(mergeCachedMosques(cached, [createMosque(0)])).slice(-2)).toEqual([998, 999]);
});

test('keeps the map bounds narrow across the antimeridian', () => {
  const [west, , east] = calculateBounds({ lat: 0, lon: 179.99 }, [{ lat: 0, lon: -179.98 }]);

  expect(east - west).toBeCloseTo(0.032);
});

test.each([
  ['android', 'geo:0,0?q=23.5,-0.25(A%20%26%20B%20%28old%29)'],
  ['ios', 'https://maps.apple.com/?ll=23.5,-0.25&q=A%20%26%20B%20%28old%29'],
])('encodes the name in the %s maps link', (platform, expectedUrl) => {
  expect(createMapsUrl(platform, { lat: 23.5, lon: -0.25 }, 'A & B (old)')).toBe(expectedUrl);
});
