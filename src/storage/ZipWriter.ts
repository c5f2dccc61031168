import { strToU8, Zip, ZipPassThrough } from 'fflate';

import type { FileHandle, FileStore } from './FileStore';

/** The CRC-32 of this many bytes takes about 2 ms on Hermes. */
const CHUNK_BYTE_COUNT = 16 * 1024;
/** Matches whole code points, so that no chunk ends within a surrogate pair. */
const TEXT_CHUNK = /.{1,4096}/gsu;

/** The bytes from `startOffset` up to `endOffset`. Those beyond the end of the file are zeros. */
export function* readChunks(
  source: FileHandle,
  startOffset: number,
  endOffset: number,
): Generator<Uint8Array, void> {
  for (let byteOffset = startOffset; byteOffset < endOffset; byteOffset += CHUNK_BYTE_COUNT) {
    const chunk = new Uint8Array(Math.min(CHUNK_BYTE_COUNT, endOffset - byteOffset));
    chunk.set(source.read(byteOffset, chunk.length));
    yield chunk;
  }
}

function* encodeChunks(text: string): Generator<Uint8Array, void> {
  for (const [textChunk] of text.matchAll(TEXT_CHUNK)) yield strToU8(textChunk);
}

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
      yield* this.addEntry(entryName, readChunks(source, 0, source.getByteCount()));
    } finally {
      source.close();
    }
  }

  /** Adds an entry with `text` as UTF-8. Yields the byte count of each copied chunk. */
  addText(entryName: string, text: string): Generator<number, void> {
    return this.addEntry(entryName, encodeChunks(text));
  }

  /** Yields the byte count of each copied chunk. */
  *addEntry(entryName: string, chunks: Iterable<Uint8Array>): Generator<number, void> {
    const entry = new ZipPassThrough(entryName);
    this.zip.add(entry);
    for (const chunk of chunks) {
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
