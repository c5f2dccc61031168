import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { selectOpenSong } from '@/store/editor/editorSelectors';
import { useAppSelector } from '@/store/hooks';
import { selectAreAllSongsLoaded, selectSongById } from '@/store/library/librarySelectors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { SongEditor } from './SongEditor';
import { useEditorSession } from './useEditorSession';

export function EditorScreen({ songId }: { songId: string }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openSong = useAppSelector(selectOpenSong);
  const hasSong = useAppSelector((state) => selectSongById(state, songId) !== null);
  const areAllSongsLoaded = useAppSelector(selectAreAllSongsLoaded);
  useEditorSession(songId);

  const safeAreaPadding = {
    paddingTop: Math.max(insets.top, SPACING.xs),
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, SPACING.xs),
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {openSong?.id === songId && <SongEditor song={openSong} />}
      {!hasSong && !areAllSongsLoaded && (
        <ActivityIndicator
          aria-label="Loading song"
          size="large"
          color={colors.secondaryText}
          style={styles.screen}
        />
      )}
      {!hasSong && areAllSongsLoaded && (
        <EmptyState
          icon="search"
          title="Song not found"
          hint="It may have been deleted. Your other songs are in the list."
          action={{ label: 'Show Songs', onPress: () => router.dismissTo('/') }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.editorBackground },
}));
