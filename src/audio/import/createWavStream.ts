import type { Job } from '@/jobs/runJob';
import type { FileHandle } from '@/storage/FileStore';

import { ScratchBuffer } from '../dsp/ScratchBuffer';
import { FORMAT_TAG_FLOAT, FORMAT_TAG_PCM } from '../wav/wavHeader';
import type { ImportStream } from './ImportStream';
import type { WavLayout } from './parseWav';

const SCAN_BYTE_COUNT = 64 * 1024;

type SampleReader = (view: DataView, byteOffset: number) => number;

/**
 * 24 bits in 4 bytes belong in the high bytes, above a zero byte, but some writers use the low
 * bytes. Only the samples tell: their top byte is then padding throughout, and the lowest is not.
 */
async function hasLowAlignedSamples(
  job: Job,
  handle: FileHandle,
  layout: WavLayout,
): Promise<boolean> {
  const { formatTag, bytesPerSample, validBitCount, isLittleEndian } = layout;
  if (formatTag !== FORMAT_TAG_PCM || bytesPerSample !== 4 || validBitCount !== 24) return false;
  const [lowIndex, highIndex] = isLittleEndian ? [0, 3] : [3, 0];
  const dataByteCount = layout.frameCount * layout.channelCount * bytesPerSample;
  let usesLowByte = false;
  for (let byteOffset = 0; byteOffset < dataByteCount; byteOffset += SCAN_BYTE_COUNT) {
    const byteCount = Math.min(SCAN_BYTE_COUNT, dataByteCount - byteOffset);
    const bytes = handle.read(layout.dataByteOffset + byteOffset, byteCount);
    for (let index = 0; index < bytes.length; index += 4) {
      const highByte = bytes[index + highIndex];
      if (highByte !== 0 && highByte !== 0xff) return false;
      if (bytes[index + lowIndex] !== 0) usesLowByte = true;
    }
    await job.completeWork(0);
  }
  return usesLowByte;
}

function createSampleReader(layout: WavLayout, isLowAligned: boolean): SampleReader {
  const { formatTag, bytesPerSample, isLittleEndian } = layout;
  if (formatTag === FORMAT_TAG_FLOAT) {
    return bytesPerSample === 4
      ? (view, byteOffset) => view.getFloat32(byteOffset, isLittleEndian)
      : (view, byteOffset) => view.getFloat64(byteOffset, isLittleEndian);
  }
  if (isLowAligned) {
    return (view, byteOffset) => (view.getInt32(byteOffset, isLittleEndian) << 8) / 2 ** 31;
  }
  if (bytesPerSample === 1) return (view, byteOffset) => view.getUint8(byteOffset) / 128 - 1;
  if (bytesPerSample === 2) {
    return (view, byteOffset) => view.getInt16(byteOffset, isLittleEndian) / 2 ** 15;
  }
  if (bytesPerSample === 3) {
    const [highWordOffset, lowByteOffset] = isLittleEndian ? [1, 0] : [0, 2];
    return (view, byteOffset) =>
      view.getInt16(byteOffset + highWordOffset, isLittleEndian) / 2 ** 15 +
      view.getUint8(byteOffset + lowByteOffset) / 2 ** 23;
  }
  // Of a longer sample, the 4 most significant bytes are more than a 32-bit float can hold.
  const highOffset = isLittleEndian ? bytesPerSample - 4 : 0;
  return (view, byteOffset) => view.getInt32(byteOffset + highOffset, isLittleEndian) / 2 ** 31;
}

/** The stream takes over `handle`. */
export function createWavStream(job: Job, handle: FileHandle, layout: WavLayout): ImportStream {
  const { sampleRate, channelCount, channelMask, frameCount, bytesPerSample } = layout;
  const bytesPerFrame = channelCount * bytesPerSample;
  const sampleBuffer = new ScratchBuffer();
  let sampleReader: SampleReader | undefined;
  let nextFrame = 0;
  return {
    sampleRate,
    channelCount,
    channelMask,
    frameCount,
    async readSamples(maxFrameCount) {
      sampleReader ??= createSampleReader(layout, await hasLowAlignedSamples(job, handle, layout));
      const readSample = sampleReader;
      const readFrameCount = Math.min(maxFrameCount, frameCount - nextFrame);
      const byteOffset = layout.dataByteOffset + nextFrame * bytesPerFrame;
      const view = new DataView(handle.read(byteOffset, readFrameCount * bytesPerFrame).buffer);
      nextFrame += readFrameCount;

      const sampleCount = readFrameCount * channelCount;
      const samples = sampleBuffer.getZeros(sampleCount);
      for (let index = 0; index < sampleCount; index++) {
        samples[index] = readSample(view, index * bytesPerSample);
      }
      return samples;
    },
    close: async () => handle.close(),
  };
}
