import type { UnknownAction } from '@reduxjs/toolkit';

import { removeSong } from '../library/librarySlice';
import { replaceSong } from './replaceSong';
import type { SongHistory } from './songHistory';

/** By song id. A song that has not been edited since launch has no key. */
type HistoryState = Record<string, SongHistory>;

export function historyReducer(state: HistoryState = {}, action: UnknownAction): HistoryState {
  if (replaceSong.match(action) && action.payload.history) {
    return { ...state, [action.payload.song.id]: action.payload.history };
  }
  if (removeSong.match(action)) {
    const histories = { ...state };
    delete histories[action.payload];
    return histories;
  }
  return state;
}
