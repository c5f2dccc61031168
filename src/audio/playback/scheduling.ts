import { convertMillisecondsToFrames } from '@/song/timing';

import { type AudioOutput, RENDER_QUANTUM_FRAME_COUNT } from '../device/AudioDevice';

const SCHEDULING_MARGIN_FRAME_COUNT = convertMillisecondsToFrames(10);

export function roundUpToQuantum(frame: number): number {
  return Math.ceil(frame / RENDER_QUANTUM_FRAME_COUNT) * RENDER_QUANTUM_FRAME_COUNT;
}

/** The first output frame that a command issued within the margin is certain to reach in time. */
export function getSchedulableFrame(output: AudioOutput): number {
  const leadFrameCount = 2 * output.getIoBufferFrameCount() + SCHEDULING_MARGIN_FRAME_COUNT;
  return roundUpToQuantum(output.getCurrentFrame() + leadFrameCount);
}

/** Where playback begins. A second margin leaves time to render the first blocks. */
export function getPlaybackStartFrame(output: AudioOutput): number {
  return roundUpToQuantum(getSchedulableFrame(output) + SCHEDULING_MARGIN_FRAME_COUNT);
}

/** True when the audio thread may already be rendering `frame`. */
export function isFrameMissed(output: AudioOutput, frame: number): boolean {
  return output.getCurrentFrame() + output.getIoBufferFrameCount() > frame;
}
