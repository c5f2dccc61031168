import {
  type AudioCodec,
  type AudioDevice,
  type AudioDeviceEvent,
  type AudioOutput,
  type AudioRoute,
  type BackgroundActivity,
  type InputSource,
  type InterAppStatus,
  MICROPHONE_SOURCE_ID,
} from '@/audio/device/AudioDevice';
import { SAMPLE_RATE } from '@/song/timing';

import { createFakeCodec } from './createFakeCodec';
import { createRandom } from './createRandom';
import { FakeOutput } from './FakeOutput';
import { FakePasteboard } from './FakePasteboard';
import { WIRED_ROUTE } from './fakeRoutes';
import type { MemoryFileStore } from './MemoryFileStore';

const FRAMES_PER_MS = SAMPLE_RATE / 1000;
const TICK_INTERVAL_MS = 43;

export interface FakeDeviceOptions {
  /** The route and the latencies that the device reports. */
  route: AudioRoute;
  /** Actual output latency minus the reported one. */
  unreportedLatencyMs: number;
  /** A multiple of the render quantum. */
  ioBufferFrameCount: number;
  inputBlockFrameCount: number;
  inputSampleRate: number;
  /** How much faster the input clock runs than the output clock. */
  inputDriftPpm: number;
  /** Time from `openInput` until the first sample is captured. */
  inputStartDelayMs: number;
  /** Each event is delivered up to this much late. */
  jitterMs: number;
  seed: number;
}

const DEFAULT_OPTIONS: FakeDeviceOptions = {
  route: WIRED_ROUTE,
  unreportedLatencyMs: 0,
  ioBufferFrameCount: 256,
  inputBlockFrameCount: 512,
  inputSampleRate: SAMPLE_RATE,
  inputDriftPpm: 0,
  inputStartDelayMs: 0,
  jitterMs: 0,
  seed: 1,
};

/** An `AudioDevice` on a virtual clock, with canned input and failures on demand. */
export class FakeAudioDevice implements AudioDevice {
  readonly options: FakeDeviceOptions;
  readonly output: FakeOutput;
  readonly codec: AudioCodec;
  readonly pasteboard: FakePasteboard;
  readonly listeners = new Set<(event: AudioDeviceEvent) => void>();
  /** The sound at the microphone as a function of the virtual clock; null is silence. */
  inputSignal: ((timeSec: number) => number) | null = null;
  /** Paths from the heard output to the microphone. */
  loopbackPaths: { gain: number; delayMs: number }[] = [];
  interAppSources: InputSource[] = [];
  backgroundActivity: BackgroundActivity = 'none';
  isOpenFailing = false;
  isOutputOpen = false;
  /** The open input's source id; null while the input is closed. */
  openSourceId: string | null = null;
  /** The number of upcoming input blocks that are lost without notice. */
  droppedBlockCount = 0;

  private interAppStatus: InterAppStatus = { state: 'available' };
  private readonly getRandom: () => number;
  private timeMs = 0;
  private nextTickMs = 0;
  /** Capture time of the first frame of the next input block. */
  private inputBlockStartMs = 0;
  private nextInputDeliveryMs = Infinity;

