export const METRONOME_SOUNDS = ['click', 'woodblock'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const RECORD_MODES = ['loop', 'linear'] as const;
export const FIXED_LENGTH_BAR_COUNTS = [1, 2, 4, 8, 16] as const;
export const MAX_LATENCY_OFFSET_MS = 200;

export type MetronomeSound = (typeof METRONOME_SOUNDS)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type RecordMode = (typeof RECORD_MODES)[number];

export interface Settings {
  metronomeEnabled: boolean;
  metronomeVolume: number;
  metronomeSound: MetronomeSound;
  recordMode: RecordMode;
  countInEnabled: boolean;
  countInBarCount: 1 | 2;
  snapEnabled: boolean;
  /** Length of a loop recording; null lets the second tap close it. */
  fixedLengthBarCount: (typeof FIXED_LENGTH_BAR_COUNTS)[number] | null;
  /** Applies when the transport is stopped and the count-in is off. */
  startOnSound: boolean;
  /** Applies to a first loop of free length with the metronome off. */
  tempoFromFirstLoop: boolean;
  /** A positive value moves recordings earlier. */
  latencyOffsetMs: number;
  measuredRoundTripMsByRouteId: Record<string, number>;
  /** Bluetooth routes for which the editor has already offered calibration. */
  calibrationOfferedRouteIds: string[];
  headphoneReminder: boolean;
  appearance: Appearance;
}

export const DEFAULT_SETTINGS: Settings = {
  metronomeEnabled: true,
  metronomeVolume: 0.7,
  metronomeSound: 'click',
  recordMode: 'loop',
  countInEnabled: false,
  countInBarCount: 1,
  snapEnabled: true,
  fixedLengthBarCount: null,
  startOnSound: false,
  tempoFromFirstLoop: false,
  latencyOffsetMs: 0,
  measuredRoundTripMsByRouteId: {},
  calibrationOfferedRouteIds: [],
  headphoneReminder: true,
  appearance: 'system',
};
