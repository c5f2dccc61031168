import { useWindowDimensions } from 'react-native';

import { SIDEBAR_WIDTH, useIsSplitLayout } from '../layout/useIsSplitLayout';

/** The transport is two rows or one row under the timeline, or a column beside it. */
export type EditorLayout = 'stacked' | 'row' | 'column';

const MAX_COLUMN_LAYOUT_HEIGHT = 520;
const MIN_ROW_LAYOUT_WIDTH = 680;

export function useEditorLayout(): EditorLayout {
  const { width, height } = useWindowDimensions();
  const editorWidth = useIsSplitLayout() ? width - SIDEBAR_WIDTH : width;
  if (width > height && height < MAX_COLUMN_LAYOUT_HEIGHT) return 'column';
  return editorWidth >= MIN_ROW_LAYOUT_WIDTH ? 'row' : 'stacked';
}
