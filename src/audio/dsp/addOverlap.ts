/** Adds `source`, whose first sample is at index `offset` of `target`, where the two overlap. */
export function addOverlap(target: Float32Array, source: Float32Array, offset: number): void {
  const endIndex = Math.min(target.length, offset + source.length);
  for (let index = Math.max(0, offset); index < endIndex; index++) {
    target[index] += source[index - offset];
  }
}
