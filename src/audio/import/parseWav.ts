import { strFromU8 } from 'fflate';

import type { FileHandle } from '@/storage/FileStore';

import {
  FORMAT_TAG_FLOAT,
  FORMAT_TAG_PCM,
  UNKNOWN_CHUNK_SIZE,
  type WavEncoding,
} from '../wav/wavHeader';
import { createUnreadableFileError } from './importErrors';

const RIFF_IDS = ['RIFF', 'RIFX', 'RF64', 'BW64'];
const ID3_HEADER_BYTE_COUNT = 10;
const RIFF_HEADER_BYTE_COUNT = 12;
const CHUNK_HEADER_BYTE_COUNT = 8;
const FORMAT_TAG_EXTENSIBLE = 0xfffe;
const MIN_FORMAT_BYTE_COUNT = 16;
const EXTENSIBLE_FORMAT_BYTE_COUNT = 40;
/** Bounds the search in a damaged file, where every 8 bytes can pass for an empty chunk. */
const MAX_CHUNK_COUNT = 256;

interface WavFormat extends WavEncoding {
  sampleRate: number;
  validBitCount: number;
  channelMask: number;
  isLittleEndian: boolean;
}

export interface WavLayout extends WavFormat {
  dataByteOffset: number;
  /** The whole frames that the file really holds. */
  frameCount: number;
}

interface Chunk {
  id: string;
  /** Of the content, after the header. */
  byteOffset: number;
  byteCount: number;
}

function readId(handle: FileHandle, byteOffset: number): string {
  return strFromU8(handle.read(byteOffset, 4), true);
}

function readView(handle: FileHandle, byteOffset: number, byteCount: number): DataView {
  const bytes = handle.read(byteOffset, byteCount);
  return new DataView(bytes.buffer, 0, bytes.length);
}

/** Some tag editors put an ID3v2 tag before the RIFF header, as in an MP3 file. */
function findRiffOffset(handle: FileHandle): number {
  if (!readId(handle, 0).startsWith('ID3')) return 0;
  // The tag's size has 7 bits in each of 4 bytes.
  const tagByteCount = handle.read(6, 4).reduce((size, byte) => size * 128 + byte, 0);
  return ID3_HEADER_BYTE_COUNT + tagByteCount;
}

/** Returns null at the end of the file. */
function readChunk(handle: FileHandle, byteOffset: number, isLittleEndian: boolean): Chunk | null {
  if (byteOffset + CHUNK_HEADER_BYTE_COUNT > handle.getByteCount()) return null;
  return {
    id: readId(handle, byteOffset),
    byteOffset: byteOffset + CHUNK_HEADER_BYTE_COUNT,
    byteCount: readView(handle, byteOffset + 4, 4).getUint32(0, isLittleEndian),
  };
}

/** The first chunk of each id, up to the point where both `fmt ` and `data` are known. */
function findChunks(
  handle: FileHandle,
  riffOffset: number,
  isLittleEndian: boolean,
): Map<string, Chunk> {
  const chunksById = new Map<string, Chunk>();
  let byteOffset = riffOffset + RIFF_HEADER_BYTE_COUNT;
  for (let index = 0; index < MAX_CHUNK_COUNT; index++) {
    const chunk = readChunk(handle, byteOffset, isLittleEndian);
    if (!chunk) break;
    if (!chunksById.has(chunk.id)) chunksById.set(chunk.id, chunk);
    if (chunksById.has('fmt ') && chunksById.has('data')) break;
    byteOffset = chunk.byteOffset + chunk.byteCount + (chunk.byteCount % 2);
  }
  return chunksById;
}

