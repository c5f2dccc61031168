import { createAction } from '@reduxjs/toolkit';

import type { Song } from '@/song/model';

import type { SongHistory } from './songHistory';

/** Changes a song, its history and the selection in one step. Only history thunks dispatch it. */
export const replaceSong = createAction<{ song: Song; history?: SongHistory }>(
  'history/replaceSong',
);
