import { Inflate, ZipPassThrough } from 'fflate';

import { UserFacingError } from '@/jobs/UserFacingError';
import type { FileHandle } from '@/storage/FileStore';

import { createDamagedBackupError } from './backupFormat';
import { readArchiveBytes, readEntryDataOffset, type ZipEntry } from './zipDirectory';

const METHOD_STORED = 0;
const METHOD_DEFLATE = 8;
const CHUNK_BYTE_COUNT = 8 * 1024;
/** Deflate expands up to 1,032 times, so one push produces at most 65 KB. */
const INFLATE_PUSH_BYTE_COUNT = 64;
/** A valid stream needs at most one block of 64 KB. `Inflate` buffers input that it cannot use. */
const MAX_INPUT_BYTE_COUNT_PER_CHUNK = 96 * 1024;

/**
 * Yields the content in chunks of 8 KB, each at offset 0 of a new buffer; only the last is shorter.
 * Throws as soon as the content exceeds `entry.byteCount`, and at the end if it fails its checksum.
 */
export function* readZipEntry(
  archive: FileHandle,
  entry: ZipEntry,
): Generator<Uint8Array<ArrayBuffer>, void> {
  if (entry.isEncrypted || ![METHOD_STORED, METHOD_DEFLATE].includes(entry.compressionMethod)) {
    throw new UserFacingError(
      `Unsupported entry: isEncrypted ${entry.isEncrypted}, compressionMethod ${entry.compressionMethod}`,
      'This zip file has a password or an unusual compression. Use the original backup.',
    );
  }
  const rawChunks = readRawChunks(archive, entry);
  const chunks = entry.compressionMethod === METHOD_STORED ? rawChunks : inflateChunks(rawChunks);

  // This stream is fflate's only public CRC-32.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => {};
  for (const chunk of chunks) {
    checksum.push(chunk);
    if (checksum.size > entry.byteCount) break;
    yield chunk;
  }
  checksum.push(new Uint8Array(0), true);
  if (checksum.size !== entry.byteCount || checksum.crc !== entry.crc) {
    throw createDamagedBackupError(
      `Entry "${entry.name}" does not match its byteCount ${entry.byteCount} and crc ${entry.crc}`,
    );
  }
}

function* readRawChunks(
  archive: FileHandle,
  entry: ZipEntry,
): Generator<Uint8Array<ArrayBuffer>, void> {
  const startOffset = readEntryDataOffset(archive, entry);
  const endOffset = startOffset + entry.compressedByteCount;
  for (let byteOffset = startOffset; byteOffset < endOffset; byteOffset += CHUNK_BYTE_COUNT) {
    yield readArchiveBytes(archive, byteOffset, Math.min(CHUNK_BYTE_COUNT, endOffset - byteOffset));
  }
}

function* inflateChunks(rawChunks: Iterable<Uint8Array>): Generator<Uint8Array<ArrayBuffer>, void> {
  const fullChunks: Uint8Array<ArrayBuffer>[] = [];
  let chunk = new Uint8Array(CHUNK_BYTE_COUNT);
  let filledByteCount = 0;
  let inputByteCount = 0;

  const inflate = new Inflate((output) => {
    for (let offset = 0; offset < output.length;) {
      const part = output.subarray(offset, offset + CHUNK_BYTE_COUNT - filledByteCount);
      chunk.set(part, filledByteCount);
      offset += part.length;
      filledByteCount += part.length;
      if (filledByteCount < CHUNK_BYTE_COUNT) return;
      fullChunks.push(chunk);
      chunk = new Uint8Array(CHUNK_BYTE_COUNT);
      filledByteCount = 0;
      inputByteCount = 0;
    }
  });

  function pushInput(bytes: Uint8Array, isFinal: boolean): void {
    inputByteCount += bytes.length;
    if (inputByteCount > MAX_INPUT_BYTE_COUNT_PER_CHUNK) {
      throw createDamagedBackupError(`inputByteCount ${inputByteCount} did not fill one chunk`);
    }
    try {
      inflate.push(bytes, isFinal);
    } catch (error) {
      throw createDamagedBackupError('The deflate stream is invalid', error);
    }
  }

  for (const rawChunk of rawChunks) {
    for (let offset = 0; offset < rawChunk.length; offset += INFLATE_PUSH_BYTE_COUNT) {
      pushInput(rawChunk.subarray(offset, offset + INFLATE_PUSH_BYTE_COUNT), false);
      if (fullChunks.length > 0) yield* fullChunks.splice(0);
    }
  }
  pushInput(new Uint8Array(0), true);
  yield* fullChunks;
  if (filledByteCount > 0) yield chunk.slice(0, filledByteCount);
}
