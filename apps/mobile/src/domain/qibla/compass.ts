import { magneticField } from 'magvar';
import type { Coordinates } from '../location';

/** The weight of each new sample in the smoothed values. */
const SMOOTHING_FACTOR = 0.25;
/** A field this far from the model's strength comes from metal, a magnet or a poor calibration. */
const MAX_STRENGTH_DEVIATION = 0.2;
const MAX_TILT_DEGREES = 50;
// Alignment ends at a wider angle than it starts, so that a shaking hand causes one haptic only.
const ALIGNMENT_START_DEGREES = 3;
const ALIGNMENT_END_DEGREES = 6;

/** In the phone's axes: x to the right, y to the top, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface SensorSample {
  /** Points away from the ground; any length. */
  up: Vector;
  /** In microtesla. */
  magneticField: Vector;
}

export interface CompassReading {
  /** Clockwise from true north. It runs past 360 and below 0, so that a dial never spins back. */
  headingDegrees: number;
  /** The shortest turn to the Qibla: positive to the right, -180 to 180. */
  turnDegrees: number;
  isAligned: boolean;
  isTilted: boolean;
  isAccuracyLow: boolean;
}

function calculateCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function getLength({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

function getShortestTurn(fromDegrees: number, toDegrees: number): number {
  const degrees = toDegrees - fromDegrees;
  return degrees - Math.round(degrees / 360) * 360;
}

/** Projects the field on the horizontal plane, so that the phone's tilt has no effect. */
function calculateMagneticHeading(sample: SensorSample): number {
  const east = calculateCrossProduct(sample.magneticField, sample.up);
  const north = calculateCrossProduct(sample.up, east);
  return convertToDegrees(Math.atan2(east.y * getLength(sample.up), north.y));
}

/** Returns a function that turns each sample into a smoothed reading against true north. */
export function createCompassFilter(
  position: Coordinates,
  bearingDegrees: number,
  now: Date,
): (sample: SensorSample) => CompassReading {
  const model = magneticField(position.lat, position.lon, 0, now);
  const expectedMicrotesla = model.f / 1000;
  let previous: { headingDegrees: number; deviation: number; isAligned: boolean } | undefined;

  return (sample) => {
    const rawHeading = calculateMagneticHeading(sample) + model.declination;
    const rawDeviation = Math.abs(getLength(sample.magneticField) / expectedMicrotesla - 1);
    previous ??= { headingDegrees: rawHeading, deviation: rawDeviation, isAligned: false };

    const headingDegrees =
      previous.headingDegrees +
      SMOOTHING_FACTOR * getShortestTurn(previous.headingDegrees, rawHeading);
    const deviation = previous.deviation + SMOOTHING_FACTOR * (rawDeviation - previous.deviation);
    const turnDegrees = getShortestTurn(headingDegrees, bearingDegrees);
    const isTilted =
      convertToDegrees(Math.acos(sample.up.z / getLength(sample.up))) > MAX_TILT_DEGREES;
    const toleranceDegrees = previous.isAligned ? ALIGNMENT_END_DEGREES : ALIGNMENT_START_DEGREES;
    const isAligned = !isTilted && Math.abs(turnDegrees) <= toleranceDegrees;

    previous = { headingDegrees, deviation, isAligned };
    return {
      headingDegrees,
      turnDegrees,
      isAligned,
      isTilted,
      isAccuracyLow: deviation > MAX_STRENGTH_DEVIATION,
    };
  };
}
