const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 0x7fff;

/** Returns a mono 16-bit PCM WAV file. `samples` are clipped to the range -1 to 1. */
export function encodeWav(samples: Float32Array, sampleRate: number): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);

  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4); // The size of all that follows this field.
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // The size of the format chunk.
  file.writeUInt16LE(1, 20); // The format: PCM.
  file.writeUInt16LE(1, 22); // The channel count.
  file.writeUInt32LE(sampleRate, 24);
  file.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);

  samples.forEach((sample, index) => {
    const value = Math.round(Math.min(Math.max(sample, -1), 1) * MAX_SAMPLE_VALUE);
    file.writeInt16LE(value, HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE);
  });
  return file;
}
