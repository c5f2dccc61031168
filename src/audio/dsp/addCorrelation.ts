// The interpreter reads a local variable ten times as fast as an array element, so the taps and
// the partial sums are locals, and each sample is read only once. A unary plus proves to Hermes
// that a value is a number, which halves the cost of arithmetic on it.

export const CORRELATION_TAP_COUNT = 32;

/** Every `stride`-th element of `samples`, from `startIndex` on. */
interface StridedSamples {
  samples: Float32Array;
  startIndex: number;
  stride: number;
}

/**
 * Adds the sum of `taps[k] * input[n + k]` to each `output[n]`. `taps` has
 * `CORRELATION_TAP_COUNT` elements. This is an FIR filter in transposed form.
 */
export function addCorrelation(
  output: StridedSamples,
  input: StridedSamples,
  taps: number[],
): void {
  const tap0 = +taps[0];
  const tap1 = +taps[1];
  const tap2 = +taps[2];
  const tap3 = +taps[3];
  const tap4 = +taps[4];
  const tap5 = +taps[5];
  const tap6 = +taps[6];
  const tap7 = +taps[7];
  const tap8 = +taps[8];
  const tap9 = +taps[9];
  const tap10 = +taps[10];
  const tap11 = +taps[11];
  const tap12 = +taps[12];
  const tap13 = +taps[13];
  const tap14 = +taps[14];
  const tap15 = +taps[15];
  const tap16 = +taps[16];
  const tap17 = +taps[17];
  const tap18 = +taps[18];
  const tap19 = +taps[19];
  const tap20 = +taps[20];
  const tap21 = +taps[21];
  const tap22 = +taps[22];
  const tap23 = +taps[23];
  const tap24 = +taps[24];
  const tap25 = +taps[25];
  const tap26 = +taps[26];
  const tap27 = +taps[27];
  const tap28 = +taps[28];
  const tap29 = +taps[29];
  const tap30 = +taps[30];
  const tap31 = +taps[31];

  let sum0 = 0;
  let sum1 = 0;
  let sum2 = 0;
  let sum3 = 0;
  let sum4 = 0;
  let sum5 = 0;
  let sum6 = 0;
  let sum7 = 0;
  let sum8 = 0;
  let sum9 = 0;
  let sum10 = 0;
  let sum11 = 0;
  let sum12 = 0;
  let sum13 = 0;
  let sum14 = 0;
  let sum15 = 0;
  let sum16 = 0;
  let sum17 = 0;
  let sum18 = 0;
  let sum19 = 0;
  let sum20 = 0;
  let sum21 = 0;
  let sum22 = 0;
  let sum23 = 0;
  let sum24 = 0;
  let sum25 = 0;
  let sum26 = 0;
  let sum27 = 0;
  let sum28 = 0;
  let sum29 = 0;
  let sum30 = 0;

  const { samples: inputSamples, stride: inputStride } = input;
  const { samples: outputSamples, stride: outputStride, startIndex } = output;
  const endIndex = outputSamples.length;
  let inputIndex = input.startIndex;
  // A sum is complete once it has passed all taps.
  let outputIndex = startIndex - (CORRELATION_TAP_COUNT - 1) * outputStride;
  for (; outputIndex < endIndex; outputIndex += outputStride, inputIndex += inputStride) {
    const sample = +inputSamples[inputIndex];
    if (outputIndex >= startIndex) outputSamples[outputIndex] += sum30 + sample * tap31;
    sum30 = sum29 + sample * tap30;
    sum29 = sum28 + sample * tap29;
    sum28 = sum27 + sample * tap28;
    sum27 = sum26 + sample * tap27;
    sum26 = sum25 + sample * tap26;
    sum25 = sum24 + sample * tap25;
    sum24 = sum23 + sample * tap24;
    sum23 = sum22 + sample * tap23;
    sum22 = sum21 + sample * tap22;
    sum21 = sum20 + sample * tap21;
    sum20 = sum19 + sample * tap20;
    sum19 = sum18 + sample * tap19;
    sum18 = sum17 + sample * tap18;
    sum17 = sum16 + sample * tap17;
    sum16 = sum15 + sample * tap16;
    sum15 = sum14 + sample * tap15;
    sum14 = sum13 + sample * tap14;
    sum13 = sum12 + sample * tap13;
    sum12 = sum11 + sample * tap12;
    sum11 = sum10 + sample * tap11;
    sum10 = sum9 + sample * tap10;
    sum9 = sum8 + sample * tap9;
    sum8 = sum7 + sample * tap8;
    sum7 = sum6 + sample * tap7;
    sum6 = sum5 + sample * tap6;
    sum5 = sum4 + sample * tap5;
    sum4 = sum3 + sample * tap4;
    sum3 = sum2 + sample * tap3;
    sum2 = sum1 + sample * tap2;
    sum1 = sum0 + sample * tap1;
    sum0 = sample * tap0;
  }
}
