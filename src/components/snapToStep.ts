export interface SteppedRange {
  min: number;
  max: number;
  step: number;
}

/** The multiple of `step` within the range that is nearest to `value`. */
export function snapToStep(value: number, { min, max, step }: SteppedRange): number {
  'worklet';
  // toFixed removes the binary rounding error of fractional steps, as in 3 * 0.1.
  const snappedValue = Number((Math.round(value / step) * step).toFixed(6));
  return Math.min(max, Math.max(min, snappedValue));
}
