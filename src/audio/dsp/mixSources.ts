export interface MixSource {
  samples: Float32Array;
  gain: number;
}

// The interpreter's time goes into typed-array accesses, so several sources share one loop.

function addFourSources(output: Float32Array, sources: MixSource[]): void {
  const [a, b, c, d] = sources.map((source) => source.samples);
  const [gainA, gainB, gainC, gainD] = sources.map((source) => source.gain);
  const frameCount = output.length;
  for (let i = 0; i < frameCount; i++) {
    output[i] += a[i] * gainA + b[i] * gainB + c[i] * gainC + d[i] * gainD;
  }
}

function addSource(output: Float32Array, { samples, gain }: MixSource): void {
  const frameCount = output.length;
  for (let i = 0; i < frameCount; i++) output[i] += samples[i] * gain;
}

/** Returns the sum of `sources` in a new array. */
export function mixSources(sources: MixSource[], frameCount: number): Float32Array {
  const output = new Float32Array(frameCount);
  let index = 0;
  if (sources[0]?.gain === 1) output.set(sources[index++].samples);
  for (; index + 4 <= sources.length; index += 4) {
    addFourSources(output, sources.slice(index, index + 4));
  }
  for (; index < sources.length; index++) addSource(output, sources[index]);
  return output;
}
