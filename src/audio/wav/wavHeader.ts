import { strToU8 } from 'fflate';

import { SAMPLE_RATE } from '@/song/timing';

export const WAV_HEADER_BYTE_COUNT = 44;
export const FORMAT_TAG_PCM = 1;
export const FORMAT_TAG_FLOAT = 3;
/** The largest value of a size field. By convention it means "up to the end of the file". */
export const UNKNOWN_CHUNK_SIZE = 0xffff_ffff;

export interface WavEncoding {
  formatTag: number;
  channelCount: number;
  bytesPerSample: number;
}

/** `frameCount` is Infinity while the length is unknown. */
export function createWavHeader(
  encoding: WavEncoding,
  frameCount: number,
  sampleRate = SAMPLE_RATE,
): Uint8Array {
  const bytesPerFrame = encoding.channelCount * encoding.bytesPerSample;
  const dataByteCount = frameCount * bytesPerFrame;
  const bytes = new Uint8Array(WAV_HEADER_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  bytes.set(strToU8('RIFF'), 0);
  view.setUint32(4, Math.min(WAV_HEADER_BYTE_COUNT - 8 + dataByteCount, UNKNOWN_CHUNK_SIZE), true);
  bytes.set(strToU8('WAVEfmt '), 8);
  view.setUint32(16, 16, true);
  view.setUint16(20, encoding.formatTag, true);
  view.setUint16(22, encoding.channelCount, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * bytesPerFrame, true);
  view.setUint16(32, bytesPerFrame, true);
  view.setUint16(34, encoding.bytesPerSample * 8, true);
  bytes.set(strToU8('data'), 36);
  view.setUint32(40, Math.min(dataByteCount, UNKNOWN_CHUNK_SIZE), true);
  return bytes;
}
