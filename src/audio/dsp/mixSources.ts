export interface MixSource {
  samples: Float32Array;
  gain: number;
}

const GROUP_SIZE = 4;

/**
 * The interpreter's time goes into typed-array accesses, so four sources share one pass over
 * `output`. With fewer, the first stands in for the rest at gain 0.
 */
function addGroup(output: Float32Array, group: MixSource[]): void {
  const [a, b, c = a, d = a] = group.map((source) => source.samples);
  const [gainA, gainB, gainC = 0, gainD = 0] = group.map((source) => source.gain);
  const frameCount = output.length;
  for (let i = 0; i < frameCount; i++) {
    output[i] += a[i] * gainA + b[i] * gainB + c[i] * gainC + d[i] * gainD;
  }
}

function addSource(output: Float32Array, { samples, gain }: MixSource): void {
  const frameCount = output.length;
  for (let i = 0; i < frameCount; i++) output[i] += samples[i] * gain;
}

/** Returns the sum of `sources` in a new array. A single source at gain 1 is only copied. */
export function mixSources(sources: MixSource[], frameCount: number): Float32Array {
  const output = new Float32Array(frameCount);
  for (let index = 0; index < sources.length; index += GROUP_SIZE) {
    const group = sources.slice(index, index + GROUP_SIZE);
    if (group.length > 1) addGroup(output, group);
    else if (index === 0 && group[0].gain === 1) output.set(group[0].samples);
    else addSource(output, group[0]);
  }
  return output;
}
