import type { Job } from '@/jobs/runJob';
import type { AudioFile } from '@/song/model';
import { assertFreeSpace } from '@/storage/freeSpace';
import { getAudioPath, getPeaksPath } from '@/storage/paths';

import { PeakBuilder, savePeaks } from '../peaks/peaks';
import { createAudioFile, getStoredByteCount, StoredWavWriter } from '../wav/storedWav';
import type { RenderContext } from './RenderContext';
import { type PcmSource, streamAudio } from './streamAudio';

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
  const peakBuilder = new PeakBuilder();
  let writer: StoredWavWriter | undefined;
  let frameCount = 0;
  try {
    writer = new StoredWavWriter(files, getAudioPath(id), source.channelCount);
    await streamAudio(job, source, ratio, (block) => {
      writer?.writeFrames(frameCount, block);
      peakBuilder.add(frameCount, block);
      frameCount += block[0].length;
    });
    writer.finish(frameCount);
    savePeaks(files, id, peakBuilder.getPeaks());
  } catch (error) {
    writer?.close();
    files.delete(getAudioPath(id));
    files.delete(getPeaksPath(id));
    throw error;
  }
  return createAudioFile(id, source.channelCount, frameCount, source.isCyclic);
}
