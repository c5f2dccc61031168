import type { AudioOutput, PcmQueue, QueueOptions } from '@/audio/device/AudioDevice';
import { convertSecondsToFrames, SAMPLE_RATE } from '@/song/timing';

import { type MixerCommand, OUTPUT_PROCESSOR_NAME, WORKLET_FILE_NAME } from './workletProtocol';

/** An `AudioOutput` that forwards every call to the mixer on the browser's audio thread. */
export class WorkletOutput implements AudioOutput {
  readonly node: AudioWorkletNode;
  private nextQueueId = 0;

  private constructor(
    readonly context: AudioContext,
    onTick: () => void,
  ) {
    this.node = new AudioWorkletNode(context, OUTPUT_PROCESSOR_NAME, {
      numberOfInputs: 0,
      outputChannelCount: [2],
    });
    this.node.port.onmessage = onTick;
    this.node.connect(context.destination);
  }

  static async open(onTick: () => void): Promise<WorkletOutput> {
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    await context.audioWorklet.addModule(`/${WORKLET_FILE_NAME}`);
    await waitUntilRunning(context);
    return new WorkletOutput(context, onTick);
  }

  getCurrentFrame(): number {
    return convertSecondsToFrames(this.context.currentTime);
  }

  getIoBufferFrameCount(): number {
    return convertSecondsToFrames(this.context.baseLatency);
  }

  getLatencyMs(): number {
    return (this.context.baseLatency + this.context.outputLatency) * 1000;
  }

  startQueue(options: QueueOptions): PcmQueue {
    const queueId = this.nextQueueId++;
    this.sendCommand({ type: 'startQueue', queueId, options });
    return {
      enqueue: (block) => this.sendCommand({ type: 'enqueue', queueId, block }),
      setRate: (rate, frame) => this.sendCommand({ type: 'setRate', queueId, rate, frame }),
      stop: (frame, fadeFrameCount) =>
        this.sendCommand({ type: 'stopQueue', queueId, frame, fadeFrameCount }),
    };
  }

  setBusGain(busIndex: number, gain: number): void {
    this.sendCommand({ type: 'setBusGain', busIndex, gain });
  }

  close(): Promise<void> {
    this.node.port.onmessage = null;
    return this.context.close();
  }

  private sendCommand(command: MixerCommand): void {
    this.node.port.postMessage(command);
  }
}

/** After a reload, the browser keeps audio suspended until the user touches the page. */
async function waitUntilRunning(context: AudioContext): Promise<void> {
  const subscription = new AbortController();
  for (const type of ['pointerdown', 'pointerup', 'keydown']) {
    window.addEventListener(type, () => void context.resume(), {
      capture: true,
      signal: subscription.signal,
    });
  }
  await context.resume();
  subscription.abort();
}
