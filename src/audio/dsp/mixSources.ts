// The interpreter's time goes into typed-array accesses, so several sources share one pass over
// the output. In a group that is not full, the first source stands in for the rest at gain 0.

export interface MixSource {
  samples: Float32Array;
  gain: number;
}

const MAX_GROUP_SIZE = 8;

function scaleSource(output: Float32Array, { samples, gain }: MixSource): void {
  const frameCount = output.length;
  if (gain === 1) output.set(samples);
  else for (let i = 0; i < frameCount; i++) output[i] = samples[i] * gain;
}

function sumUpToFour(output: Float32Array, group: MixSource[]): void {
  const [a, b, c = a, d = a] = group.map((source) => source.samples);
  const [gainA, gainB, gainC = 0, gainD = 0] = group.map((source) => source.gain);
  const frameCount = output.length;
  for (let i = 0; i < frameCount; i++) {
    output[i] = a[i] * gainA + b[i] * gainB + c[i] * gainC + d[i] * gainD;
  }
}

function sumUpToEight(output: Float32Array, group: MixSource[]): void {
  const [a, b, c, d, e, f = a, g = a, h = a] = group.map((source) => source.samples);
  const gains = group.map((source) => source.gain);
  const [gainA, gainB, gainC, gainD, gainE, gainF = 0, gainG = 0, gainH = 0] = gains;
  const frameCount = output.length;
  for (let i = 0; i < frameCount; i++) {
    const firstHalf = a[i] * gainA + b[i] * gainB + c[i] * gainC + d[i] * gainD;
    output[i] = firstHalf + e[i] * gainE + f[i] * gainF + g[i] * gainG + h[i] * gainH;
  }
}

/** Returns the sum of `sources` in a new array. A single source at gain 1 is only copied. */
export function mixSources(sources: MixSource[], frameCount: number): Float32Array {
  const output = new Float32Array(frameCount);
  for (let index = 0; index < sources.length;) {
    // The sum so far is the first source of each further group.
    const group: MixSource[] = index === 0 ? [] : [{ samples: output, gain: 1 }];
    while (group.length < MAX_GROUP_SIZE && index < sources.length) group.push(sources[index++]);
    if (group.length > 4) sumUpToEight(output, group);
    else if (group.length > 1) sumUpToFour(output, group);
    else scaleSource(output, group[0]);
  }
  return output;
}