  constructor(cacheFiles: MemoryFileStore, options: Partial<FakeDeviceOptions> = {}) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.output = new FakeOutput(this.options.ioBufferFrameCount);
    this.codec = createFakeCodec(cacheFiles);
    this.pasteboard = new FakePasteboard(cacheFiles);
    this.getRandom = createRandom(this.options.seed);
    this.stall(0);
  }

  getTimeMs(): number {
    return this.timeMs;
  }

  async openOutput(): Promise<AudioOutput> {
    if (this.isOpenFailing) throw new Error('The audio session could not be activated');
    this.isOutputOpen = true;
    return this.output;
  }

  async openInput(sourceId: string): Promise<void> {
    if (!this.isOutputOpen) throw new Error('openInput was called without an open output');
    this.openSourceId = sourceId;
    this.options.route = { ...this.options.route, inputId: sourceId };
    this.restartInput();
  }

  async closeInput(): Promise<void> {
    this.openSourceId = null;
    this.nextInputDeliveryMs = Infinity;
  }

  async close(): Promise<void> {
    this.isOutputOpen = false;
    this.output.resetGraph();
    await this.closeInput();
  }

  getRoute(): AudioRoute {
    return this.options.route;
  }

  async listInputSources(): Promise<InputSource[]> {
    const microphone: InputSource = {
      id: MICROPHONE_SOURCE_ID,
      name: 'Microphone',
      kind: 'microphone',
    };
    return [microphone, ...this.interAppSources];
  }

  getInterAppStatus(): InterAppStatus {
    return this.interAppStatus;
  }

  setBackgroundActivity(activity: BackgroundActivity): void {
    this.backgroundActivity = activity;
  }

  subscribe(listener: (event: AudioDeviceEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Advances the virtual clock, rendering output and delivering events on the way. */
  advance(durationMs: number): void {
    const endMs = this.timeMs + durationMs;
    for (;;) {
      const eventMs = Math.min(this.nextTickMs, this.nextInputDeliveryMs);
      if (eventMs > endMs) break;
      this.stall(Math.max(0, eventMs - this.timeMs));
      if (eventMs === this.nextInputDeliveryMs) this.deliverInput();
      else this.deliverTick();
    }
    this.stall(Math.max(0, endMs - this.timeMs));
  }

  /** Advances the virtual clock while JavaScript is blocked: events wait for `advance`. */
  stall(durationMs: number): void {
    this.timeMs += durationMs;
    while (this.output.getCurrentFrame() <= this.timeMs * FRAMES_PER_MS + 1e-6) {
      this.output.renderIoBuffer();
    }
  }

  /** The output frame that is heard at `timeMs`. */
  getHeardFrame(timeMs = this.timeMs): number {
    const { route, unreportedLatencyMs, ioBufferFrameCount } = this.options;
    const renderTimeMs = timeMs - route.outputLatencyMs - unreportedLatencyMs;
    return Math.round(renderTimeMs * FRAMES_PER_MS) + ioBufferFrameCount;
  }

  /** Advances the clock and returns the left output channel that was heard meanwhile. */
  captureOutput(durationMs: number): Float32Array {
    const startFrame = this.getHeardFrame();
    this.advance(durationMs);
    return this.output.readSamples(startFrame, Math.round(durationMs * FRAMES_PER_MS));
  }

  changeRoute(
    route: AudioRoute,
    { isOutputLost = false, inputSampleRate = SAMPLE_RATE } = {},
  ): void {
    Object.assign(this.options, { route, inputSampleRate });
    if (this.openSourceId) this.openSourceId = route.inputId;
    this.emit({ type: 'routeChange', route, isOutputLost });
    if (this.openSourceId) this.restartInput();
  }

  /** A phone call: the device stops until it is reopened after `endInterruption`. */
  beginInterruption(): void {
    this.isOpenFailing = true;
    void this.close();
    this.emit({ type: 'interruptionBegan' });
  }

  endInterruption(): void {
    this.isOpenFailing = false;
    this.emit({ type: 'interruptionEnded' });
  }

  setInterAppStatus(status: InterAppStatus): void {
    this.interAppStatus = status;
    this.emit({ type: 'interAppChange', status });
  }

  emit(event: AudioDeviceEvent): void {
    for (const listener of this.listeners) listener(event);
  }

  private deliverTick(): void {
    this.nextTickMs = this.timeMs + TICK_INTERVAL_MS + this.getRandom() * this.options.jitterMs;
    if (this.isOutputOpen) this.emit({ type: 'tick' });
  }

  private getInputFrameDurationMs(): number {
    return 1000 / (this.options.inputSampleRate * (1 + this.options.inputDriftPpm * 1e-6));
  }

  /** Like hardware, the input starts in step with an output callback. */
  private restartInput(): void {
    const { inputStartDelayMs, ioBufferFrameCount, route } = this.options;
    const bufferMs = ioBufferFrameCount / FRAMES_PER_MS;
    const callbackMs = Math.ceil((this.timeMs + inputStartDelayMs) / bufferMs) * bufferMs;
    this.scheduleInputBlock(callbackMs - route.inputLatencyMs);
  }

  private scheduleInputBlock(startMs: number): void {
    const { inputBlockFrameCount, route, jitterMs } = this.options;
    const endMs = startMs + inputBlockFrameCount * this.getInputFrameDurationMs();
    this.inputBlockStartMs = startMs;
    this.nextInputDeliveryMs = endMs + route.inputLatencyMs + this.getRandom() * jitterMs;
  }

  private deliverInput(): void {
    const { inputBlockFrameCount, inputSampleRate } = this.options;
    const startMs = this.inputBlockStartMs;
    const frameDurationMs = this.getInputFrameDurationMs();
    this.scheduleInputBlock(startMs + inputBlockFrameCount * frameDurationMs);
    if (this.droppedBlockCount > 0) {
      this.droppedBlockCount--;
      return;
    }

    const samples = new Float32Array(inputBlockFrameCount);
    const { inputSignal } = this;
    for (let index = 0; inputSignal && index < samples.length; index++) {
      samples[index] = inputSignal((startMs + index * frameDurationMs) / 1000);
    }
    const outputFramesPerSample = frameDurationMs * FRAMES_PER_MS;
    for (const { gain, delayMs } of this.loopbackPaths) {
      const heardSamples = this.output.readSamples(
        this.getHeardFrame(startMs - delayMs),
        Math.ceil(samples.length * outputFramesPerSample) + 1,
      );
      for (let index = 0; index < samples.length; index++) {
        samples[index] += gain * heardSamples[Math.round(index * outputFramesPerSample)];
      }
    }
    this.emit({ type: 'input', samples, sampleRate: inputSampleRate });
  }
}
