import { FRAMES_PER_PEAK, FULL_SCALE_PEAK } from '@/audio/peaks/peaks';
import type { Clip } from '@/song/model';
import { SAMPLE_RATE } from '@/song/timing';

const PEAKS_PER_SECOND = SAMPLE_RATE / FRAMES_PER_PEAK;
/** Bounds the cost of one bar, however much audio it covers. */
const MAX_READS_PER_BAR = 32;
/** Keeps a rounding error from adding a neighboring peak to a bar. */
const INDEX_TOLERANCE = 1e-6;

/** The part of a file that is heard, and how. */
export type AudioSpan = Pick<Clip, 'offsetSec' | 'durationSec' | 'reversed' | 'gain'>;

interface BarRange {
  /** Start of the first bar, from the start of the span as it is heard. Can be negative. */
  startSec: number;
  secondsPerBar: number;
  barCount: number;
}

function findMaxPeak(peaks: Uint8Array, startSec: number, endSec: number): number {
  const startIndex = Math.max(0, Math.floor(startSec * PEAKS_PER_SECOND + INDEX_TOLERANCE));
  const endIndex = Math.min(peaks.length, Math.ceil(endSec * PEAKS_PER_SECOND - INDEX_TOLERANCE));
  const stride = Math.ceil((endIndex - startIndex) / MAX_READS_PER_BAR);
  let maxPeak = 0;
  for (let index = startIndex; index < endIndex; index += stride) {
    if (peaks[index] > maxPeak) maxPeak = peaks[index];
  }
  return maxPeak;
}

/** Returns the peak magnitude under each bar, where 1 is full scale; 0 outside the file. */
export function getBarLevels(peaks: Uint8Array, span: AudioSpan, bars: BarRange): Float32Array {
  const levels = new Float32Array(bars.barCount);
  for (let index = 0; index < bars.barCount; index++) {
    const heardStartSec = bars.startSec + index * bars.secondsPerBar;
    const fileStartSec = span.reversed
      ? span.offsetSec + span.durationSec - heardStartSec - bars.secondsPerBar
      : span.offsetSec + heardStartSec;
    const peak = findMaxPeak(peaks, fileStartSec, fileStartSec + bars.secondsPerBar);
    levels[index] = (peak / FULL_SCALE_PEAK) * span.gain;
  }
  return levels;
}
