import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Song } from '@/song/model';
import { useTheme } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { BAR_PITCH, createBarPath } from './barPath';
import { getOverviewLevels, getOverviewRows } from './overviewLevels';
import { usePeakGetter } from './usePeakGetter';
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
  const getPeaks = usePeakGetter(song);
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
              path={createBarPath(
                getOverviewLevels(song, clips, barCount, getPeaks),
                ROW_HEIGHT,
                rowIndex * ROW_PITCH,
              )}
              color={colors.tracks[trackIndex]}
            />
          ))}
        </Svg>
      )}
    </View>
  );
});
