import { memo, type ReactElement, type ReactNode } from 'react';

import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Song } from '@/song/model';
import { formatClipCount } from '@/store/editor/addClipThunks';
import { selectCanRedo, selectCanUndo } from '@/store/history/historySelectors';
import { redoEdit } from '@/store/history/historyThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings/settingsSlice';
import { requestUndo } from '@/store/transport/recordingThunks';

import { RECORD_MODE_LABELS } from './labels';
import type { EditorSheet } from './sheets/editorSheet';

interface EditorHeaderProps extends Pick<Song, 'name' | 'timeSignature'> {
  onOpenSheet: (sheet: EditorSheet) => void;
  /** Shown between the title and the buttons. */
  children?: ReactNode;
}

export const EditorHeader = memo(function EditorHeader({
  name,
  timeSignature,
  onOpenSheet,
  children,
}: EditorHeaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const { recordMode, snapEnabled } = useAppSelector(selectSettings);
  const selectedClipCount = useAppSelector((state) => state.editor.selectedClipIds.length);
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);

  const subtitle =
    selectedClipCount > 0
      ? `${formatClipCount(selectedClipCount)} selected`
      : `${timeSignature} · ${RECORD_MODE_LABELS[recordMode]} · Snap ${snapEnabled ? 'on' : 'off'}`;

  return (
    <ScreenHeader title={name} subtitle={subtitle}>
      {children}
      <HeaderButton
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={() => dispatch(requestUndo())}
      />
      <HeaderButton
        icon="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={() => dispatch(redoEdit())}
      />
      <HeaderButton icon="more" label="Song options" onPress={() => onOpenSheet('songOptions')} />
    </ScreenHeader>
  );
});
