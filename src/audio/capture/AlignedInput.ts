import { convertMillisecondsToFrames, SAMPLE_RATE } from '@/song/timing';

import { Resampler } from '../dsp/Resampler';
import { ClockEstimator } from './ClockEstimator';
import { RingBuffer } from './RingBuffer';

/** The longest cycle that can be turned into a clip after it was performed. */
export const MAX_LAST_CYCLE_SEC = 60;

/** The margin covers the latency, the tap's age and snapping. */
const RING_FRAME_COUNT = (MAX_LAST_CYCLE_SEC + 4) * SAMPLE_RATE;
const SPLICE_FRAME_COUNT = 240;

/** `unaccompanied`: a first loop is recorded with nothing to play along to. */
export type InputUse = 'idle' | 'accompanied' | 'unaccompanied';

/** A correction is a splice, so it waits for a larger error the less alignment matters. */
const TOLERANCE_FRAME_COUNTS: Record<InputUse, number> = {
  idle: convertMillisecondsToFrames(0.2),
  accompanied: convertMillisecondsToFrames(1.2),
  unaccompanied: convertMillisecondsToFrames(20),
};

interface InputStream {
  sampleRate: number;
  resampler: Resampler;
  clock: ClockEstimator;
  /** Delivered frames, converted to 48 kHz. */
  deliveredFrameCount: number;
  /** Frames that the resampler has returned. */
  resampledFrameCount: number;
}

/**
 * The latest input at 48 kHz, addressed by output frame: frame n of `ring` is the input that was
 * deliverable when the output clock read n. Clock drift and dropped input are corrected here.
 */
export class AlignedInput {
  readonly ring: RingBuffer;
  private stream: InputStream | null = null;

  constructor(
    private readonly outputClock: ClockEstimator,
    firstFrame: number,
  ) {
    this.ring = new RingBuffer(RING_FRAME_COUNT, firstFrame);
  }

  /** Discards the timing of the input stream, after it was stopped or restarted. */
  resetTiming(): void {
    this.stream = null;
  }

  append(samples: Float32Array, sampleRate: number, timeMs: number, use: InputUse): void {
    const isNewStream = this.stream?.sampleRate !== sampleRate;
    if (!this.stream || isNewStream) this.stream = createInputStream(sampleRate);
    const { stream } = this;

    stream.deliveredFrameCount += (samples.length * SAMPLE_RATE) / sampleRate;
    stream.clock.addObservation(timeMs, stream.deliveredFrameCount);
    const offset = this.outputClock.estimateFrame(timeMs) - stream.clock.estimateFrame(timeMs);
    const error = Math.round(stream.resampledFrameCount + offset) - this.ring.endFrame;
    const block = stream.resampler.process(samples);
    stream.resampledFrameCount += block.length;

    if (!isNewStream && Math.abs(error) <= TOLERANCE_FRAME_COUNTS[use]) this.ring.append(block);
    else this.appendShifted(block, error);
  }

  /** Appends `block` `shift` frames after the end of the ring, with a crossfade into the shift. */
  private appendShifted(block: Float32Array, shift: number): void {
    const { ring } = this;
    if (shift > SPLICE_FRAME_COUNT) {
      const silence = new Float32Array(block.length);
      ring.append(crossfade(block, silence).subarray(0, SPLICE_FRAME_COUNT));
      ring.appendSilence(shift - Math.min(block.length, SPLICE_FRAME_COUNT));
      ring.append(crossfade(silence, block));
    } else if (shift > 0) {
      const delayedBlock = ring.read(ring.endFrame - shift, shift + block.length);
      delayedBlock.set(block, shift);
      ring.append(crossfade(block, delayedBlock));
    } else {
      ring.append(crossfade(block, block.subarray(-shift)));
    }
  }
}

function createInputStream(sampleRate: number): InputStream {
  return {
    sampleRate,
    resampler: new Resampler(SAMPLE_RATE / sampleRate),
    clock: new ClockEstimator(),
    deliveredFrameCount: 0,
    resampledFrameCount: 0,
  };
}

/** A copy of `incoming` that begins as `outgoing`. */
function crossfade(outgoing: Float32Array, incoming: Float32Array): Float32Array {
  const result = incoming.slice();
  const frameCount = Math.min(SPLICE_FRAME_COUNT, outgoing.length, incoming.length);
  for (let index = 0; index < frameCount; index++) {
    result[index] = outgoing[index] + ((incoming[index] - outgoing[index]) * index) / frameCount;
  }
  return result;
}
