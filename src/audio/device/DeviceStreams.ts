import { AlignedInput } from '../capture/AlignedInput';
import { ClockEstimator } from '../capture/ClockEstimator';
import type { AudioDevice, AudioOutput } from './AudioDevice';
import { BankedOutput } from './BankedOutput';

/** An open output, and the input on that output's clock. */
export class DeviceStreams {
  readonly output: BankedOutput;
  readonly input: AlignedInput;
  private readonly outputClock = new ClockEstimator();

  constructor(
    private readonly device: AudioDevice,
    output: AudioOutput,
  ) {
    this.output = new BankedOutput(output);
    this.input = new AlignedInput(this.outputClock, output.getCurrentFrame());
    this.observeClock();
  }

  observeClock(): void {
    // Read in this order, a delay between the two can only make the frame look late.
    const frame = this.output.getCurrentFrame();
    this.outputClock.addObservation(this.device.getTimeMs(), frame);
  }

  /** The output clock at `timeMs`, without the steps of its I/O buffers. */
  estimateOutputFrame(timeMs: number): number {
    return Math.round(this.outputClock.estimateFrame(timeMs));
  }

  resetTiming(): void {
    this.outputClock.reset();
    this.input.resetTiming();
    this.observeClock();
  }
}
