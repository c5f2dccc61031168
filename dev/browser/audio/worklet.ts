// Runs on the browser's audio thread. dev/cli.ts bundles it separately from the app.
import { RENDER_QUANTUM_FRAME_COUNT } from '@/audio/device/AudioDevice';

import { QueueMixer } from '../../fake/QueueMixer';
import { INPUT_PROCESSOR_NAME, type MixerCommand, OUTPUT_PROCESSOR_NAME } from './workletProtocol';

// TypeScript has no library for the AudioWorklet scope.
declare const currentFrame: number;
declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: new () => unknown): void;

const TICK_FRAME_COUNT = 16 * RENDER_QUANTUM_FRAME_COUNT;
const INPUT_BLOCK_FRAME_COUNT = 4 * RENDER_QUANTUM_FRAME_COUNT;

/** Plays the queues on the context's clock, and posts a message as each tick. */
class OutputProcessor extends AudioWorkletProcessor {
  private readonly mixer = new QueueMixer();

  constructor() {
    super();
    this.port.onmessage = ({ data }: MessageEvent<MixerCommand>) => this.runCommand(data);
  }

  process(_inputs: Float32Array[][], [[left, right]]: Float32Array[][]): boolean {
    // Chromium's `currentFrame` can lag by a quantum, so it only ever moves the mixer forward.
    this.mixer.currentFrame = Math.max(this.mixer.currentFrame, currentFrame);
    this.mixer.renderQuantum(left, right);
    if (this.mixer.currentFrame % TICK_FRAME_COUNT === 0) this.port.postMessage('tick');
    return true;
  }

  private runCommand(command: MixerCommand): void {
    switch (command.type) {
      case 'startQueue':
        return this.mixer.startQueue(command.queueId, command.options);
      case 'enqueue':
        return this.mixer.enqueue(command.queueId, command.block);
      case 'setRate':
        return this.mixer.setRate(command.queueId, command.rate, command.frame);
      case 'stopQueue':
        return this.mixer.stopQueue(command.queueId, command.frame, command.fadeFrameCount);
      case 'setBusGain':
        return this.mixer.setBusGain(command.busIndex, command.gain);
    }
  }
}

/** Posts its mono input in blocks, until it receives any message. */
class InputProcessor extends AudioWorkletProcessor {
  private readonly block = new Float32Array(INPUT_BLOCK_FRAME_COUNT);
  private frameCount = 0;
  private isOpen = true;

  constructor() {
    super();
    this.port.onmessage = () => (this.isOpen = false);
  }

  process([channels]: Float32Array[][]): boolean {
    // A silent source has no channels.
    if (channels.length > 0) this.block.set(channels[0], this.frameCount);
    this.frameCount += RENDER_QUANTUM_FRAME_COUNT;
    if (this.frameCount === this.block.length) {
      this.port.postMessage(this.block);
      this.block.fill(0);
      this.frameCount = 0;
    }
    return this.isOpen;
  }
}

registerProcessor(OUTPUT_PROCESSOR_NAME, OutputProcessor);
registerProcessor(INPUT_PROCESSOR_NAME, InputProcessor);
