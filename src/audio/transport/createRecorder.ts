import { Recorder } from '../capture/Recorder';
import type { Timeline } from '../playback/Timeline';
import { getFixedEndFrame, getLengthRule, scheduleEnd } from './captureTiming';
import type { TransportContext } from './transportContext';
import type { CaptureRequest } from './transportState';

export function createRecorder(
  { song, settings, streams, latency, files, createId }: TransportContext,
  { trackId, kind }: CaptureRequest,
  timeline: Timeline,
  startFrame: number,
): Recorder {
  return new Recorder({
    id: createId(),
    songId: song.id,
    trackId,
    trackIndex: song.tracks.findIndex((track) => track.id === trackId),
    kind,
    lengthRule: getLengthRule(kind, settings),
    files,
    timeline,
    input: streams.input.ring,
    startFrame,
    latencyFrameCount: latency.totalFrameCount,
    ioBufferFrameCount: streams.output.getIoBufferFrameCount(),
  });
}

/** A recorder that runs until the closing tap or the fixed length of the settings. */
export function createOpenRecorder(
  context: TransportContext,
  request: CaptureRequest,
  timeline: Timeline,
  startFrame: number,
): Recorder {
  const recorder = createRecorder(context, request, timeline, startFrame);
  const barCount = request.kind === 'linear' ? null : context.settings.fixedLengthBarCount;
  if (barCount !== null) scheduleEnd(recorder, getFixedEndFrame(recorder, barCount));
  return recorder;
}
