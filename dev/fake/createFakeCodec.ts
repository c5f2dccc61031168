import { strFromU8 } from 'fflate';

import type { AudioCodec } from '@/audio/device/AudioDevice';
import { SAMPLE_RATE } from '@/song/timing';
import type { FileStore } from '@/storage/FileStore';

const SIGNATURE = 'FAKE-M4A';
const CHANNEL_COUNT = 2;
const BYTES_PER_SECOND = SAMPLE_RATE * CHANNEL_COUNT * Int16Array.BYTES_PER_ELEMENT;

/** A lossless codec whose files hold a signature and raw 16-bit stereo frames. */
export function createFakeCodec(cacheFiles: FileStore): AudioCodec {
  return {
    async openAacEncoder(cachePath) {
      cacheFiles.writeText(cachePath, SIGNATURE);
      const handle = cacheFiles.open(cachePath, 'write');
      return {
        writeFrames: async (samples) =>
          handle.write(
            handle.getByteCount(),
            new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength),
          ),
        finish: async () => handle.close(),
        abort: async () => handle.close(),
      };
    },

    async openDecoder(cachePath) {
      const handle = cacheFiles.open(cachePath, 'read');
      if (strFromU8(handle.read(0, SIGNATURE.length), true) !== SIGNATURE) {
        handle.close();
        throw new Error(`The file at cachePath "${cachePath}" has no "${SIGNATURE}" signature`);
      }
      let byteOffset = SIGNATURE.length;
      return {
        sampleRate: SAMPLE_RATE,
        channelCount: CHANNEL_COUNT,
        durationSec: (handle.getByteCount() - SIGNATURE.length) / BYTES_PER_SECOND,
        async readFrames() {
          const bytes = handle.read(byteOffset, BYTES_PER_SECOND);
          byteOffset += bytes.length;
          if (bytes.length === 0) return null;
          return Float32Array.from(new Int16Array(bytes.buffer), (sample) => sample / 32_768);
        },
        close: async () => handle.close(),
      };
    },
  };
}
