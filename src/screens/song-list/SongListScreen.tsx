import { usePathname } from 'expo-router';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useBackButton } from '@/components/useBackButton';
import type { Song } from '@/song/model';
import { importBackup } from '@/store/exchange/backupThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectAreAllSongsLoaded } from '@/store/library/librarySelectors';
import { stopPreview } from '@/store/transport/playbackThunks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';

import { Screen } from '../layout/Screen';
import { useIsSplitLayout } from '../layout/useIsSplitLayout';
import { useIsWindowLow } from '../layout/useIsWindowLow';
import { DamagedSongRow } from './DamagedSongRow';
import { LoadingRows } from './LoadingRows';
import { NewSongSheet } from './NewSongSheet';
import { searchSongs } from './searchSongs';
import { type SongAction, SongActions } from './SongActions';
import { SongListToolbar } from './SongListToolbar';
import { SongRow } from './SongRow';
import { useForegroundDate } from './useForegroundDate';
import { useListedSongs } from './useListedSongs';

const LARGE_TITLE_HEIGHT = 40;
/** Lets the last row scroll clear of the New Song button, also with large text. */
const LIST_END_PADDING = 100;

export function SongListScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWindowLow = useIsWindowLow();
  const pathname = usePathname();
  const isSplit = useIsSplitLayout();
  const isCovered = !isSplit && pathname !== '/';

  const songs = useListedSongs(isCovered && pathname !== '/settings');
  const areAllSongsLoaded = useAppSelector(selectAreAllSongsLoaded);
  const damagedSongs = useAppSelector((state) => state.library.damagedSongs);
  const openSongId = useAppSelector((state) => (isSplit ? state.editor.songId : null));
  const now = useForegroundDate();

  const listRef = useRef<FlatList<Song>>(null);
  const [query, setQuery] = useState<string | null>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isNewSongOpen, setIsNewSongOpen] = useState(false);
  const [songAction, setSongAction] = useState<SongAction | null>(null);

  const isSearching = query !== null;
  const matchingSongs = useMemo(() => searchSongs(songs, query ?? ''), [songs, query]);
  const newestSongId = matchingSongs[0]?.id;
  const bottomPadding = isWindowLow && songs.length === 0 ? 0 : LIST_END_PADDING;

  useBackButton(isSearching && !isCovered, () => setQuery(null));

  useEffect(() => {
    if (pathname !== '/') dispatch(stopPreview());
  }, [dispatch, pathname]);

  // A song that was just edited, duplicated or imported is the first one.
  const scrollToTop = useEffectEvent(() => {
    if (isScrolled) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => scrollToTop(), [newestSongId]);

  const openMenu = useCallback((songId: string) => {
    Keyboard.dismiss();
    setSongAction({ songId, step: 'menu' });
  }, []);

  const renderSong = useCallback(
    ({ item: song }: { item: Song }) => (
      <SongRow
        song={song}
        now={now}
        width={rowWidth}
        isOpen={song.id === openSongId}
        canPlay={openSongId === null}
        onOpenMenu={openMenu}
      />
    ),
    [now, rowWidth, openSongId, openMenu],
  );

  const newSongButton = {
    label: 'New Song',
    icon: 'add',
    // Beside an editor, red is kept for its Record button.
    variant: openSongId === null ? 'destructive' : 'primary',
    onPress: () => setIsNewSongOpen(true),
  } as const;

  const renderEmptyList = (): ReactElement => {
    if (isSearching) {
      return (
        <EmptyState
          icon="search"
          title="No results"
          hint={`No song has “${query.trim()}” in its name.`}
        />
      );
    }
    return (
      <EmptyState
        icon="waveform"
        title="No songs yet"
        hint="Record a loop, add layers, and arrange them into a song."
        action={newSongButton}
      />
    );
  };

  return (
    <Screen>
      <SongListToolbar
        query={query}
        onQueryChange={setQuery}
        isCollapsed={isScrolled || isWindowLow}
        canSearch={songs.length > 0}
        canImport={areAllSongsLoaded}
        onImport={() => void dispatch(importBackup())}
      />
      <FlatList
        ref={listRef}
        data={matchingSongs}
        keyExtractor={getSongId}
        renderItem={renderSong}
        initialNumToRender={7}
        // A pass over the list costs as much as a row, so rows are added several at a time.
        maxToRenderPerBatch={6}
        updateCellsBatchingPeriod={400}
        windowSize={9}
        automaticallyAdjustKeyboardInsets={isSearching}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > LARGE_TITLE_HEIGHT)
        }
        onContentSizeChange={(width) => {
          // A screen that another one covers can report an empty layout.
          if (width > 0) setRowWidth(width);
        }}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + bottomPadding }]}
        ListHeaderComponent={
          isSearching ? null : (
            <View>
              {!isWindowLow && (
                <AppText role="heading" variant="largeTitle" style={styles.largeTitle}>
                  Songs
                </AppText>
              )}
              {damagedSongs.map((song) => (
                <DamagedSongRow key={song.id} song={song} />
              ))}
            </View>
          )
        }
        ListEmptyComponent={areAllSongsLoaded ? renderEmptyList() : null}
        ListFooterComponent={areAllSongsLoaded ? null : <LoadingRows />}
      />
      {songs.length > 0 && !isSearching && (
        <Button
          {...newSongButton}
          style={[styles.newSongButton, { bottom: insets.bottom + SPACING.lg }]}
        />
      )}
      <NewSongSheet isOpen={isNewSongOpen} onClose={() => setIsNewSongOpen(false)} />
      <SongActions action={songAction} onChange={setSongAction} />
    </Screen>
  );
}

function getSongId(song: Song): string {
  return song.id;
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexGrow: 1 },
  largeTitle: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  newSongButton: {
    position: 'absolute',
    alignSelf: 'center',
    minHeight: 56,
    paddingHorizontal: 32,
    borderRadius: 40,
    boxShadow: colors.shadow,
  },
}));
