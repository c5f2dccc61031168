/** Rejects a non-finite `value`, which would make a song document invalid once it is saved. */
export function clamp(value: number, minimum: number, maximum: number): number {
  if (!Number.isFinite(value)) throw new RangeError(`value must be finite, but is ${value}`);
  return Math.min(Math.max(value, minimum), maximum);
}
