import { getMarginFrameCount, resampleWindow } from './resampleWindow';
import { ScratchBuffer } from './ScratchBuffer';

/** Converts a mono stream to another rate. Output frame n is the input at n / ratio. */
export class Resampler {
  /** The input frames on each side of an output frame that it depends on; 0 at ratio 1. */
  readonly marginFrameCount: number;
  private readonly ratio: number;
  private readonly inputBuffer = new ScratchBuffer();
  private readonly outputBuffer = new ScratchBuffer();
  /** The input that later output frames depend on. */
  private history: Float32Array;
  private historyStartFrame: number;
  private outputFrameCount = 0;

  /** `ratio` is output frames per input frame. */
  constructor(ratio: number) {
    if (!(ratio > 0 && ratio < Infinity)) {
      throw new RangeError(`ratio must be positive and finite, got ${ratio}`);
    }
    this.ratio = ratio;
    this.marginFrameCount = ratio === 1 ? 0 : getMarginFrameCount(ratio);
    this.history = new Float32Array(this.marginFrameCount);
    this.historyStartFrame = -this.history.length;
  }

  /** Before `process`: the `marginFrameCount` frames that precede the stream instead of silence. */
  prime(precedingSamples: Float32Array): void {
    this.history = precedingSamples;
  }

  /**
   * Returns the output frames that are complete so far, valid until the next call. At ratio 1 that
   * is `samples` itself.
   */
  process(samples: Float32Array): Float32Array {
    const { ratio, marginFrameCount } = this;
    if (ratio === 1) return samples;
    const input = this.inputBuffer.getZeros(this.history.length + samples.length);
    input.set(this.history);
    input.set(samples, this.history.length);

    const inputEndFrame = this.historyStartFrame + input.length;
    const outputEndFrame = Math.ceil((inputEndFrame - marginFrameCount) * ratio - 1e-6);
    const output = this.outputBuffer.getZeros(Math.max(0, outputEndFrame - this.outputFrameCount));
    resampleWindow(
      { samples: output, startFrame: this.outputFrameCount },
      { samples: input, startFrame: this.historyStartFrame },
      ratio,
    );
    this.outputFrameCount += output.length;

    this.history = input.slice(Math.max(0, input.length - 2 * marginFrameCount));
    this.historyStartFrame = inputEndFrame - this.history.length;
    return output;
  }

  /**
   * Ends the stream, whose total length is then the input's length times `ratio`, rounded up.
   * `followingSamples` are the `marginFrameCount` frames after the end.
   */
  flush(followingSamples: Float32Array = new Float32Array(this.marginFrameCount)): Float32Array {
    return this.process(followingSamples);
  }
}
