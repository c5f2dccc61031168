/** Sizes of the timeline, in points. */

export const HEADER_WIDTH = 118;
export const LOOP_ROW_HEIGHT = 32;
export const LOOP_BAR_HEIGHT = 24;
export const RULER_HEIGHT = 24;
/** A row of 32-point buttons over a 24-point slider. */
export const MIN_LANE_HEIGHT = 56;
/** Space above and below a clip in its lane. */
export const CLIP_MARGIN = 2;
export const CLIP_HEADER_HEIGHT = 16;
/** Half the width of the touch area of a loop handle or a trim handle. */
export const HANDLE_TOUCH_RADIUS = 22;
