/** The latest samples of a stream, addressed by their absolute frame. */
export class RingBuffer {
  /** The frame after the last one written. */
  endFrame: number;
  private readonly samples: Float32Array;

  constructor(
    capacity: number,
    private readonly firstFrame: number,
  ) {
    this.samples = new Float32Array(capacity);
    this.endFrame = firstFrame;
  }

  /** The oldest frame that is still held. */
  getStartFrame(): number {
    return Math.max(this.firstFrame, this.endFrame - this.samples.length);
  }

  append(block: Float32Array): void {
    this.visitRuns(this.endFrame, block.length, (run, offset) =>
      run.set(block.subarray(offset, offset + run.length)),
    );
    this.endFrame += block.length;
  }

  appendSilence(frameCount: number): void {
    this.visitRuns(this.endFrame, Math.min(frameCount, this.samples.length), (run) => run.fill(0));
    this.endFrame += frameCount;
  }

  /** Frames that are not held read as silence. */
  read(startFrame: number, frameCount: number): Float32Array {
    const block = new Float32Array(frameCount);
    const heldStartFrame = Math.max(startFrame, this.getStartFrame());
    const heldFrameCount = Math.min(startFrame + frameCount, this.endFrame) - heldStartFrame;
    this.visitRuns(heldStartFrame, heldFrameCount, (run, offset) =>
      block.set(run, heldStartFrame - startFrame + offset),
    );
    return block;
  }

  /** Visits the contiguous runs of storage that hold the frames, with their offset in them. */
  private visitRuns(
    startFrame: number,
    frameCount: number,
    visit: (run: Float32Array, offset: number) => void,
  ): void {
    for (let offset = 0; offset < frameCount;) {
      const index = (startFrame + offset - this.firstFrame) % this.samples.length;
      const run = this.samples.subarray(index, index + frameCount - offset);
      visit(run, offset);
      offset += run.length;
    }
  }
}
