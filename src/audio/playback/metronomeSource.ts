import type { MetronomeSound } from '@/song/settings';
import { getFramesPerBeat, isAccentedBeat } from '@/song/timing';

import { CUE_BUS_INDEX } from '../device/AudioDevice';
import { addOverlap } from '../dsp/addOverlap';
import { CLICK_FRAME_COUNT, getClickSamples } from './clickSounds';
import type { QueueSource } from './QueueFeed';
import type { Timeline } from './Timeline';

interface MetronomeOptions {
  sound: MetronomeSound;
  /** Beats from this one on are silent: 0 leaves only the count-in. */
  endBeat: number;
}

/** The clicks from stream frame `startFrame` up to `endFrame`, at their exact positions. */
function findClicks(
  timeline: Timeline,
  startFrame: number,
  endFrame: number,
): { beat: number; streamFrame: number }[] {
  const framesPerBeat = getFramesPerBeat(timeline.baseTempoBpm);
  const clicks = timeline
    .getBeats(Math.max(0, startFrame), endFrame)
    .map(({ beat, streamFrame, roundingError }) => ({
      beat,
      streamFrame: streamFrame + roundingError,
    }));
  for (let beat = -timeline.countInBeatCount; beat < 0; beat++) {
    const streamFrame = beat * framesPerBeat;
    if (streamFrame >= startFrame && streamFrame < endFrame) clicks.push({ beat, streamFrame });
  }
  return clicks;
}

/** Renders in output frames, so that the clicks follow the tempo and keep their pitch. */
export function createMetronomeSource(timeline: Timeline, options: MetronomeOptions): QueueSource {
  const { rates, timeSignature } = timeline;
  return {
    busIndex: CUE_BUS_INDEX,
    clock: 'output',
    render(startFrame, frameCount) {
      const samples = new Float32Array(frameCount);
      const clicks = findClicks(
        timeline,
        Math.floor(rates.getStreamFrame(startFrame - CLICK_FRAME_COUNT)),
        Math.ceil(rates.getStreamFrame(startFrame + frameCount)) + 1,
      );
      for (const { beat, streamFrame } of clicks) {
        if (beat >= options.endBeat) continue;
        const click = getClickSamples(options.sound, isAccentedBeat(beat, timeSignature));
        addOverlap(samples, click, Math.round(rates.getOutputFrame(streamFrame)) - startFrame);
      }
      return [samples];
    },
  };
}
