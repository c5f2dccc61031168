import type { OnsetDetector } from '../capture/OnsetDetector';
import type { Recorder } from '../capture/Recorder';
import type { RecordingKind, TransportMode } from '../engineStatus';

export interface CaptureRequest {
  trackId: string;
  kind: RecordingKind;
  /** Touch-down, on the device's clock. */
  tapTimeMs: number;
}

export type TransportState =
  | { mode: 'idle' | 'playing' }
  | { mode: 'awaitingSound'; request: CaptureRequest; detector: OnsetDetector }
  /** The recorder has not started; a tap discards it. */
  | { mode: 'countIn' | 'awaitingBoundary'; pendingRecorder: Recorder }
  | { mode: 'recordingLoop' | 'recordingLinear'; recorder: Recorder };

const TRANSITIONS: Record<TransportMode, readonly TransportMode[]> = {
  idle: ['playing', 'countIn', 'awaitingSound', 'recordingLoop', 'recordingLinear'],
  countIn: ['idle', 'recordingLoop', 'recordingLinear'],
  awaitingSound: ['idle', 'recordingLoop', 'recordingLinear'],
  playing: ['idle', 'awaitingBoundary', 'recordingLoop', 'recordingLinear'],
  awaitingBoundary: ['playing', 'recordingLoop'],
  recordingLoop: ['playing'],
  recordingLinear: ['playing'],
};

export function assertTransition(fromMode: TransportMode, toMode: TransportMode): void {
  if (!TRANSITIONS[fromMode].includes(toMode)) {
    throw new Error(`The transport has no transition from "${fromMode}" to "${toMode}"`);
  }
}

/** True in the modes in which the Record button ends or cancels a recording. */
export function isCaptureMode(mode: TransportMode): boolean {
  return mode !== 'idle' && mode !== 'playing';
}

export function createRecordingState(recorder: Recorder): TransportState {
  const mode = recorder.options.kind === 'linear' ? 'recordingLinear' : 'recordingLoop';
  return { mode, recorder };
}

export function getOpenRecorder(state: TransportState): Recorder | null {
  if ('recorder' in state) return state.recorder;
  return 'pendingRecorder' in state ? state.pendingRecorder : null;
}
