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

/** Writes the stereo block to `samples`, and returns them. */
export function interleaveStereo([left, right]: PcmBlock, samples: Float32Array): Float32Array {
  const frameCount = left.length;
  for (let frame = 0; frame < frameCount; frame++) {
    samples[frame * 2] = left[frame];
    samples[frame * 2 + 1] = right[frame];
  }
  return samples;
}

/** Writes `samples` to the stereo `block`, and returns it. */
export function deinterleaveStereo(samples: Float32Array, block: PcmBlock): PcmBlock {
  const [left, right] = block;
  const frameCount = left.length;
  for (let frame = 0; frame < frameCount; frame++) {
    left[frame] = samples[frame * 2];
    right[frame] = samples[frame * 2 + 1];
  }
  return block;
}

/** The largest magnitude from `startIndex` up to, but excluding, `endIndex`. */
export function findPeak(samples: Float32Array, startIndex = 0, endIndex = samples.length): number {
  // Squaring is exact for 32-bit samples, and quicker in the interpreter than `Math.abs`.
  let maxSquare = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const sample = samples[index];
    const square = sample * sample;
    if (square > maxSquare) maxSquare = square;
  }
  return Math.sqrt(maxSquare);
}
