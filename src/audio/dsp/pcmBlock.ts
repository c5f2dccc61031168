import type { PcmBlock } from '../device/AudioDevice';

/** Consecutive frames of a mono stream. */
export interface FrameWindow {
  samples: Float32Array;
  startFrame: number;
}

export function createSilentBlock(channelCount: number, frameCount: number): PcmBlock {
  return channelCount === 1
    ? [new Float32Array(frameCount)]
    : [new Float32Array(frameCount), new Float32Array(frameCount)];
}

/** A mono block's own array is returned, not a copy. */
export function interleaveBlock(block: PcmBlock): Float32Array {
  if (block.length === 1) return block[0];
  const [left, right] = block;
  const frameCount = left.length;
  const samples = new Float32Array(frameCount * 2);
  for (let frame = 0; frame < frameCount; frame++) {
    samples[frame * 2] = left[frame];
    samples[frame * 2 + 1] = right[frame];
  }
  return samples;
}

/** Mono `samples` become the block's array, not a copy. */
export function deinterleaveSamples(samples: Float32Array, channelCount: 1 | 2): PcmBlock {
  if (channelCount === 1) return [samples];
  const frameCount = samples.length / 2;
  const [left, right] = createSilentBlock(2, frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    left[frame] = samples[frame * 2];
    right[frame] = samples[frame * 2 + 1];
  }
  return [left, right];
}

/** The largest magnitude from `startIndex` up to, but excluding, `endIndex`. */
export function findPeak(samples: Float32Array, startIndex = 0, endIndex = samples.length): number {
  let maximum = 0;
  let minimum = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const sample = samples[index];
    if (sample > maximum) maximum = sample;
    else if (sample < minimum) minimum = sample;
  }
  return Math.max(maximum, -minimum);
}
