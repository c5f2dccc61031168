import { Zip, ZipPassThrough } from 'fflate';

import type { FileHandle, FileStore } from './FileStore';

/** The CRC-32 of this many bytes takes about 2 ms on Hermes. */
const CHUNK_BYTE_COUNT = 16 * 1024;

/** Streams uncompressed entries into a new zip file, one entry at a time. */
export class ZipWriter {
  private readonly handle: FileHandle;
  private readonly zip: Zip;
  private byteOffset = 0;
  private isClosed = false;

  constructor(files: FileStore, path: string) {
    this.handle = files.open(path, 'write');
    this.zip = new Zip((error, bytes) => {
      if (error) throw error;
      this.handle.write(this.byteOffset, bytes);
      this.byteOffset += bytes.length;
    });
  }

  /** Adds an entry with the content of a file. Yields the byte count of each copied chunk. */
  *addFile(entryName: string, files: FileStore, path: string): Generator<number, void> {
    const source = files.open(path, 'read');
    try {
      yield* this.addEntry(entryName, source.getByteCount(), (byteOffset, byteCount) =>
        source.read(byteOffset, byteCount),
      );
    } finally {
      source.close();
    }
  }

  /** Adds an entry with the content `bytes`. Yields the byte count of each copied chunk. */
  addBytes(entryName: string, bytes: Uint8Array): Generator<number, void> {
    return this.addEntry(entryName, bytes.length, (byteOffset, byteCount) =>
      bytes.subarray(byteOffset, byteOffset + byteCount),
    );
  }

  /** `readBytes` returns a range of the content. Yields the byte count of each copied chunk. */
  *addEntry(
    entryName: string,
    entryByteCount: number,
    readBytes: (byteOffset: number, byteCount: number) => Uint8Array,
  ): Generator<number, void> {
    const entry = new ZipPassThrough(entryName);
    this.zip.add(entry);
    for (let byteOffset = 0; byteOffset < entryByteCount; byteOffset += CHUNK_BYTE_COUNT) {
      const chunk = readBytes(byteOffset, Math.min(CHUNK_BYTE_COUNT, entryByteCount - byteOffset));
      entry.push(chunk);
      yield chunk.length;
    }
    entry.push(new Uint8Array(0), true);
  }

  /** Writes the central directory and closes the file. */
  finish(): void {
    this.zip.end();
    this.close();
  }

  /** Does nothing when already closed. The caller deletes an unfinished file. */
  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.handle.close();
  }
}
