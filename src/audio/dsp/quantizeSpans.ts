import { mixGroup, type MixOutput, type MixSource } from './mixGroup';
import { reduceToGroup } from './mixSources';
import { countSpanFrames, type MixSpan } from './mixSpans';

const FULL_SCALE = 32_768;

interface QuantizedBlock {
  /** Interleaved 16-bit stereo. */
  samples: Int16Array;
  /** The largest magnitude if it passes full scale, which clips `samples`; otherwise at most 1. */
  overloadPeak: number;
}

/** Converts the sum of each span, times `gain`, to 16 bits. Mono sounds on both channels. */
export function quantizeSpans(spans: MixSpan[], gain: number): QuantizedBlock {
  const frames = new Int32Array(countSpanFrames(spans));
  const samples = new Int16Array(frames.buffer);
  let peak = 0;

  function writeChannel(output: MixOutput, stride: number, sources: MixSource[]): void {
    if (sources.length === 0) return;
    const group = reduceToGroup(sources).map((source) => ({
      samples: source.samples,
      gain: source.gain * gain * FULL_SCALE,
    }));
    peak = Math.max(peak, mixGroup(output, stride, group));
  }

  let startFrame = 0;
  for (const { sourcesByChannel, frameCount } of spans) {
    if (sourcesByChannel.length === 1) {
      // One 32-bit store per frame is much quicker in the interpreter than two of 16 bits.
      writeChannel(frames.subarray(startFrame), 1, sourcesByChannel[0]);
    } else {
      sourcesByChannel.forEach((sources, channel) =>
        writeChannel(samples.subarray(2 * startFrame + channel), 2, sources),
      );
    }
    startFrame += frameCount;
  }
  return { samples, overloadPeak: peak / FULL_SCALE };
}
