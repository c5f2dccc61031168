import { memo, type ReactElement, useEffect, useReducer, useState } from 'react';
import { View } from 'react-native';

import type { Clip, Song } from '@/song/model';
import { useEngine } from '@/store/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { BAR_PITCH } from './barPath';
import { getOverviewLevels, getOverviewRows } from './overviewLevels';
import { WaveformBars } from './WaveformBars';

const ROW_HEIGHT = 20;

/** A decorative waveform of the whole song, one row per track. A song without clips has none. */
export const SongOverview = memo(function SongOverview({
  song,
}: {
  song: Song;
}): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  const { peaks: peakCache } = useEngine();
  const [barCount, setBarCount] = useState(0);
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => peakCache.subscribe(renderAgain), [peakCache]);

  const getPeaks = (clip: Clip): Uint8Array | null => {
    const lookup = peakCache.getPeaks(song.audioFiles[clip.audioFileId]);
    return typeof lookup === 'string' ? null : lookup;
  };

  if (song.clips.length === 0) return null;
  return (
    <View
      aria-hidden
      testID="song-overview"
      style={styles.well}
      onLayout={({ nativeEvent }) =>
        setBarCount(Math.floor((nativeEvent.layout.width - 2 * SPACING.sm) / BAR_PITCH))
      }
    >
      {getOverviewRows(song).map(({ trackIndex, clips }) => (
        <View key={trackIndex} style={styles.row}>
          {barCount > 0 && (
            <WaveformBars
              levels={getOverviewLevels(song, clips, barCount, getPeaks)}
              height={ROW_HEIGHT}
              color={colors.tracks[trackIndex]}
            />
          )}
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  well: {
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  row: { height: ROW_HEIGHT },
}));
