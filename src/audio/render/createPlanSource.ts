import { SAMPLE_RATE } from '@/song/timing';

import type { AudioFileReader } from '../wav/AudioFileReader';
import { findOverlappingClips, type TrackPlan } from './planTrack';
import { narrowPlan, readTrackSpans } from './renderTrackBlock';
import type { PcmSource } from './streamAudio';

/** Summing a mono clip is one multiply-add. A stereo clip has two and is deinterleaved first. */
const COST_PER_FRAME_BY_CHANNEL_COUNT = { 1: 1, 2: 8 };
/** All clips are searched once per window, instead of once per block. */
const WINDOW_FRAME_COUNT = 5 * SAMPLE_RATE;

/** The plan's range, counted from 0. */
export function createPlanSource(plan: TrackPlan, reader: AudioFileReader): PcmSource {
  const { range } = plan;
  const rangeFrameCount = range.endFrame - range.startFrame;
  let windowRange = { startFrame: Infinity, endFrame: -Infinity };
  let windowPlan = plan;

  function getWindowPlan(timelineFrame: number, frameCount: number): TrackPlan {
    const endFrame = timelineFrame + frameCount;
    if (timelineFrame < windowRange.startFrame || endFrame > windowRange.endFrame) {
      windowRange = { startFrame: timelineFrame, endFrame: endFrame + WINDOW_FRAME_COUNT };
      windowPlan = narrowPlan(plan, windowRange.startFrame, windowRange.endFrame);
    }
    return windowPlan;
  }

  return {
    channelCount: plan.channelCount,
    frameCount: rangeFrameCount,
    isCyclic: true,
    getCostPerFrame(startFrame, frameCount) {
      const timelineFrame = range.startFrame + startFrame;
      const { clips } = getWindowPlan(timelineFrame, frameCount);
      return findOverlappingClips(clips, timelineFrame, timelineFrame + frameCount).reduce(
        (cost, { file }) => cost + COST_PER_FRAME_BY_CHANNEL_COUNT[file.channels],
        0,
      );
    },
    readFrames(startFrame, maxFrameCount) {
      const timelineFrame = range.startFrame + startFrame;
      const frameCount = Math.min(maxFrameCount, rangeFrameCount - startFrame);
      return readTrackSpans(
        getWindowPlan(timelineFrame, frameCount),
        timelineFrame,
        frameCount,
        reader,
      );
    },
  };
}
