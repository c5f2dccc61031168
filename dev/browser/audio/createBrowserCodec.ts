import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioSample, AudioSampleSource, BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';

import type { AacEncoder, AudioCodec, DecodedAudio } from '@/audio/device/AudioDevice';
import { SAMPLE_RATE } from '@/song/timing';

import type { MemoryFileStore } from '../../fake/MemoryFileStore';

const AAC_BITS_PER_SECOND = 256_000;
const CHANNEL_COUNT = 2;

export function createBrowserCodec(cacheFiles: MemoryFileStore): AudioCodec {
  // Chromium has no AAC encoder of its own on Linux.
  registerAacEncoder();
  return {
    openDecoder: (cachePath) => openDecoder(cacheFiles.readBytes(cachePath).buffer),
    openAacEncoder: (cachePath) =>
      openAacEncoder((bytes) => cacheFiles.writeBytes(cachePath, bytes)),
  };
}

/** Unlike the phone's decoders, the browser decodes the whole file at once and resamples it. */
async function openDecoder(fileBytes: ArrayBuffer): Promise<DecodedAudio> {
  const context = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE });
  const buffer = await context.decodeAudioData(fileBytes);
  const channelCount = buffer.numberOfChannels;
  let nextFrame = 0;
  return {
    sampleRate: buffer.sampleRate,
    channelCount,
    durationSec: buffer.duration,
    readFrames: async () => {
      const frameCount = Math.min(buffer.sampleRate, buffer.length - nextFrame);
      if (frameCount === 0) return null;
      const samples = new Float32Array(frameCount * channelCount);
      for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
        const channel = buffer.getChannelData(channelIndex);
        for (let frame = 0; frame < frameCount; frame++) {
          samples[frame * channelCount + channelIndex] = channel[nextFrame + frame];
        }
      }
      nextFrame += frameCount;
      return samples;
    },
    close: async () => {},
  };
}

async function openAacEncoder(saveFile: (bytes: Uint8Array) => void): Promise<AacEncoder> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new AudioSampleSource({ codec: 'aac', bitrate: AAC_BITS_PER_SECOND });
  output.addAudioTrack(source);
  await output.start();

  let frameCount = 0;
  return {
    writeFrames: async (samples) => {
      const sample = new AudioSample({
        data: samples.slice(),
        format: 's16',
        numberOfChannels: CHANNEL_COUNT,
        sampleRate: SAMPLE_RATE,
        timestamp: frameCount / SAMPLE_RATE,
      });
      frameCount += samples.length / CHANNEL_COUNT;
      await source.add(sample).finally(() => sample.close());
    },
    finish: async () => {
      await output.finalize();
      saveFile(new Uint8Array(target.buffer!));
    },
    abort: () => output.cancel(),
  };
}
