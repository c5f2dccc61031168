import { memo, type ReactElement, useEffect, useReducer } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Clip, Song } from '@/song/model';
import { useEngine } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { BAR_PITCH } from './barPath';
import { getOverviewLevels, getOverviewRows } from './overviewLevels';
import { WaveformBars } from './WaveformBars';

const ROW_HEIGHT = 20;
const ROW_GAP = SPACING.xs;
const ROW_PITCH = ROW_HEIGHT + ROW_GAP;

interface SongOverviewProps {
  song: Song;
  /** A prop, because measuring it would render every row of a list twice. */
  width: number;
}

/** A decorative waveform of the whole song, one row per track. */
export const SongOverview = memo(function SongOverview({
  song,
  width,
}: SongOverviewProps): ReactElement {
  const { colors } = useTheme();
  const { peaks: peakCache } = useEngine();
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => peakCache.subscribe(renderAgain), [peakCache]);

  const getPeaks = (clip: Clip): Uint8Array | null => {
    const lookup = peakCache.getPeaks(song.audioFiles[clip.audioFileId]);
    return typeof lookup === 'string' ? null : lookup;
  };

  const barCount = Math.floor(width / BAR_PITCH);
  const rows = getOverviewRows(song);
  const height = rows.length * ROW_PITCH - ROW_GAP;

  return (
    <View aria-hidden testID="song-overview" style={{ height }}>
      {barCount > 0 && (
        <Svg width={barCount * BAR_PITCH} height={height}>
          {rows.map(({ trackIndex, clips }, rowIndex) => (
            <WaveformBars
              key={trackIndex}
              levels={getOverviewLevels(song, clips, barCount, getPeaks)}
              top={rowIndex * ROW_PITCH}
              height={ROW_HEIGHT}
              color={colors.tracks[trackIndex]}
            />
          ))}
        </Svg>
      )}
    </View>
  );
});
