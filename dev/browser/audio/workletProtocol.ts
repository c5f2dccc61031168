import type { PcmBlock, QueueOptions } from '@/audio/device/AudioDevice';

export const WORKLET_FILE_NAME = 'audio-worklet.js';
export const OUTPUT_PROCESSOR_NAME = 'riffspool-output';
export const INPUT_PROCESSOR_NAME = 'riffspool-input';

export type MixerCommand =
  | { type: 'startQueue'; queueId: number; options: QueueOptions }
  | { type: 'enqueue'; queueId: number; block: PcmBlock }
  | { type: 'setRate'; queueId: number; rate: number; frame: number }
  | { type: 'stopQueue'; queueId: number; frame: number; fadeFrameCount: number }
  | { type: 'setBusGain'; busIndex: number; gain: number };
