import { strFromU8, strToU8 } from 'fflate';

import type { FileHandle, FileStore } from '@/storage/FileStore';

import { MemoryFile } from './MemoryFile';

interface FileMutation {
  operation: 'create' | 'write' | 'rename' | 'delete';
  path: string;
}

/** A `FileStore` in memory, with storage failures on demand. */
export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, MemoryFile>();
  freeByteCount = 8 * 1024 ** 3;
  openHandleCount = 0;
  /** Called before each mutation. Throwing from it makes the mutation fail. */
  onMutation: (mutation: FileMutation) => void = () => {};

  open(path: string, mode: 'read' | 'write'): FileHandle {
    const file = mode === 'write' ? this.getOrCreateFile(path) : this.getFile(path);
    let isClosed = false;
    const assertOpen = (): void => {
      if (isClosed) throw new Error(`The handle for path "${path}" is closed`);
    };
    this.openHandleCount++;
    return {
      getByteCount: () => file.byteCount,
      read: (byteOffset, byteCount) => {
        assertOpen();
        return file.read(byteOffset, byteCount);
      },
      write: (byteOffset, bytes) => {
        assertOpen();
        if (mode === 'read') throw new Error(`The handle for path "${path}" is read-only`);
        this.onMutation({ operation: 'write', path });
        file.write(byteOffset, bytes);
      },
      close: () => {
        assertOpen();
        isClosed = true;
        this.openHandleCount--;
      },
    };
  }

  readBytes(path: string): Uint8Array<ArrayBuffer> {
    const file = this.getFile(path);
    return file.read(0, file.byteCount);
  }

  writeBytes(path: string, bytes: Uint8Array): void {
    this.onMutation({ operation: 'write', path });
    const file = new MemoryFile();
    file.write(0, bytes);
    this.files.set(path, file);
  }

  readText(path: string): string {
    return strFromU8(this.readBytes(path));
  }

  writeText(path: string, text: string): void {
    this.writeBytes(path, strToU8(text));
  }

  rename(sourcePath: string, destinationPath: string): void {
    const file = this.getFile(sourcePath);
    if (this.files.has(destinationPath)) {
      throw new Error(`destinationPath "${destinationPath}" already exists`);
    }
    this.onMutation({ operation: 'rename', path: sourcePath });
    this.files.delete(sourcePath);
    this.files.set(destinationPath, file);
  }

  delete(path: string): void {
    for (const filePath of this.files.has(path) ? [path] : this.listDescendants(path)) {
      this.onMutation({ operation: 'delete', path: filePath });
      this.files.delete(filePath);
    }
  }

  exists(path: string): boolean {
    return this.files.has(path) || this.listDescendants(path).length > 0;
  }

  list(directoryPath: string): string[] {
    const names = this.listDescendants(directoryPath).map(
      (path) => path.slice(directoryPath.length + 1).split('/')[0],
    );
    return [...new Set(names)];
  }

  getFreeByteCount(): number {
    return this.freeByteCount;
  }

  /** A copy of the current content, as the next launch would find it after a crash. */
  clone(): MemoryFileStore {
    const copy = new MemoryFileStore();
    for (const path of this.files.keys()) copy.writeBytes(path, this.readBytes(path));
    return copy;
  }

  private listDescendants(directoryPath: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  private getFile(path: string): MemoryFile {
    const file = this.files.get(path);
    if (!file) throw new Error(`No file exists at path "${path}"`);
    return file;
  }

  private getOrCreateFile(path: string): MemoryFile {
    if (!this.files.has(path)) {
      this.onMutation({ operation: 'create', path });
      this.files.set(path, new MemoryFile());
    }
    return this.getFile(path);
  }
}
