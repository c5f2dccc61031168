import type { EngineStatus } from '@/audio/engineStatus';

/** `waiting` is a recording that was requested and has not begun; a tap on Record cancels it. */
export type RecordingPhase = 'ready' | 'waiting' | 'recording' | 'closing';

export function getRecordingPhase({ mode, recordings }: EngineStatus): RecordingPhase {
  if (mode === 'countIn' || mode === 'awaitingSound' || mode === 'awaitingBoundary') {
    return 'waiting';
  }
  const lastRecording = recordings.at(-1);
  if (!lastRecording) return 'ready';
  return lastRecording.isClosing ? 'closing' : 'recording';
}
