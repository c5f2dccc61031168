import { clamp } from './clamp';
import { mergeFields } from './mergeFields';
import type { Song } from './model';
import { normalizeBeat } from './sliceClip';
import type { BeatRange } from './timing';

/** Applies to a region that the user sets. A loop recorded with snap off can be shorter. */
export const MIN_LOOP_BEAT_COUNT = 1;

/** A range that is too short is extended at its end, unless only the start point has moved. */
export function moveLoopPoints(song: Song, range: BeatRange): Song {
  const isEndFixed = range.endBeat === song.loopEndBeat;
  const maxStartBeat = isEndFixed ? Math.max(0, range.endBeat - MIN_LOOP_BEAT_COUNT) : Infinity;
  const loopStartBeat = normalizeBeat(clamp(range.startBeat, 0, maxStartBeat));
  const minEndBeat = loopStartBeat + MIN_LOOP_BEAT_COUNT;
  const loopEndBeat = normalizeBeat(clamp(range.endBeat, minEndBeat, Infinity));
  return mergeFields(song, { loopStartBeat, loopEndBeat });
}

/** The whole beat that sounds nearest to `beat`. The end of a running loop is its start. */
export function getNearestPlayedBeat(song: Song, beat: number): number {
  const nearestBeat = Math.round(beat);
  const isAtWrap = song.loopEnabled && beat < song.loopEndBeat && nearestBeat >= song.loopEndBeat;
  return isAtWrap ? song.loopStartBeat : nearestBeat;
}
