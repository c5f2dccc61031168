import { clamp } from '@/song/clamp';
import { MAX_TRACK_VOLUME, type Song } from '@/song/model';
import { getTrack, toggleTrackArmed, updateTrack } from '@/song/tracks';
import { nameSchema } from '@/song/validation';

import { commitGestureStep } from '../history/historyThunks';
import type { AppThunk } from '../types';
import { commitOpenSongEdit, runOnOpenSong, updateOpenSong } from './thunkBuilders';

function changeTrackVolume(
  trackId: string,
  volume: number,
  step: { isLastStep: boolean },
): AppThunk {
  const edit = (song: Song): Song =>
    updateTrack(song, trackId, { volume: clamp(volume, 0, MAX_TRACK_VOLUME) });
  return runOnOpenSong((song) => commitGestureStep(song.id, 'trackMix', edit, step));
}

/** For each step of a drag, which `commitTrackVolume` ends. */
export function previewTrackVolume(trackId: string, volume: number): AppThunk {
  return changeTrackVolume(trackId, volume, { isLastStep: false });
}

export function commitTrackVolume(trackId: string, volume: number): AppThunk {
  return changeTrackVolume(trackId, volume, { isLastStep: true });
}

export function toggleMute(trackId: string): AppThunk {
  return commitOpenSongEdit('trackMix', (song) =>
    updateTrack(song, trackId, { muted: !getTrack(song, trackId).muted }),
  );
}

export function toggleSolo(trackId: string): AppThunk {
  return commitOpenSongEdit('trackMix', (song) =>
    updateTrack(song, trackId, { soloed: !getTrack(song, trackId).soloed }),
  );
}

export function toggleArm(trackId: string): AppThunk {
  return updateOpenSong((song) => toggleTrackArmed(song, trackId));
}

/** Throws if `name` does not satisfy `nameSchema`. */
export function renameTrack(trackId: string, name: string): AppThunk {
  return updateOpenSong((song) => updateTrack(song, trackId, { name: nameSchema.parse(name) }));
}
