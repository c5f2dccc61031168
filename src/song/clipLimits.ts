import { type Clip, type Song, TRACK_COUNT } from './model';
import {
  convertFramesToBeats,
  convertSecondsToBeats,
  getClipEndBeat,
  getClipsBeatRange,
} from './timing';
import { getClipTracks } from './tracks';

export const MAX_CLIP_GAIN = 2;
export const MAX_DUPLICATE_BAR_COUNT = 64;
/** Paste, duplicate, split and Copy to song refuse to take a song past this many clips. */
export const MAX_CLIP_COUNT = 20_000;
/** No edit shortens a clip below this. */
export const MIN_CLIP_DURATION_SEC = 0.02;

export type ClipEdge = 'start' | 'end';

export interface MoveLimits {
  minDeltaBeats: number;
  minDeltaTrackIndex: number;
  maxDeltaTrackIndex: number;
}

export interface TrimLimits {
  minDeltaBeats: number;
  maxDeltaBeats: number;
}

/** The range in which `clips`, which must not be empty, can move together. It includes 0. */
export function getMoveLimits(song: Song, clips: readonly Clip[]): MoveLimits {
  const tracks = getClipTracks(song, clips);
  return {
    minDeltaBeats: 0 - getClipsBeatRange(clips, song.baseTempoBpm).startBeat,
    minDeltaTrackIndex: 0 - tracks[0].index,
    maxDeltaTrackIndex: TRACK_COUNT - 1 - tracks[tracks.length - 1].index,
  };
}

/** The position of `edge` when the clip is extended there to the end of its audio file. */
function getOutermostEdgeBeat(song: Song, clip: Clip, edge: ClipEdge): number {
  const { baseTempoBpm } = song;
  const isAtFileHead = (edge === 'start') !== clip.reversed;
  const unusedSec = isAtFileHead
    ? clip.offsetSec
    : song.audioFiles[clip.audioFileId].lengthSec - clip.offsetSec - clip.durationSec;
  const unusedBeats = convertSecondsToBeats(unusedSec, baseTempoBpm);
  const beat =
    edge === 'start'
      ? Math.max(0, clip.startBeat - unusedBeats)
      : getClipEndBeat(clip, baseTempoBpm) + unusedBeats;
  // A file holds whole frames, so a loop of whole beats can miss its last beat by up to a frame.
  const isOnBeat = Math.abs(beat - Math.round(beat)) <= convertFramesToBeats(1, baseTempoBpm);
  return isOnBeat ? Math.round(beat) : beat;
}

/** The range in which `edge` of all `clips` can move together. It includes 0. */
export function getTrimLimits(song: Song, clips: readonly Clip[], edge: ClipEdge): TrimLimits {
  const { baseTempoBpm } = song;
  let minDeltaBeats = -Infinity;
  let maxDeltaBeats = Infinity;
  for (const clip of clips) {
    const outermostBeat = getOutermostEdgeBeat(song, clip, edge);
    const removableSec = clip.durationSec - MIN_CLIP_DURATION_SEC;
    const removableBeats = convertSecondsToBeats(removableSec, baseTempoBpm);
    if (edge === 'start') {
      minDeltaBeats = Math.max(minDeltaBeats, outermostBeat - clip.startBeat);
      maxDeltaBeats = Math.min(maxDeltaBeats, removableBeats);
    } else {
      minDeltaBeats = Math.max(minDeltaBeats, -removableBeats);
      maxDeltaBeats = Math.min(maxDeltaBeats, outermostBeat - getClipEndBeat(clip, baseTempoBpm));
    }
  }
  return { minDeltaBeats: Math.min(minDeltaBeats, 0), maxDeltaBeats: Math.max(maxDeltaBeats, 0) };
}
