// The calibration signal and its detection by cross-correlation.

import { convertMillisecondsToFrames, SAMPLE_RATE } from '@/song/timing';

export const SWEEP_FRAME_COUNT = convertMillisecondsToFrames(50);

// A band that phone speakers reproduce and that survives the decimation.
const START_FREQUENCY_HZ = 600;
const END_FREQUENCY_HZ = 2400;
const AMPLITUDE = 0.6;

/** Makes the correlation 64 times cheaper, at a resolution of 0.17 ms. */
const DECIMATION_FACTOR = 8;
/** The correlation peak of noise alone stays below this multiple of its RMS. */
const MIN_PEAK_TO_RMS_RATIO = 7;
/** The direct sound is the first arrival with at least this share of the strongest one. */
const MIN_ARRIVAL_RATIO = 0.5;
const PEAK_WIDTH_LAG_COUNT = 9;

export function synthesizeSweep(): Float32Array {
  return Float32Array.from({ length: SWEEP_FRAME_COUNT }, (_, frame) => {
    const progress = frame / SWEEP_FRAME_COUNT;
    const meanFrequencyHz =
      START_FREQUENCY_HZ + ((END_FREQUENCY_HZ - START_FREQUENCY_HZ) * progress) / 2;
    const envelope = Math.sin(Math.PI * progress);
    return AMPLITUDE * envelope * Math.sin((2 * Math.PI * meanFrequencyHz * frame) / SAMPLE_RATE);
  });
}

function decimate(samples: Float32Array): Float32Array {
  const result = new Float32Array(Math.floor(samples.length / DECIMATION_FACTOR));
  for (let frame = 0; frame < result.length * DECIMATION_FACTOR; frame++) {
    result[Math.floor(frame / DECIMATION_FACTOR)] += samples[frame];
  }
  return result;
}

/** The magnitude of the correlation at each lag. A speaker may invert the polarity. */
function correlate(input: Float32Array, pattern: Float32Array): number[] {
  const magnitudes: number[] = [];
  for (let lag = 0; lag + pattern.length <= input.length; lag++) {
    let sum = 0;
    for (let index = 0; index < pattern.length; index++) sum += input[lag + index] * pattern[index];
    magnitudes.push(Math.abs(sum));
  }
  return magnitudes;
}

/** The frame of `input` at which the sweep first arrives, or null if it is not there. */
export function findSweepFrame(input: Float32Array): number | null {
  const magnitudes = correlate(decimate(input), decimate(synthesizeSweep()));
  const peak = Math.max(...magnitudes);
  const meanSquare = magnitudes.reduce((sum, value) => sum + value ** 2, 0) / magnitudes.length;
  if (peak <= MIN_PEAK_TO_RMS_RATIO * Math.sqrt(meanSquare)) return null;

  const arrivalLag = magnitudes.findIndex((value) => value >= MIN_ARRIVAL_RATIO * peak);
  const arrival = magnitudes.slice(arrivalLag, arrivalLag + PEAK_WIDTH_LAG_COUNT);
  return (arrivalLag + arrival.indexOf(Math.max(...arrival))) * DECIMATION_FACTOR;
}
