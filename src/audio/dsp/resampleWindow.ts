// Resampling has two stages, which meet on a grid at twice the lower of the two rates. A steep
// low-pass filter links the grid to the lower rate, and a spline links it to the higher rate.
// The filter's taps are therefore the same for every frame and every ratio.

import { addCorrelation } from './addCorrelation';
import { CENTER_TAP, FILTER_FRAME_COUNT, getPhaseTaps, OVERSAMPLING_FACTOR } from './gridFilter';
import type { FrameWindow } from './pcmBlock';
import { ScratchBuffer } from './ScratchBuffer';
import { applySpline, SPLINE_RADIUS } from './spline';

/** A grid is only used within one call, so all streams share its storage. */
const gridBuffer = new ScratchBuffer();

function upsample(output: FrameWindow, input: FrameWindow, ratio: number): void {
  const filteredFrameCount = input.samples.length - FILTER_FRAME_COUNT + 1;
  const coefficients = gridBuffer.getZeros(filteredFrameCount * OVERSAMPLING_FACTOR);
  const lastPhase = OVERSAMPLING_FACTOR - 1;
  getPhaseTaps().forEach((taps, phase) =>
    addCorrelation(
      { samples: coefficients, startIndex: lastPhase - phase, stride: OVERSAMPLING_FACTOR },
      { samples: input.samples, startIndex: 0, stride: 1 },
      taps,
    ),
  );
  const startPosition = input.startFrame * OVERSAMPLING_FACTOR + CENTER_TAP - lastPhase;
  const step = OVERSAMPLING_FACTOR / ratio;
  applySpline('interpolate', { coefficients, startPosition }, output, step);
}

function downsample(output: FrameWindow, input: FrameWindow, ratio: number): void {
  const step = OVERSAMPLING_FACTOR * ratio;
  // The grid spans the input's positions, the spline's radius, and one point for rounding.
  const paddingCount = SPLINE_RADIUS + 1;
  const coefficients = gridBuffer.getZeros(
    Math.ceil(input.samples.length * step) + 2 * paddingCount,
  );
  const firstTapPosition = output.startFrame * OVERSAMPLING_FACTOR - CENTER_TAP;
  const firstTapIndex = Math.floor(firstTapPosition - input.startFrame * step) + paddingCount;
  const startPosition = firstTapPosition - firstTapIndex;
  applySpline('spread', { coefficients, startPosition }, input, step);
  getPhaseTaps().forEach((taps, phase) =>
    addCorrelation(
      { samples: output.samples, startIndex: 0, stride: 1 },
      { samples: coefficients, startIndex: firstTapIndex + phase, stride: OVERSAMPLING_FACTOR },
      // Spreading has summed 1 / ratio input frames per output frame.
      taps.map((tap) => tap * ratio),
    ),
  );
}

/** The input frames on each side of an output frame that it depends on. */
export function getMarginFrameCount(ratio: number): number {
  const lowerRateFrameCount = Math.ceil((CENTER_TAP + SPLINE_RADIUS) / OVERSAMPLING_FACTOR);
  return Math.ceil(lowerRateFrameCount / Math.min(1, ratio));
}

/**
 * Fills the silent `output`, whose frame n is the input at n / `ratio`. `input` covers those
 * positions and `getMarginFrameCount(ratio)` frames on each side.
 */
export function resampleWindow(output: FrameWindow, input: FrameWindow, ratio: number): void {
  if (output.samples.length === 0) return;
  if (ratio > 1) upsample(output, input, ratio);
  else downsample(output, input, ratio);
}
