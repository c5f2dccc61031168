// What the screens may know about the transport.

import { convertFrameRangeToBeats, getBeatsPerBar, getFramesPerBeat } from '@/song/timing';

import type { Recorder } from '../capture/Recorder';
import type { EngineStatus, PlaybackPosition } from '../engineStatus';
import { getRangeLength } from '../playback/SongPath';
import type { Timeline } from '../playback/Timeline';
import type { Transport } from './Transport';
import { getOpenRecorder } from './transportState';

export function getTransportStatus(
  transport: Transport,
  heardFrame: number,
): Pick<EngineStatus, 'mode' | 'recordings' | 'outgoingLoop' | 'restingBeat'> {
  const { state, restingBeat } = transport;
  const openRecorder = getOpenRecorder(state);
  const recordings = transport.recorderSet.recorders
    .filter((recorder) => recorder !== openRecorder)
    .map(({ options: { trackId, kind } }) => ({ trackId, kind, isClosing: true }));
  const openRequest = 'request' in state ? state.request : openRecorder?.options;
  if (openRequest) {
    recordings.push({ trackId: openRequest.trackId, kind: openRequest.kind, isClosing: false });
  }
  const timeline = transport.playback.getTimeline();
  const loop = timeline?.getOutgoingLoop(timeline.getStreamFrame(heardFrame));
  const outgoingLoop =
    timeline && loop ? convertFrameRangeToBeats(loop, timeline.baseTempoBpm) : null;
  return { mode: state.mode, recordings, outgoingLoop, restingBeat };
}

function getLoopProgress(
  timeline: Timeline,
  recorder: Recorder | null,
  streamFrame: number,
): number | null {
  if (recorder && recorder.endFrame < Infinity && streamFrame >= recorder.options.startFrame) {
    const { startFrame } = recorder.options;
    return Math.min(1, (streamFrame - startFrame) / (recorder.endFrame - startFrame));
  }
  const { songFrame, loop } = timeline.path.getSegment(streamFrame);
  return loop ? (songFrame - loop.startFrame) / getRangeLength(loop) : null;
}

function getCountInBeat(timeline: Timeline, heardFrame: number): number {
  const beat = timeline.rates.getStreamFrame(heardFrame) / getFramesPerBeat(timeline.baseTempoBpm);
  if (beat >= 0 || timeline.countInBeatCount === 0) return 0;
  const elapsedBeatCount = Math.max(0, Math.floor(beat) + timeline.countInBeatCount);
  return (elapsedBeatCount % getBeatsPerBar(timeline.timeSignature)) + 1;
}

export function getPlaybackPosition(transport: Transport, heardFrame: number): PlaybackPosition {
  const timeline = transport.playback.getTimeline();
  if (!timeline) return { beat: transport.restingBeat, countInBeat: 0, loopProgress: null };
  const streamFrame = timeline.getStreamFrame(heardFrame);
  return {
    beat: timeline.getBeat(streamFrame),
    countInBeat: getCountInBeat(timeline, heardFrame),
    loopProgress: getLoopProgress(timeline, getOpenRecorder(transport.state), streamFrame),
  };
}
