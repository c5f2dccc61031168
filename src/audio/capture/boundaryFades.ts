// A recording fades in over the input just before its start and fades out over its last frames.
// In a loop the two ramps fall on the same frames and form the crossfade at the boundary, so the
// first note keeps its attack.

import type { RecordingDescriptor } from './recordingDescriptor';

export const BOUNDARY_FADE_FRAME_COUNT = 240;

/** Multiplies by a ramp that rises from 0 at index 0 to 1 at the end of the fade. */
export function applyFadeIn(samples: Float32Array): Float32Array {
  return samples.map((sample, index) => sample * Math.min(1, index / BOUNDARY_FADE_FRAME_COUNT));
}

/**
 * The frames of the first part's file at which the pre-roll begins. Where it reaches before the
 * file, it wraps to the end of the cycle.
 */
export function getPreRollFrames(
  { entryFrame }: RecordingDescriptor,
  cycleFrameCount: number | null,
): number[] {
  const frame = entryFrame - BOUNDARY_FADE_FRAME_COUNT;
  return frame < 0 && cycleFrameCount !== null ? [frame, frame + cycleFrameCount] : [frame];
}
