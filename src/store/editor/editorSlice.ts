import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { getClipIds, getClipsByIds } from '@/song/clips';

import { replaceSong } from '../history/replaceSong';

interface EditorState {
  songId: string | null;
  selectedClipIds: string[];
}

const initialState: EditorState = { songId: null, selectedClipIds: [] };

const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    openSong: (_state, action: PayloadAction<string>) => ({
      songId: action.payload,
      selectedClipIds: [],
    }),
    closeSong: () => initialState,
    setSelection(state, action: PayloadAction<readonly string[]>) {
      state.selectedClipIds = [...action.payload];
    },
    toggleClipSelection(state, { payload: clipId }: PayloadAction<string>) {
      const index = state.selectedClipIds.indexOf(clipId);
      if (index === -1) state.selectedClipIds.push(clipId);
      else state.selectedClipIds.splice(index, 1);
    },
    clearSelection(state) {
      if (state.selectedClipIds.length > 0) state.selectedClipIds = [];
    },
  },
  extraReducers(builder) {
    builder.addCase(replaceSong, (state, { payload: { song } }) => {
      if (song.id !== state.songId || state.selectedClipIds.length === 0) return;
      // Reading the ids through the draft would cost one proxy call each.
      const selectedClipIds = original(state.selectedClipIds) ?? [];
      const remainingClips = getClipsByIds(song, selectedClipIds);
      if (remainingClips.length < selectedClipIds.length) {
        state.selectedClipIds = getClipIds(remainingClips);
      }
    });
  },
});

export const { openSong, closeSong, setSelection, toggleClipSelection, clearSelection } =
  editorSlice.actions;
export const editorReducer = editorSlice.reducer;
