// The app's own audio files: 32-bit float WAV at 48 kHz with a header of fixed size.
// Samples are copied in the processor's byte order, which is little-endian on every phone.

import type { AudioFile } from '@/song/model';
import { convertSecondsToFrames, SAMPLE_RATE } from '@/song/timing';
import type { FileHandle, FileStore } from '@/storage/FileStore';
import { getAudioPath } from '@/storage/paths';

import type { PcmBlock } from '../device/AudioDevice';
import { createSilentBlock, deinterleaveStereo, interleaveStereo } from '../dsp/pcmBlock';
import { ScratchBuffer } from '../dsp/ScratchBuffer';
import { createWavHeader, FORMAT_TAG_FLOAT, WAV_HEADER_BYTE_COUNT } from './wavHeader';

const BYTES_PER_SAMPLE = 4;

export function createAudioFile(
  id: string,
  channelCount: 1 | 2,
  frameCount: number,
  cyclic: boolean,
): AudioFile {
  return {
    id,
    path: getAudioPath(id),
    sampleRate: SAMPLE_RATE,
    channels: channelCount,
    lengthSec: frameCount / SAMPLE_RATE,
    cyclic,
  };
}

export function getFileFrameCount(file: AudioFile): number {
  return convertSecondsToFrames(file.lengthSec);
}

/** The size of a file of `frameCount` frames, which is also the byte offset of the next frame. */
export function getStoredByteCount(channelCount: number, frameCount: number): number {
  return WAV_HEADER_BYTE_COUNT + frameCount * channelCount * BYTES_PER_SAMPLE;
}

/** Frames before 0, from `fileFrameCount` on, or beyond the end of the file are zeros. */
export function readStoredFrames(
  handle: FileHandle,
  channelCount: 1 | 2,
  fileFrameCount: number,
  startFrame: number,
  frameCount: number,
): PcmBlock {
  const readStartFrame = Math.max(0, startFrame);
  const readFrameCount = Math.min(startFrame + frameCount, fileFrameCount) - readStartFrame;
  const bytesPerFrame = channelCount * BYTES_PER_SAMPLE;
  let bytes =
    readFrameCount > 0
      ? handle.read(
          getStoredByteCount(channelCount, readStartFrame),
          readFrameCount * bytesPerFrame,
        )
      : new Uint8Array(0);
  if (bytes.length < frameCount * bytesPerFrame) {
    const paddedBytes = new Uint8Array(frameCount * bytesPerFrame);
    const wholeFrameBytes = bytes.subarray(0, bytes.length - (bytes.length % bytesPerFrame));
    if (wholeFrameBytes.length > 0) {
      paddedBytes.set(wholeFrameBytes, (readStartFrame - startFrame) * bytesPerFrame);
    }
    bytes = paddedBytes;
  }
  const samples = new Float32Array(bytes.buffer, 0, frameCount * channelCount);
  if (channelCount === 1) return [samples];
  return deinterleaveStereo(samples, createSilentBlock(2, frameCount));
}

/** Opens or creates a file and keeps its frames. The file is playable before `finish`. */
export class StoredWavWriter {
  private readonly handle: FileHandle;
  private readonly channelCount: 1 | 2;
  private readonly interleavedBuffer = new ScratchBuffer();
  private isClosed = false;

  constructor(files: FileStore, path: string, channelCount: 1 | 2) {
    this.channelCount = channelCount;
    this.handle = files.open(path, 'write');
    try {
      if (this.handle.getByteCount() < WAV_HEADER_BYTE_COUNT) this.writeHeader(Infinity);
    } catch (error) {
      this.close();
      throw error;
    }
  }

  /** The whole frames that the file's size allows. */
  getFrameCount(): number {
    const dataByteCount = this.handle.getByteCount() - WAV_HEADER_BYTE_COUNT;
    return Math.floor(dataByteCount / (this.channelCount * BYTES_PER_SAMPLE));
  }

  writeFrames(startFrame: number, block: PcmBlock): void {
    if (startFrame < 0 || block.length !== this.channelCount) {
      throw new RangeError(
        `Cannot write ${block.length} channels at startFrame ${startFrame} with channelCount ${this.channelCount}`,
      );
    }
    const samples =
      block.length === 1
        ? block[0]
        : interleaveStereo(block, this.interleavedBuffer.getZeros(2 * block[0].length));
    const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
    this.handle.write(getStoredByteCount(this.channelCount, startFrame), bytes);
  }

  /** Frames outside the file are zeros. */
  readFrames(startFrame: number, frameCount: number): PcmBlock {
    const { handle, channelCount } = this;
    return readStoredFrames(handle, channelCount, this.getFrameCount(), startFrame, frameCount);
  }

  /** Pads a shorter file with silence, writes the header and closes, also after a failure. */
  finish(frameCount: number): void {
    try {
      if (this.getFrameCount() < frameCount) {
        this.writeFrames(frameCount - 1, this.readFrames(frameCount - 1, 1));
      }
      this.writeHeader(frameCount);
    } finally {
      this.close();
    }
  }

  /** Does nothing when closed. */
  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.handle.close();
  }

  private writeHeader(frameCount: number): void {
    const encoding = {
      formatTag: FORMAT_TAG_FLOAT,
      channelCount: this.channelCount,
      bytesPerSample: BYTES_PER_SAMPLE,
    };
    this.handle.write(0, createWavHeader(encoding, frameCount));
  }
}
