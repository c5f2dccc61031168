import { getTrackGain } from '@/song/mixing';
import type { Clip } from '@/song/model';
import type { FileStore } from '@/storage/FileStore';

import type { InputUse } from '../capture/AlignedInput';
import { InputMeter } from '../capture/InputMeter';
import { getLatency } from '../capture/latency';
import { type CalibrationResult, LatencyCalibration } from '../capture/LatencyCalibration';
import {
  type AudioDevice,
  type AudioDeviceEvent,
  type AudioRoute,
  CUE_BUS_INDEX,
  MICROPHONE_SOURCE_ID,
} from '../device/AudioDevice';
import { DeviceSession } from '../device/DeviceSession';
import type { EngineEvent, EngineStatus, RecordingStopReason } from '../engineStatus';
import type { AudioFileReader } from '../wav/AudioFileReader';
import { PlaybackController } from './PlaybackController';
import { RecorderSet } from './RecorderSet';
import { Transport } from './Transport';
import { getHeardFrame, type TransportContext } from './transportContext';
import { getTransportStatus } from './transportViews';

interface TransportRunnerOptions {
  device: AudioDevice;
  files: FileStore;
  reader: AudioFileReader;
  createId(): string;
  emit(event: EngineEvent): void;
}

/** Runs the transport on a device: it executes commands, handles events and reports the status. */
export class TransportRunner {
  readonly session: DeviceSession;
  readonly transport: Transport;
  readonly inputMeter = new InputMeter();
  private calibration: LatencyCalibration | null = null;
  private route: AudioRoute;
  /** The song's clips at the last `applyGains`. */
  private gainClips: Clip[] | null = null;
  private reportedStatusJson = '';

  constructor(private readonly options: TransportRunnerOptions) {
    const { device, files, reader, emit } = options;
    const recorderSet = new RecorderSet(files, {
      onRecordingFinished: (recording) => emit({ type: 'recordingFinished', recording }),
      onRecordingUnfinished: (recordingId) => emit({ type: 'recordingUnfinished', recordingId }),
    });
    this.transport = new Transport(new PlaybackController(reader), recorderSet);
    this.route = device.getRoute();
    this.session = new DeviceSession(device, {
      onChange: () => {
        this.changeRoute(device.getRoute(), false);
        this.runCommand();
      },
      onClosing: () => this.interrupt('interruption', { isPlaybackStopped: true }),
    });
    device.subscribe((event) => this.handleDeviceEvent(event));
  }

  /** Runs `command` if a device is open and a song is set, then applies all changes. */
  runCommand(command?: (context: TransportContext) => void): void {
    const context = this.getContext();
    if (context) {
      this.applyGains(context);
      command?.(context);
      this.transport.synchronize(context.streams.output);
    }
    this.reportStatus();
  }

  startCalibration(onEnd: (result: CalibrationResult | null) => void): void {
    this.endCalibration(null);
    const { streams } = this.session;
    if (streams && this.session.isInputOpen()) {
      this.calibration = new LatencyCalibration(streams, onEnd);
    } else {
      onEnd({ state: 'failed', reason: 'audioUnavailable' });
    }
  }

  endCalibration(result: CalibrationResult | null): void {
    this.calibration?.end(result);
    this.calibration = null;
  }

  /** 0 unless the transport runs. */
  getHeardFrame(): number {
    const context = this.transport.playback.getTimeline() && this.getContext();
    return context ? getHeardFrame(context) : 0;
  }

  getStatus(): EngineStatus {
    const { session } = this;
    return {
      deviceState: session.state,
      isInputOpen: session.isInputOpen(),
      inputSourceId: session.inputSourceId,
      route: this.route,
      interAppStatus: this.options.device.getInterAppStatus(),
      // Last, because V8 allocates hidden classes at each call for keys that follow a spread.
      ...getTransportStatus(this.transport, this.getHeardFrame()),
    };
  }

