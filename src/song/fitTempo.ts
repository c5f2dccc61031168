import { MAX_TEMPO_BPM, MIN_TEMPO_BPM, type TimeSignature } from './model';
import { FIXED_LENGTH_BAR_COUNTS } from './settings';
import { convertFramesToBeats, getBeatsPerBar } from './timing';

/**
 * The tempo nearest to `tempoBpm` at which `frameCount` frames are 1, 2, 4, 8 or 16 bars.
 * It is `tempoBpm` itself if no such tempo is within the limits.
 */
export function fitTempoToLoop(
  frameCount: number,
  tempoBpm: number,
  timeSignature: TimeSignature,
): number {
  const barCount = convertFramesToBeats(frameCount, tempoBpm) / getBeatsPerBar(timeSignature);
  const getDistance = (candidateBpm: number): number => Math.abs(candidateBpm - tempoBpm);
  const candidates = FIXED_LENGTH_BAR_COUNTS.map((count) => (tempoBpm * count) / barCount)
    .filter((candidateBpm) => candidateBpm >= MIN_TEMPO_BPM && candidateBpm <= MAX_TEMPO_BPM)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return candidates[0] ?? tempoBpm;
}
