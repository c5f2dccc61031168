import {
  type AudioOutput,
  type PcmQueue,
  type QueueOptions,
  RENDER_QUANTUM_FRAME_COUNT,
} from '@/audio/device/AudioDevice';

import { QueueMixer } from './QueueMixer';

/** An `AudioOutput` that renders on request and retains what it rendered. */
export class FakeOutput implements AudioOutput {
  private mixer = new QueueMixer();
  private nextQueueId = 0;
  /** Stereo I/O buffers by index; silent ones are absent. */
  private readonly buffers = new Map<number, Float32Array[]>();

  constructor(private readonly ioBufferFrameCount: number) {}

  getCurrentFrame(): number {
    return this.mixer.currentFrame;
  }

  getIoBufferFrameCount(): number {
    return this.ioBufferFrameCount;
  }

  getQueueCount(): number {
    return this.mixer.getQueueCount();
  }

  startQueue(options: QueueOptions): PcmQueue {
    const { mixer } = this;
    const queueId = this.nextQueueId++;
    mixer.startQueue(queueId, options);
    return {
      enqueue: (block) => mixer.enqueue(queueId, block),
      setRate: (rate, frame) => mixer.setRate(queueId, rate, frame),
      stop: (frame, fadeFrameCount) => mixer.stopQueue(queueId, frame, fadeFrameCount),
    };
  }

  setBusGain(busIndex: number, gain: number): void {
    this.mixer.setBusGain(busIndex, gain);
  }

  /** Releases all queues and resets the bus gains. The clock continues. */
  resetGraph(): void {
    const { currentFrame } = this.mixer;
    this.mixer = new QueueMixer();
    this.mixer.currentFrame = currentFrame;
  }

  renderIoBuffer(): void {
    const { mixer, ioBufferFrameCount } = this;
    if (mixer.getQueueCount() === 0) {
      mixer.currentFrame += ioBufferFrameCount;
      return;
    }
    const left = new Float32Array(ioBufferFrameCount);
    const right = new Float32Array(ioBufferFrameCount);
    this.buffers.set(mixer.currentFrame / ioBufferFrameCount, [left, right]);
    for (let start = 0; start < ioBufferFrameCount; start += RENDER_QUANTUM_FRAME_COUNT) {
      const end = start + RENDER_QUANTUM_FRAME_COUNT;
      mixer.renderQuantum(left.subarray(start, end), right.subarray(start, end));
    }
  }

  /** Frames that were not rendered, or were discarded, read as silence. */
  readSamples(startFrame: number, frameCount: number, channelIndex = 0): Float32Array {
    const samples = new Float32Array(frameCount);
    const bufferLength = this.ioBufferFrameCount;
    for (let index = 0; index < frameCount;) {
      const bufferIndex = Math.floor((startFrame + index) / bufferLength);
      const offset = startFrame + index - bufferIndex * bufferLength;
      const count = Math.min(bufferLength - offset, frameCount - index);
      const buffer = this.buffers.get(bufferIndex);
      if (buffer) samples.set(buffer[channelIndex].subarray(offset, offset + count), index);
      index += count;
    }
    return samples;
  }

  /** Frees the retained output, for long simulations. */
  discardSamples(): void {
    this.buffers.clear();
  }
}
