import { memo, type ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import {
  copySelection,
  cutSelection,
  deleteSelection,
  reverseSelection,
} from '@/store/editor/clipThunks';
import { useAppDispatch } from '@/store/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { DURATION_MS, SPACING } from '@/theme/tokens';

import type { EditorSheet } from '../sheets/editorSheet';
import { TOOL_BAR_HEIGHT, ToolButton } from './ToolButton';

const VERTICAL_MARGIN = 2;

interface ClipActionsBarProps {
  onOpenSheet: (sheet: EditorSheet) => void;
}

/** Replaces the tool strip while clips are selected, at the same height. */
export const ClipActionsBar = memo(function ClipActionsBar({
  onOpenSheet,
}: ClipActionsBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const styles = useStyles();

  return (
    <Animated.View
      role="toolbar"
      aria-label="Clip Actions"
      entering={FadeIn.duration(DURATION_MS.fast)}
      style={styles.bar}
    >
      <ToolButton icon="cut" label="Cut" onPress={() => dispatch(cutSelection())} />
      <ToolButton icon="copy" label="Copy" onPress={() => dispatch(copySelection())} />
      <ToolButton icon="delete" label="Delete" onPress={() => dispatch(deleteSelection())} />
      <ToolButton icon="reverse" label="Reverse" onPress={() => dispatch(reverseSelection())} />
      <ToolButton
        icon="duplicate"
        label="Duplicate"
        isWide
        onPress={() => onOpenSheet('duplicate')}
      />
      <ToolButton icon="more" label="More" onPress={() => onOpenSheet('clipActions')} />
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: {
    height: TOOL_BAR_HEIGHT - 2 * VERTICAL_MARGIN,
    marginVertical: VERTICAL_MARGIN,
    marginHorizontal: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 16,
    backgroundColor: colors.raised,
    boxShadow: colors.shadow,
  },
}));
