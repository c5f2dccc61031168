import type { AudioCodec } from '../device/AudioDevice';
import { createUnreadableFileError } from './importErrors';
import type { ImportStream } from './ImportStream';

/** Decodes with the system's codecs, whose blocks are handed on in smaller parts. */
export async function openCodecStream(codec: AudioCodec, cachePath: string): Promise<ImportStream> {
  function throwUnreadable(cause: unknown): never {
    throw createUnreadableFileError(`The system cannot decode cachePath "${cachePath}"`, cause);
  }

  const decoder = await codec.openDecoder(cachePath).catch(throwUnreadable);
  const { sampleRate, channelCount, durationSec } = decoder;
  let pendingSamples: Float32Array | null = new Float32Array(0);
  return {
    sampleRate,
    channelCount,
    channelMask: 0,
    frameCount:
      durationSec > 0 && durationSec < Infinity ? Math.round(durationSec * sampleRate) : 0,
    async readSamples(maxFrameCount) {
      while (pendingSamples?.length === 0) {
        pendingSamples = await decoder.readFrames().catch(throwUnreadable);
      }
      if (!pendingSamples) return new Float32Array(0);
      const samples = pendingSamples.subarray(0, maxFrameCount * channelCount);
      pendingSamples = pendingSamples.subarray(samples.length);
      return samples;
    },
    close: () => decoder.close(),
  };
}
