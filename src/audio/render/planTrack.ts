import type { AudioFile, Clip, Song, Track } from '@/song/model';
import {
  convertBeatsToFrames,
  convertSecondsToBeats,
  type FrameRange,
  getClipEndBeat,
} from '@/song/timing';

import { getFileFrameCount } from '../wav/storedWav';

/**
 * How far a clip of whole beats can be from a file of whole frames. It is one frame, or a few after
 * the file has been stretched to another tempo.
 */
export const MAX_ROUNDING_FRAME_COUNT = 4;

/** A clip on the timeline at the natural rate, cut to the plan's range. */
export interface PlannedClip extends FrameRange {
  clip: Clip;
  file: AudioFile;
  gain: number;
}

export interface TrackPlan {
  channelCount: 1 | 2;
  baseTempoBpm: number;
  /** Treated as a cycle: its first frame follows its last. */
  range: FrameRange;
  clips: PlannedClip[];
}

/**
 * Converts `clips`, which may lie on several tracks, to frames. Everything else is decided per
 * block, so that planning a long song does not delay playback. `getVolume` scales a track's clips.
 */
export function planTrack(
  song: Song,
  clips: readonly Clip[],
  range: FrameRange,
  getVolume: (track: Track) => number = () => 1,
): TrackPlan {
  const { baseTempoBpm, audioFiles } = song;
  const plan: TrackPlan = { channelCount: 1, baseTempoBpm, range, clips: [] };
  const volumesByTrackId = new Map(song.tracks.map((track) => [track.id, getVolume(track)]));
  for (const clip of clips) {
    const gain = clip.gain * (volumesByTrackId.get(clip.trackId) ?? 1);
    const clipStartFrame = convertBeatsToFrames(clip.startBeat, baseTempoBpm);
    const clipEndFrame = convertBeatsToFrames(getClipEndBeat(clip, baseTempoBpm), baseTempoBpm);
    const startFrame = Math.max(range.startFrame, clipStartFrame);
    const endFrame = Math.min(range.endFrame, clipEndFrame);
    if (startFrame >= endFrame || gain === 0) continue;
    const file = audioFiles[clip.audioFileId];
    if (file.channels === 2) plan.channelCount = 2;
    plan.clips.push({ clip, file, gain, startFrame, endFrame });
  }
  return plan;
}

export function findOverlappingClips(
  clips: PlannedClip[],
  startFrame: number,
  endFrame: number,
): PlannedClip[] {
  return clips.filter((clip) => clip.startFrame < endFrame && clip.endFrame > startFrame);
}

/**
 * The frame of the file that sounds at timeline frame `frame`. It is counted from where the file's
 * start falls on the timeline, which trimming and splitting do not move.
 */
export function getSourceFrame({ baseTempoBpm }: TrackPlan, clip: Clip, frame: number): number {
  const offsetBeats = convertSecondsToBeats(clip.offsetSec, baseTempoBpm);
  if (!clip.reversed) {
    return frame - convertBeatsToFrames(clip.startBeat - offsetBeats, baseTempoBpm);
  }
  const fileStartBeat = getClipEndBeat(clip, baseTempoBpm) + offsetBeats;
  return convertBeatsToFrames(fileStartBeat, baseTempoBpm) - 1 - frame;
}

/** True when `later` starts where `earlier` ends and plays on through the same audio. */
function isContinuation(plan: TrackPlan, earlier: PlannedClip, later: PlannedClip): boolean {
  const jointFrame =
    earlier.endFrame === plan.range.endFrame ? plan.range.startFrame : earlier.endFrame;
  if (
    later.startFrame !== jointFrame ||
    later.file !== earlier.file ||
    later.clip.trackId !== earlier.clip.trackId ||
    later.clip.reversed !== earlier.clip.reversed ||
    later.gain !== earlier.gain
  ) {
    return false;
  }
  const jump = Math.abs(
    getSourceFrame(plan, later.clip, later.startFrame) -
      getSourceFrame(plan, earlier.clip, earlier.endFrame),
  );
  const wrappedJump = later.file.cyclic ? Math.abs(jump - getFileFrameCount(later.file)) : jump;
  return Math.min(jump, wrappedJump) <= MAX_ROUNDING_FRAME_COUNT;
}

export function needsFadeIn(plan: TrackPlan, clip: PlannedClip): boolean {
  return !plan.clips.some((earlier) => isContinuation(plan, earlier, clip));
}

export function needsFadeOut(plan: TrackPlan, clip: PlannedClip): boolean {
  return !plan.clips.some((later) => isContinuation(plan, clip, later));
}
