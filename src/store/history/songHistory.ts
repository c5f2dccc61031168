import type { SongChange } from '@/song/songChange';

const MAX_ENTRY_COUNT = 100;

export type HistoryKind =
  | 'record'
  | 'import'
  | 'cut'
  | 'paste'
  | 'delete'
  | 'trim'
  | 'move'
  | 'split'
  | 'reverse'
  | 'gain'
  | 'duplicate'
  | 'bounce'
  | 'merge'
  | 'trackMix';

export interface HistoryEntry extends SongChange {
  kind: HistoryKind;
}

export interface SongHistory {
  /** Oldest first. */
  entries: HistoryEntry[];
  /** The number of entries that are applied. Those from this index on can be redone. */
  cursor: number;
  /** True while the last entry belongs to a drag that has not ended. */
  isGestureOpen: boolean;
}

export const EMPTY_HISTORY: SongHistory = { entries: [], cursor: 0, isGestureOpen: false };

/** Drops the redo entries and, past the limit, the oldest entry. */
export function pushEntry(history: SongHistory, entry: HistoryEntry): SongHistory {
  const entries = [...history.entries.slice(0, history.cursor), entry].slice(-MAX_ENTRY_COUNT);
  return { entries, cursor: entries.length, isGestureOpen: false };
}

export function dropLastEntry(history: SongHistory): SongHistory {
  const entries = history.entries.slice(0, -1);
  return { entries, cursor: entries.length, isGestureOpen: false };
}

export function moveCursor(history: SongHistory, step: 1 | -1): SongHistory {
  return { entries: history.entries, cursor: history.cursor + step, isGestureOpen: false };
}
