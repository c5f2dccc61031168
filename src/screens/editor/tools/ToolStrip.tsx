import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { pasteClips } from '@/store/editor/clipThunks';
import { selectClipActionAvailability } from '@/store/editor/editorSelectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { captureLastCycle } from '@/store/transport/recordingThunks';
import { selectCanCaptureLastCycle, selectIsRecording } from '@/store/transport/transportSelectors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';

import type { EditorSheet } from '../sheets/editorSheet';
import { useTouchDownPress } from '../useTouchDownPress';
import { TOOL_BAR_HEIGHT, ToolButton } from './ToolButton';

interface ToolStripProps {
  hasBorders: boolean;
  onOpenSheet: (sheet: EditorSheet) => void;
}

/** The tools that need no selection. */
export const ToolStrip = memo(function ToolStrip({
  hasBorders,
  onOpenSheet,
}: ToolStripProps): ReactElement {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { playHaptic } = useServices();
  const isRecording = useAppSelector(selectIsRecording);
  const canCaptureLastCycle = useAppSelector(selectCanCaptureLastCycle);
  const { canPaste, canMerge } = useAppSelector(selectClipActionAvailability);

  const captureLastCyclePress = useTouchDownPress((tapAgeMs) => {
    void dispatch(captureLastCycle(tapAgeMs));
    playHaptic('medium');
  });

  return (
    <View role="toolbar" aria-label="Tools" style={[styles.strip, hasBorders && styles.borders]}>
      <ToolButton
        icon="recordSetup"
        label="Record Setup"
        isWide
        disabled={isRecording}
        onPress={() => onOpenSheet('recordSetup')}
      />
      <ToolButton
        icon="keepLast"
        label="Keep Last"
        accessibilityHint="Turns what you played in the last time round the loop into a clip."
        disabled={!canCaptureLastCycle}
        {...captureLastCyclePress}
      />
      <ToolButton
        icon="paste"
        label="Paste"
        disabled={isRecording || !canPaste}
        onPress={() => dispatch(pasteClips())}
      />
      <ToolButton
        icon="import"
        label="Import"
        disabled={isRecording}
        onPress={() => onOpenSheet('import')}
      />
      <ToolButton
        icon="merge"
        label="Merge"
        disabled={isRecording || !canMerge}
        onPress={() => onOpenSheet('merge')}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  strip: {
    height: TOOL_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  borders: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
}));
