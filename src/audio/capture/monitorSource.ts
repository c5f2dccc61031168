import type { PcmBlock } from '../device/AudioDevice';
import { addOverlap } from '../dsp/addOverlap';
import type { QueueSource } from '../playback/QueueFeed';
import { getRangeLength, isSameRange, type PathSegment } from '../playback/SongPath';
import { renderAlongPath } from '../playback/songSources';
import { applyEdgeFade } from '../render/renderTrackBlock';
import { BOUNDARY_FADE_FRAME_COUNT, getPreRollFrames } from './boundaryFades';
import type { Recorder } from './Recorder';
import type { RecordingPart } from './RecordingPart';

/** A part as it will sound once it is finished, at the song frames of `segment`. */
function renderPart(recorder: Recorder, part: RecordingPart, segment: PathSegment): Float32Array {
  const { songFrame, frameCount, loop } = segment;
  const { descriptor, parts } = recorder.writer;
  const span = recorder.loop ?? part.span;
  const samples = part.read(songFrame, frameCount);
  if (part === parts[0]) {
    const preRoll = Float32Array.from(descriptor.preRoll);
    for (const frame of getPreRollFrames(descriptor, getRangeLength(span))) {
      addOverlap(samples, preRoll, span.startFrame + frame - songFrame);
    }
  }
  // Only in its own loop does a part continue across its edges.
  if (recorder.loop === null && !isSameRange(span, loop)) {
    for (const range of loop ? [span, loop] : [span]) {
      applyEdgeFade([samples], range.startFrame - songFrame);
      applyEdgeFade([samples], range.endFrame - songFrame);
    }
  }
  return samples;
}

/** Plays the earlier cycles of a recording. The current cycle is always behind the playhead. */
export function createMonitorSource(recorder: Recorder): QueueSource {
  const { timeline, trackIndex } = recorder.options;
  const { path } = timeline;

  function renderSegment(segment: PathSegment): PcmBlock {
    const [sum = new Float32Array(segment.frameCount), ...others] = recorder.writer.parts.map(
      (part) => renderPart(recorder, part, segment),
    );
    others.forEach((samples) => addOverlap(sum, samples, 0));
    return [sum];
  }

  return {
    busIndex: trackIndex,
    clock: 'stream',
    render: (startFrame, frameCount) =>
      renderAlongPath(path, 1, startFrame, frameCount, renderSegment),
    getAvailableEndFrame() {
      const { loop } = path.getLastSection();
      if (!loop) return Infinity;
      const writtenFrame = Math.min(recorder.writtenFrame, recorder.endFrame);
      return writtenFrame + getRangeLength(loop) - BOUNDARY_FADE_FRAME_COUNT;
    },
  };
}
