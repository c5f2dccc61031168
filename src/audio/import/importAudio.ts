import { type Job, type JobOptions, runJob } from '@/jobs/runJob';
import { UserFacingError } from '@/jobs/UserFacingError';
import type { AudioFile } from '@/song/model';
import { SAMPLE_RATE } from '@/song/timing';

import { convertBlockToSpans } from '../dsp/mixSpans';
import type { RenderContext } from '../render/RenderContext';
import { storeAudio } from '../render/storeAudio';
import type { PcmSource } from '../render/streamAudio';
import { createWavStream } from './createWavStream';
import { createDownmix } from './downmix';
import { createEmptyFileError, createUnreadableFileError } from './importErrors';
import type { ImportStream } from './ImportStream';
import { openCodecStream } from './openCodecStream';
import { parseWav } from './parseWav';

export const MAX_IMPORT_DURATION_SEC = 60 * 60;

/** Encoders pad a file with a few thousand frames, which must not push it over the limit. */
const ENCODER_PADDING_SEC = 0.25;
// Headers outside these bounds are damaged.
const MIN_SAMPLE_RATE = 1000;
const MAX_SAMPLE_RATE = 1_536_000;
const MAX_CHANNEL_COUNT = 1024;
/** Float files may pass full scale. This bound (+36 dB) keeps every later sum finite. */
const MAX_SAMPLE_MAGNITUDE = 64;
/** Decoding, checking and downmixing, in the unit of `PcmSource`. */
const COST_PER_SAMPLE = 9;

async function openStream(
  context: RenderContext,
  job: Job,
  cachePath: string,
): Promise<ImportStream> {
  const handle = context.cacheFiles.open(cachePath, 'read');
  try {
    if (handle.getByteCount() === 0) throw createEmptyFileError(`"${cachePath}" has 0 bytes`);
    const layout = parseWav(handle);
    if (layout) return createWavStream(job, handle, layout);
  } catch (error) {
    handle.close();
    throw error;
  }
  handle.close();
  return openCodecStream(context.codec, cachePath);
}

function assertValidFormat({ sampleRate, channelCount }: ImportStream): void {
  const isValid =
    sampleRate >= MIN_SAMPLE_RATE &&
    sampleRate <= MAX_SAMPLE_RATE &&
    channelCount >= 1 &&
    channelCount <= MAX_CHANNEL_COUNT;
  if (isValid) return;
  throw createUnreadableFileError(
    `Invalid sampleRate ${sampleRate} or channelCount ${channelCount}`,
  );
}

function assertWithinDurationLimit(durationSec: number): void {
  if (durationSec <= MAX_IMPORT_DURATION_SEC + ENCODER_PADDING_SEC) return;
  throw new UserFacingError(
    `durationSec ${durationSec} exceeds ${MAX_IMPORT_DURATION_SEC}`,
    `This file is too long. The limit is ${MAX_IMPORT_DURATION_SEC / 60} minutes.`,
  );
}

/** NaN and infinite samples become silence; huge ones are limited. */
function sanitizeSamples(samples: Float32Array): void {
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    if (sample >= -MAX_SAMPLE_MAGNITUDE && sample <= MAX_SAMPLE_MAGNITUDE) continue;
    samples[index] = Number.isFinite(sample) ? Math.sign(sample) * MAX_SAMPLE_MAGNITUDE : 0;
  }
}

function createImportSource(stream: ImportStream): PcmSource {
  const { sampleRate, channelCount } = stream;
  const downmix = createDownmix(channelCount, stream.channelMask);
  return {
    channelCount: channelCount === 1 ? 1 : 2,
    frameCount: stream.frameCount,
    isCyclic: false,
    getCostPerFrame: () => channelCount * COST_PER_SAMPLE,
    async readFrames(startFrame, frameCount) {
      const samples = await stream.readSamples(frameCount);
      const endFrame = startFrame + samples.length / channelCount;
      if (endFrame === 0) throw createEmptyFileError('The file has 0 frames');
      // The duration in a compressed file's header can be wrong or absent.
      assertWithinDurationLimit(endFrame / sampleRate);
      sanitizeSamples(samples);
      return convertBlockToSpans(downmix(samples));
    },
  };
}

/**
 * Converts a file in the cache to a stored audio file, mono or stereo, that sounds at its own pitch
 * when played at `playbackRate`. Refuses an empty, unreadable or too long file with a
 * `UserFacingError`. The caller deletes `cachePath`.
 */
export function importAudio(
  context: RenderContext,
  cachePath: string,
  playbackRate: number,
  options: JobOptions,
): Promise<AudioFile> {
  return runJob(options, async (job) => {
    const stream = await openStream(context, job, cachePath);
    try {
      assertValidFormat(stream);
      assertWithinDurationLimit(stream.frameCount / stream.sampleRate);
      const ratio = (SAMPLE_RATE * playbackRate) / stream.sampleRate;
      return await storeAudio(context, job, createImportSource(stream), ratio);
    } finally {
      await stream.close();
    }
  });
}
