// The screen-reader equivalents of the gestures on a clip.

import { moveSelection, trimSelection } from '@/store/editor/clipThunks';
import { clearSelection, setSelection, toggleClipSelection } from '@/store/editor/editorSlice';
import type { AppThunk } from '@/store/types';

const SELECTION_EDITS: Record<string, { label: string; createThunk: () => AppThunk }> = {
  moveEarlier: { label: 'Move one beat earlier', createThunk: () => moveSelection(-1, 0) },
  moveLater: { label: 'Move one beat later', createThunk: () => moveSelection(1, 0) },
  moveUp: { label: 'Move to the track above', createThunk: () => moveSelection(0, -1) },
  moveDown: { label: 'Move to the track below', createThunk: () => moveSelection(0, 1) },
  shortenStart: {
    label: 'Trim a beat off the start',
    createThunk: () => trimSelection('start', 1),
  },
  extendStart: {
    label: 'Extend the start by a beat',
    createThunk: () => trimSelection('start', -1),
  },
  shortenEnd: { label: 'Trim a beat off the end', createThunk: () => trimSelection('end', -1) },
  extendEnd: { label: 'Extend the end by a beat', createThunk: () => trimSelection('end', 1) },
};

export const CLIP_ACTIONS = [
  { name: 'activate', label: 'Select or deselect' },
  { name: 'selectOnly', label: 'Select only this clip' },
];

export const SELECTED_CLIP_ACTIONS = [
  ...CLIP_ACTIONS,
  ...Object.entries(SELECTION_EDITS).map(([name, { label }]) => ({ name, label })),
  { name: 'clearSelection', label: 'Clear the selection' },
];

export function runClipAction(clipId: string, actionName: string): AppThunk {
  return (dispatch) => {
    if (actionName === 'activate') dispatch(toggleClipSelection(clipId));
    else if (actionName === 'selectOnly') dispatch(setSelection([clipId]));
    else if (actionName === 'clearSelection') dispatch(clearSelection());
    else dispatch(SELECTION_EDITS[actionName].createThunk());
  };
}