function parseFormat(handle: FileHandle, chunk: Chunk, isLittleEndian: boolean): WavFormat {
  const byteCount = Math.min(chunk.byteCount, EXTENSIBLE_FORMAT_BYTE_COUNT);
  const view = readView(handle, chunk.byteOffset, byteCount);
  if (view.byteLength < MIN_FORMAT_BYTE_COUNT) {
    throw createUnreadableFileError(`The "fmt " chunk has only ${view.byteLength} bytes`);
  }
  const channelCount = view.getUint16(2, isLittleEndian);
  const blockAlign = view.getUint16(12, isLittleEndian);
  const bitsPerSample = view.getUint16(14, isLittleEndian);
  // Some recorders pad 24 bits to 4 bytes and say so only through blockAlign.
  const isPadded = bitsPerSample === 24 && blockAlign === channelCount * 4;
  const format: WavFormat = {
    formatTag: view.getUint16(0, isLittleEndian),
    channelCount,
    sampleRate: view.getUint32(4, isLittleEndian),
    bytesPerSample: isPadded ? 4 : Math.ceil(bitsPerSample / 8),
    validBitCount: bitsPerSample,
    channelMask: 0,
    isLittleEndian,
  };
  if (format.formatTag !== FORMAT_TAG_EXTENSIBLE) return format;
  if (view.byteLength < EXTENSIBLE_FORMAT_BYTE_COUNT) {
    throw createUnreadableFileError(
      `The extensible "fmt " chunk has only ${view.byteLength} bytes`,
    );
  }
  return {
    ...format,
    validBitCount: view.getUint16(18, isLittleEndian),
    channelMask: view.getUint32(20, isLittleEndian),
    // The format GUID begins with the tag. RIFX writers swap either 2 or 4 bytes of it.
    formatTag: view.getUint16(24, isLittleEndian) | view.getUint16(26, isLittleEndian),
  };
}

/** Writers that stream or crash leave a size of 0 or 0xFFFFFFFF, and files get truncated. */
function getDataByteCount(
  handle: FileHandle,
  data: Chunk,
  ds64: Chunk | undefined,
  isLittleEndian: boolean,
): number {
  const availableByteCount = handle.getByteCount() - data.byteOffset;
  let byteCount = data.byteCount;
  if (byteCount === UNKNOWN_CHUNK_SIZE) {
    const sizes = ds64 && readView(handle, ds64.byteOffset, 16);
    if (sizes?.byteLength !== 16) return availableByteCount;
    byteCount = sizes.getUint32(8, true) + sizes.getUint32(12, true) * 2 ** 32;
  }
  if (byteCount > 0) return Math.min(byteCount, availableByteCount);

  // The size 0 is true when metadata follows, not samples.
  const nextChunk = readChunk(handle, data.byteOffset, isLittleEndian);
  const isEmpty =
    nextChunk && /^[\w ]{4}$/.test(nextChunk.id) && nextChunk.byteCount <= availableByteCount;
  return isEmpty ? 0 : availableByteCount;
}

/** Returns null unless the file is a WAV file with integer or float samples. */
export function parseWav(handle: FileHandle): WavLayout | null {
  const riffOffset = findRiffOffset(handle);
  const riffId = readId(handle, riffOffset);
  if (!RIFF_IDS.includes(riffId) || readId(handle, riffOffset + 8) !== 'WAVE') return null;
  const isLittleEndian = riffId !== 'RIFX';
  const chunksById = findChunks(handle, riffOffset, isLittleEndian);
  const formatChunk = chunksById.get('fmt ');
  const dataChunk = chunksById.get('data');
  if (!formatChunk || !dataChunk) {
    throw createUnreadableFileError(`The "${formatChunk ? 'data' : 'fmt '}" chunk is missing`);
  }

  const format = parseFormat(handle, formatChunk, isLittleEndian);
  const { formatTag, bytesPerSample, channelCount } = format;
  if (formatTag !== FORMAT_TAG_PCM && formatTag !== FORMAT_TAG_FLOAT) return null;
  const validSampleSizes = formatTag === FORMAT_TAG_FLOAT ? [4, 8] : [1, 2, 3, 4, 5, 6, 7, 8];
  if (!validSampleSizes.includes(bytesPerSample)) {
    throw createUnreadableFileError(`formatTag ${formatTag} has bytesPerSample ${bytesPerSample}`);
  }
  const dataByteCount = getDataByteCount(handle, dataChunk, chunksById.get('ds64'), isLittleEndian);
  return {
    ...format,
    dataByteOffset: dataChunk.byteOffset,
    frameCount: Math.floor(dataByteCount / (channelCount * bytesPerSample)),
  };
}
