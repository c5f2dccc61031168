import type { JobOptions } from '@/jobs/runJob';
import type { AudioFile } from '@/song/model';

import { convertBlockToSpans } from '../dsp/mixSpans';
import { runReadingJob } from '../wav/runReadingJob';
import { getFileFrameCount } from '../wav/storedWav';
import type { RenderContext } from './RenderContext';
import { storeAudio } from './storeAudio';
import type { PcmSource } from './streamAudio';

/** Writes a copy of `file` that is `ratio` times as long. A loop stays seamless. */
export function resampleAudioFile(
  context: RenderContext,
  file: AudioFile,
  ratio: number,
  options: JobOptions,
): Promise<AudioFile> {
  return runReadingJob(context.documentFiles, options, (job, reader) => {
    const fileFrameCount = getFileFrameCount(file);
    const source: PcmSource = {
      channelCount: file.channels,
      frameCount: fileFrameCount,
      isCyclic: file.cyclic,
      getCostPerFrame: () => file.channels,
      readFrames: (startFrame, frameCount) =>
        convertBlockToSpans(
          reader.readFrames(file, startFrame, Math.min(frameCount, fileFrameCount - startFrame)),
        ),
    };
    // A loop only closes if its period becomes a whole number of frames.
    const outputFrameCount = Math.max(1, Math.round(fileFrameCount * ratio));
    return storeAudio(context, job, source, outputFrameCount / fileFrameCount);
  });
}
