import { calculateQibla, createCompassFilter } from '.';

const NOW = new Date('2027-01-10T00:00:00Z');
const DHAKA = { lat: 23.7289, lon: 90.3944 };
const SEATTLE = { lat: 47.6, lon: -122.3 };

/** A phone whose top points to `headingDegrees` (magnetic) and is raised by `pitchDegrees`. */
function createSample(headingDegrees, { pitchDegrees = 0, microtesla = 47 } = {}) {
  const [heading, pitch] = [headingDegrees, pitchDegrees].map(
    (degrees) => (degrees * Math.PI) / 180,
  );
  const applyPitch = ({ x, y, z }) => ({
    x,
    y: y * Math.cos(pitch) + z * Math.sin(pitch),
    z: z * Math.cos(pitch) - y * Math.sin(pitch),
  });
  const horizontal = 0.8 * microtesla;
  return {
    up: applyPitch({ x: 0, y: 0, z: 9.8 }),
    magneticField: applyPitch({
      x: -horizontal * Math.sin(heading),
      y: horizontal * Math.cos(heading),
      z: -0.6 * microtesla,
    }),
  };
}

function readCompass(samples, { position = DHAKA, bearingDegrees = 90 } = {}) {
  return samples.map(createCompassFilter(position, bearingDegrees, NOW)).at(-1);
}

test.each([
  ['New York', { lat: 40.7128, lon: -74.0059 }, 58.48],
  ['London', { lat: 51.5074, lon: -0.1278 }, 118.99],
  ['Sydney', { lat: -33.8688, lon: 151.2093 }, 277.5],
])('gives the great-circle bearing from %s', (_, position, expectedDegrees) => {
  expect(calculateQibla(position).bearingDegrees).toBeCloseTo(expectedDegrees, 1);
});

test('gives ten degrees of latitude as 1,113 km', () => {
  expect(calculateQibla({ lat: 31.4225, lon: 39.8262 }).distanceKm).toBeCloseTo(1113, 0);
});

test('corrects for the declination of about 15° east in Seattle', () => {
  expect(readCompass([createSample(0)], { position: SEATTLE }).headingDegrees).toBeCloseTo(15, 0);
});

test('gives a tilted phone the heading of a flat one', () => {
  const tiltedReading = readCompass([createSample(60, { pitchDegrees: 35 })]);

  expect(tiltedReading.headingDegrees).toBeCloseTo(
    readCompass([createSample(60)]).headingDegrees,
    5,
  );
});

test.each([0, 180])('smooths across %d° by the shortest turn', (degrees) => {
  const { turnDegrees } = readCompass([createSample(degrees - 2), createSample(degrees + 2)], {
    bearingDegrees: degrees,
  });

  expect(Math.abs(turnDegrees)).toBeLessThan(2.5);
});

test.each([
  [350, 20],
  [30, -20],
])('from %d° the turn to 10° is %d°', (headingDegrees, expectedDegrees) => {
  expect(
    readCompass([createSample(headingDegrees)], { bearingDegrees: 10 }).turnDegrees,
  ).toBeCloseTo(expectedDegrees, 0);
});

test('stays aligned at a deviation of 5°', () => {
  expect(readCompass([createSample(90), ...Array(30).fill(createSample(95))]).isAligned).toBe(true);
});

test('is not aligned while the phone is upright', () => {
  expect(readCompass([createSample(90, { pitchDegrees: 80 })]).isAligned).toBe(false);
});

test.each([
  [47, false],
  [80, true],
  [20, true],
])('a field of %d µT in Dhaka has low accuracy: %s', (microtesla, expected) => {
  expect(readCompass([createSample(0, { microtesla })]).isAccuracyLow).toBe(expected);
});
