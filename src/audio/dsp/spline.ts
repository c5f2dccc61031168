// A spline links a signal to a grid of coefficients at another rate. Its kernel is a MOMS function
// (Blu, Thévenaz and Unser, 2001): 600 (B + B'' / 25), where B is the quintic B-spline. The second
// term puts a zero at 0.8 of the grid's rate, where the strongest images of the passband lie.

import type { FrameWindow } from './pcmBlock';

/** The spline's weights at a grid point, for the coefficients from 2 before it to 2 after it. */
export const GRID_POINT_WEIGHTS = [9, 138, 306, 138, 9];
/** Coefficients on each side of a position that contribute to it. */
export const SPLINE_RADIUS = 3;

/** Coefficient m is at position `startPosition + m`. */
interface SplineGrid {
  coefficients: Float32Array;
  startPosition: number;
}

/**
 * `interpolate` sets each sample to the weighted sum of the six coefficients around it. `spread`,
 * its transpose, adds each sample to those coefficients with the same weights. Frame n is at
 * position `n * step`, which must be at least `SPLINE_RADIUS` inside the grid.
 */
export function applySpline(
  operation: 'interpolate' | 'spread',
  { coefficients, startPosition }: SplineGrid,
  { samples, startFrame }: FrameWindow,
  step: number,
): void {
  const isSpreading = operation === 'spread';
  const sampleCount = samples.length;
  // The coefficients from `windowIndex` on are held in locals, as in `addCorrelation`.
  let c0 = +coefficients[0];
  let c1 = +coefficients[1];
  let c2 = +coefficients[2];
  let c3 = +coefficients[3];
  let c4 = +coefficients[4];
  let c5 = +coefficients[5];
  let windowIndex = 0;
  let windowCenter = startPosition + 2.5;
  for (let index = 0; index < sampleCount; index++) {
    const position = +((startFrame + index) * step);
    while (position - windowCenter >= 0.5) {
      if (isSpreading) coefficients[windowIndex] = c0;
      c0 = c1;
      c1 = c2;
      c2 = c3;
      c3 = c4;
      c4 = c5;
      c5 = +coefficients[windowIndex + 6];
      windowIndex += 1;
      windowCenter += 1;
    }

    // The kernel is symmetric, so two weights share the even and odd terms of one polynomial.
    const x = position - windowCenter;
    const xx = x * x;
    const outerEven = 0.65625 + xx * (12.25 + xx * 12.5);
    const outerOdd = x * (4.5625 + xx * (16.5 + xx * 5));
    const middleEven = 47.53125 + xx * (113.25 - xx * 37.5);
    const middleOdd = x * (126.1875 + xx * (17.5 - xx * 25));
    const innerEven = 251.8125 + xx * (xx * 25 - 125.5);
    const innerOdd = x * (198.625 + xx * (xx * 50 - 135));

    if (isSpreading) {
      const sample = +samples[index];
      c0 += sample * (outerEven - outerOdd);
      c1 += sample * (middleEven - middleOdd);
      c2 += sample * (innerEven - innerOdd);
      c3 += sample * (innerEven + innerOdd);
      c4 += sample * (middleEven + middleOdd);
      c5 += sample * (outerEven + outerOdd);
    } else {
      samples[index] =
        c0 * (outerEven - outerOdd) +
        c1 * (middleEven - middleOdd) +
        c2 * (innerEven - innerOdd) +
        c3 * (innerEven + innerOdd) +
        c4 * (middleEven + middleOdd) +
        c5 * (outerEven + outerOdd);
    }
  }
  if (isSpreading) coefficients.set([c0, c1, c2, c3, c4, c5], windowIndex);
}
