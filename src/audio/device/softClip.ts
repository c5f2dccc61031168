/** Samples up to this magnitude pass the master soft clipper unchanged. */
const SOFT_CLIP_THRESHOLD = 0.9;

const HEADROOM = 1 - SOFT_CLIP_THRESHOLD;

/** The transfer curve of every device's master output. The result never exceeds full scale. */
export function softClipSample(sample: number): number {
  const excess = Math.abs(sample) - SOFT_CLIP_THRESHOLD;
  if (excess <= 0) return sample;
  return Math.sign(sample) * (SOFT_CLIP_THRESHOLD + HEADROOM * Math.tanh(excess / HEADROOM));
}
