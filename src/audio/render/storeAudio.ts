import type { Job } from '@/jobs/runJob';
import type { AudioFile } from '@/song/model';
import { deleteAudioFile } from '@/storage/audioFiles';
import type { FileStore } from '@/storage/FileStore';
import { assertFreeSpace } from '@/storage/freeSpace';
import { getAudioPath } from '@/storage/paths';

import { mixSpans } from '../dsp/mixSpans';
import { PeakBuilder, savePeaks } from '../peaks/peaks';
import { createAudioFile, getStoredByteCount, StoredWavWriter } from '../wav/storedWav';
import type { RenderContext } from './RenderContext';
import { type PcmSource, streamAudio } from './streamAudio';

/** Returns the frame count. */
async function writeAudioAndPeaks(
  files: FileStore,
  job: Job,
  id: string,
  source: PcmSource,
  ratio: number,
): Promise<number> {
  const peakBuilder = new PeakBuilder();
  const writer = new StoredWavWriter(files, getAudioPath(id), source.channelCount);
  let frameCount = 0;
  try {
    await streamAudio(job, source, ratio, (spans) => {
      const block = mixSpans(spans);
      writer.writeFrames(frameCount, block);
      peakBuilder.add(frameCount, block);
      frameCount += block[0].length;
    });
    writer.finish(frameCount);
  } finally {
    writer.close();
  }
  savePeaks(files, id, peakBuilder.getPeaks());
  return frameCount;
}

/** Writes `source`, resampled by `ratio`, as a new audio file with peaks. A failure leaves none. */
export async function storeAudio(
  context: RenderContext,
  job: Job,
  source: PcmSource,
  ratio: number,
): Promise<AudioFile> {
  const files = context.documentFiles;
  assertFreeSpace(files, getStoredByteCount(source.channelCount, source.frameCount * ratio));
  job.addWork(source.frameCount);
  const id = context.createId();
  try {
    const frameCount = await writeAudioAndPeaks(files, job, id, source, ratio);
    return createAudioFile(id, source.channelCount, frameCount, source.isCyclic);
  } catch (error) {
    deleteAudioFile(files, id);
    throw error;
  }
}
