import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { selectOpenSong } from '@/store/editor/editorSelectors';
import { useAppSelector } from '@/store/hooks';
import { selectSongById } from '@/store/library/librarySelectors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';

import { SongEditor } from './SongEditor';
import { useEditorSession } from './useEditorSession';

export function EditorScreen({ songId }: { songId: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openSong = useAppSelector(selectOpenSong);
  const isSongMissing = useAppSelector(
    (state) => state.library.isLoaded && selectSongById(state, songId) === null,
  );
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
      {isSongMissing && (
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
