import type { ClipBox } from './clipBoxes';
import { CLIP_MARGIN } from './dimensions';
import type { DrawnRange } from './drawnRange';

/** Each layer starts this much lower, so that the top edges of the layers under it show. */
const LAYER_OFFSET = 4;
const MAX_OFFSET_LAYER_INDEX = 3;
/** Separates clips that abut. */
const CLIP_GAP = 1;
const MIN_CLIP_WIDTH = 2;

/** A clip's rectangle in points, cut to the drawn range so that no native view is very wide. */
export interface ClipFrame {
  left: number;
  top: number;
  width: number;
  height: number;
  /** Points of the clip that are cut off at the left. */
  hiddenWidth: number;
}

export function getClipFrame(
  box: ClipBox,
  layerIndex: number,
  range: DrawnRange,
  laneHeight: number,
): ClipFrame {
  const { pointsPerBeat } = range;
  const startBeat = Math.max(box.startBeat, range.startBeat);
  const endBeat = Math.min(box.endBeat, range.endBeat);
  const offset = Math.min(layerIndex, MAX_OFFSET_LAYER_INDEX) * LAYER_OFFSET;
  return {
    left: startBeat * pointsPerBeat,
    top: box.laneIndex * laneHeight + CLIP_MARGIN + offset,
    width: Math.max(MIN_CLIP_WIDTH, (endBeat - startBeat) * pointsPerBeat - CLIP_GAP),
    height: laneHeight - 2 * CLIP_MARGIN - offset,
    hiddenWidth: (startBeat - box.startBeat) * pointsPerBeat,
  };
}
