// Each function returns why its option has no effect now, or null while it applies.

import type { Song } from '@/song/model';
import type { Settings } from '@/song/settings';

export function getStartOnSoundNote(settings: Settings): string | null {
  return settings.countInEnabled ? 'Not used while the count-in is on' : null;
}

export function getTempoFromFirstLoopNote(song: Song, settings: Settings): string | null {
  if (song.clips.length > 0) return 'Not used: this song already has clips';
  if (settings.recordMode === 'linear') return 'Not used in Linear mode';
  if (settings.fixedLengthBarCount !== null) return 'Not used with a fixed length';
  if (settings.metronomeEnabled) return 'Not used while the metronome is on';
  return null;
}
