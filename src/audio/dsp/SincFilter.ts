/** Filter length in frames of the lower of the two rates. */
const BASE_TAP_COUNT = 32;
/** Fractional positions per frame of the lower rate. Rounding to them is 80 dB down at 10 kHz. */
const BASE_PHASE_COUNT = 4096;
/** Center of the transition band, relative to the lower Nyquist limit, at which the band ends. */
const CUTOFF = 0.85;
const WINDOW_SHAPE = 7.5;
/** The resampler's loop is unrolled this many times. */
const TAP_COUNT_MULTIPLE = 8;

/** A low-pass sinc under an exponential-of-semicircle window, which is close to Kaiser's. */
export class SincFilter {
  readonly bandwidth: number;
  readonly tapCount: number;
  readonly phaseCount: number;
  /** By phase, from 0 to `phaseCount`. A ratio of small integers uses only a few. */
  readonly kernels: (number[] | undefined)[];
  private preparedKernelCount = 0;

  /** `bandwidth` is the lower Nyquist limit relative to the input's, at most 1. */
  constructor(bandwidth: number) {
    this.bandwidth = bandwidth;
    this.tapCount = Math.ceil(BASE_TAP_COUNT / bandwidth / TAP_COUNT_MULTIPLE) * TAP_COUNT_MULTIPLE;
    this.phaseCount = Math.ceil(BASE_PHASE_COUNT * bandwidth);
    this.kernels = new Array(this.phaseCount + 1).fill(undefined);
  }

  /** Computes a kernel on first use, which costs as much as applying it some 15 times. */
  getKernel(phase: number): number[] {
    return (this.kernels[phase] ??= this.createKernel(phase / this.phaseCount));
  }

  /** Computes one kernel ahead of its use. Returns false when none is left. */
  prepareNextKernel(): boolean {
    if (this.preparedKernelCount === this.kernels.length) return false;
    this.getKernel(this.preparedKernelCount++);
    return true;
  }

  private createKernel(fraction: number): number[] {
    const halfTapCount = this.tapCount / 2;
    const cutoff = CUTOFF * this.bandwidth;
    const kernel: number[] = [];
    for (let tap = 0; tap < this.tapCount; tap++) {
      const distance = tap + 1 - halfTapCount - fraction;
      const angle = Math.PI * cutoff * distance;
      const position = distance / halfTapCount;
      const taper = Math.exp(WINDOW_SHAPE * (Math.sqrt(1 - position * position) - 1));
      kernel.push(cutoff * taper * (angle === 0 ? 1 : Math.sin(angle) / angle));
    }
    return kernel;
  }
}

let lastFilter: SincFilter | undefined;

/** Channels, stems and successive recordings share a filter, and with it the computed kernels. */
export function getSincFilter(ratio: number): SincFilter {
  const bandwidth = Math.min(1, ratio);
  if (lastFilter?.bandwidth !== bandwidth) lastFilter = new SincFilter(bandwidth);
  return lastFilter;
}
