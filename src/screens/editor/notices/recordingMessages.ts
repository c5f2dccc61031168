import type { EngineStatus } from '@/audio/engineStatus';
import type { Song } from '@/song/model';
import type { Settings } from '@/song/settings';
import { getTrack } from '@/song/tracks';

import { formatBarCount } from '../labels';

interface RecordingHint {
  message: string;
  /** The step of the first loop, 1 to 3; absent for any other hint. */
  stepNumber?: number;
}

function getFirstLoopHint(
  song: Song,
  { mode, recordings }: EngineStatus,
  { recordMode, fixedLengthBarCount }: Settings,
): RecordingHint | null {
  const recording = recordings.at(-1);
  if (recording?.kind === 'firstLoop') {
    const message =
      fixedLengthBarCount === null
        ? 'Tap again to loop it'
        : `It loops after ${formatBarCount(fixedLengthBarCount)}`;
    return { message, stepNumber: 2 };
  }
  if (recording) return null;
  if (recordMode === 'linear')
    return song.clips.length === 0 ? { message: 'Tap Record to start' } : null;
  if (song.clips.length === 0) return { message: 'Tap Record to start a loop', stepNumber: 1 };
  const isFirstLoopPlaying = song.clips.length === 1 && song.loopEnabled && mode === 'playing';
  return isFirstLoopPlaying ? { message: 'Tap Record to add a layer', stepNumber: 3 } : null;
}

/** What the recording waits for, or else the next step of the first loop. */
export function getRecordingHint(
  song: Song,
  status: EngineStatus,
  settings: Settings,
): RecordingHint | null {
  if (status.mode === 'countIn') return null;
  if (status.mode === 'awaitingSound') return { message: 'Waiting for your first note' };
  if (status.mode === 'awaitingBoundary') return { message: 'Waiting for the new section' };
  const recording = status.recordings.at(-1);
  if (recording?.isClosing && recording.kind !== 'linear' && settings.snapEnabled) {
    return { message: 'Keep playing to the beat' };
  }
  return getFirstLoopHint(song, status, settings);
}

/** The recording state for a screen reader; null while nothing is recorded or about to be. */
export function describeRecordingState(song: Song, status: EngineStatus): string | null {
  if (status.mode === 'countIn') return 'Counting in';
  if (status.mode === 'awaitingSound') return 'Waiting for your first note';
  if (status.mode === 'awaitingBoundary') return 'Waiting for the section to start';
  const recording = status.recordings.at(-1);
  return recording ? `Recording on ${getTrack(song, recording.trackId).name}` : null;
}
