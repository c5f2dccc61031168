import type { AudioFile } from '@/song/model';

import type { PcmBlock } from '../device/AudioDevice';
import type { MixSource } from '../dsp/mixGroup';
import { mixSources } from '../dsp/mixSources';
import { type MixSpan, mixSpans } from '../dsp/mixSpans';
import type { AudioFileReader } from '../wav/AudioFileReader';
import { getFileFrameCount } from '../wav/storedWav';
import {
  findOverlappingClips,
  getSourceFrame,
  MAX_ROUNDING_FRAME_COUNT,
  needsFadeIn,
  needsFadeOut,
  type PlannedClip,
  type TrackPlan,
} from './planTrack';

export const EDGE_FADE_FRAME_COUNT = 120;

/** Rounding can make a clip slightly longer than its file. Those frames repeat the file's edge. */
function readSourceFrames(
  file: AudioFile,
  startFrame: number,
  frameCount: number,
  reader: AudioFileReader,
): PcmBlock {
  const block = reader.readFrames(file, startFrame, frameCount);
  const repeatFrame = (edgeFrame: number, firstRepeatFrame: number): void => {
    const startIndex = firstRepeatFrame - startFrame;
    const endIndex = startIndex + MAX_ROUNDING_FRAME_COUNT;
    if (endIndex <= 0 || startIndex >= frameCount) return;
    reader.readFrames(file, edgeFrame, 1).forEach(([sample], channel) => {
      block[channel].fill(sample, Math.max(0, startIndex), endIndex);
    });
  };
  const fileFrameCount = getFileFrameCount(file);
  repeatFrame(0, -MAX_ROUNDING_FRAME_COUNT);
  repeatFrame(fileFrameCount - 1, fileFrameCount);
  return block;
}

/** Ramps the frames near `edgeIndex`, a boundary between frames that may lie outside `block`. */
export function applyEdgeFade(block: PcmBlock, edgeIndex: number): void {
  const startIndex = Math.max(0, edgeIndex - EDGE_FADE_FRAME_COUNT);
  const endIndex = Math.min(block[0].length, edgeIndex + EDGE_FADE_FRAME_COUNT);
  for (const samples of block) {
    for (let index = startIndex; index < endIndex; index++) {
      samples[index] *= Math.abs(index + 0.5 - edgeIndex) / EDGE_FADE_FRAME_COUNT;
    }
  }
}

/** Frames that lie within `planned`, in playing order and with its fades, but without its gain. */
function readClipFrames(
  plan: TrackPlan,
  planned: PlannedClip,
  startFrame: number,
  frameCount: number,
  reader: AudioFileReader,
): PcmBlock {
  const { clip, file } = planned;
  const endFrame = startFrame + frameCount;
  const sourceFrame = getSourceFrame(plan, clip, clip.reversed ? endFrame - 1 : startFrame);
  const block = readSourceFrames(file, sourceFrame, frameCount, reader);
  if (clip.reversed) block.forEach((samples) => samples.reverse());
  if (startFrame < planned.startFrame + EDGE_FADE_FRAME_COUNT && needsFadeIn(plan, planned)) {
    applyEdgeFade(block, planned.startFrame - startFrame);
  }
  if (endFrame > planned.endFrame - EDGE_FADE_FRAME_COUNT && needsFadeOut(plan, planned)) {
    applyEdgeFade(block, planned.endFrame - startFrame);
  }
  return block;
}

/** Reads `clips`, each of which covers all of the frames. */
function readSpan(
  plan: TrackPlan,
  clips: PlannedClip[],
  startFrame: number,
  frameCount: number,
  reader: AudioFileReader,
): MixSpan {
  const monoSources: MixSource[] = [];
  const stereoSources: MixSource[][] = [[], []];
  for (const planned of clips) {
    const { gain } = planned;
    const block = readClipFrames(plan, planned, startFrame, frameCount, reader);
    if (block.length === 1) monoSources.push({ samples: block[0], gain });
    else block.forEach((samples, channel) => stereoSources[channel].push({ samples, gain }));
  }
  if (plan.channelCount === 1) return { frameCount, sourcesByChannel: [monoSources] };
  if (monoSources.length > 0) {
    const monoSum = mixSources(monoSources, frameCount);
    // Each channel has an array of its own, because the mixed block can take it over.
    stereoSources[0].unshift({ samples: monoSum, gain: 1 });
    stereoSources[1].unshift({ samples: monoSum.slice(), gain: 1 });
  }
  return { frameCount, sourcesByChannel: stereoSources };
}

/** The first start or end of a clip after `frame`, or `endFrame` if that comes first. */
function findNextEdgeFrame(clips: PlannedClip[], frame: number, endFrame: number): number {
  let edgeFrame = endFrame;
  for (const clip of clips) {
    if (clip.startFrame > frame) edgeFrame = Math.min(edgeFrame, clip.startFrame);
    else if (clip.endFrame > frame) edgeFrame = Math.min(edgeFrame, clip.endFrame);
  }
  return edgeFrame;
}

/**
 * A plan that renders the given frames like `plan`. It keeps the clips that sound there or can
 * continue one that does, also across the range's wrap.
 */
export function narrowPlan(plan: TrackPlan, startFrame: number, endFrame: number): TrackPlan {
  const { range } = plan;
  const nearStartFrame = startFrame - EDGE_FADE_FRAME_COUNT;
  const nearEndFrame = endFrame + EDGE_FADE_FRAME_COUNT;
  const clips = plan.clips.filter((clip) =>
    clip.startFrame >= nearEndFrame
      ? clip.endFrame === range.endFrame
      : clip.endFrame > nearStartFrame || clip.startFrame === range.startFrame,
  );
  return { ...plan, clips };
}

/** The sources of the frames that `renderTrackBlock` renders, divided at the clips' edges. */
export function readTrackSpans(
  plan: TrackPlan,
  startFrame: number,
  frameCount: number,
  reader: AudioFileReader,
): MixSpan[] {
  const endFrame = startFrame + frameCount;
  const nearbyPlan = narrowPlan(plan, startFrame, endFrame);
  const clips = findOverlappingClips(nearbyPlan.clips, startFrame, endFrame);
  const spans: MixSpan[] = [];
  let frame = startFrame;
  do {
    const edgeFrame = findNextEdgeFrame(clips, frame, endFrame);
    const spanClips = findOverlappingClips(clips, frame, edgeFrame);
    spans.push(readSpan(nearbyPlan, spanClips, frame, edgeFrame - frame, reader));
    frame = edgeFrame;
  } while (frame < endFrame);
  return spans;
}

/**
 * Renders timeline frames at the natural rate into new arrays. Frames outside the plan's range are
 * silent, and the samples do not depend on how a range is divided into blocks.
 */
export function renderTrackBlock(
  plan: TrackPlan,
  startFrame: number,
  frameCount: number,
  reader: AudioFileReader,
): PcmBlock {
  return mixSpans(readTrackSpans(plan, startFrame, frameCount, reader));
}
