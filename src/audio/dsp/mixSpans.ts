import type { PcmBlock } from '../device/AudioDevice';
import type { MixSource } from './mixGroup';
import { mixSources } from './mixSources';
import { createSilentBlock } from './pcmBlock';

/**
 * Frames that are still to be summed, so that their consumer can convert them in the same pass.
 * A block is one or more consecutive spans with the same channel count.
 */
export interface MixSpan {
  frameCount: number;
  sourcesByChannel: MixSource[][];
}

export function convertBlockToSpans(block: PcmBlock): MixSpan[] {
  const sourcesByChannel = block.map((samples) => [{ samples, gain: 1 }]);
  return [{ frameCount: block[0].length, sourcesByChannel }];
}

export function countSpanFrames(spans: MixSpan[]): number {
  return spans.reduce((sum, span) => sum + span.frameCount, 0);
}

function mixSpan({ sourcesByChannel, frameCount }: MixSpan): PcmBlock {
  return sourcesByChannel.map((sources) => mixSources(sources, frameCount));
}

/** The block can take over the sources' arrays. */
export function mixSpans(spans: MixSpan[]): PcmBlock {
  if (spans.length === 1) return mixSpan(spans[0]);
  const block = createSilentBlock(spans[0].sourcesByChannel.length, countSpanFrames(spans));
  let startFrame = 0;
  for (const span of spans) {
    mixSpan(span).forEach((samples, channel) => block[channel].set(samples, startFrame));
    startFrame += span.frameCount;
  }
  return block;
}
