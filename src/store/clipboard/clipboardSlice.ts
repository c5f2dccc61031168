import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { CopiedClips } from '@/song/copiedClips';

type ClipboardState = CopiedClips | null;

export const setClipboard = createAction<CopiedClips>('clipboard/setClipboard');

export function clipboardReducer(
  state: ClipboardState = null,
  action: UnknownAction,
): ClipboardState {
  return setClipboard.match(action) ? action.payload : state;
}
