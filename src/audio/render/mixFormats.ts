import { SAMPLE_RATE } from '@/song/timing';
import type { FileStore } from '@/storage/FileStore';

import type { AacEncoder } from '../device/AudioDevice';
import { createWavHeader, FORMAT_TAG_PCM, WAV_HEADER_BYTE_COUNT } from '../wav/wavHeader';
import type { RenderContext } from './RenderContext';

export type MixFormat = 'wav' | 'm4a';

/** Takes interleaved 16-bit stereo frames at 48 kHz. */
type MixEncoder = AacEncoder;

interface MixFormatDetails {
  mimeType: string;
  /** An upper bound, for the free-space check. */
  bytesPerFrame: number;
  openEncoder(context: RenderContext, cachePath: string): Promise<MixEncoder>;
}

const WAV_ENCODING = { formatTag: FORMAT_TAG_PCM, channelCount: 2, bytesPerSample: 2 };
const WAV_BYTES_PER_FRAME = WAV_ENCODING.channelCount * WAV_ENCODING.bytesPerSample;
const MAX_AAC_BITS_PER_SECOND = 320_000;

function openWavEncoder(files: FileStore, path: string): MixEncoder {
  const handle = files.open(path, 'write');
  let dataByteCount = 0;
  return {
    async writeFrames(samples) {
      const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
      handle.write(WAV_HEADER_BYTE_COUNT + dataByteCount, bytes);
      dataByteCount += bytes.length;
    },
    async finish() {
      try {
        handle.write(0, createWavHeader(WAV_ENCODING, dataByteCount / WAV_BYTES_PER_FRAME));
      } finally {
        handle.close();
      }
    },
    abort: async () => handle.close(),
  };
}

export const MIX_FORMATS: Record<MixFormat, MixFormatDetails> = {
  wav: {
    mimeType: 'audio/wav',
    bytesPerFrame: WAV_BYTES_PER_FRAME,
    openEncoder: async (context, cachePath) => openWavEncoder(context.cacheFiles, cachePath),
  },
  m4a: {
    mimeType: 'audio/mp4',
    bytesPerFrame: MAX_AAC_BITS_PER_SECOND / 8 / SAMPLE_RATE,
    openEncoder: (context, cachePath) => context.codec.openAacEncoder(cachePath),
  },
};
