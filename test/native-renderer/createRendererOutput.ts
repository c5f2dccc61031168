import { SAMPLE_RATE } from '@/song/timing';

import { createGraphOutput } from '../../modules/audio-device/src/output/createGraphOutput';
import { createRendererContext } from './createRendererContext';

export const IO_BUFFER_FRAME_COUNT = 256;
const MAX_FRAME_COUNT = 60 * SAMPLE_RATE;

/** The phone's output on the real renderer, with the test methods of `FakeOutput`. */
export function createRendererOutput(onTick = () => {}) {
  const { context, renderFrames, deliverEvents, countResources } = createRendererContext();
  const output = createGraphOutput(context, {
    getIoBufferFrameCount: () => IO_BUFFER_FRAME_COUNT,
    onTick,
  });
  const channels = [new Float32Array(MAX_FRAME_COUNT), new Float32Array(MAX_FRAME_COUNT)];

  return {
    ...output,
    deliverEvents,
    countResources,
    renderIoBuffer() {
      const startFrame = output.getCurrentFrame();
      const endFrame = startFrame + IO_BUFFER_FRAME_COUNT;
      if (endFrame > MAX_FRAME_COUNT) throw new Error(`endFrame ${endFrame} exceeds the capture`);
      renderFrames(...channels.map((channel) => channel.subarray(startFrame, endFrame)));
    },
    readSamples: (startFrame, frameCount, channelIndex = 0) =>
      channels[channelIndex].slice(startFrame, startFrame + frameCount),
  };
}
