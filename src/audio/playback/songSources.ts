import type { Clip, Song } from '@/song/model';
import type { FrameRange } from '@/song/timing';

import type { PcmBlock } from '../device/AudioDevice';
import { createSilentBlock } from '../dsp/pcmBlock';
import { needsFadeOut, type TrackPlan } from '../render/planTrack';
import { applyEdgeFade, EDGE_FADE_FRAME_COUNT, renderTrackBlock } from '../render/renderTrackBlock';
import type { AudioFileReader } from '../wav/AudioFileReader';
import { createWindowPlanner } from './createWindowPlanner';
import type { QueueSource } from './QueueFeed';
import type { PathSegment, SongPath } from './SongPath';

/** Joins the segments of `path` into one block. The count-in, before frame 0, is silent. */
export function renderAlongPath(
  path: SongPath,
  channelCount: 1 | 2,
  startFrame: number,
  frameCount: number,
  renderSegment: (segment: PathSegment) => PcmBlock,
): PcmBlock {
  const endFrame = startFrame + frameCount;
  let block: PcmBlock | undefined;
  for (const segment of path.getSegments(Math.max(0, startFrame), endFrame)) {
    const segmentBlock = renderSegment(segment);
    if (segment.frameCount === frameCount && segmentBlock.length === channelCount) {
      block = segmentBlock;
      break;
    }
    block ??= createSilentBlock(channelCount, frameCount);
    block.forEach((samples, channel) =>
      samples.set(segmentBlock[channel] ?? segmentBlock[0], segment.streamFrame - startFrame),
    );
  }
  block ??= createSilentBlock(channelCount, frameCount);

  const margin = EDGE_FADE_FRAME_COUNT;
  for (const jumpFrame of path.getJumpFrames(startFrame - margin, endFrame + margin)) {
    applyEdgeFade(block, jumpFrame - startFrame);
  }
  return block;
}

function continuesAcrossWrap(plan: TrackPlan): boolean {
  return plan.clips.some(
    (clip) => clip.endFrame === plan.range.endFrame && !needsFadeOut(plan, clip),
  );
}

interface TrackSourceOptions {
  song: Song;
  trackIndex: number;
  clips: Clip[];
  /** What plays outside a loop: from frame 0 to the end of the song. */
  songRange: FrameRange;
  path: SongPath;
  reader: AudioFileReader;
}

export function createTrackSource(options: TrackSourceOptions): QueueSource {
  const { song, clips, songRange, path, reader } = options;
  const isStereo = clips.some((clip) => song.audioFiles[clip.audioFileId].channels === 2);
  const getPlan = createWindowPlanner(song, clips);

  function renderSegment({ songFrame, frameCount, loop }: PathSegment): PcmBlock {
    const range = loop ?? songRange;
    const plan = getPlan(range, songFrame, songFrame + frameCount);
    const block = renderTrackBlock(plan, songFrame, frameCount, reader);
    const endIndex = range.endFrame - songFrame;
    const isNearEnd = endIndex < frameCount + EDGE_FADE_FRAME_COUNT;
    // A plan is a cycle, but without a loop nothing follows the end of the song.
    if (!loop && isNearEnd && continuesAcrossWrap(plan)) applyEdgeFade(block, endIndex);
    return block;
  }

  return {
    busIndex: options.trackIndex,
    clock: 'stream',
    render: (startFrame, frameCount) =>
      renderAlongPath(path, isStereo ? 2 : 1, startFrame, frameCount, renderSegment),
  };
}
