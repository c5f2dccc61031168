import { type AudioRoute, MICROPHONE_SOURCE_ID } from '@/audio/device/AudioDevice';

export const WIRED_ROUTE: AudioRoute = {
  id: 'wired',
  name: 'Headphones',
  outputKind: 'wired',
  inputId: MICROPHONE_SOURCE_ID,
  outputLatencyMs: 10,
  inputLatencyMs: 10,
};

export const SPEAKER_ROUTE: AudioRoute = {
  ...WIRED_ROUTE,
  id: 'speaker',
  name: 'Speaker',
  outputKind: 'speaker',
};

export const BLUETOOTH_ROUTE: AudioRoute = {
  ...WIRED_ROUTE,
  id: 'bluetooth:earbuds',
  name: 'Earbuds',
  outputKind: 'bluetooth',
  outputLatencyMs: 170,
};
