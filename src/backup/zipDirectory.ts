// Reads the central directory of a zip file (PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3).
// fflate's streaming `Unzip` is not used: it finds the end of a streamed entry by searching for a
// signature, and those four bytes also occur in audio.

import { strFromU8 } from 'fflate';

import type { FileHandle } from '@/storage/FileStore';

import { createDamagedBackupError, createNotBackupError } from './backupFormat';

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_EXTRA_FIELD_ID = 1;
/** In a 32-bit field: the value is in the Zip64 record or extra field. */
const ZIP64_MARKER = 0xffff_ffff;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const MAX_ENTRY_COUNT = 50_000;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

export function* readZipDirectory(archive: FileHandle): Generator<ZipEntry, void> {
  const { entryCount, directoryOffset } = readEndRecord(archive);
  if (entryCount > MAX_ENTRY_COUNT) {
    throw createNotBackupError(`entryCount ${entryCount} exceeds ${MAX_ENTRY_COUNT}`);
  }
  let byteOffset = directoryOffset;
  for (let index = 0; index < entryCount; index++) {
    const header = readRecord(archive, byteOffset, DIRECTORY_HEADER);
    const nameOffset = byteOffset + DIRECTORY_HEADER.byteCount;
    const extraOffset = nameOffset + header.getUint16(28, true);
    const commentOffset = extraOffset + header.getUint16(30, true);
    byteOffset = commentOffset + header.getUint16(32, true);

    const entry: ZipEntry = {
      // Decoded as Latin-1, since the names that matter are ASCII.
      name: strFromU8(readArchiveBytes(archive, nameOffset, extraOffset - nameOffset), true),
      isEncrypted: (header.getUint16(8, true) & 1) === 1,
      compressionMethod: header.getUint16(10, true),
      crc: header.getInt32(16, true),
      compressedByteCount: header.getUint32(20, true),
      byteCount: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    };
    applyZip64Fields(entry, readArchiveBytes(archive, extraOffset, commentOffset - extraOffset));
    yield entry;
  }
}

export function readEntryDataOffset(archive: FileHandle, entry: ZipEntry): number {
  const header = readRecord(archive, entry.headerOffset, LOCAL_HEADER);
  const variableByteCount = header.getUint16(26, true) + header.getUint16(28, true);
  return entry.headerOffset + LOCAL_HEADER.byteCount + variableByteCount;
}

/** Throws if the range is not within the archive. */
export function readArchiveBytes(
  archive: FileHandle,
  byteOffset: number,
  byteCount: number,
): Uint8Array<ArrayBuffer> {
  if (byteOffset < 0 || byteOffset + byteCount > archive.getByteCount()) {
    throw createDamagedBackupError(
      `byteCount ${byteCount} at byteOffset ${byteOffset} is outside the archive`,
    );
  }
  return archive.read(byteOffset, byteCount);
}

function readEndRecord(archive: FileHandle): { entryCount: number; directoryOffset: number } {
  const endOffset = findEndRecordOffset(archive);
  const record = readRecord(archive, endOffset, END_RECORD);
  const directoryOffset = record.getUint32(16, true);
  if (directoryOffset !== ZIP64_MARKER) {
    return { entryCount: record.getUint16(10, true), directoryOffset };
  }
  const locator = readRecord(archive, endOffset - ZIP64_LOCATOR.byteCount, ZIP64_LOCATOR);
  const zip64Record = readRecord(archive, getUint64(locator, 8), ZIP64_END_RECORD);
  return { entryCount: getUint64(zip64Record, 32), directoryOffset: getUint64(zip64Record, 48) };
}

/** Only a comment can follow the record. */
function findEndRecordOffset(archive: FileHandle): number {
  const archiveByteCount = archive.getByteCount();
  const tailOffset = Math.max(0, archiveByteCount - END_RECORD.byteCount - MAX_COMMENT_BYTE_COUNT);
  const tail = new DataView(archive.read(tailOffset, archiveByteCount - tailOffset).buffer);
  for (let offset = tail.byteLength - END_RECORD.byteCount; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) return tailOffset + offset;
  }
  throw createNotBackupError(`The file of byteCount ${archiveByteCount} has no zip end record`);
}

function readRecord(
  archive: FileHandle,
  byteOffset: number,
  { signature, byteCount }: { signature: number; byteCount: number },
): DataView {
  const record = new DataView(readArchiveBytes(archive, byteOffset, byteCount).buffer);
  if (record.getUint32(0, true) !== signature) {
    throw createDamagedBackupError(
      `Expected signature 0x${signature.toString(16)} at byteOffset ${byteOffset}`,
    );
  }
  return record;
}

/** Replaces each value of `entry` that is the marker by its 64-bit value. */
function applyZip64Fields(entry: ZipEntry, extraBytes: Uint8Array<ArrayBuffer>): void {
  const extra = new DataView(extraBytes.buffer);
  let offset = 0;
  while (offset + 4 <= extra.byteLength && extra.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + extra.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const field of ['byteCount', 'compressedByteCount', 'headerOffset'] as const) {
    if (entry[field] !== ZIP64_MARKER || offset + 8 > extra.byteLength) continue;
    entry[field] = getUint64(extra, offset);
    offset += 8;
  }
}

function getUint64(view: DataView, byteOffset: number): number {
  return Number(view.getBigUint64(byteOffset, true));
}
