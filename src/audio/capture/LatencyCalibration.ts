import { convertMillisecondsToFrames, SAMPLE_RATE } from '@/song/timing';

import { CUE_BUS_INDEX, type PcmQueue } from '../device/AudioDevice';
import type { DeviceStreams } from '../device/DeviceStreams';
import { CROSSFADE_FRAME_COUNT } from '../playback/QueueFeed';
import { getSchedulableFrame } from '../playback/scheduling';
import { findSweepFrame, SWEEP_FRAME_COUNT, synthesizeSweep } from './sweepSignal';

const RUN_COUNT = 4;
/** Lets the clock estimate of a newly opened input settle. */
const LEAD_IN_FRAME_COUNT = convertMillisecondsToFrames(1000);
/** Also the longest round trip that can be measured, less the sweep's length. */
const RUN_FRAME_COUNT = convertMillisecondsToFrames(700);
/** The search starts this much early, so that the peak of a short round trip is whole. */
const EARLY_FRAME_COUNT = convertMillisecondsToFrames(5);
const MAX_SPREAD_FRAME_COUNT = convertMillisecondsToFrames(2);
const INPUT_TIMEOUT_FRAME_COUNT = convertMillisecondsToFrames(3000);

export type CalibrationResult =
  | { state: 'measured'; roundTripMs: number }
  | { state: 'failed'; reason: 'signalNotFound' | 'inconsistent' | 'audioUnavailable' };

/** Measures the round trip: it plays a few sweeps and finds each one in the input. */
export class LatencyCalibration {
  private readonly firstSweepFrame: number;
  private readonly queue: PcmQueue;
  private readonly delayFrameCounts: (number | null)[] = [];

  constructor(
    private readonly streams: DeviceStreams,
    private readonly onEnd: (result: CalibrationResult | null) => void,
  ) {
    const samples = new Float32Array((RUN_COUNT - 1) * RUN_FRAME_COUNT + 2 * SWEEP_FRAME_COUNT);
    for (let run = 0; run < RUN_COUNT; run++) samples.set(synthesizeSweep(), run * RUN_FRAME_COUNT);
    this.firstSweepFrame = getSchedulableFrame(streams.output) + LEAD_IN_FRAME_COUNT;
    streams.output.setBusGain(CUE_BUS_INDEX, 1);
    this.queue = streams.output.startQueue({
      busIndex: CUE_BUS_INDEX,
      firstBlock: [samples],
      startFrame: this.firstSweepFrame,
      startOffset: 0,
      rate: 1,
      fadeFrameCount: 0,
    });
  }

  /** Analyzes the next run if its input has arrived. Returns the result once there is one. */
  pump(): CalibrationResult | null {
    const { input, output } = this.streams;
    const sweepFrame = this.firstSweepFrame + this.delayFrameCounts.length * RUN_FRAME_COUNT;
    const runEndFrame = sweepFrame + RUN_FRAME_COUNT;
    if (input.ring.endFrame < runEndFrame) {
      const hasTimedOut = output.getCurrentFrame() > runEndFrame + INPUT_TIMEOUT_FRAME_COUNT;
      return hasTimedOut ? { state: 'failed', reason: 'audioUnavailable' } : null;
    }
    const frame = findSweepFrame(input.ring.read(sweepFrame - EARLY_FRAME_COUNT, RUN_FRAME_COUNT));
    this.delayFrameCounts.push(frame === null ? null : frame - EARLY_FRAME_COUNT);
    return this.delayFrameCounts.length === RUN_COUNT ? this.evaluateRuns() : null;
  }

  /** Releases the queue and reports `result`; null cancels the measurement. */
  end(result: CalibrationResult | null): void {
    this.onEnd(result);
    const frame = Math.max(this.firstSweepFrame, getSchedulableFrame(this.streams.output));
    this.queue.stop(frame, CROSSFADE_FRAME_COUNT);
  }

  /** One run may be lost to a cough. */
  private evaluateRuns(): CalibrationResult {
    const delays = this.delayFrameCounts.filter((delay) => delay !== null).sort((a, b) => a - b);
    if (delays.length < RUN_COUNT - 1) return { state: 'failed', reason: 'signalNotFound' };
    if (delays[delays.length - 1] - delays[0] > MAX_SPREAD_FRAME_COUNT) {
      return { state: 'failed', reason: 'inconsistent' };
    }
    const medianFrameCount = Math.max(0, delays[Math.floor(delays.length / 2)]);
    return { state: 'measured', roundTripMs: (medianFrameCount * 1000) / SAMPLE_RATE };
  }
}
