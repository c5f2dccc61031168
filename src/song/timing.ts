import type { Clip, Song, TimeSignature } from './model';

/** Sample rate of the engine and of every stored file, in Hz. */
export const SAMPLE_RATE = 48_000;

/** Frames from `startFrame` up to, but excluding, `endFrame`. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

export interface BeatRange {
  startBeat: number;
  endBeat: number;
}

const BEATS_PER_BAR: Record<TimeSignature, number> = { '4/4': 4, '3/4': 3, '6/8': 6 };

export function getBeatsPerBar(timeSignature: TimeSignature): number {
  return BEATS_PER_BAR[timeSignature];
}

/** `beat` is a whole beat counted from 0; it is negative during a count-in. */
export function isAccentedBeat(beat: number, timeSignature: TimeSignature): boolean {
  const accentInterval = timeSignature === '6/8' ? 3 : getBeatsPerBar(timeSignature);
  return beat % accentInterval === 0;
}

export function convertBeatsToSeconds(beats: number, tempoBpm: number): number {
  return (beats * 60) / tempoBpm;
}

export function convertSecondsToBeats(seconds: number, tempoBpm: number): number {
  return (seconds * tempoBpm) / 60;
}

export function getFramesPerBeat(tempoBpm: number): number {
  return convertBeatsToSeconds(SAMPLE_RATE, tempoBpm);
}

export function convertBeatsToFrames(beats: number, tempoBpm: number): number {
  // The bias makes positions that differ only by floating-point error round to the same frame.
  return Math.round(beats * getFramesPerBeat(tempoBpm) + 1e-4);
}

export function convertFramesToBeats(frames: number, tempoBpm: number): number {
  return frames / getFramesPerBeat(tempoBpm);
}

export function convertSecondsToFrames(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function convertMillisecondsToFrames(milliseconds: number): number {
  return convertSecondsToFrames(milliseconds / 1000);
}

export function convertBeatRangeToFrames(range: BeatRange, tempoBpm: number): FrameRange {
  return {
    startFrame: convertBeatsToFrames(range.startBeat, tempoBpm),
    endFrame: convertBeatsToFrames(range.endBeat, tempoBpm),
  };
}

export function getPlaybackRate(song: Pick<Song, 'tempoBpm' | 'baseTempoBpm'>): number {
  return song.tempoBpm / song.baseTempoBpm;
}

export function getSemitoneShift(rate: number): number {
  return 12 * Math.log2(rate);
}

export function getClipEndBeat(clip: Clip, baseTempoBpm: number): number {
  return clip.startBeat + convertSecondsToBeats(clip.durationSec, baseTempoBpm);
}

/** From the first start to the last end of `clips`, which must not be empty. */
export function getClipsBeatRange(clips: readonly Clip[], baseTempoBpm: number): BeatRange {
  let startBeat = Infinity;
  let endBeat = 0;
  for (const clip of clips) {
    const clipEndBeat = getClipEndBeat(clip, baseTempoBpm);
    if (clip.startBeat < startBeat) startBeat = clip.startBeat;
    if (clipEndBeat > endBeat) endBeat = clipEndBeat;
  }
  return { startBeat, endBeat };
}

export function getSongEndBeat(song: Song): number {
  return song.clips.length === 0 ? 0 : getClipsBeatRange(song.clips, song.baseTempoBpm).endBeat;
}

/** The end of the last clip at the current tempo. */
export function getSongLengthSec(song: Song): number {
  return convertBeatsToSeconds(getSongEndBeat(song), song.tempoBpm);
}

/** Like `convertFramesToBeats`, but the frame on which a whole beat falls gives exactly that beat. */
export function findBeatAtFrame(frame: number, tempoBpm: number): number {
  const beat = convertFramesToBeats(frame, tempoBpm);
  const wholeBeat = Math.round(beat);
  return convertBeatsToFrames(wholeBeat, tempoBpm) === frame ? wholeBeat : beat;
}

export function convertFrameRangeToBeats(range: FrameRange, tempoBpm: number): BeatRange {
  return {
    startBeat: findBeatAtFrame(range.startFrame, tempoBpm),
    endBeat: findBeatAtFrame(range.endFrame, tempoBpm),
  };
}
