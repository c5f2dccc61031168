import type { PcmBlock } from '../device/AudioDevice';

const FULL_SCALE = 32_768;

interface QuantizedBlock {
  /** Interleaved 16-bit stereo. */
  samples: Int16Array;
  /** The largest magnitude if it passes full scale, which clips `samples`; otherwise at most 1. */
  overloadPeak: number;
}

/** Converts `block` times `gain` to 16 bits. A mono block sounds on both channels. */
export function quantizeBlock([leftSamples, rightSamples]: PcmBlock, gain: number): QuantizedBlock {
  const frameCount = leftSamples.length;
  const scale = gain * FULL_SCALE;
  const maxSample = FULL_SCALE - 1;
  const minSample = -FULL_SCALE;
  // Keeps every value positive, where truncation rounds down, and leaves the low 16 bits alone.
  const roundingBias = 2 * FULL_SCALE + 0.5;
  let peak = 0;

  function clipSample(sample: number): number {
    peak = Math.max(peak, Math.abs(sample));
    return sample > 0 ? FULL_SCALE - 1 : -FULL_SCALE;
  }

  // One 32-bit store per frame is much quicker in the interpreter than two of 16 bits.
  const frames = new Int32Array(frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    let left = leftSamples[frame] * scale;
    if (left > maxSample || left < minSample) left = clipSample(left);
    let right = left;
    if (rightSamples) {
      right = rightSamples[frame] * scale;
      if (right > maxSample || right < minSample) right = clipSample(right);
    }
    frames[frame] = ((left + roundingBias) & 0xffff) | ((right + roundingBias) << 16);
  }
  return { samples: new Int16Array(frames.buffer), overloadPeak: peak / FULL_SCALE };
}
