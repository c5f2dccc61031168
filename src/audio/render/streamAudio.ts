import type { Job } from '@/jobs/runJob';

import type { PcmBlock } from '../device/AudioDevice';
import { convertBlockToSpans, countSpanFrames, type MixSpan, mixSpans } from '../dsp/mixSpans';
import { createSilentBlock } from '../dsp/pcmBlock';
import { Resampler } from '../dsp/Resampler';

// Costs are counted in multiply-adds of one sample, which take about 20 ns on Hermes.
const STEP_COST = 80_000;
const WRITE_COST_PER_SAMPLE = 4;
const FILTER_COST_PER_LOWER_RATE_SAMPLE = 16;
const SPLINE_COST_PER_HIGHER_RATE_SAMPLE = 12;
const MAX_STEP_FRAME_COUNT = 8192;

/** Audio that is read once from start to end. */
export interface PcmSource {
  channelCount: 1 | 2;
  /** A decoder's count is an estimate. */
  frameCount: number;
  /** True when the first frame follows the last. `readFrames` must then accept any position. */
  isCyclic: boolean;
  /** The cost of reading one frame, at most, within the given frames. */
  getCostPerFrame(startFrame: number, frameCount: number): number;
  /** May return fewer frames, and 0 at the end. Unless cyclic, it may reuse its arrays. */
  readFrames(startFrame: number, frameCount: number): MixSpan[] | Promise<MixSpan[]>;
}

/** The cost of resampling and writing, per sample of the source. */
function getOutputCostPerSample(ratio: number): number {
  if (ratio === 1) return WRITE_COST_PER_SAMPLE;
  return (
    Math.min(1, ratio) * FILTER_COST_PER_LOWER_RATE_SAMPLE +
    Math.max(1, ratio) * SPLINE_COST_PER_HIGHER_RATE_SAMPLE +
    ratio * WRITE_COST_PER_SAMPLE
  );
}

/** The frames that the filter sees before the start and after the end of `source`. */
async function readMargins(source: PcmSource, frameCount: number): Promise<[PcmBlock, PcmBlock]> {
  if (!source.isCyclic || source.frameCount < frameCount) {
    const silence = createSilentBlock(source.channelCount, frameCount);
    return [silence, silence];
  }
  const precedingSpans = await source.readFrames(source.frameCount - frameCount, frameCount);
  return [mixSpans(precedingSpans), mixSpans(await source.readFrames(0, frameCount))];
}

/**
 * Passes `source`, resampled by `ratio`, to `writeSpans` in steps of bounded duration and memory.
 * The spans are valid until `writeSpans` has settled. Completes one unit of the job's work per
 * source frame.
 */
export async function streamAudio(
  job: Job,
  source: PcmSource,
  ratio: number,
  writeSpans: (spans: MixSpan[]) => void | Promise<void>,
): Promise<void> {
  const resamplers = Array.from({ length: source.channelCount }, () => new Resampler(ratio));
  const { marginFrameCount } = resamplers[0];
  const outputCostPerFrame = source.channelCount * getOutputCostPerSample(ratio);
  const [precedingBlock, followingBlock] = await readMargins(source, marginFrameCount);
  resamplers.forEach((resampler, channel) => resampler.prime(precedingBlock[channel]));
  await job.completeWork(0);

  async function writeOutput(spans: MixSpan[]): Promise<void> {
    if (countSpanFrames(spans) > 0) await writeSpans(spans);
  }

  function resampleSpans(spans: MixSpan[]): MixSpan[] {
    if (ratio === 1) return spans;
    const block = mixSpans(spans).map((samples, channel) => resamplers[channel].process(samples));
    return convertBlockToSpans(block);
  }

  for (let frame = 0; ;) {
    const costPerFrame = source.getCostPerFrame(frame, MAX_STEP_FRAME_COUNT) + outputCostPerFrame;
    const stepFrameCount = Math.min(MAX_STEP_FRAME_COUNT, Math.ceil(STEP_COST / costPerFrame));
    const spans = await source.readFrames(frame, stepFrameCount);
    const frameCount = countSpanFrames(spans);
    if (frameCount === 0) break;
    frame += frameCount;
    await writeOutput(resampleSpans(spans));
    await job.completeWork(frameCount);
  }
  const lastBlock = resamplers.map((resampler, channel) =>
    resampler.flush(followingBlock[channel]),
  );
  await writeOutput(convertBlockToSpans(lastBlock));
}
