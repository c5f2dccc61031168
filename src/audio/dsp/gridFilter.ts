import { CORRELATION_TAP_COUNT } from './addCorrelation';
import { GRID_POINT_WEIGHTS } from './spline';

/** Grid points per frame of the lower of the two rates. */
export const OVERSAMPLING_FACTOR = 2;
/** Filter length in frames of the lower rate. */
export const FILTER_FRAME_COUNT = CORRELATION_TAP_COUNT;

const TAP_COUNT = OVERSAMPLING_FACTOR * FILTER_FRAME_COUNT;
/** The filter is symmetric around this tap index, and so has linear phase. */
export const CENTER_TAP = (TAP_COUNT - 1) / 2;

/** Center of the transition band, relative to the lower Nyquist limit, at which the band ends. */
const CUTOFF = 0.85;
const WINDOW_SHAPE = 7.5;
/** Each iteration at least halves the error in the passband. */
const DECONVOLUTION_ITERATION_COUNT = 16;

/** A low-pass sinc under an exponential-of-semicircle window, which is close to Kaiser's. */
function getSincTap(tap: number): number {
  const distance = (tap - CENTER_TAP) / OVERSAMPLING_FACTOR;
  const angle = Math.PI * CUTOFF * distance;
  const position = distance / (FILTER_FRAME_COUNT / 2);
  const taper = Math.exp(WINDOW_SHAPE * (Math.sqrt(1 - position * position) - 1));
  return (CUTOFF * taper * Math.sin(angle)) / angle;
}

function evaluateSplineAtTap(taps: number[], tap: number): number {
  const firstTap = tap - (GRID_POINT_WEIGHTS.length - 1) / 2;
  return GRID_POINT_WEIGHTS.reduce(
    (sum, weight, offset) => sum + weight * (taps[firstTap + offset] ?? 0),
    0,
  );
}

/**
 * The taps whose spline passes through the windowed sinc, found by Richardson iteration. The
 * filter and the spline together then have the sinc's response, without the spline's treble loss.
 */
function designTaps(): number[] {
  const splineGain = GRID_POINT_WEIGHTS.reduce((sum, weight) => sum + weight);
  const sincTaps = Array.from({ length: TAP_COUNT }, (_, tap) => getSincTap(tap));
  let taps = sincTaps.map(() => 0);
  for (let iteration = 0; iteration < DECONVOLUTION_ITERATION_COUNT; iteration++) {
    taps = taps.map(
      (value, tap) => value + (sincTaps[tap] - evaluateSplineAtTap(taps, tap)) / splineGain,
    );
  }
  return taps;
}

let phaseTaps: number[][] | undefined;

/** The filter's taps, divided by their phase: the position of their grid point within a frame. */
export function getPhaseTaps(): number[][] {
  if (phaseTaps) return phaseTaps;
  const taps = designTaps();
  phaseTaps = Array.from({ length: OVERSAMPLING_FACTOR }, (_, phase) =>
    taps.filter((_, tap) => tap % OVERSAMPLING_FACTOR === phase),
  );
  return phaseTaps;
}
