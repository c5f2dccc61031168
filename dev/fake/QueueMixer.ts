import {
  BUS_COUNT,
  BUS_GAIN_RAMP_FRAME_COUNT,
  type PcmBlock,
  type QueueOptions,
} from '@/audio/device/AudioDevice';
import { softClipSample } from '@/audio/device/softClip';

import { MixerQueue } from './MixerQueue';

interface GainRamp {
  startFrame: number;
  startGain: number;
  endGain: number;
}

function getRampGain(ramp: GainRamp, frame: number): number {
  const progress = Math.min(1, (frame - ramp.startFrame) / BUS_GAIN_RAMP_FRAME_COUNT);
  return ramp.startGain + (ramp.endGain - ramp.startGain) * progress;
}

/** The output graph of `AudioOutput` in software. The caller chooses the queue ids. */
export class QueueMixer {
  /** The next frame to be rendered. */
  currentFrame = 0;
  private readonly queues = new Map<number, MixerQueue>();
  private readonly busRamps: GainRamp[] = Array.from({ length: BUS_COUNT }, () => ({
    startFrame: 0,
    startGain: 1,
    endGain: 1,
  }));

  getQueueCount(): number {
    return this.queues.size;
  }

  startQueue(queueId: number, options: QueueOptions): void {
    this.queues.set(queueId, new MixerQueue(options));
  }

  enqueue(queueId: number, block: PcmBlock): void {
    this.queues.get(queueId)?.enqueue(block);
  }

  setRate(queueId: number, rate: number, frame: number): void {
    this.queues.get(queueId)?.setRate(rate, frame);
  }

  stopQueue(queueId: number, frame: number, fadeFrameCount: number): void {
    this.queues.get(queueId)?.stop(frame, fadeFrameCount);
  }

  setBusGain(busIndex: number, gain: number): void {
    this.busRamps[busIndex] = {
      startFrame: this.currentFrame,
      startGain: getRampGain(this.busRamps[busIndex], this.currentFrame),
      endGain: gain,
    };
  }

  /** Renders one render quantum into `left` and `right`, which must hold zeros. */
  renderQuantum(left: Float32Array, right: Float32Array): void {
    const startFrame = this.currentFrame;
    this.currentFrame += left.length;
    if (this.queues.size === 0) return;

    for (const [queueId, queue] of this.queues) {
      const ramp = this.busRamps[queue.busIndex];
      const startGain = getRampGain(ramp, startFrame);
      const gainStep = (getRampGain(ramp, this.currentFrame) - startGain) / left.length;
      queue.addQuantum(left, right, startFrame, startGain, gainStep);
      if (queue.hasEnded(this.currentFrame)) this.queues.delete(queueId);
    }
    const clipSample = softClipSample;
    for (let index = 0; index < left.length; index++) {
      left[index] = clipSample(left[index]);
      right[index] = clipSample(right[index]);
    }
  }
}
