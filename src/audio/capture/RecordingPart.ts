import type { FrameRange } from '@/song/timing';
import type { FileStore } from '@/storage/FileStore';
import { getAudioPath } from '@/storage/paths';

import { addOverlap } from '../dsp/addOverlap';
import { FRAMES_PER_PEAK, getPeakCount, PeakBuilder, savePeaks } from '../peaks/peaks';
import { StoredWavWriter } from '../wav/storedWav';

/** The file of one clip while it is recorded. Frames that are played again are summed in place. */
export class RecordingPart {
  /** The song frames that have been recorded. */
  recordedRange: FrameRange;
  /** How many times the recording has entered this part or wrapped inside it. */
  layerCount = 0;
  private readonly writer: StoredWavWriter;
  private readonly peakBuilder = new PeakBuilder();
  private nextSongFrame = -1;

  /** `span` is the song frames that the file can hold. Its end is infinite outside a loop. */
  constructor(
    private readonly files: FileStore,
    readonly fileId: string,
    readonly span: FrameRange,
    entrySongFrame: number,
  ) {
    this.recordedRange = { startFrame: entrySongFrame, endFrame: entrySongFrame };
    this.writer = new StoredWavWriter(files, getAudioPath(fileId), 1);
  }

  read(songFrame: number, frameCount: number): Float32Array {
    return this.writer.readFrames(songFrame - this.span.startFrame, frameCount)[0];
  }

  add(songFrame: number, samples: Float32Array): void {
    const { recordedRange } = this;
    const endFrame = songFrame + samples.length;
    const sum = songFrame < recordedRange.endFrame ? this.addToFile(songFrame, samples) : samples;
    if (sum === samples) this.writer.writeFrames(songFrame - this.span.startFrame, [samples]);
    this.peakBuilder.add(songFrame - this.span.startFrame, [sum]);
    recordedRange.startFrame = Math.min(recordedRange.startFrame, songFrame);
    recordedRange.endFrame = Math.max(recordedRange.endFrame, endFrame);
    if (songFrame !== this.nextSongFrame) this.layerCount++;
    this.nextSongFrame = endFrame;
  }

  /** Takes back samples that `add` was given. */
  subtract(songFrame: number, samples: Float32Array): void {
    const negatedSamples = samples.map((sample) => -sample);
    const difference = this.addToFile(songFrame, negatedSamples);
    const fileFrame = songFrame - this.span.startFrame;
    const endIndex = Math.floor((fileFrame + samples.length) / FRAMES_PER_PEAK);
    this.getPeaks().fill(0, getPeakCount(fileFrame), endIndex);
    this.peakBuilder.add(fileFrame, [difference]);
  }

  getPeaks(): Uint8Array {
    return this.peakBuilder.getPeaks();
  }

  savePeaks(frameCount: number): void {
    const peaks = new Uint8Array(getPeakCount(frameCount));
    peaks.set(this.getPeaks().subarray(0, peaks.length));
    savePeaks(this.files, this.fileId, peaks);
  }

  close(): void {
    this.writer.close();
  }

  private addToFile(songFrame: number, samples: Float32Array): Float32Array {
    const sum = this.read(songFrame, samples.length);
    addOverlap(sum, samples, 0);
    this.writer.writeFrames(songFrame - this.span.startFrame, [sum]);
    return sum;
  }
}
