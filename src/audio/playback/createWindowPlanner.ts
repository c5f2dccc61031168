import type { Clip, Song } from '@/song/model';
import {
  type BeatRange,
  convertFramesToBeats,
  convertSecondsToFrames,
  type FrameRange,
  getClipEndBeat,
} from '@/song/timing';

import { planTrack, type TrackPlan } from '../render/planTrack';
import { EDGE_FADE_FRAME_COUNT } from '../render/renderTrackBlock';

const WINDOW_FRAME_COUNT = convertSecondsToFrames(10);
/** A clip within a fade's length can continue one in the window. The rest allows for rounding. */
const MARGIN_FRAME_COUNT = 2 * EDGE_FADE_FRAME_COUNT;

/** Returns a plan of `range` that is valid at least from `startFrame` up to `endFrame`. */
type WindowPlanner = (range: FrameRange, startFrame: number, endFrame: number) => TrackPlan;

function findClipsInRanges(song: Song, clips: Clip[], beatRanges: BeatRange[]): Clip[] {
  return clips.filter((clip) => {
    const endBeat = getClipEndBeat(clip, song.baseTempoBpm);
    for (const range of beatRanges) {
      if (clip.startBeat < range.endBeat && endBeat > range.startBeat) return true;
    }
    return false;
  });
}

function planWindow(song: Song, clips: Clip[], range: FrameRange, window: FrameRange): TrackPlan {
  const addMargin = (startFrame: number, endFrame = startFrame): BeatRange => ({
    startBeat: convertFramesToBeats(startFrame - MARGIN_FRAME_COUNT, song.baseTempoBpm),
    endBeat: convertFramesToBeats(endFrame + MARGIN_FRAME_COUNT, song.baseTempoBpm),
  });
  // The clips at the ends of `range` can continue each other across its wrap.
  const nearbyClips = findClipsInRanges(song, clips, [
    addMargin(window.startFrame, window.endFrame),
    addMargin(range.startFrame),
    addMargin(range.endFrame),
  ]);
  return planTrack(song, nearbyClips, range);
}

/** Plans `clips` one window at a time, because planning a whole long song would delay an edit. */
export function createWindowPlanner(song: Song, clips: Clip[]): WindowPlanner {
  let window: FrameRange;
  let plan: TrackPlan | undefined;
  return (range, startFrame, endFrame) => {
    if (plan?.range !== range || startFrame < window.startFrame || endFrame > window.endFrame) {
      window = { startFrame, endFrame: endFrame + WINDOW_FRAME_COUNT };
      plan = planWindow(song, clips, range, window);
    }
    return plan;
  };
}
