import { combineReducers } from '@reduxjs/toolkit';

import { clipboardReducer } from './clipboard/clipboardSlice';
import { editorReducer } from './editor/editorSlice';
import { historyReducer } from './history/historySlice';
import { jobReducer } from './jobs/jobSlice';
import { libraryReducer } from './library/librarySlice';
import { noticeReducer } from './notices/noticeSlice';
import { settingsReducer } from './settings/settingsSlice';
import { transportReducer } from './transport/transportSlice';

// The reducers that hold clips (library, history, clipboard) do not use `createSlice`: Immer would
// traverse and freeze every clip, which takes longer than a display frame in a large song.
export const rootReducer = combineReducers({
  library: libraryReducer,
  history: historyReducer,
  clipboard: clipboardReducer,
  editor: editorReducer,
  transport: transportReducer,
  settings: settingsReducer,
  notices: noticeReducer,
  job: jobReducer,
});
