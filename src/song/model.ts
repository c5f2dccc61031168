export const TRACK_COUNT = 8;
export const MIN_TEMPO_BPM = 40;
export const MAX_TEMPO_BPM = 240;
export const DEFAULT_TEMPO_BPM = 120;
export const MAX_TRACK_VOLUME = 1.5;
export const MAX_NAME_LENGTH = 60;
export const TIME_SIGNATURES = ['4/4', '3/4', '6/8'] as const;

export type TimeSignature = (typeof TIME_SIGNATURES)[number];

export interface Track {
  id: string;
  /** Position in `Song.tracks`, 0 to 7. */
  index: number;
  name: string;
  volume: number;
  muted: boolean;
  soloed: boolean;
  armed: boolean;
}

/** Seconds are measured at the natural rate, that is at `Song.baseTempoBpm`. */
export interface Clip {
  id: string;
  trackId: string;
  audioFileId: string;
  startBeat: number;
  /** Start of the used span in the file, in forward direction also when `reversed` is set. */
  offsetSec: number;
  /** Not rounded to frames, so that a clip of whole beats ends exactly on a beat. */
  durationSec: number;
  reversed: boolean;
  gain: number;
}

/** A 32-bit float WAV file that never changes once a clip refers to it. */
export interface AudioFile {
  id: string;
  /** Relative to the document directory. */
  path: string;
  sampleRate: number;
  channels: 1 | 2;
  /** A whole number of frames. Bytes in the file beyond this length are ignored. */
  lengthSec: number;
  /** True when the first frame continues the last one, as in a recorded loop. */
  cyclic: boolean;
}

export interface LoopRegion {
  loopStartBeat: number;
  loopEndBeat: number;
  loopEnabled: boolean;
}

export interface Song extends LoopRegion {
  id: string;
  name: string;
  tempoBpm: number;
  baseTempoBpm: number;
  timeSignature: TimeSignature;
  createdAt: string;
  updatedAt: string;
  tracks: Track[];
  /** In stacking order: a later clip is drawn over an earlier one. */
  clips: Clip[];
  /** Exactly the files that `clips` refer to, by id. Several songs can share a file. */
  audioFiles: Record<string, AudioFile>;
}
