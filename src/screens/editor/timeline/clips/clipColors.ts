import { applyAlpha, type Colors } from '@/theme/colors';

const BODY_ALPHA = 0.15;
const EDGE_ALPHA = 0.3;
const MUTED_BODY_ALPHA = 0.1;

interface ClipColors {
  /** Translucent, so that the grid shows through. */
  body: string;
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
  return {
    body: isPlaying
      ? applyAlpha(colors.tracks[laneIndex], BODY_ALPHA)
      : applyAlpha(colors.secondaryText, MUTED_BODY_ALPHA),
    edge: applyAlpha(isPlaying ? colors.tracks[laneIndex] : colors.secondaryText, EDGE_ALPHA),
    stroke: isPlaying ? colors.tracks[laneIndex] : applyAlpha(colors.secondaryText, 0.7),
    title: isMissing ? colors.recordText : colors.secondaryText,
    header: isPlaying ? colors.trackFills[laneIndex] : colors.secondaryText,
  };
}
