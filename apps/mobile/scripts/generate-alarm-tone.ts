// Writes assets/alarm_tone.wav, which is committed. A notification sound is too short to wake anyone.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeWav } from './encode-wav';

const SAMPLE_RATE = 8000;
/** iOS replaces a sound of 30 s or more with its default. */
const DURATION_SECONDS = 28;
const FREQUENCY_HZ = 880;
const BEEP_SECONDS = 0.25;
/** Each cycle is four beeps and a pause of the same length. */
const BEEPS_PER_CYCLE = 4;
const VOLUME_RAMP_SECONDS = 8;
const START_VOLUME = 0.3;
const FULL_VOLUME = 0.9;

function calculateSample(seconds: number): number {
  const beepIndex = Math.floor(seconds / BEEP_SECONDS);
  if (beepIndex % (2 * BEEPS_PER_CYCLE) >= BEEPS_PER_CYCLE) return 0;

  const envelope = Math.sin((Math.PI * seconds) / BEEP_SECONDS) ** 2;
  const volume = Math.min(START_VOLUME + seconds / VOLUME_RAMP_SECONDS, FULL_VOLUME);
  return volume * envelope * Math.sin(2 * Math.PI * FREQUENCY_HZ * seconds);
}

const samples = Float32Array.from({ length: DURATION_SECONDS * SAMPLE_RATE }, (_, index) =>
  calculateSample(index / SAMPLE_RATE),
);
writeFileSync(path.join(__dirname, '../assets/alarm_tone.wav'), encodeWav(samples, SAMPLE_RATE));
