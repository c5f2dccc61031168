import { findPeak } from '../dsp/pcmBlock';
import type { InputLevel } from '../engineStatus';

const DECAY_TIME_CONSTANT_MS = 180;
const CLIPPING_MAGNITUDE = 0.99;
const CLIPPING_HOLD_MS = 1500;

export class InputMeter {
  private peak = 0;
  private peakTimeMs = -Infinity;
  private clippingTimeMs = -Infinity;

  addSamples(samples: Float32Array, timeMs: number): void {
    const blockPeak = findPeak(samples, 0, samples.length);
    if (blockPeak >= CLIPPING_MAGNITUDE) this.clippingTimeMs = timeMs;
    this.peak = Math.max(this.getLevel(timeMs).peak, Math.min(1, blockPeak));
    this.peakTimeMs = timeMs;
  }

  getLevel(timeMs: number): InputLevel {
    return {
      peak: this.peak * Math.exp((this.peakTimeMs - timeMs) / DECAY_TIME_CONSTANT_MS),
      isClipping: timeMs - this.clippingTimeMs < CLIPPING_HOLD_MS,
    };
  }
}
