import type { AudioSpan } from '@/components/waveform/barLevels';
import { BAR_PITCH } from '@/components/waveform/barPath';

/** Bounds the bitmap that Android allocates for each SVG. */
const TILE_WIDTH = 128 * BAR_PITCH;

/** The audio of a clip and its position, in points in the parent view. */
interface PlacedAudio {
  peaks: Uint8Array;
  span: AudioSpan;
  /** The start of `span`, from which its bars are counted. */
  originX: number;
  top: number;
  /** Height of the clip, including its header. */
  height: number;
}

/** A part of a clip's waveform that is to be drawn. */
export interface WaveformPart extends PlacedAudio {
  startX: number;
  endX: number;
}

/** The bars of one part that lie in one tile. */
export interface BarRun extends PlacedAudio {
  firstBarIndex: number;
  barCount: number;
}

/** Sorts the bars of `parts` into tiles on a fixed grid, by index. No bar extends past its part. */
export function getWaveformTiles(parts: readonly WaveformPart[]): Map<number, BarRun[]> {
  const runsByTileIndex = new Map<number, BarRun[]>();
  for (const { startX, endX, peaks, span, originX, top, height } of parts) {
    const getBarIndexFrom = (x: number): number => Math.ceil((x - originX) / BAR_PITCH);
    const endBarIndex = Math.floor((endX - originX) / BAR_PITCH);
    let firstBarIndex = getBarIndexFrom(startX);
    for (
      let tileIndex = Math.floor(startX / TILE_WIDTH);
      firstBarIndex < endBarIndex;
      tileIndex++
    ) {
      const nextBarIndex = Math.min(endBarIndex, getBarIndexFrom((tileIndex + 1) * TILE_WIDTH));
      const barCount = nextBarIndex - firstBarIndex;
      if (barCount === 0) continue;
      const runs = runsByTileIndex.get(tileIndex) ?? [];
      runs.push({ peaks, span, originX, top, height, firstBarIndex, barCount });
      runsByTileIndex.set(tileIndex, runs);
      firstBarIndex = nextBarIndex;
    }
  }
  return runsByTileIndex;
}
