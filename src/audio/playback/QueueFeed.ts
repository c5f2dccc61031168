import { convertMillisecondsToFrames } from '@/song/timing';

import type { AudioOutput, PcmBlock, PcmQueue } from '../device/AudioDevice';
import type { RateMap } from './RateMap';

/** Length of the crossfade between a queue and its replacement. */
export const CROSSFADE_FRAME_COUNT = 240;

// Durations in output frames.
const MIN_LOOKAHEAD_FRAME_COUNT = convertMillisecondsToFrames(100);
const BLOCK_FRAME_COUNT = convertMillisecondsToFrames(200);
const FIRST_BLOCK_FRAME_COUNT = convertMillisecondsToFrames(50);

export interface QueueSource {
  busIndex: number;
  /** Stream frames play at the playback rate; output frames bypass it. */
  clock: 'stream' | 'output';
  render(startFrame: number, frameCount: number): PcmBlock;
  /** For a source that is being recorded: the first incomplete one of these frames, or Infinity. */
  findIncompleteFrame?(startFrame: number, endFrame: number): number;
}

/** Keeps one device queue filled from one source. */
export class QueueFeed {
  private queue: PcmQueue | null = null;
  private readonly firstBlock: PcmBlock;
  private readonly startOffset: number;
  /** The source frame after the last queued one. */
  private endFrame: number;

  /** Renders the first block, so that `start` is quick. `startFrame` is an output frame. */
  constructor(
    readonly source: QueueSource,
    private readonly rates: RateMap,
    readonly startFrame: number,
  ) {
    const position = this.getSourceFrame(startFrame);
    const firstFrame = Math.floor(position);
    const frameCount = Math.ceil(FIRST_BLOCK_FRAME_COUNT * this.getRate());
    this.startOffset = position - firstFrame;
    this.firstBlock = source.render(firstFrame, frameCount);
    this.endFrame = firstFrame + frameCount;
  }

  start(output: AudioOutput, fadeFrameCount: number): void {
    const { firstBlock, startFrame, startOffset } = this;
    const { busIndex } = this.source;
    const rate = this.getRate();
    this.queue = output.startQueue({
      busIndex,
      firstBlock,
      startFrame,
      startOffset,
      rate,
      fadeFrameCount,
    });
  }

  setRate(rate: number, frame: number): void {
    if (this.source.clock === 'stream') this.queue?.setRate(rate, frame);
  }

  stop(frame: number): void {
    const fadeInEndFrame = this.startFrame + CROSSFADE_FRAME_COUNT;
    this.queue?.stop(Math.max(frame, fadeInEndFrame), CROSSFADE_FRAME_COUNT);
  }

  /** True when the queued frames end before output frame `frame`, so that the queue falls behind. */
  isExhausted(frame: number): boolean {
    return this.endFrame <= this.getSourceFrame(frame) + 1;
  }

  /**
   * Queues one block if the queue lasts less than `lookaheadFrameCount` output frames at
   * `playbackRate`. Returns whether it did.
   */
  enqueueBlock(currentFrame: number, lookaheadFrameCount: number, playbackRate: number): boolean {
    const rate = this.source.clock === 'stream' ? playbackRate : 1;
    const position = this.getSourceFrame(currentFrame);
    if (this.endFrame >= position + lookaheadFrameCount * rate) return false;

    const blockEndFrame = this.endFrame + Math.floor(BLOCK_FRAME_COUNT * rate);
    // Incomplete frames wait for their input, but not until the queue runs empty.
    const limitFrame = Math.max(
      this.source.findIncompleteFrame?.(this.endFrame, blockEndFrame) ?? Infinity,
      Math.floor(position + MIN_LOOKAHEAD_FRAME_COUNT * rate),
    );
    const frameCount = Math.min(blockEndFrame, limitFrame) - this.endFrame;
    if (frameCount < CROSSFADE_FRAME_COUNT) return false;
    this.queue?.enqueue(this.source.render(this.endFrame, frameCount));
    this.endFrame += frameCount;
    return true;
  }

  private getRate(): number {
    return this.source.clock === 'stream' ? this.rates.getLastChange().rate : 1;
  }

  private getSourceFrame(outputFrame: number): number {
    return this.source.clock === 'stream' ? this.rates.getStreamFrame(outputFrame) : outputFrame;
  }
}
