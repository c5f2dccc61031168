import type { Job } from '@/jobs/runJob';

import { quantizeSpans } from '../dsp/quantizeSpans';
import { MIX_FORMATS, type MixFormat } from './mixFormats';
import type { RenderContext } from './RenderContext';
import { type PcmSource, streamAudio } from './streamAudio';

/** The peak of a mix that had to be turned down: -1 dBFS, which leaves room for AAC's overshoot. */
const ATTENUATED_PEAK = 0.89;

export interface MixFile {
  cachePath: string;
  source: PcmSource;
}

/**
 * Encodes each source, resampled by `ratio`. If any of them passes full scale, the first pass only
 * measures from there on, and a second pass writes all of them with one lower gain.
 */
export async function encodeMixFiles(
  context: RenderContext,
  job: Job,
  mixFiles: MixFile[],
  format: MixFormat,
  ratio: number,
): Promise<void> {
  const passFrameCount = mixFiles.reduce((sum, { source }) => sum + source.frameCount, 0);

  /** Returns the peak that clipped the files, or at most 1 if they are complete. */
  async function runPass(gain: number): Promise<number> {
    let peak = 0;
    for (const { cachePath, source } of mixFiles) {
      context.cacheFiles.delete(cachePath);
      const encoder = await MIX_FORMATS[format].openEncoder(context, cachePath);
      try {
        await streamAudio(job, source, ratio, async (spans) => {
          const { samples, overloadPeak } = quantizeSpans(spans, gain);
          if (peak <= 1 && overloadPeak > 1) job.addWork(passFrameCount);
          peak = Math.max(peak, overloadPeak);
          if (peak <= 1) await encoder.writeFrames(samples);
        });
      } catch (error) {
        await encoder.abort();
        throw error;
      }
      await (peak <= 1 ? encoder.finish() : encoder.abort());
    }
    return peak;
  }

  job.addWork(passFrameCount);
  const peak = await runPass(1);
  if (peak === Infinity) throw new Error('The mix contains a sample that is not finite');
  if (peak > 1) await runPass(ATTENUATED_PEAK / peak);
}
