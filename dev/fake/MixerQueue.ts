import type { PcmBlock, QueueOptions } from '@/audio/device/AudioDevice';

/** One `PcmQueue` of the `QueueMixer`. */
export class MixerQueue {
  readonly busIndex: number;
  private readonly blocks: PcmBlock[];
  private readonly rateChanges: { rate: number; frame: number }[] = [];
  private readonly startFrame: number;
  private readonly fadeInFrameCount: number;
  private rate: number;
  /** Read position in `blocks[0]`. */
  private position: number;
  private endFrame = Infinity;
  private fadeOutFrameCount = 0;

  constructor(options: QueueOptions) {
    this.busIndex = options.busIndex;
    this.blocks = [options.firstBlock];
    this.startFrame = options.startFrame;
    this.fadeInFrameCount = options.fadeFrameCount;
    this.rate = options.rate;
    this.position = options.startOffset;
  }

  enqueue(block: PcmBlock): void {
    this.blocks.push(block);
  }

  setRate(rate: number, frame: number): void {
    this.rateChanges.push({ rate, frame });
  }

  stop(frame: number, fadeFrameCount: number): void {
    this.endFrame = frame + fadeFrameCount;
    this.fadeOutFrameCount = fadeFrameCount;
  }

  hasEnded(frame: number): boolean {
    return frame >= this.endFrame;
  }

  /** Adds the quantum at `firstFrame`, scaled by `startGain + gainStep * index`. */
  addQuantum(
    left: Float32Array,
    right: Float32Array,
    firstFrame: number,
    startGain: number,
    gainStep: number,
  ): void {
    while (this.rateChanges.length > 0 && this.rateChanges[0].frame <= firstFrame) {
      this.rate = this.rateChanges[0].rate;
      this.rateChanges.shift();
    }
    const { blocks, rate } = this;
    const endIndex = Math.min(left.length, this.endFrame - firstFrame);
    let index = Math.max(0, this.startFrame - firstFrame);
    while (index < endIndex && blocks.length > 0) {
      const leftSource = blocks[0][0];
      const rightSource = blocks[0][blocks[0].length - 1];
      const lastIndex = leftSource.length - 1;
      const nextBlock = blocks[1];
      const nextLeft = nextBlock ? nextBlock[0][0] : leftSource[lastIndex];
      const nextRight = nextBlock ? nextBlock[nextBlock.length - 1][0] : rightSource[lastIndex];
      let position = this.position;
      for (; index < endIndex && position < leftSource.length; index++, position += rate) {
        const sourceIndex = Math.floor(position);
        const fraction = position - sourceIndex;
        const isLast = sourceIndex === lastIndex;
        const leftStep =
          (isLast ? nextLeft : leftSource[sourceIndex + 1]) - leftSource[sourceIndex];
        const rightStep =
          (isLast ? nextRight : rightSource[sourceIndex + 1]) - rightSource[sourceIndex];
        const gain = (startGain + gainStep * index) * this.getFadeGain(firstFrame + index);
        left[index] += (leftSource[sourceIndex] + leftStep * fraction) * gain;
        right[index] += (rightSource[sourceIndex] + rightStep * fraction) * gain;
      }
      if (position >= leftSource.length) {
        position -= leftSource.length;
        blocks.shift();
      }
      this.position = position;
    }
  }

  private getFadeGain(frame: number): number {
    const elapsedFrameCount = frame - this.startFrame;
    if (elapsedFrameCount < this.fadeInFrameCount) return elapsedFrameCount / this.fadeInFrameCount;
    const remainingFrameCount = this.endFrame - frame;
    return remainingFrameCount < this.fadeOutFrameCount
      ? remainingFrameCount / this.fadeOutFrameCount
      : 1;
  }
}
