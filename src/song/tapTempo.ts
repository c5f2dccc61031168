import { clamp } from './clamp';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from './model';

/** Longer than a beat at the minimum tempo, which is 1,500 ms. */
const RESET_TIMEOUT_MS = 2000;
const MAX_TAP_COUNT = 8;

/** Appends a tap and keeps the latest ones. A tap after a pause starts a new series. */
export function addTempoTap(tapTimesMs: readonly number[], tapTimeMs: number): number[] {
  if (tapTimesMs.length === 0) return [tapTimeMs];
  const intervalMs = tapTimeMs - tapTimesMs[tapTimesMs.length - 1];
  if (intervalMs <= 0 || intervalMs > RESET_TIMEOUT_MS) return [tapTimeMs];
  return [...tapTimesMs, tapTimeMs].slice(-MAX_TAP_COUNT);
}

/** The mean tempo as a whole number within the tempo limits; null before the second tap. */
export function getTappedTempoBpm(tapTimesMs: readonly number[]): number | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) return null;
  const meanIntervalMs = (tapTimesMs[intervalCount] - tapTimesMs[0]) / intervalCount;
  return clamp(Math.round(60_000 / meanIntervalMs), MIN_TEMPO_BPM, MAX_TEMPO_BPM);
}
