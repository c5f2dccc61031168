import { BAR_PITCH } from '@/components/waveform/barPath';

/** Bounds the bitmap that Android allocates for each SVG. */
const SEGMENT_WIDTH = 128 * BAR_PITCH;

export interface WaveformSegment {
  /** In points from the start of the clip. */
  startX: number;
  barCount: number;
}

/** Covers `startX` to `endX` with segments on a fixed grid. No bar extends past `endX`. */
export function getWaveformSegments(startX: number, endX: number): WaveformSegment[] {
  const segments: WaveformSegment[] = [];
  const firstX = Math.floor(startX / SEGMENT_WIDTH) * SEGMENT_WIDTH;
  for (let x = firstX; x + BAR_PITCH <= endX; x += SEGMENT_WIDTH) {
    segments.push({
      startX: x,
      barCount: Math.floor(Math.min(SEGMENT_WIDTH, endX - x) / BAR_PITCH),
    });
  }
  return segments;
}
