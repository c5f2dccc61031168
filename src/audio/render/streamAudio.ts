import type { Job } from '@/jobs/runJob';

import type { PcmBlock } from '../device/AudioDevice';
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
  /** May return fewer frames. An empty block ends the stream. */
  readFrames(startFrame: number, frameCount: number): PcmBlock | Promise<PcmBlock>;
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
  const precedingBlock = await source.readFrames(source.frameCount - frameCount, frameCount);
  return [precedingBlock, await source.readFrames(0, frameCount)];
}

/**
 * Passes `source`, resampled by `ratio`, to `writeBlock` in steps of bounded duration and memory.
 * Completes one unit of the job's work per source frame.
 */
export async function streamAudio(
  job: Job,
  source: PcmSource,
  ratio: number,
  writeBlock: (block: PcmBlock) => void | Promise<void>,
): Promise<void> {
  const resamplers = Array.from({ length: source.channelCount }, () => new Resampler(ratio));
  const { marginFrameCount } = resamplers[0];
  const outputCostPerFrame = source.channelCount * getOutputCostPerSample(ratio);
  const [precedingBlock, followingBlock] = await readMargins(source, marginFrameCount);
  resamplers.forEach((resampler, channel) => resampler.prime(precedingBlock[channel]));

  async function writeOutput(block: PcmBlock): Promise<void> {
    if (block[0].length > 0) await writeBlock(block);
  }

  for (let frame = 0; ;) {
    const costPerFrame = source.getCostPerFrame(frame, MAX_STEP_FRAME_COUNT) + outputCostPerFrame;
    const stepFrameCount = Math.min(MAX_STEP_FRAME_COUNT, Math.ceil(STEP_COST / costPerFrame));
    const block = await source.readFrames(frame, stepFrameCount);
    if (block[0].length === 0) break;
    frame += block[0].length;
    await writeOutput(resamplers.map((resampler, channel) => resampler.process(block[channel])));
    await job.completeWork(block[0].length);
  }
  await writeOutput(
    resamplers.map((resampler, channel) => resampler.flush(followingBlock[channel])),
  );
}
