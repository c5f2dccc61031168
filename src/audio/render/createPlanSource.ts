import type { AudioFileReader } from '../wav/AudioFileReader';
import { findOverlappingClips, type TrackPlan } from './planTrack';
import { renderTrackBlock } from './renderTrackBlock';
import type { PcmSource } from './streamAudio';

/** Summing a mono clip is one multiply-add. A stereo clip has two and is deinterleaved first. */
const COST_PER_FRAME_BY_CHANNEL_COUNT = { 1: 1, 2: 5 };

/** The plan's range, counted from 0. */
export function createPlanSource(plan: TrackPlan, reader: AudioFileReader): PcmSource {
  const { range } = plan;
  const rangeFrameCount = range.endFrame - range.startFrame;
  return {
    channelCount: plan.channelCount,
    frameCount: rangeFrameCount,
    isCyclic: true,
    getCostPerFrame(startFrame, frameCount) {
      const timelineFrame = range.startFrame + startFrame;
      return findOverlappingClips(plan.clips, timelineFrame, timelineFrame + frameCount).reduce(
        (cost, { file }) => cost + COST_PER_FRAME_BY_CHANNEL_COUNT[file.channels],
        0,
      );
    },
    readFrames(startFrame, frameCount) {
      const availableFrameCount = Math.min(frameCount, rangeFrameCount - startFrame);
      return renderTrackBlock(plan, range.startFrame + startFrame, availableFrameCount, reader);
    },
  };
}
