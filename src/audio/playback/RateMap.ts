import { SAMPLE_RATE } from '@/song/timing';

/** Longer than the input ring buffer, whose frames are the oldest that are ever converted. */
const RETAINED_FRAME_COUNT = 70 * SAMPLE_RATE;

export interface RateChange {
  outputFrame: number;
  streamFrame: number;
  rate: number;
}

/** Converts between output frames and stream frames, which elapse at the playback rate. */
export class RateMap {
  private readonly changes: RateChange[];

  constructor(origin: RateChange) {
    this.changes = [origin];
  }

  getLastChange(): RateChange {
    return this.changes[this.changes.length - 1];
  }

  /** `outputFrame` is not before the last change. */
  addChange(outputFrame: number, rate: number): void {
    const { changes } = this;
    changes.push({ outputFrame, streamFrame: this.getStreamFrame(outputFrame), rate });
    while (changes[1].outputFrame < outputFrame - RETAINED_FRAME_COUNT) changes.shift();
  }

  getStreamFrame(outputFrame: number): number {
    const change = this.findChange('outputFrame', outputFrame);
    return change.streamFrame + (outputFrame - change.outputFrame) * change.rate;
  }

  getOutputFrame(streamFrame: number): number {
    const change = this.findChange('streamFrame', streamFrame);
    return change.outputFrame + (streamFrame - change.streamFrame) / change.rate;
  }

  private findChange(key: 'outputFrame' | 'streamFrame', frame: number): RateChange {
    let index = this.changes.length - 1;
    while (index > 0 && this.changes[index][key] > frame) index--;
    return this.changes[index];
  }
}
