import { memo, type ReactElement, useEffect, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Clip, Song } from '@/song/model';
import { useEngine } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { BAR_PITCH } from './barPath';
import { getOverviewLevels, getOverviewRows } from './overviewLevels';
import { WaveformBars } from './WaveformBars';

const ROW_HEIGHT = 20;

/** A decorative waveform of the whole song, one row per track. */
export const SongOverview = memo(function SongOverview({ song }: { song: Song }): ReactElement {
  const { colors } = useTheme();
  const { peaks: peakCache } = useEngine();
  const [barCount, setBarCount] = useState(0);
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => peakCache.subscribe(renderAgain), [peakCache]);

  const getPeaks = (clip: Clip): Uint8Array | null => {
    const lookup = peakCache.getPeaks(song.audioFiles[clip.audioFileId]);
    return typeof lookup === 'string' ? null : lookup;
  };

  return (
    <View
      aria-hidden
      testID="song-overview"
      style={styles.rows}
      onLayout={({ nativeEvent }) => setBarCount(Math.floor(nativeEvent.layout.width / BAR_PITCH))}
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

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs, overflow: 'hidden' },
  row: { height: ROW_HEIGHT },
});
