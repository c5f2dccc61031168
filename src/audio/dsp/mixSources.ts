import { MAX_GROUP_SIZE, mixGroup, type MixSource } from './mixGroup';

/** At most `MAX_GROUP_SIZE` sources with the same sum as `sources`. */
export function reduceToGroup(sources: MixSource[]): MixSource[] {
  if (sources.length <= MAX_GROUP_SIZE) return sources;
  const partialSum = { samples: new Float32Array(sources[0].samples.length), gain: 1 };
  let group = sources;
  while (group.length > MAX_GROUP_SIZE) {
    mixGroup(partialSum.samples, 1, group.slice(0, MAX_GROUP_SIZE));
    group = [partialSum, ...group.slice(MAX_GROUP_SIZE)];
  }
  return group;
}

/** The usual case of playback, which takes a third longer in `mixGroup`. */
function scaleSource({ samples, gain }: MixSource): Float32Array {
  if (gain === 1) return samples;
  const frameCount = samples.length;
  const output = new Float32Array(frameCount);
  for (let i = 0; i < frameCount; i++) output[i] = samples[i] * gain;
  return output;
}

/** Returns the sum of `sources`. A single source at gain 1 is returned itself, not a copy. */
export function mixSources(sources: MixSource[], frameCount: number): Float32Array {
  if (sources.length === 1) return scaleSource(sources[0]);
  const output = new Float32Array(frameCount);
  if (sources.length > 0) mixGroup(output, 1, reduceToGroup(sources));
  return output;
}
