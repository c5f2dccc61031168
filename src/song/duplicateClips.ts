import { MAX_DUPLICATE_BAR_COUNT, MIN_CLIP_DURATION_SEC } from './clipLimits';
import { addClips, cloneClip } from './clips';
import type { Clip, Song } from './model';
import { normalizeBeat, sliceClip } from './sliceClip';
import { getBeatsPerBar, getClipEndBeat, getClipsBeatRange } from './timing';

interface RepetitionPlan {
  periodBeats: number;
  /** Includes a last, incomplete repetition. */
  repetitionCount: number;
  fillEndBeat: number;
}

export function planRepetitions(
  song: Song,
  clips: readonly Clip[],
  barCount: number,
): RepetitionPlan {
  if (!Number.isInteger(barCount) || barCount < 1 || barCount > MAX_DUPLICATE_BAR_COUNT) {
    throw new RangeError(
      `barCount must be an integer from 1 to ${MAX_DUPLICATE_BAR_COUNT}, but is ${barCount}`,
    );
  }
  const { startBeat, endBeat } = getClipsBeatRange(clips, song.baseTempoBpm);
  const periodBeats = normalizeBeat(endBeat - startBeat);
  const fillBeats = barCount * getBeatsPerBar(song.timeSignature);
  return {
    periodBeats,
    repetitionCount: Math.ceil(fillBeats / periodBeats),
    fillEndBeat: endBeat + fillBeats,
  };
}

/** Fills the `barCount` bars after the end of `clips` with copies. The last is trimmed to fit. */
export function duplicateClips(
  song: Song,
  clips: readonly Clip[],
  barCount: number,
  createId: () => string,
): Song {
  const { periodBeats, repetitionCount, fillEndBeat } = planRepetitions(song, clips, barCount);
  const copies: Clip[] = [];
  for (let repetition = 1; repetition <= repetitionCount; repetition++) {
    for (const clip of clips) {
      const startBeat = normalizeBeat(clip.startBeat + repetition * periodBeats);
      const copy = cloneClip(clip);
      copy.id = createId();
      copy.startBeat = startBeat;
      if (normalizeBeat(getClipEndBeat(copy, song.baseTempoBpm) - fillEndBeat) <= 0) {
        copies.push(copy);
        continue;
      }
      const trimmedCopy = sliceClip(copy, { startBeat, endBeat: fillEndBeat }, song.baseTempoBpm);
      if (trimmedCopy.durationSec >= MIN_CLIP_DURATION_SEC) copies.push(trimmedCopy);
    }
  }
  return addClips(song, copies);
}
