export const BAR_WIDTH = 2;
/** Distance between the centers of two adjacent bars. */
export const BAR_PITCH = 3;

/** A zero-length segment would have no round caps on Android. */
const MIN_BAR_LENGTH = 0.5;

/** Expands low levels and compresses high ones, so that a quiet recording has a readable shape. */
function getHeightFraction(level: number): number {
  const headroom = 1 - Math.min(1, level);
  return 1 - headroom * headroom;
}

/**
 * Returns SVG path data with one vertical segment per level (0 to 1), mirrored about the middle
 * of a row that starts at `top` and `left`. Stroked `BAR_WIDTH` wide with round caps, a level of 1
 * fills the row's `height`.
 */
export function createBarPath(
  levels: ArrayLike<number>,
  height: number,
  top = 0,
  left = 0,
): string {
  const maxLength = height - BAR_WIDTH;
  let path = '';
  for (let index = 0; index < levels.length; index++) {
    const exactLength = getHeightFraction(levels[index]) * maxLength;
    const length = Math.max(MIN_BAR_LENGTH, Math.round(exactLength));
    path += `M${left + (index + 0.5) * BAR_PITCH} ${top + (height - length) / 2}v${length}`;
  }
  return path;
}
