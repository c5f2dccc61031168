import type { AudioCodec, AudioDevice } from '@/audio/device/AudioDevice';
import type { Services } from '@/services/Services';

import type { MemoryFileStore } from '../fake/MemoryFileStore';
import type { PreviewOptions } from '../previewOptions';

const LOW_FREE_BYTE_COUNT = 60 * 1024 ** 2;
const AUDIO_FAILURE_DURATION_MS = 1000;
const SLOW_READ_DURATION_MS = 400;
const SLOW_WRITE_DURATION_MS = 40;

type MemoryServices = Services & { documentFiles: MemoryFileStore; cacheFiles: MemoryFileStore };

/** Applies the `fail` and `slow` parameters to `services`. */
export function injectFaults(services: MemoryServices, { fail, slow }: PreviewOptions): void {
  const { audioDevice, documentFiles, cacheFiles } = services;

  if (fail.includes('storage')) {
    documentFiles.freeByteCount = LOW_FREE_BYTE_COUNT;
    cacheFiles.freeByteCount = LOW_FREE_BYTE_COUNT;
  }
  if (fail.includes('sharing')) services.isSharingAvailable = async () => false;
  if (fail.includes('crash')) {
    Object.defineProperty(services, 'appVersion', { get: () => throwFault('crash') });
  }
  if (fail.includes('audio')) failFirstOpen(audioDevice);
  if (slow.includes('render')) slowDownEncoder(audioDevice.codec);

  documentFiles.onMutation = ({ operation, path }) => {
    if (operation !== 'write') return;
    if (fail.includes('write')) throwFault('write');
    if (slow.includes('render') && path.endsWith('.wav')) blockThread(SLOW_WRITE_DURATION_MS);
  };
  cacheFiles.onMutation = ({ operation }) => {
    if (operation !== 'write') return;
    if (fail.includes('render')) throwFault('render');
    if (slow.includes('render')) blockThread(SLOW_WRITE_DURATION_MS);
  };

  if (slow.includes('loading')) {
    const readText = documentFiles.readText.bind(documentFiles);
    documentFiles.readText = (path) => {
      blockThread(SLOW_READ_DURATION_MS);
      return readText(path);
    };
  }
}

/** The engine can try several times as the editor opens, so the failure lasts for a moment. */
function failFirstOpen(device: AudioDevice): void {
  const openOutput = device.openOutput.bind(device);
  let recoveryTimeMs: number | undefined;
  device.openOutput = async () => {
    recoveryTimeMs ??= performance.now() + AUDIO_FAILURE_DURATION_MS;
    return performance.now() < recoveryTimeMs ? throwFault('audio') : openOutput();
  };
}

/** The browser's encoder writes its file only at the end, so slow storage does not delay it. */
function slowDownEncoder(codec: AudioCodec): void {
  const { openAacEncoder } = codec;
  codec.openAacEncoder = async (cachePath) => {
    const encoder = await openAacEncoder(cachePath);
    return {
      ...encoder,
      writeFrames: (samples) => {
        blockThread(SLOW_WRITE_DURATION_MS);
        return encoder.writeFrames(samples);
      },
    };
  };
}

function throwFault(name: string): never {
  throw new Error(`Simulated failure, requested by the URL parameter fail=${name}`);
}

/** File access is synchronous on the phone too, so slow storage blocks the JavaScript thread. */
function blockThread(durationMs: number): void {
  const endTimeMs = performance.now() + durationMs;
  while (performance.now() < endTimeMs);
}
