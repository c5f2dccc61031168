import { MAX_LAST_CYCLE_SEC } from '@/audio/capture/AlignedInput';
import type { BackgroundActivity } from '@/audio/device/AudioDevice';
import type { DeviceDemand } from '@/audio/device/DeviceSession';
import type { EngineStatus, TransportMode } from '@/audio/engineStatus';
import { convertBeatsToSeconds } from '@/song/timing';

import { selectOpenSong } from '../editor/editorSelectors';
import type { RootState } from '../types';

export function selectEngineStatus(state: RootState): EngineStatus {
  return state.transport.status;
}

/** A render is a job beside the transport, so it shows only while the transport is idle. */
export function selectTransportState(state: RootState): TransportMode | 'rendering' {
  const { mode } = selectEngineStatus(state);
  return mode === 'idle' && state.job ? 'rendering' : mode;
}

/** True from the Record tap until the recording is a clip, including a count-in or a wait. */
export function selectIsRecording(state: RootState): boolean {
  return selectEngineStatus(state).recordings.length > 0;
}

export function selectCanCaptureLastCycle(state: RootState): boolean {
  const song = selectOpenSong(state);
  const { mode, isInputOpen, outgoingLoop } = selectEngineStatus(state);
  if (!song?.loopEnabled || mode !== 'playing' || !isInputOpen || selectIsRecording(state)) {
    return false;
  }
  const beatCount = outgoingLoop
    ? outgoingLoop.endBeat - outgoingLoop.startBeat
    : song.loopEndBeat - song.loopStartBeat;
  return convertBeatsToSeconds(beatCount, song.tempoBpm) <= MAX_LAST_CYCLE_SEC;
}

export function selectBackgroundActivity(state: RootState): BackgroundActivity {
  if (selectIsRecording(state)) return 'recording';
  return selectEngineStatus(state).mode === 'idle' ? 'none' : 'playback';
}

/** iOS suspends a job when the screen locks. */
export function selectShouldKeepAwake(state: RootState): boolean {
  return selectBackgroundActivity(state) !== 'none' || state.job !== null;
}

/**
 * The microphone is open only in the editor, during a calibration and until a recording is
 * complete. In the background it stays open while the transport runs, because closing it
 * interrupts playback on iOS, and while another app is connected.
 */
export function selectDeviceDemand(state: RootState): DeviceDemand {
  const { status, permission, previewSongId, calibration, isForeground } = state.transport;
  if (selectIsRecording(state)) return 'input';
  const { interAppStatus } = status;
  const peerKind = interAppStatus.state === 'connected' ? interAppStatus.peerKind : null;
  if (!isForeground && status.mode === 'idle' && peerKind === null) return 'none';
  if (state.editor.songId !== null || calibration.state === 'measuring') {
    return permission === 'granted' ? 'input' : 'output';
  }
  return previewSongId !== null || peerKind === 'host' ? 'output' : 'none';
}
