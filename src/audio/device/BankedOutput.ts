import { type AudioOutput, CUE_BUS_INDEX, type PcmQueue, type QueueOptions } from './AudioDevice';

/**
 * An output whose track bus indexes refer to one of two banks of the device's buses. After a switch
 * of the bank, new queues can have other gains than the queues that they replace.
 */
export class BankedOutput implements AudioOutput {
  private bankOffset = 0;
  /** By the device's bus index. */
  private readonly gains = new Map<number, number>();

  constructor(private readonly output: AudioOutput) {}

  getCurrentFrame(): number {
    return this.output.getCurrentFrame();
  }

  getIoBufferFrameCount(): number {
    return this.output.getIoBufferFrameCount();
  }

  startQueue(options: QueueOptions): PcmQueue {
    return this.output.startQueue({ ...options, busIndex: this.getDeviceIndex(options.busIndex) });
  }

  getBusGain(busIndex: number): number {
    return this.gains.get(this.getDeviceIndex(busIndex)) ?? 1;
  }

  /** Passes only changes on to the device. */
  setBusGain(busIndex: number, gain: number): void {
    if (gain === this.getBusGain(busIndex)) return;
    this.gains.set(this.getDeviceIndex(busIndex), gain);
    this.output.setBusGain(this.getDeviceIndex(busIndex), gain);
  }

  /** The started queues stay on the previous bank, so the caller must replace all of them. */
  switchBank(): void {
    this.bankOffset = this.bankOffset === 0 ? CUE_BUS_INDEX + 1 : 0;
  }

  private getDeviceIndex(busIndex: number): number {
    return busIndex === CUE_BUS_INDEX ? busIndex : this.bankOffset + busIndex;
  }
}
