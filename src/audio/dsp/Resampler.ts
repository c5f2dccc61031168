import { getSincFilter, type SincFilter } from './SincFilter';

/** Converts a mono stream with a windowed-sinc filter. Output frame n is the input at n / ratio. */
export class Resampler {
  /** Input frames that contribute to one output frame; 0 at ratio 1, which is not filtered. */
  readonly tapCount: number;
  private readonly ratio: number;
  private readonly filter: SincFilter;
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
    this.filter = getSincFilter(ratio);
    this.tapCount = ratio === 1 ? 0 : this.filter.tapCount;
    this.history = new Float32Array(this.tapCount / 2);
    this.historyStartFrame = -this.history.length;
  }

  /** Optional: repeated until it returns false, it makes `process` take an even time per frame. */
  prepareNextKernel(): boolean {
    return this.ratio !== 1 && this.filter.prepareNextKernel();
  }

  /** Before `process`: the `tapCount / 2` frames that precede the stream instead of silence. */
  prime(precedingSamples: Float32Array): void {
    this.history = precedingSamples;
  }

  /** Returns the output frames that are complete so far. At ratio 1 that is `samples` itself. */
  process(samples: Float32Array): Float32Array {
    if (this.ratio === 1) return samples;
    const input = new Float32Array(this.history.length + samples.length);
    input.set(this.history);
    input.set(samples, this.history.length);

    const inputEndFrame = this.historyStartFrame + input.length;
    const outputEndFrame = Math.ceil((inputEndFrame - this.tapCount / 2) * this.ratio - 1e-6);
    const output = new Float32Array(Math.max(0, outputEndFrame - this.outputFrameCount));
    this.convolve(input, output);
    this.outputFrameCount += output.length;

    this.history = input.subarray(Math.max(0, input.length - this.tapCount));
    this.historyStartFrame = inputEndFrame - this.history.length;
    return output;
  }

  /**
   * Ends the stream, whose total length is then the input's length times `ratio`, rounded up.
   * `followingSamples` are the `tapCount / 2` frames after the end.
   */
  flush(followingSamples: Float32Array = new Float32Array(this.tapCount / 2)): Float32Array {
    return this.process(followingSamples);
  }

  private convolve(input: Float32Array, output: Float32Array): void {
    const { ratio, filter, outputFrameCount } = this;
    const { tapCount, phaseCount, kernels } = filter;
    const firstTapOffset = 1 - tapCount / 2 - this.historyStartFrame;
    const frameCount = output.length;
    for (let frame = 0; frame < frameCount; frame++) {
      const position = (outputFrameCount + frame) / ratio;
      const inputFrame = Math.floor(position);
      const phase = ((position - inputFrame) * phaseCount + 0.5) | 0;
      const kernel = kernels[phase] ?? filter.getKernel(phase);
      let sum = 0;
      for (let tap = 0, i = inputFrame + firstTapOffset; tap < tapCount; tap += 8, i += 8) {
        sum +=
          input[i] * kernel[tap] +
          input[i + 1] * kernel[tap + 1] +
          input[i + 2] * kernel[tap + 2] +
          input[i + 3] * kernel[tap + 3] +
          input[i + 4] * kernel[tap + 4] +
          input[i + 5] * kernel[tap + 5] +
          input[i + 6] * kernel[tap + 6] +
          input[i + 7] * kernel[tap + 7];
      }
      output[frame] = sum;
    }
  }
}
