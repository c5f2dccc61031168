import type { LoopRegion, Song } from '@/song/model';
import type { Settings } from '@/song/settings';
import type { FileStore } from '@/storage/FileStore';

import type { CalibrationResult } from './capture/LatencyCalibration';
import type { AudioDevice } from './device/AudioDevice';
import type { DeviceSession } from './device/DeviceSession';
import type {
  EngineEvent,
  EngineStatus,
  InputLevel,
  PlaybackPosition,
  RecordingPreview,
} from './engineStatus';
import { PeakCache } from './peaks/PeakCache';
import type { RenderContext } from './render/RenderContext';
import { type MixFormat, type MixScope, renderMix } from './render/renderMix';
import type { Transport } from './transport/Transport';
import { TransportRunner } from './transport/TransportRunner';
import type { CaptureRequest } from './transport/transportState';
import { getPlaybackPosition } from './transport/transportViews';
import { AudioFileReader } from './wav/AudioFileReader';

interface AudioEngineOptions {
  device: AudioDevice;
  documentFiles: FileStore;
  cacheFiles: FileStore;
  createId(): string;
}

/** Recording, playback and rendering. Transport commands need an open `session` and a song. */
export class AudioEngine {
  readonly session: DeviceSession;
  readonly peaks: PeakCache;
  readonly renderContext: RenderContext;
  private readonly device: AudioDevice;
  private readonly reader: AudioFileReader;
  private readonly runner: TransportRunner;
  private readonly transport: Transport;
  private readonly listeners = new Set<(event: EngineEvent) => void>();

  constructor({ device, documentFiles, cacheFiles, createId }: AudioEngineOptions) {
    this.device = device;
    this.renderContext = { documentFiles, cacheFiles, codec: device.codec, createId };
    this.peaks = new PeakCache(documentFiles);
    this.reader = new AudioFileReader(documentFiles);
    this.runner = new TransportRunner({
      device,
      files: documentFiles,
      reader: this.reader,
      createId,
      emit: (event) => this.listeners.forEach((listener) => listener(event)),
    });
    this.session = this.runner.session;
    this.transport = this.runner.transport;
  }

  /** Returns the function that removes the listener. */
  subscribe(listener: (event: EngineEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Sets the clips and the mixer. Edits are heard at once; another song stops the transport. */
  setSong(song: Song): void {
    if (song.id !== this.transport.playback.song?.id) {
      this.stop();
      this.transport.restingBeat = 0;
    }
    this.transport.playback.song = song;
    this.runner.runCommand();
  }

  /** While playing, a moved region takes effect at the next loop boundary. */
  setLoop(loopRegion: LoopRegion): void {
    this.transport.playback.loopRegion = loopRegion;
    this.runner.runCommand();
  }

  /** While recording, the change waits for the end of the recording. */
  setRate(rate: number): void {
    this.transport.playback.rate = rate;
    this.runner.runCommand();
  }

  setSettings(settings: Settings): void {
    this.transport.playback.settings = settings;
    this.runner.runCommand();
  }

  play(rate: number): void {
    this.transport.playback.rate = rate;
    this.cancelCalibration();
    this.runner.runCommand((context) => this.transport.play(context));
  }

  /** Keeps an open recording, like `stopCapture`. */
  stop(): void {
    this.runner.runCommand((context) => this.transport.stop(context));
  }

  /** Ignored while recording. */
  seek(beat: number): void {
    this.transport.seek(beat);
    this.runner.runCommand();
  }

  startCapture(request: CaptureRequest): void {
    this.cancelCalibration();
    this.runner.runCommand((context) => this.transport.startCapture(context, request));
  }

  /** The `recordingFinished` event follows when the input up to the end has arrived. */
  stopCapture(tapTimeMs: number): void {
    this.runner.runCommand((context) => this.transport.stopCapture(context, tapTimeMs));
  }

  /** Like `stopCapture`, but `recordingFinished` is emitted before this returns. */
  finishCaptureNow(): void {
    this.runner.runCommand((context) => this.transport.finishCaptureNow(context));
  }

  captureLastCycle(request: CaptureRequest): void {
    this.runner.runCommand((context) => this.transport.captureLastCycle(context, request));
  }

  /** Needs an open input and a stopped transport. Resolves to null if it is cancelled. */
  calibrateLatency(): Promise<CalibrationResult | null> {
    return new Promise((resolve) => this.runner.startCalibration(resolve));
  }

  cancelCalibration(): void {
    this.runner.endCalibration(null);
  }

  renderMix(
    scope: MixScope,
    format: MixFormat,
    onProgress?: (fraction: number) => void,
    signal?: AbortSignal,
  ): ReturnType<typeof renderMix> {
    return renderMix(this.renderContext, scope, format, { onProgress, signal });
  }

  /** Resolves to the cache path of a copy of the pasteboard's audio, or null if it has none. */
  readPasteboard(): Promise<string | null> {
    return this.device.pasteboard.readAudio();
  }

  writePasteboard(cachePath: string, mimeType: string): Promise<void> {
    return this.device.pasteboard.writeAudio(cachePath, mimeType);
  }

  /** Call before deleting audio files. Playback reopens what it needs. */
  closeFiles(): void {
    this.reader.closeAll();
  }

  getStatus(): EngineStatus {
    return this.runner.getStatus();
  }

  getPosition(): PlaybackPosition {
    return getPlaybackPosition(this.transport, this.runner.getHeardFrame());
  }

  getInputLevel(): InputLevel {
    return this.runner.inputMeter.getLevel(this.device.getTimeMs());
  }

  getRecordingPreviews(): RecordingPreview[] {
    return this.transport.recorderSet.recorders.flatMap((recorder) => recorder.getPreviews());
  }
}
