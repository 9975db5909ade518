import { parseDegrees } from '.';

test.each([
  ['23.81', 'lat', 23.81],
  [' 41,01 ', 'lat', 41.01],
  ['২৩.৮১', 'lat', 23.81],
  ['٢١٫٤٢', 'lat', 21.42],
  ['−13.83', 'lat', -13.83],
  ['0.13° w', 'lon', -0.13],
  ['180', 'lon', 180],
])('reads "%s" as a %s of %d', (text, axis, expectedDegrees) => {
  expect(parseDegrees(text, axis)).toBe(expectedDegrees);
});

test.each(['', 'abc', '90.1', '23.8.1', '23 48', '-23 S', '23 E', '1e1'])(
  'refuses "%s" as a latitude',
  (text) => {
    expect(parseDegrees(text, 'lat')).toBeNull();
  },
);
