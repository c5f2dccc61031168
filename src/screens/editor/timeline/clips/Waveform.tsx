import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { shallowEqual } from 'react-redux';

import { getBarLevels } from '@/components/waveform/barLevels';
import { BAR_PITCH, createBarPath } from '@/components/waveform/barPath';
import { WaveformBars } from '@/components/waveform/WaveformBars';

import { CLIP_HEADER_HEIGHT } from '../geometry/dimensions';
import { type BarRun, getWaveformTiles, type WaveformPart } from '../geometry/waveformTiles';

const BOTTOM_PADDING = 3;

interface TileProps {
  runs: BarRun[];
  secondsPerPoint: number;
  color: string;
}

function getBarX(run: BarRun, barOffset: number): number {
  return Math.round(run.originX) + (run.firstBarIndex + barOffset) * BAR_PITCH;
}

function areTilesEqual(previous: TileProps, next: TileProps): boolean {
  return (
    previous.secondsPerPoint === next.secondsPerPoint &&
    previous.color === next.color &&
    previous.runs.length === next.runs.length &&
    previous.runs.every((run, index) => shallowEqual(run, next.runs[index]))
  );
}

const Tile = memo(function Tile({ runs, secondsPerPoint, color }: TileProps): ReactElement {
  const left = Math.min(...runs.map((run) => getBarX(run, 0)));
  const right = Math.max(...runs.map((run) => getBarX(run, run.barCount)));
  const top = Math.min(...runs.map((run) => run.top)) + CLIP_HEADER_HEIGHT;
  const bottom = Math.max(...runs.map((run) => run.top + run.height)) - BOTTOM_PADDING;
  const secondsPerBar = BAR_PITCH * secondsPerPoint;

  const paths = runs.map((run) => {
    const startSec = run.firstBarIndex * secondsPerBar;
    const levels = getBarLevels(run.peaks, run.span, {
      startSec,
      secondsPerBar,
      barCount: run.barCount,
    });
    const height = run.height - CLIP_HEADER_HEIGHT - BOTTOM_PADDING;
    return createBarPath(
      levels,
      height,
      run.top + CLIP_HEADER_HEIGHT - top,
      getBarX(run, 0) - left,
    );
  });
  return (
    <Svg width={right - left} height={bottom - top} style={[styles.tile, { left, top }]}>
      <WaveformBars path={paths.join('')} color={color} />
    </Svg>
  );
}, areTilesEqual);

interface WaveformProps extends Omit<TileProps, 'runs'> {
  parts: readonly WaveformPart[];
}

/**
 * Draws `parts` in tiles of a fixed width. Scrolling adds tiles and keeps the others, and the
 * number of native views does not depend on the number of clips.
 */
export function Waveform({ parts, ...tileProps }: WaveformProps): ReactElement[] {
  return Array.from(getWaveformTiles(parts), ([tileIndex, runs]) => (
    <Tile key={tileIndex} runs={runs} {...tileProps} />
  ));
}

const styles = StyleSheet.create({
  // The bars never leave their tile, and a clipping region per tile slows down scrolling.
  tile: { position: 'absolute', overflow: 'visible', pointerEvents: 'none' },
});
