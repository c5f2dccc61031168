import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileHandle, FileStore } from '@/storage/FileStore';

/** A `FileStore` on one of the app's directories. */
export class PhoneFileStore implements FileStore {
  private readonly rootUri: string;

  constructor(root: Directory) {
    this.rootUri = root.uri.replace(/\/$/, '');
  }

  /** The library's own joining leaves `[`, `]` and `^` unescaped, which Android rejects. */
  getUri(path: string): string {
    return [this.rootUri, ...path.split('/').map(encodeURIComponent)].join('/');
  }

  open(path: string, mode: 'read' | 'write'): FileHandle {
    const file = this.getFile(path);
    // iOS opens only existing files.
    if (mode === 'write' && !file.exists) file.create({ intermediates: true });
    const handle = file.open(mode === 'write' ? FileMode.ReadWrite : FileMode.ReadOnly);
    return {
      getByteCount() {
        const { size } = handle;
        if (size === null) throw new Error(`The size of the file at path "${path}" is unavailable`);
        return size;
      },
      read(byteOffset, byteCount) {
        handle.offset = byteOffset;
        return handle.readBytes(byteCount);
      },
      write(byteOffset, bytes) {
        handle.offset = byteOffset;
        handle.writeBytes(bytes);
      },
      close: () => handle.close(),
    };
  }

  readText(path: string): string {
    return this.getFile(path).textSync();
  }

  writeText(path: string, text: string): void {
    this.prepareDestination(path).write(text);
  }

  rename(sourcePath: string, destinationPath: string): void {
    this.moveInto(this.getFile(sourcePath), destinationPath);
  }

  /** `file` can be outside this store. Throws if `destinationPath` exists. */
  moveInto(file: File, destinationPath: string): void {
    file.moveSync(this.prepareDestination(destinationPath));
  }

  delete(path: string): void {
    this.findEntry(path)?.delete();
  }

  exists(path: string): boolean {
    return this.findEntry(path) !== null;
  }

  list(directoryPath: string): string[] {
    const directory = new Directory(this.getUri(directoryPath));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  }

  getFreeByteCount(): number {
    return Paths.availableDiskSpace;
  }

  private getFile(path: string): File {
    return new File(this.getUri(path));
  }

  private prepareDestination(path: string): File {
    const uri = this.getUri(path);
    const parent = new Directory(uri.slice(0, uri.lastIndexOf('/')));
    parent.create({ intermediates: true, idempotent: true });
    return new File(uri);
  }

  /** `exists` of a `File` is false for a directory, and the reverse. */
  private findEntry(path: string): File | Directory | null {
    const directory = new Directory(this.getUri(path));
    if (directory.exists) return directory;
    const file = this.getFile(path);
    return file.exists ? file : null;
  }
}
