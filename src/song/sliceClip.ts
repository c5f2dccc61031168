import { cloneClip } from './clips';
import type { Clip } from './model';
import { type BeatRange, convertBeatsToSeconds, getClipEndBeat } from './timing';

/** Returns the whole beat from which `beat` differs only by floating-point error, else `beat`. */
export function normalizeBeat(beat: number): number {
  const wholeBeat = Math.round(beat);
  // Adding 0 turns -0 into 0.
  return Math.abs(beat - wholeBeat) < 1e-9 ? wholeBeat + 0 : beat;
}

/** Moves the edges of `clip` to `range`, while its audio stays where it is on the timeline. */
export function sliceClip(clip: Clip, range: BeatRange, baseTempoBpm: number): Clip {
  // The head of the file plays at the end of a reversed clip.
  const headShiftBeats = clip.reversed
    ? getClipEndBeat(clip, baseTempoBpm) - range.endBeat
    : range.startBeat - clip.startBeat;
  const headShiftSec = convertBeatsToSeconds(normalizeBeat(headShiftBeats), baseTempoBpm);
  const beatCount = normalizeBeat(range.endBeat - range.startBeat);
  const slicedClip = cloneClip(clip);
  slicedClip.startBeat = normalizeBeat(range.startBeat);
  slicedClip.offsetSec = Math.max(0, clip.offsetSec + headShiftSec);
  slicedClip.durationSec = convertBeatsToSeconds(beatCount, baseTempoBpm);
  return slicedClip;
}
