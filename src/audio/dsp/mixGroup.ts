// The interpreter's time goes into typed-array accesses, so one loop reads several sources and
// writes their sum in its final format. See `addCorrelation` for the unary plus.

export interface MixSource {
  samples: Float32Array;
  gain: number;
}

/** Floats, 16-bit samples, or 16-bit stereo frames that get the same sample on both channels. */
export type MixOutput = Float32Array | Int16Array | Int32Array;

export const MAX_GROUP_SIZE = 8;

/**
 * Writes the sum of 1 to `MAX_GROUP_SIZE` sources to every `stride`-th element of `output`. For an
 * integer output it is rounded and clipped, and NaN becomes 0. Returns the largest magnitude that
 * was clipped, or 0.
 */
export function mixGroup(output: MixOutput, stride: number, group: MixSource[]): number {
  // Where the loop reads more sources than the group has, the first stands in at gain 0.
  const [a, b = a, c = a, d = a, e = a, f = a, g = a, h = a] = group.map(({ samples }) => samples);
  const gainA = +group[0].gain;
  const gainB = +(group[1]?.gain ?? 0);
  const gainC = +(group[2]?.gain ?? 0);
  const gainD = +(group[3]?.gain ?? 0);
  const gainE = +(group[4]?.gain ?? 0);
  const gainF = +(group[5]?.gain ?? 0);
  const gainG = +(group[6]?.gain ?? 0);
  const gainH = +(group[7]?.gain ?? 0);
  const sourceCount = +group.length;
  const frameCount = +a.length;
  const isFloat = output instanceof Float32Array;
  // A double of this size has no fraction bits, so adding and subtracting it rounds.
  const roundingBias = 1.5 * 2 ** 52;
  let clippedPeak = 0;

  for (let i = 0; i < frameCount; i += 1) {
    let sum: number;
    if (sourceCount > 4) {
      sum = a[i] * gainA + b[i] * gainB + c[i] * gainC + d[i] * gainD;
      sum += e[i] * gainE + f[i] * gainF + g[i] * gainG + h[i] * gainH;
    } else if (sourceCount > 1) {
      sum = a[i] * gainA + b[i] * gainB + c[i] * gainC + d[i] * gainD;
    } else {
      sum = a[i] * gainA;
    }
    if (isFloat) {
      output[i * stride] = sum;
      continue;
    }

    let sample = sum + roundingBias - roundingBias;
    // The negated range check also catches NaN, which would be packed as -0x8000.
    if (!(sample <= 0x7fff && sample >= -0x8000)) {
      if (Number.isNaN(sample)) {
        sample = 0;
      } else {
        clippedPeak = Math.max(clippedPeak, Math.abs(sample));
        sample = sample > 0 ? 0x7fff : -0x8000;
      }
    }
    // Puts the sample in both halves of 32 bits, of which an Int16Array keeps the low one. The
    // offset, which the XOR removes, stops a negative low half from borrowing from the high one.
    output[i * stride] = (sample * 0x10001 + 0x8000) ^ 0x8000;
  }
  return clippedPeak;
}
