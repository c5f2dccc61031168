import type { DeviceState } from '../engineStatus';
import { type AudioDevice, MICROPHONE_SOURCE_ID } from './AudioDevice';
import { DeviceStreams } from './DeviceStreams';

/** What must be open. The input implies the output. */
export type DeviceDemand = 'none' | 'output' | 'input';

interface DeviceSessionListener {
  onChange(): void;
  /** Called while `streams` is still set, so that everything that uses them can end. */
  onClosing(): void;
}

/** Opens and closes the device, one step at a time, until it matches the latest demand. */
export class DeviceSession {
  state: DeviceState = 'closed';
  streams: DeviceStreams | null = null;
  inputSourceId = MICROPHONE_SOURCE_ID;
  private openSourceId: string | null = null;
  private demand: DeviceDemand = 'none';
  private lastStep = Promise.resolve();

  constructor(
    private readonly device: AudioDevice,
    private readonly listener: DeviceSessionListener,
  ) {}

  isInputOpen(): boolean {
    return this.openSourceId !== null;
  }

  setDemand(demand: DeviceDemand): void {
    if (demand === this.demand) return;
    this.demand = demand;
    void this.reconcile();
  }

  selectInputSource(sourceId: string): Promise<void> {
    this.inputSourceId = sourceId;
    return this.reconcile();
  }

  /** The device returns to the microphone by itself when an inter-app source disappears. */
  noteInputChange(inputId: string): void {
    const { openSourceId } = this;
    if (openSourceId === null || openSourceId === MICROPHONE_SOURCE_ID) return;
    if (inputId === openSourceId) return;
    this.inputSourceId = MICROPHONE_SOURCE_ID;
    this.openSourceId = MICROPHONE_SOURCE_ID;
  }

  /** The device stays unavailable until the next `reconcile`. */
  noteInterruption(): void {
    this.dropStreams();
    void this.enqueueStep(() => this.close());
  }

  /** Also tries again what failed to open. Resolves when the outcome is in `state`. */
  reconcile(): Promise<void> {
    return this.enqueueStep(async () => {
      if (this.demand === 'none') return this.close();
      await this.openOutput();
      if (this.demand === 'input') await this.openInput();
      else await this.closeInput();
    });
  }

  private enqueueStep(step: () => Promise<void>): Promise<void> {
    this.lastStep = this.lastStep
      .then(step)
      .catch(() => {
        // The step's failure is reported through `state`; the device's error adds nothing.
        if (!this.streams) this.dropStreams();
      })
      .then(() => this.listener.onChange());
    return this.lastStep;
  }

  private async openOutput(): Promise<void> {
    if (this.streams) return;
    this.state = 'opening';
    this.listener.onChange();
    this.streams = new DeviceStreams(this.device, await this.device.openOutput());
    this.state = 'ready';
    this.listener.onChange();
  }

  private async openInput(): Promise<void> {
    const sourceId = this.inputSourceId;
    if (this.openSourceId === sourceId) return;
    this.openSourceId = null;
    this.listener.onChange();
    try {
      await this.device.openInput(sourceId);
    } catch (error) {
      if (sourceId === MICROPHONE_SOURCE_ID) throw error;
      this.inputSourceId = MICROPHONE_SOURCE_ID;
      return this.openInput();
    }
    this.streams?.resetTiming();
    this.openSourceId = sourceId;
  }

  private async closeInput(): Promise<void> {
    if (!this.isInputOpen()) return;
    this.openSourceId = null;
    this.listener.onChange();
    await this.device.closeInput();
  }

  private async close(): Promise<void> {
    this.dropStreams();
    this.listener.onChange();
    await this.device.close();
  }

  private dropStreams(): void {
    if (this.streams) this.listener.onClosing();
    this.state = this.demand === 'none' ? 'closed' : 'unavailable';
    this.streams = null;
    this.openSourceId = null;
  }
}
