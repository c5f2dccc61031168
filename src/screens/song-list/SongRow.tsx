import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useServices } from '@/services/ServicesContext';
import type { Song } from '@/song/model';
import { useAppSelector } from '@/store/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { describeSong } from './describeSong';
import { navigateToSong, returnToSong } from './navigateToSong';
import { SongWaveform } from './SongWaveform';

const SIDE_PADDING = SPACING.lg;

interface SongRowProps {
  song: Song;
  now: Date;
  /** 0 until the list is laid out. */
  width: number;
  /** True while the song is open beside the sidebar. */
  isOpen: boolean;
  /** False while an editor beside the sidebar has the audio. */
  canPlay: boolean;
  onOpenMenu: (songId: string) => void;
}

/** The row's button lies behind its content, because screen readers skip nested buttons. */
export const SongRow = memo(function SongRow({
  song,
  now,
  width,
  isOpen,
  canPlay,
  onOpenMenu,
}: SongRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { playHaptic } = useServices();
  const isRecovered = useAppSelector((state) => state.library.recoveredSongIds.includes(song.id));
  const description = describeSong(song, now);

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${song.name}, ${description}${isRecovered ? ', Recording recovered' : ''}`}
        accessibilityState={{ selected: isOpen }}
        onPress={() => (isOpen ? returnToSong(song.id) : navigateToSong(song.id))}
        onLongPress={() => {
          playHaptic('medium');
          onOpenMenu(song.id);
        }}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          (pressed || isOpen) && styles.highlighted,
        ]}
      />
      <View aria-hidden style={styles.titles}>
        <AppText variant="row" numberOfLines={2}>
          {song.name}
        </AppText>
        <AppText variant="subtitle" color="secondaryText">
          {description}
        </AppText>
        {isRecovered && (
          <View style={styles.badge}>
            <Icon name="keepLast" size={16} color={colors.accentText} />
            <AppText variant="footnote" color="accentText" style={styles.badgeLabel}>
              Recording recovered
            </AppText>
          </View>
        )}
      </View>
      <SongWaveform song={song} width={width - 2 * SIDE_PADDING} canPlay={canPlay} />
      <IconButton
        icon="more"
        label={`Options for ${song.name}`}
        onPress={() => onOpenMenu(song.id)}
        style={styles.menuButton}
      />
      <View style={styles.separator} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.sm, paddingHorizontal: SIDE_PADDING, paddingVertical: 14 },
  highlighted: { backgroundColor: colors.fill },
  titles: { gap: 2, marginRight: TOUCH_TARGET - SPACING.sm, pointerEvents: 'none' },
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: 2 },
  badgeLabel: { flexShrink: 1, fontWeight: '500' },
  menuButton: { position: 'absolute', right: 6, top: SPACING.md },
  separator: {
    position: 'absolute',
    left: SIDE_PADDING,
    right: 0,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.separator,
    pointerEvents: 'none',
  },
}));
