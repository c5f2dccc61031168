import {
  type AudioCodec,
  type AudioDevice,
  type AudioDeviceEvent,
  type AudioOutput,
  type AudioPasteboard,
  type AudioRoute,
  type BackgroundActivity,
  type InputSource,
  type InterAppStatus,
  MICROPHONE_SOURCE_ID,
} from '@/audio/device/AudioDevice';
import { SAMPLE_RATE } from '@/song/timing';

import { BLUETOOTH_ROUTE, SPEAKER_ROUTE, WIRED_ROUTE } from '../../fake/fakeRoutes';
import type { MemoryFileStore } from '../../fake/MemoryFileStore';
import type { PreviewOptions } from '../../previewOptions';
import { createBrowserCodec } from './createBrowserCodec';
import { createPasteboard } from './createPasteboard';
import { type InputSignal, openInputSignal } from './openInputSignal';
import { WorkletOutput } from './WorkletOutput';
import { INPUT_PROCESSOR_NAME } from './workletProtocol';

/** A typical figure. Only some browsers report the latency of a microphone. */
const INPUT_LATENCY_MS = 20;
const INTERRUPTION_DELAY_MS = 3000;
const CALL_DURATION_MS = 2000;

const ROUTES = { wired: WIRED_ROUTE, speaker: SPEAKER_ROUTE, bluetooth: BLUETOOTH_ROUTE };

const MICROPHONE: InputSource = {
  id: MICROPHONE_SOURCE_ID,
  name: 'Microphone',
  kind: 'microphone',
};
const APP_SOURCE: InputSource = { id: 'app', name: 'Pocket Synth', kind: 'app' };
const HOST_SOURCE: InputSource = { id: 'host', name: 'Patch Mixer', kind: 'host' };

const INTER_APP_STATES: Record<
  PreviewOptions['interApp'],
  { status: InterAppStatus; sources: InputSource[] }
> = {
  unavailable: { status: { state: 'unavailable' }, sources: [] },
  available: { status: { state: 'available' }, sources: [APP_SOURCE] },
  app: {
    status: { state: 'connected', peerName: APP_SOURCE.name, peerKind: 'app' },
    sources: [APP_SOURCE],
  },
  host: {
    status: { state: 'connected', peerName: HOST_SOURCE.name, peerKind: 'host' },
    sources: [HOST_SOURCE, APP_SOURCE],
  },
};

/** Real speakers and microphone. Routes, calls and other apps are simulated from `options`. */
export class BrowserAudioDevice implements AudioDevice {
  readonly codec: AudioCodec;
  readonly pasteboard: AudioPasteboard;
  private readonly listeners = new Set<(event: AudioDeviceEvent) => void>();
  private output: WorkletOutput | null = null;
  private input: { signal: InputSignal; captureNode: AudioWorkletNode } | null = null;
  private inputId = MICROPHONE_SOURCE_ID;
  private outputKind: PreviewOptions['route'];
  private pendingInterruption: PreviewOptions['interrupt'];

  constructor(
    cacheFiles: MemoryFileStore,
    private readonly options: PreviewOptions,
  ) {
    this.codec = createBrowserCodec(cacheFiles);
    this.pasteboard = createPasteboard(cacheFiles, options.pasteboard === 'audio');
    this.outputKind = options.route;
    this.pendingInterruption = options.interrupt;
  }

  getTimeMs(): number {
    return performance.now();
  }

  async openOutput(): Promise<AudioOutput> {
    await this.close();
    this.output = await WorkletOutput.open(() => this.emit({ type: 'tick' }));
    return this.output;
  }

  async openInput(sourceId: string): Promise<void> {
    if (!this.output) throw new Error('openInput requires an open output');
    const { context, node } = this.output;
    await this.closeInput();
    const kind = sourceId === MICROPHONE_SOURCE_ID ? this.options.input : 'synth';
    const signal = await openInputSignal(kind, context, node);
    const captureNode = new AudioWorkletNode(context, INPUT_PROCESSOR_NAME, {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    captureNode.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      this.emit({ type: 'input', samples: data, sampleRate: SAMPLE_RATE });
    signal.node.connect(captureNode);
    this.input = { signal, captureNode };
    this.inputId = sourceId;
  }

  async closeInput(): Promise<void> {
    if (!this.input) return;
    const { signal, captureNode } = this.input;
    this.input = null;
    signal.stop();
    signal.node.disconnect();
    captureNode.port.onmessage = null;
    captureNode.port.postMessage('close');
  }

  async close(): Promise<void> {
    const { output } = this;
    this.output = null;
    await this.closeInput();
    await output?.close();
  }

  getRoute(): AudioRoute {
    return {
      ...ROUTES[this.outputKind],
      inputId: this.inputId,
      outputLatencyMs: this.output?.getLatencyMs() ?? 0,
      inputLatencyMs: INPUT_LATENCY_MS,
    };
  }

  async listInputSources(): Promise<InputSource[]> {
    return [MICROPHONE, ...INTER_APP_STATES[this.options.interApp].sources];
  }

  getInterAppStatus(): InterAppStatus {
    return INTER_APP_STATES[this.options.interApp].status;
  }

  /** A page needs no background mode. The first recording triggers the requested interruption. */
  setBackgroundActivity(activity: BackgroundActivity): void {
    if (activity !== 'recording' || !this.pendingInterruption) return;
    const isCall = this.pendingInterruption === 'call';
    this.pendingInterruption = undefined;
    setTimeout(() => (isCall ? this.simulateCall() : this.simulateUnplug()), INTERRUPTION_DELAY_MS);
  }

  subscribe(listener: (event: AudioDeviceEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private simulateCall(): void {
    this.emit({ type: 'interruptionBegan' });
    setTimeout(() => this.emit({ type: 'interruptionEnded' }), CALL_DURATION_MS);
  }

  private simulateUnplug(): void {
    this.outputKind = 'speaker';
    this.emit({ type: 'routeChange', route: this.getRoute(), isOutputLost: true });
  }

  private emit(event: AudioDeviceEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
