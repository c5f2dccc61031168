import { applyAlpha, blendColors, type Colors } from '@/theme/colors';

const BODY_ALPHA = 0.15;
const EDGE_ALPHA = 0.3;
const MUTED_BODY_ALPHA = 0.1;

interface ClipColors {
  /** Translucent, so that the grid shows through. */
  body: string;
  /** `body` over the lane, for an upper layer, which hides the clips under it. */
  opaqueBody: string;
  /** Separates adjacent clips. */
  edge: string;
  /** The waveform and the outline. */
  stroke: string;
  title: string;
  /** The solid header of a selected clip. */
  header: string;
}

export function getClipColors(
  colors: Colors,
  laneIndex: number,
  { isAudible, isMissing }: { isAudible: boolean; isMissing: boolean },
): ClipColors {
  const isPlaying = isAudible && !isMissing;
  const tint = isPlaying ? colors.tracks[laneIndex] : colors.secondaryText;
  const bodyAlpha = isPlaying ? BODY_ALPHA : MUTED_BODY_ALPHA;
  return {
    body: applyAlpha(tint, bodyAlpha),
    opaqueBody: blendColors(colors.lanes, tint, bodyAlpha),
    edge: applyAlpha(tint, EDGE_ALPHA),
    stroke: isPlaying ? tint : applyAlpha(tint, 0.7),
    title: isMissing ? colors.recordText : colors.secondaryText,
    header: isPlaying ? colors.trackFills[laneIndex] : colors.secondaryText,
  };
}
