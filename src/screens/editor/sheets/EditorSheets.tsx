import type { ReactElement } from 'react';

import { NameDialog } from '@/components/NameDialog';
import { Sheet } from '@/components/Sheet';
import type { Song } from '@/song/model';
import { selectSelectedClips } from '@/store/editor/editorSelectors';
import { renameTrack } from '@/store/editor/trackThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectJob } from '@/store/jobs/jobSlice';
import { renameSong } from '@/store/library/songThunks';

import { ClipGainForm } from './ClipGainForm';
import { CopyToSongForm } from './CopyToSongForm';
import { DuplicateForm } from './DuplicateForm';
import { EditorMenus } from './EditorMenus';
import { type EditorSheet, getRenamedTrackId } from './editorSheet';
import { MergeForm } from './MergeForm';
import { MixdownForm } from './MixdownForm';
import { RecordingPrompts } from './RecordingPrompts';
import { RecordSetupForm } from './RecordSetupForm';
import { TrimForm } from './TrimForm';

interface EditorSheetsProps {
  song: Song;
  sheet: EditorSheet | null;
  onChangeSheet: (sheet: EditorSheet | null) => void;
}

export function EditorSheets({ song, sheet, onChangeSheet }: EditorSheetsProps): ReactElement {
  const dispatch = useAppDispatch();
  const clips = useAppSelector(selectSelectedClips);
  const isMixingDown = useAppSelector((state) => selectJob(state)?.kind === 'mixdown');
  const renamedTrack = song.tracks.find((track) => track.id === getRenamedTrackId(sheet));
  const onClose = (): void => onChangeSheet(null);

  return (
    <>
      <EditorMenus song={song} sheet={sheet} onChangeSheet={onChangeSheet} />
      <RecordingPrompts song={song} onMerge={() => onChangeSheet('merge')} />
      <Sheet isOpen={sheet === 'recordSetup'} title="Record Setup" onClose={onClose}>
        <RecordSetupForm song={song} />
      </Sheet>
      <Sheet isOpen={sheet === 'duplicate'} title="Duplicate" onClose={onClose}>
        <DuplicateForm song={song} clips={clips} onDone={onClose} />
      </Sheet>
      <Sheet isOpen={sheet === 'trim'} title="Trim" onClose={onClose}>
        <TrimForm song={song} clips={clips} />
      </Sheet>
      <Sheet isOpen={sheet === 'gain'} title="Clip Gain" onClose={onClose}>
        <ClipGainForm clips={clips} />
      </Sheet>
      <Sheet isOpen={sheet === 'merge'} title="Merge Tracks" onClose={onClose}>
        <MergeForm song={song} selectedClips={clips} onDone={onClose} />
      </Sheet>
      <Sheet isOpen={sheet === 'copyToSong'} title="Copy to song" onClose={onClose}>
        <CopyToSongForm song={song} clipCount={clips.length} onDone={onClose} />
      </Sheet>
      <Sheet
        isOpen={sheet === 'songMixdown' || sheet === 'selectionMixdown'}
        title="Mix down & share"
        isDismissible={!isMixingDown}
        onClose={onClose}
      >
        <MixdownForm
          song={song}
          selectedClips={clips}
          initialKind={sheet === 'selectionMixdown' ? 'selection' : 'song'}
          onDone={onClose}
        />
      </Sheet>
      <NameDialog
        isOpen={sheet === 'renameSong'}
        title="Rename Song"
        initialName={song.name}
        onSubmit={(name) => dispatch(renameSong(song.id, name))}
        onClose={onClose}
      />
      <NameDialog
        isOpen={renamedTrack !== undefined}
        title="Rename Track"
        initialName={renamedTrack?.name ?? ''}
        onSubmit={(name) => renamedTrack && dispatch(renameTrack(renamedTrack.id, name))}
        onClose={onClose}
      />
    </>
  );
}
