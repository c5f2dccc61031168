import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalibrationResult } from '@/audio/capture/LatencyCalibration';
import { type InputSource, MICROPHONE_SOURCE_ID } from '@/audio/device/AudioDevice';
import type { EngineStatus } from '@/audio/engineStatus';
import type { PedalKey, PermissionStatus } from '@/services/Services';

/** Why the Record button did not record. */
type RecordPrompt = 'microphoneDenied' | 'lowStorage' | 'tracksFull';

type CalibrationState =
  | { state: 'ready' }
  | { state: 'measuring' }
  | { state: 'failed'; reason: 'microphoneDenied' }
  | CalibrationResult;

interface PedalPress {
  key: PedalKey;
  timeMs: number;
}

interface TransportSliceState {
  status: EngineStatus;
  permission: PermissionStatus;
  prompt: RecordPrompt | null;
  inputSources: InputSource[];
  /** The song that plays inline in the Song List. */
  previewSongId: string | null;
  calibration: CalibrationState;
  isForeground: boolean;
  lastPedalPress: PedalPress | null;
}

const initialState: TransportSliceState = {
  // Replaced by the engine's status when the store is created.
  status: {
    mode: 'idle',
    recordings: [],
    outgoingLoop: null,
    restingBeat: 0,
    deviceState: 'closed',
    isInputOpen: false,
    inputSourceId: MICROPHONE_SOURCE_ID,
    route: {
      id: '',
      name: '',
      outputKind: 'other',
      inputId: '',
      outputLatencyMs: 0,
      inputLatencyMs: 0,
    },
    interAppStatus: { state: 'unavailable' },
  },
  permission: 'undetermined',
  prompt: null,
  inputSources: [],
  previewSongId: null,
  calibration: { state: 'ready' },
  isForeground: true,
  lastPedalPress: null,
};

const transportSlice = createSlice({
  name: 'transport',
  initialState,
  reducers: {
    setEngineStatus(state, { payload: status }: PayloadAction<EngineStatus>) {
      if (state.status.mode !== 'idle' && status.mode === 'idle') state.previewSongId = null;
      state.status = status;
    },
    setPermission(state, { payload: permission }: PayloadAction<PermissionStatus>) {
      state.permission = permission;
      if (permission === 'granted' && state.prompt === 'microphoneDenied') state.prompt = null;
    },
    showPrompt(state, action: PayloadAction<RecordPrompt>) {
      state.prompt = action.payload;
    },
    dismissPrompt(state) {
      state.prompt = null;
    },
    setInputSources(state, action: PayloadAction<InputSource[]>) {
      state.inputSources = action.payload;
    },
    setPreviewSongId(state, action: PayloadAction<string | null>) {
      state.previewSongId = action.payload;
    },
    setCalibration(state, action: PayloadAction<CalibrationState>) {
      state.calibration = action.payload;
    },
    /** Also cancels a running measurement. */
    resetCalibration(state) {
      state.calibration = { state: 'ready' };
    },
    setForeground(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    setLastPedalPress(state, action: PayloadAction<PedalPress>) {
      state.lastPedalPress = action.payload;
    },
  },
});

export const {
  setEngineStatus,
  setPermission,
  showPrompt,
  dismissPrompt,
  setInputSources,
  setPreviewSongId,
  setCalibration,
  resetCalibration,
  setForeground,
  setLastPedalPress,
} = transportSlice.actions;
export const transportReducer = transportSlice.reducer;
