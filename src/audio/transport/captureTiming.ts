// Where a recording starts and ends. All frames are stream frames.

import { fitTempoToLoop } from '@/song/fitTempo';
import type { Settings } from '@/song/settings';
import { convertBeatsToFrames, type FrameRange, getBeatsPerBar } from '@/song/timing';

import { MIN_RECORDING_FRAME_COUNT } from '../capture/finishRecording';
import type { Recorder } from '../capture/Recorder';
import type { RecordingDescriptor } from '../capture/recordingDescriptor';
import type { RecordingKind } from '../engineStatus';
import { getRangeLength } from '../playback/SongPath';
import type { Timeline } from '../playback/Timeline';

export function getLengthRule(
  kind: RecordingKind,
  settings: Settings,
): RecordingDescriptor['lengthRule'] {
  if (kind === 'linear') return 'exact';
  const isFreeLength = settings.fixedLengthBarCount === null;
  const canSetTempo = kind === 'firstLoop' && isFreeLength && !settings.metronomeEnabled;
  if (canSetTempo && settings.tempoFromFirstLoop) return 'tempo';
  return settings.snapEnabled ? 'beats' : 'exact';
}

/**
 * The start of a recording that is tapped while the transport runs. A first loop or a linear
 * recording does not start before a wrap that the output has already passed at `commandFrame`.
 */
export function getStartFrame(
  timeline: Timeline,
  kind: RecordingKind,
  isSnapped: boolean,
  tapFrame: number,
  commandFrame: number,
): number {
  const startFrame = isSnapped ? timeline.snapToBeat(tapFrame) : tapFrame;
  if (kind === 'overdub') return startFrame;
  const segments = timeline.path.getSegments(startFrame, commandFrame);
  const wrappedSegment = segments.findLast((segment, index) => {
    const previous = segments[index - 1];
    return previous && previous.songFrame + previous.frameCount !== segment.songFrame;
  });
  return wrappedSegment?.streamFrame ?? startFrame;
}

/** The end for a closing tap at `tapFrame`: the nearest beat, and at least one, with snap on. */
export function getEndFrame(recorder: Recorder, tapFrame: number): number {
  const { timeline, startFrame, lengthRule } = recorder.options;
  if (lengthRule !== 'beats') return Math.max(tapFrame, startFrame + MIN_RECORDING_FRAME_COUNT);
  const beatFrameCount = convertBeatsToFrames(1, timeline.baseTempoBpm);
  return timeline.snapToBeat(Math.max(tapFrame, startFrame + beatFrameCount));
}

export function getFixedEndFrame(recorder: Recorder, barCount: number): number {
  const { timeline, startFrame } = recorder.options;
  const beatCount = barCount * getBeatsPerBar(timeline.timeSignature);
  return getEndFrame(recorder, startFrame + convertBeatsToFrames(beatCount, timeline.baseTempoBpm));
}

/** The cycle that ends at `tapFrame`, as far as it was played at the current rate. */
export function findLastCycle(
  timeline: Timeline,
  tapFrame: number,
  isSnapped: boolean,
): FrameRange | null {
  const endFrame = isSnapped ? timeline.snapToBeat(tapFrame) : tapFrame;
  const { loop } = timeline.path.getSegment(endFrame - 1);
  const steadyFrame = Math.max(0, Math.ceil(timeline.rates.getLastChange().streamFrame));
  if (!loop || endFrame <= steadyFrame) return null;
  return { startFrame: Math.max(steadyFrame, endFrame - getRangeLength(loop)), endFrame };
}

/** Sets the end of a recording. A first loop starts to repeat there, even if that is in the past. */
export function scheduleEnd(recorder: Recorder, endFrame: number): void {
  const { timeline, kind, startFrame, lengthRule } = recorder.options;
  recorder.endFrame = endFrame;
  if (kind !== 'firstLoop') return;

  const frameCount = endFrame - startFrame;
  const { songFrame } = timeline.path.getSegment(startFrame);
  const loop = { startFrame: songFrame, endFrame: songFrame + frameCount };
  recorder.loop = loop;
  timeline.path.addSection({ streamFrame: endFrame, songFrame, loop, isJump: false });
  if (lengthRule === 'tempo') {
    const { baseTempoBpm, timeSignature } = recorder.writer.descriptor;
    timeline.baseTempoBpm = fitTempoToLoop(frameCount, baseTempoBpm, timeSignature);
  }
}
