import type { TimeSignature } from '@/song/model';
import { getBeatsPerBar } from '@/song/timing';

import type { DrawnRange } from './drawnRange';

const MIN_LINE_SPACING = 12;
const MIN_LABEL_SPACING = 36;

interface GridLine {
  beat: number;
  /** The bar that starts here, from 1, if the ruler has room for its number. */
  barNumber: number | null;
  isBarLine: boolean;
}

/** The smallest power-of-two multiple of a bar that is at least `minSpacing` points wide. */
function getBarInterval(beatsPerBar: number, pointsPerBeat: number, minSpacing: number): number {
  let interval = beatsPerBar;
  while (interval * pointsPerBeat < minSpacing) interval *= 2;
  return interval;
}

/** Returns a line per beat where they fit; otherwise per dotted quarter in 6/8, or per bar. */
export function getGridLines(range: DrawnRange, timeSignature: TimeSignature): GridLine[] {
  const { pointsPerBeat } = range;
  const beatsPerBar = getBeatsPerBar(timeSignature);
  const labelInterval = getBarInterval(beatsPerBar, pointsPerBeat, MIN_LABEL_SPACING);
  const subdivisions = timeSignature === '6/8' ? [1, 3] : [1];
  const lineInterval =
    subdivisions.find((interval) => interval * pointsPerBeat >= MIN_LINE_SPACING) ??
    getBarInterval(beatsPerBar, pointsPerBeat, MIN_LINE_SPACING);

  const lines: GridLine[] = [];
  const firstBeat = Math.max(0, Math.ceil(range.startBeat / lineInterval) * lineInterval);
  for (let beat = firstBeat; beat <= range.endBeat; beat += lineInterval) {
    lines.push({
      beat,
      barNumber: beat % labelInterval === 0 ? beat / beatsPerBar + 1 : null,
      isBarLine: beat % beatsPerBar === 0,
    });
  }
  return lines;
}