  private handleDeviceEvent(event: AudioDeviceEvent): void {
    switch (event.type) {
      case 'tick':
        this.session.streams?.observeClock();
        return this.pump();
      case 'input':
        this.receiveInput(event.samples, event.sampleRate);
        return this.pump();
      case 'routeChange':
        this.changeRoute(event.route, event.isOutputLost);
        break;
      case 'interruptionBegan':
        this.session.noteInterruption();
        break;
      case 'interruptionEnded':
        void this.session.reconcile();
        break;
      case 'restart':
        this.changeRoute(this.options.device.getRoute(), false);
        this.resetTiming();
        break;
      case 'interAppChange':
        break;
    }
    this.reportStatus();
  }

  private receiveInput(samples: Float32Array, sampleRate: number): void {
    const { streams } = this.session;
    if (!streams) return;
    const timeMs = this.options.device.getTimeMs();
    streams.observeClock();
    streams.input.append(samples, sampleRate, timeMs, this.getInputUse());
    this.inputMeter.addSamples(samples, timeMs);
  }

  private getInputUse(): InputUse {
    const { state, recorderSet, playback } = this.transport;
    const [recorder] = recorderSet.recorders;
    if (!recorder) return state.mode === 'idle' ? 'idle' : 'accompanied';
    const isAccompanied =
      recorder.options.kind !== 'firstLoop' || playback.settings.metronomeEnabled;
    return isAccompanied ? 'accompanied' : 'unaccompanied';
  }

  private pump(): void {
    const result = this.calibration?.pump();
    if (result) this.endCalibration(result);
    // The input delivers about 100 blocks a second, also while there is nothing to do.
    if (!this.transport.hasPendingWork()) return;
    const context = this.getContext();
    const fault = context && this.transport.pump(context);
    if (fault) this.options.emit({ type: 'recordingStopped', reason: fault });
    this.reportStatus();
  }

  private changeRoute(route: AudioRoute, isOutputLost: boolean): void {
    const isInputChanged = route.inputId !== this.route.inputId;
    if (isInputChanged || isOutputLost || route.id !== this.route.id) {
      const reason = isOutputLost ? 'outputLost' : 'routeChange';
      this.interrupt(reason, { isPlaybackStopped: isOutputLost });
      this.resetTiming();
    }
    if (isInputChanged) this.session.noteInputChange(route.inputId);
    this.route = route;
  }

  private interrupt(reason: RecordingStopReason, options: { isPlaybackStopped: boolean }): void {
    const wasRecording = this.transport.recorderSet.recorders.length > 0;
    this.endCalibration({ state: 'failed', reason: 'audioUnavailable' });
    this.runCommand((context) => {
      this.transport.finishCaptureNow(context);
      if (options.isPlaybackStopped) this.transport.stop(context);
    });
    if (wasRecording) this.options.emit({ type: 'recordingStopped', reason });
  }

  private resetTiming(): void {
    this.session.streams?.resetTiming();
    this.transport.playback.invalidateQueues();
    this.runCommand();
  }

  private applyGains({ streams: { output }, song, settings }: TransportContext): void {
    const gains = song.tracks.map((track) => getTrackGain(track, song.tracks));
    const hasGainChanged = gains.some((gain, busIndex) => gain !== output.getBusGain(busIndex));
    // A merge moves the volume into the audio, so the old queues must keep the old gain.
    if (hasGainChanged && song.clips !== this.gainClips) {
      output.switchBank();
      this.transport.playback.invalidateQueues();
    }
    this.gainClips = song.clips;
    gains.forEach((gain, busIndex) => output.setBusGain(busIndex, gain));
    if (!this.calibration) output.setBusGain(CUE_BUS_INDEX, settings.metronomeVolume);
  }

  private getContext(): TransportContext | null {
    const { streams, inputSourceId } = this.session;
    const { song, settings } = this.transport.playback;
    if (!streams || !song) return null;
    const { device, files, createId } = this.options;
    const latency = getLatency(this.route, settings, inputSourceId === MICROPHONE_SOURCE_ID);
    return { streams, song, settings, latency, timeMs: device.getTimeMs(), files, createId };
  }

  private reportStatus(): void {
    const status = this.getStatus();
    const statusJson = JSON.stringify(status);
    if (statusJson === this.reportedStatusJson) return;
    this.reportedStatusJson = statusJson;
    this.options.emit({ type: 'status', status });
  }
}
