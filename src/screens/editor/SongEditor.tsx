import { useIsFocused } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '@/components/useBackButton';
import type { Song } from '@/song/model';
import { selectClipActionAvailability } from '@/store/editor/editorSelectors';
import { clearSelection } from '@/store/editor/editorSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { EditorHeader } from './EditorHeader';
import { CountInOverlay } from './notices/CountInOverlay';
import { LaneNotices } from './notices/LaneNotices';
import { usePlayhead } from './playhead/usePlayhead';
import { type EditorSheet, hasTextField, needsSelection } from './sheets/editorSheet';
import { EditorSheets } from './sheets/EditorSheets';
import { Timeline } from './timeline/Timeline';
import { ClipActionsBar } from './tools/ClipActionsBar';
import { ToolStrip } from './tools/ToolStrip';
import { InputMeter } from './transport/InputMeter';
import { Transport } from './transport/Transport';
import { useEditorLayout } from './useEditorLayout';
import { usePedalKeys } from './usePedalKeys';

/** The editor of the open song. */
export function SongEditor({ song }: { song: Song }): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const layout = useEditorLayout();
  const playhead = usePlayhead();
  const { hasSelection } = useAppSelector(selectClipActionAvailability);
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  // A pedal's Undo can remove the selected clips while their sheet is open.
  if (!hasSelection && needsSelection(sheet)) setSheet(null);

  usePedalKeys(isFocused && !hasTextField(sheet));
  useBackButton(isFocused && hasSelection && sheet === null, () => dispatch(clearSelection()));

  const openTrackRename = useCallback((trackId: string) => setSheet({ trackId }), []);

  const isColumnLayout = layout === 'column';
  const tools = hasSelection ? (
    <ClipActionsBar onOpenSheet={setSheet} />
  ) : (
    <ToolStrip hasBorders={!isColumnLayout} onOpenSheet={setSheet} />
  );

  return (
    <>
      <EditorHeader name={song.name} timeSignature={song.timeSignature} onOpenSheet={setSheet}>
        {isColumnLayout && <View style={styles.headerTools}>{tools}</View>}
      </EditorHeader>
      <View style={[styles.fill, isColumnLayout && styles.row]}>
        <View style={styles.fill}>
          <Timeline
            playhead={playhead}
            onRenameTrack={openTrackRename}
            rulerAccessory={<InputMeter playhead={playhead} />}
            laneOverlay={<LaneNotices song={song} />}
          />
          <CountInOverlay song={song} playhead={playhead} />
        </View>
        {!isColumnLayout && tools}
        <Transport
          playhead={playhead}
          layout={layout}
          tempoBpm={song.tempoBpm}
          baseTempoBpm={song.baseTempoBpm}
          timeSignature={song.timeSignature}
          loopEnabled={song.loopEnabled}
          loopStartBeat={song.loopStartBeat}
        />
      </View>
      <EditorSheets song={song} sheet={sheet} onChangeSheet={setSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  headerTools: { width: '52%', maxWidth: 400 },
});
