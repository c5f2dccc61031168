import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MAX_IMPORT_DURATION_SEC } from '@/audio/import/importAudio';
import { ActionMenu, type ActionMenuItem } from '@/components/ActionMenu';
import type { Song } from '@/song/model';
import { pasteClips, selectAllClips, splitSelection } from '@/store/editor/clipThunks';
import { selectClipActionAvailability } from '@/store/editor/editorSelectors';
import { clearSelection } from '@/store/editor/editorSlice';
import { bounceSelection } from '@/store/editor/renderThunks';
import { loopSelection } from '@/store/editor/songControlThunks';
import { exportBackup } from '@/store/exchange/backupThunks';
import { importAudioFromPicker, pasteFromOtherApp } from '@/store/exchange/importThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsRecording } from '@/store/transport/transportSelectors';

import type { EditorSheet } from './editorSheet';

interface EditorMenusProps {
  song: Song;
  sheet: EditorSheet | null;
  onChangeSheet: (sheet: EditorSheet | null) => void;
}

/** Actions that run a job are disabled while recording: its progress would block the transport. */
export function EditorMenus({ song, sheet, onChangeSheet }: EditorMenusProps): ReactElement {
  const dispatch = useAppDispatch();
  const availability = useAppSelector(selectClipActionAvailability);
  const isRecording = useAppSelector(selectIsRecording);
  const onClose = (): void => onChangeSheet(null);

  const createMixdownItem = (mixdownSheet: EditorSheet): ActionMenuItem => ({
    label: 'Mix down & share',
    icon: 'share',
    disabled: isRecording || song.clips.length === 0,
    onPress: () => onChangeSheet(mixdownSheet),
  });

  const songItems: ActionMenuItem[] = [
    createMixdownItem('songMixdown'),
    {
      label: 'Select All',
      icon: 'selectAll',
      disabled: !availability.canSelectAll,
      onPress: () => dispatch(selectAllClips()),
    },
    { label: 'Rename', icon: 'rename', onPress: () => onChangeSheet('renameSong') },
    {
      label: 'Export Backup',
      icon: 'backup',
      disabled: isRecording,
      onPress: () => void dispatch(exportBackup(song.id)),
    },
    { label: 'Settings', icon: 'settings', onPress: () => router.push('/settings') },
  ];

  const importItems: ActionMenuItem[] = [
    { label: 'Choose a file', icon: 'file', onPress: () => void dispatch(importAudioFromPicker()) },
    {
      label: 'Paste from other app',
      icon: 'paste',
      onPress: () => void dispatch(pasteFromOtherApp()),
    },
  ];

  const clipItems: ActionMenuItem[] = [
    {
      label: 'Paste',
      icon: 'paste',
      disabled: !availability.canPaste,
      onPress: () => dispatch(pasteClips()),
    },
    { label: 'Trim', icon: 'trim', onPress: () => onChangeSheet('trim') },
    {
      label: 'Split at Playhead',
      icon: 'split',
      disabled: !availability.canSplit,
      onPress: () => dispatch(splitSelection()),
    },
    { label: 'Clip Gain', icon: 'gain', onPress: () => onChangeSheet('gain') },
    { label: 'Loop Selection', icon: 'loop', onPress: () => dispatch(loopSelection()) },
    {
      label: 'Bounce',
      icon: 'bounce',
      disabled: isRecording || !availability.canBounce,
      onPress: () => void dispatch(bounceSelection()),
    },
    {
      label: 'Merge Tracks',
      icon: 'merge',
      disabled: isRecording || !availability.canMerge,
      onPress: () => onChangeSheet('merge'),
    },
    {
      label: 'Copy to song…',
      icon: 'copyToSong',
      disabled: isRecording,
      onPress: () => onChangeSheet('copyToSong'),
    },
    createMixdownItem('selectionMixdown'),
    { label: 'Deselect', icon: 'close', onPress: () => dispatch(clearSelection()) },
  ];

  return (
    <>
      <ActionMenu
        isOpen={sheet === 'songOptions'}
        title="Song options"
        items={songItems}
        onClose={onClose}
      />
      <ActionMenu
        isOpen={sheet === 'import'}
        title="Import at the playhead"
        items={importItems}
        footnote={`WAV, M4A, MP3, FLAC and more, up to ${MAX_IMPORT_DURATION_SEC / 60} minutes.`}
        onClose={onClose}
      />
      <ActionMenu
        isOpen={sheet === 'clipActions'}
        title="More Clip Actions"
        items={clipItems}
        onClose={onClose}
      />
    </>
  );
}
