import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ActionMenu';
import { Dialog } from '@/components/Dialog';
import { NameDialog } from '@/components/NameDialog';
import { exportBackup } from '@/store/exchange/backupThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSongById } from '@/store/library/librarySelectors';
import { deleteSong, duplicateSong, renameSong } from '@/store/library/songThunks';
import { showNotice } from '@/store/notices/noticeSlice';

export interface SongAction {
  songId: string;
  step: 'menu' | 'rename' | 'delete';
}

interface SongActionsProps {
  action: SongAction | null;
  onChange: (action: SongAction | null) => void;
}

/** The menu of a row and the dialogs that it leads to. */
export function SongActions({ action, onChange }: SongActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const songId = action?.songId ?? '';
  const name = useAppSelector((state) => selectSongById(state, songId)?.name ?? '');
  const isSongOpen = useAppSelector((state) => state.editor.songId === songId);
  const close = (): void => onChange(null);

  const handleDuplicate = (): void => {
    dispatch(duplicateSong(songId));
    dispatch(showNotice({ message: 'Song duplicated', tone: 'success' }));
  };

  const handleDelete = (): void => {
    close();
    if (isSongOpen) router.dismissTo('/');
    dispatch(deleteSong(songId));
  };

  return (
    <>
      <ActionMenu
        isOpen={action?.step === 'menu'}
        title={name}
        items={[
          { label: 'Rename', icon: 'rename', onPress: () => onChange({ songId, step: 'rename' }) },
          { label: 'Duplicate', icon: 'duplicate', onPress: handleDuplicate },
          {
            label: 'Export Backup',
            icon: 'backup',
            onPress: () => void dispatch(exportBackup(songId)),
          },
          {
            label: 'Delete',
            icon: 'delete',
            isDestructive: true,
            onPress: () => onChange({ songId, step: 'delete' }),
          },
        ]}
        onClose={close}
      />
      <NameDialog
        isOpen={action?.step === 'rename'}
        title="Rename Song"
        initialName={name}
        onSubmit={(newName) => dispatch(renameSong(songId, newName))}
        onClose={close}
      />
      <Dialog
        isOpen={action?.step === 'delete'}
        title={`Delete “${name}”?`}
        message="The song and its recordings will be removed from this device. This cannot be undone."
        actions={[
          { label: 'Cancel', onPress: close },
          { label: 'Delete', variant: 'destructive', onPress: handleDelete },
        ]}
        onClose={close}
      />
    </>
  );
}
