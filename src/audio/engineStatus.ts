import type { BeatRange } from '@/song/timing';

import type { FinishedRecording } from './capture/finishRecording';
import type { AudioRoute, InterAppStatus } from './device/AudioDevice';

export type TransportMode =
  | 'idle'
  | 'countIn'
  /** Start on sound: the first note starts the recording. */
  | 'awaitingSound'
  /** The recording starts when a pending section move takes effect. */
  | 'awaitingBoundary'
  | 'playing'
  | 'recordingLoop'
  | 'recordingLinear';

export type RecordingKind = 'firstLoop' | 'overdub' | 'linear';

export interface RecordingStatus {
  trackId: string;
  kind: RecordingKind;
  /** True from the closing tap until the input up to the closing beat has been written. */
  isClosing: boolean;
}

export type DeviceState = 'closed' | 'opening' | 'ready' | 'unavailable';

/** Changes at events, never per frame. */
export interface EngineStatus {
  mode: TransportMode;
  /** Oldest first. Only the last one can be open; earlier ones are closing. */
  recordings: RecordingStatus[];
  /** The region that still sounds while a moved one waits for its boundary; otherwise null. */
  outgoingLoop: BeatRange | null;
  /** Where the playhead rests while the mode is `idle`, and where Stop returns it. */
  restingBeat: number;
  deviceState: DeviceState;
  isInputOpen: boolean;
  inputSourceId: string;
  route: AudioRoute;
  interAppStatus: InterAppStatus;
}

/** What is heard now. Read once per display frame. */
export interface PlaybackPosition {
  beat: number;
  /** The count-in beat that is sounding, from 1; 0 outside a count-in. */
  countInBeat: number;
  /** Progress through the sounding loop or a fixed-length recording, 0 to 1; null without one. */
  loopProgress: number | null;
}

export interface InputLevel {
  /** Peak magnitude of the latest input, with decay. */
  peak: number;
  /** Stays true for a moment after the input reached full scale. */
  isClipping: boolean;
}

/** A clip that is still being recorded. */
export interface RecordingPreview extends BeatRange {
  id: string;
  trackId: string;
  /** Waveform peaks, of which index 0 is at `peaksStartBeat`. The array is updated in place. */
  peaks: Uint8Array;
  peaksStartBeat: number;
  /** The cycle that is being recorded, from 1. */
  layerCount: number;
}

export type RecordingStopReason =
  'interruption' | 'outputLost' | 'routeChange' | 'lowStorage' | 'writeError';

export type EngineEvent =
  | { type: 'status'; status: EngineStatus }
  /** The listener must add the clips to the song before it returns, or playback has a gap. */
  | { type: 'recordingFinished'; recording: FinishedRecording }
  /** The audio and its descriptor are on disk, but could not be turned into clips. */
  | { type: 'recordingUnfinished'; recordingId: string }
  /** Follows the `recordingFinished` of a recording that the user did not end. */
  | { type: 'recordingStopped'; reason: RecordingStopReason };
