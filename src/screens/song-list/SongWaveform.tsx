import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SongOverview } from '@/components/waveform/SongOverview';
import { useServices } from '@/services/ServicesContext';
import type { Song } from '@/song/model';
import { getSongEndBeat } from '@/song/timing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { togglePreview } from '@/store/transport/playbackThunks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { usePlayhead } from '../editor/playhead/usePlayhead';

const OVERVIEW_END_MARGIN = SPACING.md;

interface SongWaveformProps {
  song: Song;
  width: number;
  canPlay: boolean;
}

/** The overview of a song with its inline play button. Other touches pass through to the row. */
export function SongWaveform({ song, width, canPlay }: SongWaveformProps): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const styles = useStyles();
  const { playHaptic } = useServices();
  const isPlaying = useAppSelector((state) => state.transport.previewSongId === song.id);
  const hasClips = song.clips.length > 0;

  return (
    <View style={styles.well}>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        label={`${isPlaying ? 'Stop' : 'Play'} ${song.name}`}
        color={isPlaying ? colors.accent : colors.text}
        disabled={!canPlay || !hasClips}
        onPress={() => {
          playHaptic('light');
          void dispatch(togglePreview(song.id));
        }}
      />
      <View style={styles.overview}>
        {hasClips ? (
          <SongOverview song={song} width={width - TOUCH_TARGET - OVERVIEW_END_MARGIN} />
        ) : (
          <AppText variant="footnote" color="secondaryText">
            Nothing recorded yet
          </AppText>
        )}
        {isPlaying && <PlayheadLine endBeat={getSongEndBeat(song)} />}
      </View>
    </View>
  );
}

function PlayheadLine({ endBeat }: { endBeat: number }): ReactElement {
  const styles = useStyles();
  const { beat } = usePlayhead();
  const position = useAnimatedStyle(() => ({
    left: `${Math.min(1, beat.get() / endBeat) * 100}%`,
  }));
  return <Animated.View style={[styles.playhead, position]} />;
}

const useStyles = createThemedStyles((colors) => ({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    pointerEvents: 'box-none',
  },
  overview: { flex: 1, marginVertical: 6, marginRight: OVERVIEW_END_MARGIN, pointerEvents: 'none' },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
