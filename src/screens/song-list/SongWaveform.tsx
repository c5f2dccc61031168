import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { SongOverview } from '@/components/waveform/SongOverview';
import type { Song } from '@/song/model';
import { getSongEndBeat } from '@/song/timing';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { usePlayhead } from '../editor/playhead/usePlayhead';

interface SongWaveformProps {
  song: Song;
  isPlaying: boolean;
  /** Leaves room for the row's play button. */
  hasPlayButton: boolean;
}

export function SongWaveform({ song, isPlaying, hasPlayButton }: SongWaveformProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.well, hasPlayButton && styles.wellWithButton]}>
      {song.clips.length === 0 ? (
        <AppText variant="footnote" color="secondaryText">
          Nothing recorded yet
        </AppText>
      ) : (
        <View>
          <SongOverview song={song} />
          {isPlaying && <PlayheadLine endBeat={getSongEndBeat(song)} />}
        </View>
      )}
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
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  wellWithButton: { paddingLeft: TOUCH_TARGET },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
