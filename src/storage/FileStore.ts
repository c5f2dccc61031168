export interface FileHandle {
  getByteCount(): number;
  /** Returns a new array at byte offset 0 of its buffer. It is shorter at the end of the file. */
  read(byteOffset: number, byteCount: number): Uint8Array<ArrayBuffer>;
  /** Writing beyond the end fills the gap with zeros. There is no truncation. */
  write(byteOffset: number, bytes: Uint8Array): void;
  close(): void;
}

/**
 * Synchronous access to one directory tree. Paths are relative and separated by `/`.
 * Parent directories are created as needed. Any method can throw an I/O error.
 */
export interface FileStore {
  /** `read` throws if the file is missing. `write` creates it, keeps its content and can read. */
  open(path: string, mode: 'read' | 'write'): FileHandle;
  readText(path: string): string;
  /** Replaces the content. Not atomic. */
  writeText(path: string, text: string): void;
  /** Atomic. Throws if `destinationPath` exists. */
  rename(sourcePath: string, destinationPath: string): void;
  /** Deletes a file or a directory tree. A missing path is ignored. */
  delete(path: string): void;
  exists(path: string): boolean;
  /** Names of the direct children; empty if the directory is missing. */
  list(directoryPath: string): string[];
  getFreeByteCount(): number;
}
