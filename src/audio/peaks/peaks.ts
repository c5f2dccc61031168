// Waveform peaks: one byte per FRAMES_PER_PEAK frames with their largest magnitude on any channel.

import type { FileStore } from '@/storage/FileStore';
import { getPeaksPath } from '@/storage/paths';

import type { PcmBlock } from '../device/AudioDevice';
import { findPeak } from '../dsp/pcmBlock';

export const FRAMES_PER_PEAK = 256;
export const FULL_SCALE_PEAK = 255;

export function getPeakCount(frameCount: number): number {
  return Math.ceil(frameCount / FRAMES_PER_PEAK);
}

export class PeakBuilder {
  private peaks = new Uint8Array(0);
  private peakCount = 0;

  /** Blocks may come in any order and may overlap: a peak only ever rises. */
  add(startFrame: number, block: PcmBlock): void {
    const frameCount = block[0].length;
    const endIndex = getPeakCount(startFrame + frameCount);
    this.growTo(endIndex);
    for (let index = Math.floor(startFrame / FRAMES_PER_PEAK); index < endIndex; index++) {
      const offset = index * FRAMES_PER_PEAK - startFrame;
      const endOffset = Math.min(frameCount, offset + FRAMES_PER_PEAK);
      for (const samples of block) {
        const magnitude = Math.min(1, findPeak(samples, Math.max(0, offset), endOffset));
        this.peaks[index] = Math.max(this.peaks[index], Math.round(magnitude * FULL_SCALE_PEAK));
      }
    }
  }

  /** A view, not a copy. Call again after adding frames beyond its end. */
  getPeaks(): Uint8Array {
    return this.peaks.subarray(0, this.peakCount);
  }

  private growTo(peakCount: number): void {
    this.peakCount = Math.max(this.peakCount, peakCount);
    if (peakCount <= this.peaks.length) return;
    const grownPeaks = new Uint8Array(Math.max(peakCount, this.peaks.length * 2));
    grownPeaks.set(this.peaks);
    this.peaks = grownPeaks;
  }
}

export function savePeaks(files: FileStore, audioFileId: string, peaks: Uint8Array): void {
  const handle = files.open(getPeaksPath(audioFileId), 'write');
  try {
    handle.write(0, peaks);
  } finally {
    handle.close();
  }
}

/** Returns null if the file is missing or has fewer than `peakCount` peaks. */
export function loadPeaks(
  files: FileStore,
  audioFileId: string,
  peakCount: number,
): Uint8Array | null {
  const path = getPeaksPath(audioFileId);
  if (!files.exists(path)) return null;
  const handle = files.open(path, 'read');
  try {
    const peaks = handle.read(0, peakCount);
    return peaks.length === peakCount ? peaks : null;
  } finally {
    handle.close();
  }
}
