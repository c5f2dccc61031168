import { convertMillisecondsToFrames } from '@/song/timing';

import type { PcmBlock } from '../device/AudioDevice';
import { addOverlap } from '../dsp/addOverlap';
import type { QueueSource } from '../playback/QueueFeed';
import {
  getRangeLength,
  isSameRange,
  type PathRepeat,
  type PathSegment,
} from '../playback/SongPath';
import { renderAlongPath } from '../playback/songSources';
import { applyEdgeFade } from '../render/renderTrackBlock';
import { BOUNDARY_FADE_FRAME_COUNT, getPreRollFrames } from './boundaryFades';
import type { Recorder } from './Recorder';

/** Covers the delivery of an input block and the least that a queue must be filled ahead. */
const DELAY_MARGIN_FRAME_COUNT = convertMillisecondsToFrames(150);

/**
 * The stream frames that must pass before recorded audio is heard. A shorter loop hears each layer
 * a cycle later, since its input could only sometimes be there in time.
 */
function getMinDelayFrameCount({ options, rateChange }: Recorder): number {
  const roundTripFrameCount =
    Math.max(0, options.latencyFrameCount) + 2 * options.ioBufferFrameCount;
  return Math.ceil((roundTripFrameCount + DELAY_MARGIN_FRAME_COUNT) * rateChange.rate);
}

/** A first loop that is too short to be heard in its next cycle enters once it is a clip. */
export function isMonitorable(recorder: Recorder): boolean {
  const { options, loop } = recorder;
  if (options.kind === 'overdub') return true;
  return loop !== null && getRangeLength(loop) >= getMinDelayFrameCount(recorder);
}

/** Adds the pre-roll of the first part wherever it leads into a first layer that is heard. */
function addPreRoll(sum: Float32Array, recorder: Recorder, segment: PathSegment): void {
  const { descriptor, parts } = recorder.writer;
  if (parts.length === 0) return;
  const span = recorder.loop ?? parts[0].span;
  const firstAudibleFrame = recorder.options.startFrame + getMinDelayFrameCount(recorder);
  for (const frame of getPreRollFrames(descriptor, getRangeLength(span))) {
    const offset = span.startFrame + frame - segment.songFrame;
    if (segment.streamFrame + offset + BOUNDARY_FADE_FRAME_COUNT < firstAudibleFrame) continue;
    addOverlap(sum, Float32Array.from(descriptor.preRoll), offset);
  }
}

/** Only in its own loop does a part continue across its edges. */
function fadePartEdges(sum: Float32Array, recorder: Recorder, segment: PathSegment): void {
  const { songFrame, loop } = segment;
  const spans = recorder.writer.parts
    .map((part) => part.span)
    .filter((span) => !isSameRange(span, loop));
  for (const range of loop && spans.length > 0 ? [...spans, loop] : spans) {
    applyEdgeFade([sum], range.startFrame - songFrame);
    applyEdgeFade([sum], range.endFrame - songFrame);
  }
}

/** Plays the earlier cycles of a recording. The current cycle is always behind the playhead. */
export function createMonitorSource(recorder: Recorder): QueueSource {
  const { timeline, trackIndex } = recorder.options;
  const { path } = timeline;
  const minDelayFrameCount = getMinDelayFrameCount(recorder);
  const isAudible = (repeat: PathRepeat): boolean => repeat.delayFrameCount >= minDelayFrameCount;

  function subtractRecentLayers(sum: Float32Array, startFrame: number): void {
    const sinceFrame = Math.max(recorder.options.startFrame, startFrame - minDelayFrameCount);
    for (const repeat of path.findRepeats(startFrame, startFrame + sum.length, sinceFrame)) {
      if (isAudible(repeat)) continue;
      const { streamFrame, frameCount, delayFrameCount } = repeat;
      const layer = recorder.readWrittenFrames(streamFrame - delayFrameCount, frameCount);
      addOverlap(
        sum,
        layer.map((sample) => -sample),
        streamFrame - startFrame,
      );
    }
  }

  function renderSegment(segment: PathSegment): PcmBlock {
    const { streamFrame, songFrame, frameCount } = segment;
    const [sum = new Float32Array(frameCount), ...others] = recorder.writer.parts.map((part) =>
      part.read(songFrame, frameCount),
    );
    others.forEach((samples) => addOverlap(sum, samples, 0));
    subtractRecentLayers(sum, streamFrame);
    // The file of a first loop gets its fade-out only when it is finished.
    if (recorder.loop) applyEdgeFade([sum], recorder.loop.endFrame - songFrame);
    addPreRoll(sum, recorder, segment);
    if (!recorder.loop) fadePartEdges(sum, recorder, segment);
    return [sum];
  }

  return {
    busIndex: trackIndex,
    clock: 'stream',
    render: (startFrame, frameCount) =>
      renderAlongPath(path, 1, startFrame, frameCount, renderSegment),
    findIncompleteFrame(startFrame, endFrame) {
      // A fade-out can still change the last written frames, and the pre-roll precedes the first.
      const margin = BOUNDARY_FADE_FRAME_COUNT;
      const sinceFrame = Math.min(recorder.writtenFrame, recorder.endFrame) - margin;
      const repeats = path.findRepeats(startFrame, endFrame + margin, sinceFrame).filter(isAudible);
      return Math.min(...repeats.map((repeat) => repeat.streamFrame - margin));
    },
  };
}
