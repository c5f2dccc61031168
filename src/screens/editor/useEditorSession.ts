import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSongById } from '@/store/library/librarySelectors';
import { enterEditor, leaveEditor } from '@/store/transport/editorSession';

/**
 * Opens the song and the audio device. Losing the focus ends nothing, so playback continues under
 * Settings; the session ends when the screen unmounts or the song is deleted.
 */
export function useEditorSession(songId: string): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const hasSong = useAppSelector((state) => selectSongById(state, songId) !== null);
  const isOpen = useAppSelector((state) => state.editor.songId === songId);

  useEffect(() => {
    if (isFocused && hasSong && !isOpen) void dispatch(enterEditor(songId));
  }, [dispatch, songId, isFocused, hasSong, isOpen]);

  useEffect(() => {
    if (!hasSong) return;
    return () => void dispatch(leaveEditor(songId));
  }, [dispatch, songId, hasSong]);
}
