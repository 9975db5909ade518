import { encodeWav } from './encode-wav';

/** Returns the first `durationSeconds` of an Ogg Vorbis file as a mono WAV file. */
export async function cutClip(oggFile: Uint8Array, durationSeconds: number): Promise<Buffer> {
  // The decoder is an ES module, and the scripts run as CommonJS.
  const { OggVorbisDecoder } = await import('@wasm-audio-decoders/ogg-vorbis');
  const decoder = new OggVorbisDecoder();
  await decoder.ready;
  const { channelData, sampleRate, samplesDecoded } = await decoder.decodeFile(oggFile);
  decoder.free();

  const sampleCount = durationSeconds * sampleRate;
  if (samplesDecoded === 0 || samplesDecoded < sampleCount) {
    throw new Error(`expected ${durationSeconds} s of Ogg Vorbis, got ${samplesDecoded} samples`);
  }
  const samples = Float32Array.from(
    { length: sampleCount },
    (_, index) =>
      channelData.reduce((sum, channel) => sum + (channel[index] ?? 0), 0) / channelData.length,
  );
  return encodeWav(samples, sampleRate);
}
