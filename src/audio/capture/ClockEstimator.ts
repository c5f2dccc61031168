import { SAMPLE_RATE } from '@/song/timing';

const FRAMES_PER_MS = SAMPLE_RATE / 1000;
const BUCKET_DURATION_MS = 250;
const BUCKET_COUNT = 12;

/**
 * Relates a frame counter to the monotonic clock. The counter is only ever observed late, so the
 * largest (frame - time) of the last few seconds is the best estimate of their offset. The window
 * counts buckets that hold an observation, so a stall of JavaScript does not empty it.
 */
export class ClockEstimator {
  private buckets: { startTimeMs: number; maxOffset: number }[] = [];

  addObservation(timeMs: number, frame: number): void {
    const { buckets } = this;
    const offset = frame - timeMs * FRAMES_PER_MS;
    const bucket = buckets[buckets.length - 1];
    if (bucket && timeMs < bucket.startTimeMs + BUCKET_DURATION_MS) {
      bucket.maxOffset = Math.max(bucket.maxOffset, offset);
      return;
    }
    buckets.push({ startTimeMs: timeMs, maxOffset: offset });
    if (buckets.length > BUCKET_COUNT) buckets.shift();
  }

  /** The counter's value at `timeMs`. Needs at least one observation. */
  estimateFrame(timeMs: number): number {
    let maxOffset = -Infinity;
    for (const bucket of this.buckets) maxOffset = Math.max(maxOffset, bucket.maxOffset);
    return timeMs * FRAMES_PER_MS + maxOffset;
  }

  reset(): void {
    this.buckets = [];
  }
}
