import { normalizeDigits } from '../language';

const DECIMAL_DEGREES = /^([+-]?)(\d{1,3}(?:\.\d{1,20})?)°?([NSEW]?)$/;
const AXES = {
  lat: { maxDegrees: 90, positiveLetter: 'N', negativeLetter: 'S' },
  lon: { maxDegrees: 180, positiveLetter: 'E', negativeLetter: 'W' },
};

/** Reads decimal degrees such as "23.81", "-0,13" or "0.13° W". Returns null for anything else. */
export function parseDegrees(text: string, axis: 'lat' | 'lon'): number | null {
  const { maxDegrees, positiveLetter, negativeLetter } = AXES[axis];
  const normalizedText = normalizeDigits(text)
    .trim()
    .replace(/\s+(?=\D)/g, '')
    .replace(/[,٫]/, '.')
    .replace('−', '-')
    .toUpperCase();
  const [, sign, digits, letter] = DECIMAL_DEGREES.exec(normalizedText) ?? [];
  if (digits === undefined || Number(digits) > maxDegrees) return null;
  if (letter && (sign || (letter !== positiveLetter && letter !== negativeLetter))) return null;
  return sign === '-' || letter === negativeLetter ? -Number(digits) : Number(digits);
}
