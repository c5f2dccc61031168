import type { ReactElement } from 'react';

import { usePeakGetter } from '@/components/waveform/usePeakGetter';
import { isTrackAudible } from '@/song/mixing';
import type { Song, Track } from '@/song/model';
import { convertBeatsToSeconds } from '@/song/timing';
import { useTheme } from '@/theme/ThemeContext';

import { getExposedRanges, type LayeredClip } from '../geometry/clipBoxes';
import { getClipFrame } from '../geometry/clipFrame';
import type { DrawnRange } from '../geometry/drawnRange';
import type { WaveformPart } from '../geometry/waveformTiles';
import { getClipColors } from './clipColors';
import { Waveform } from './Waveform';

interface LaneWaveformProps {
  song: Song;
  track: Track;
  /** The lane's clips, in stacking order. */
  clips: readonly LayeredClip[];
  range: DrawnRange;
  laneHeight: number;
}

/** The waveforms of one lane, drawn over its clips. Only the top clip shows at any beat. */
export function LaneWaveform(props: LaneWaveformProps): ReactElement {
  const { song, track, clips, range } = props;
  const { pointsPerBeat } = range;
  const { colors } = useTheme();
  const getPeaks = usePeakGetter(song);
  const isAudible = isTrackAudible(track, song.tracks);

  const parts = clips.flatMap((layered, index): WaveformPart[] => {
    const peaks = getPeaks(layered.clip);
    if (peaks === null) return [];
    const frame = getClipFrame(layered, layered.layerIndex, range, props.laneHeight);
    return getExposedRanges(layered, clips.slice(index + 1)).map(({ startBeat, endBeat }) => ({
      peaks,
      span: layered.clip,
      originX: layered.startBeat * pointsPerBeat,
      startX: Math.max(frame.left, startBeat * pointsPerBeat),
      endX: Math.min(frame.left + frame.width, endBeat * pointsPerBeat),
      top: frame.top,
      height: frame.height,
    }));
  });
  return (
    <Waveform
      parts={parts}
      secondsPerPoint={convertBeatsToSeconds(1 / pointsPerBeat, song.baseTempoBpm)}
      color={getClipColors(colors, track.index, { isAudible, isMissing: false }).stroke}
    />
  );
}
