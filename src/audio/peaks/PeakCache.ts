import type { AudioFile } from '@/song/model';
import type { FileStore } from '@/storage/FileStore';

import { runReadingJob } from '../wav/runReadingJob';
import { getFileFrameCount } from '../wav/storedWav';
import { getPeakCount, loadPeaks, PeakBuilder, savePeaks } from './peaks';

/** The peaks of about 24 hours of audio. */
const DEFAULT_MAX_BYTE_COUNT = 16 * 1024 ** 2;
const BLOCK_FRAME_COUNT = 8192;

/** `missing` means that the audio file is gone or unreadable. */
export type PeakLookup = Uint8Array | 'pending' | 'missing';

/** Waveform peaks by audio file. Peaks that are not on disk are computed in the background. */
export class PeakCache {
  private readonly files: FileStore;
  private readonly maxByteCount: number;
  /** Oldest first. */
  private readonly lookupsByFileId = new Map<string, PeakLookup>();
  private readonly listeners = new Set<() => void>();
  private byteCount = 0;
  /** Computations run one after another, so that their slices do not add up. */
  private lastComputation = Promise.resolve();

  constructor(files: FileStore, maxByteCount = DEFAULT_MAX_BYTE_COUNT) {
    this.files = files;
    this.maxByteCount = maxByteCount;
  }

  /** Never throws. Repeated calls return the same array while it is cached. */
  getPeaks(file: AudioFile): PeakLookup {
    return this.lookupsByFileId.get(file.id) ?? this.storeLookup(file.id, this.lookUpOnDisk(file));
  }

  /** `listener` is called when a pending lookup has ended. Returns the function that removes it. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private lookUpOnDisk(file: AudioFile): PeakLookup {
    try {
      if (!this.files.exists(file.path)) return 'missing';
      const peaks = loadPeaks(this.files, file.id, getPeakCount(getFileFrameCount(file)));
      if (peaks) return peaks;
    } catch {
      // Unreadable peaks are computed again, which also reveals an unreadable audio file.
    }
    this.lastComputation = this.lastComputation.then(() => this.resolvePendingLookup(file));
    return 'pending';
  }

  private async resolvePendingLookup(file: AudioFile): Promise<void> {
    let lookup: PeakLookup = 'missing';
    try {
      lookup = await this.computePeaks(file);
      if (this.files.exists(file.path)) savePeaks(this.files, file.id, lookup);
    } catch {
      // A failed read leaves `missing`. After a failed save, the peaks are served from memory.
    }
    this.storeLookup(file.id, lookup);
    this.listeners.forEach((listener) => listener());
  }

  private computePeaks(file: AudioFile): Promise<Uint8Array> {
    return runReadingJob(this.files, {}, async (job, reader) => {
      const builder = new PeakBuilder();
      const fileFrameCount = getFileFrameCount(file);
      for (let frame = 0; frame < fileFrameCount; frame += BLOCK_FRAME_COUNT) {
        const frameCount = Math.min(BLOCK_FRAME_COUNT, fileFrameCount - frame);
        builder.add(frame, reader.readFrames(file, frame, frameCount));
        await job.completeWork(frameCount);
      }
      return builder.getPeaks();
    });
  }

  private storeLookup(fileId: string, lookup: PeakLookup): PeakLookup {
    if (typeof lookup !== 'string') {
      this.byteCount += lookup.length;
      this.evictOldestPeaks();
    }
    this.lookupsByFileId.set(fileId, lookup);
    return lookup;
  }

  private evictOldestPeaks(): void {
    for (const [fileId, lookup] of this.lookupsByFileId) {
      if (this.byteCount <= this.maxByteCount) return;
      if (typeof lookup === 'string') continue;
      this.byteCount -= lookup.length;
      this.lookupsByFileId.delete(fileId);
    }
  }
}
