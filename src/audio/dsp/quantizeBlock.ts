import type { PcmBlock } from '../device/AudioDevice';

const FULL_SCALE = 32_768;
const MAX_SAMPLE = FULL_SCALE - 1;
/** Storing into an Int16Array truncates modulo 65,536, so this rounds without calling Math.round. */
const ROUNDING_BIAS = 65_536.5;

export interface QuantizedBlock {
  /** Interleaved 16-bit stereo. */
  samples: Int16Array;
  /** The largest magnitude if it passes full scale, which clips `samples`; otherwise at most 1. */
  overloadPeak: number;
}

/** Converts `block` times `gain` to 16 bits. A mono block sounds on both channels. */
export function quantizeBlock(block: PcmBlock, gain: number): QuantizedBlock {
  const frameCount = block[0].length;
  const samples = new Int16Array(frameCount * 2);
  const scale = gain * FULL_SCALE;
  const isMono = block.length === 1;
  let peak = 0;
  for (let channel = 0; channel < block.length; channel++) {
    const input = block[channel];
    for (let frame = 0, index = channel; frame < frameCount; frame++, index += 2) {
      let sample = input[frame] * scale;
      if (sample > MAX_SAMPLE || sample < -FULL_SCALE) {
        peak = Math.max(peak, Math.abs(sample));
        sample = sample > 0 ? MAX_SAMPLE : -FULL_SCALE;
      }
      samples[index] = sample + ROUNDING_BIAS;
      if (isMono) samples[index + 1] = sample + ROUNDING_BIAS;
    }
  }
  return { samples, overloadPeak: peak / FULL_SCALE };
}
