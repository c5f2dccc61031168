export const BAR_WIDTH = 2;
/** Distance between the centers of two adjacent bars. */
export const BAR_PITCH = 3;

/** Exponent below 1, so that a quiet microphone recording still has a readable shape. */
const LEVEL_EXPONENT = 0.65;
/** A zero-length segment would have no round caps on Android. */
const MIN_BAR_LENGTH = 0.5;

/**
 * Returns SVG path data with one vertical segment per level (0 to 1), mirrored about the middle
 * of `height`. Stroked `BAR_WIDTH` wide with round caps, a level of 1 fills `height`.
 */
export function createBarPath(levels: ArrayLike<number>, height: number): string {
  const maxLength = height - BAR_WIDTH;
  let path = '';
  for (let index = 0; index < levels.length; index++) {
    const exactLength = Math.min(1, levels[index]) ** LEVEL_EXPONENT * maxLength;
    const length = Math.max(MIN_BAR_LENGTH, Math.round(exactLength));
    path += `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
  }
  return path;
}
