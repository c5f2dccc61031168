import type { HistoryEntry, HistoryKind } from './songHistory';

const LABELS: Record<Exclude<HistoryKind, 'trackMix'>, string> = {
  record: 'recording',
  import: 'import',
  cut: 'cut',
  paste: 'paste',
  delete: 'delete',
  trim: 'trim',
  move: 'move',
  split: 'split',
  reverse: 'reverse',
  gain: 'gain change',
  duplicate: 'duplicate',
  bounce: 'bounce',
  merge: 'merge',
};

/** The user's word for the edit, to follow "Undid" or "Redid". */
export function describeEntry({ kind, afterSnapshot }: HistoryEntry): string {
  if (kind !== 'trackMix') return LABELS[kind];
  const { muted, soloed } = afterSnapshot.trackFields[0].fields;
  if (muted !== undefined) return muted ? 'mute' : 'unmute';
  if (soloed !== undefined) return soloed ? 'solo' : 'solo off';
  return 'volume change';
}
