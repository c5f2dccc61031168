import type { Song } from '@/song/model';
import { useAppSelector } from '@/store/hooks';
import { selectSongsByDate } from '@/store/library/librarySelectors';

const NO_SONGS: Song[] = [];

/**
 * The songs, newest first. While `isCovered` the last result is kept, so that an edit in the
 * editor neither sorts the library nor redraws a row.
 */
export function useListedSongs(isCovered: boolean): Song[] {
  return useAppSelector(
    (state) => (isCovered ? NO_SONGS : selectSongsByDate(state)),
    (previousSongs, nextSongs) => isCovered || previousSongs === nextSongs,
  );
}
