import type { AudioFile } from '@/song/model';
import type { FileHandle, FileStore } from '@/storage/FileStore';

import type { PcmBlock } from '../device/AudioDevice';
import { createSilentBlock } from '../dsp/pcmBlock';
import { getFileFrameCount, readStoredFrames } from './storedWav';

/** Playback and a render each have a reader, and iOS allows a process 256 open files. */
export const MAX_OPEN_HANDLE_COUNT = 64;

/** Ranged reads of stored audio files, through a bounded cache of open handles. */
export class AudioFileReader {
  private readonly files: FileStore;
  /** Oldest first. */
  private readonly handlesByPath = new Map<string, FileHandle>();

  constructor(files: FileStore) {
    this.files = files;
  }

  /** Returns new arrays. Frames outside the file, and a missing file, read as silence. */
  readFrames(file: AudioFile, startFrame: number, frameCount: number): PcmBlock {
    const handle = this.handlesByPath.get(file.path) ?? this.openHandle(file.path);
    if (!handle) return createSilentBlock(file.channels, frameCount);
    return readStoredFrames(handle, file.channels, getFileFrameCount(file), startFrame, frameCount);
  }

  /** The reader stays usable. */
  closeAll(): void {
    for (const path of [...this.handlesByPath.keys()]) this.closeHandle(path);
  }

  private openHandle(path: string): FileHandle | null {
    if (!this.files.exists(path)) return null;
    if (this.handlesByPath.size === MAX_OPEN_HANDLE_COUNT) {
      const [oldestPath] = this.handlesByPath.keys();
      this.closeHandle(oldestPath);
    }
    const handle = this.files.open(path, 'read');
    this.handlesByPath.set(path, handle);
    return handle;
  }

  private closeHandle(path: string): void {
    const handle = this.handlesByPath.get(path);
    this.handlesByPath.delete(path);
    handle?.close();
  }
}
