import { SAMPLE_RATE } from '@/song/timing';
import type { FileStore } from '@/storage/FileStore';
import { RESERVED_BYTE_COUNT } from '@/storage/freeSpace';

import type { FinishedRecording } from '../capture/finishRecording';
import type { Recorder } from '../capture/Recorder';
import { getEndFrame, scheduleEnd } from './captureTiming';

const STORAGE_CHECK_INTERVAL_FRAME_COUNT = SAMPLE_RATE;
const INITIAL_WRITE_FRAME_COUNT = SAMPLE_RATE;
/** How long a closing recording waits for input that is overdue. */
const INPUT_TIMEOUT_FRAME_COUNT = 1.5 * SAMPLE_RATE;

export type RecordingFault = 'lowStorage' | 'writeError';

interface RecorderSetListener {
  onRecordingFinished(recording: FinishedRecording): void;
  /** The audio is on disk, but could not be turned into clips. */
  onRecordingUnfinished(recordingId: string): void;
}

/** Writes the input that has arrived, until it reaches stream frame `untilFrame`. */
function drainInput(recorder: Recorder, currentFrame: number, untilFrame = Infinity): void {
  try {
    while (recorder.writtenFrame < untilFrame && recorder.consumeInput(currentFrame));
  } catch {
    // What was written before the error still becomes a clip.
  }
}

/** The recordings that are being written: the open one, and those that await their last input. */
export class RecorderSet {
  /** Oldest first. */
  recorders: Recorder[] = [];
  /** The recording whose clips the listener is adding to the song. */
  deliveredRecorder: Recorder | null = null;
  private nextStorageCheckFrame = 0;
  private readonly overdueSinceFrames = new WeakMap<Recorder, number>();

  constructor(
    private readonly files: FileStore,
    private readonly listener: RecorderSetListener,
  ) {}

  /** A recording that starts in the past may be heard at once, so its start is written now. */
  add(recorder: Recorder, currentFrame: number): void {
    this.recorders.push(recorder);
    this.nextStorageCheckFrame = 0;
    const frameCount = INITIAL_WRITE_FRAME_COUNT * recorder.rateChange.rate;
    drainInput(recorder, currentFrame, recorder.options.startFrame + frameCount);
  }

  /** Writes the input that has arrived. Returns the reason if recording cannot continue. */
  consumeInput(currentFrame: number): RecordingFault | null {
    if (this.recorders.length === 0) return null;
    try {
      for (const recorder of this.recorders) {
        if (recorder.consumeInput(currentFrame)) this.overdueSinceFrames.delete(recorder);
      }
      if (currentFrame < this.nextStorageCheckFrame) return null;
      this.nextStorageCheckFrame = currentFrame + STORAGE_CHECK_INTERVAL_FRAME_COUNT;
      return this.files.getFreeByteCount() < RESERVED_BYTE_COUNT ? 'lowStorage' : null;
    } catch {
      return 'writeError';
    }
  }

  /** Finishes the oldest recording if it is closed and complete. Returns whether it did. */
  finishOldest(currentFrame: number, openRecorder: Recorder | null): boolean {
    const [recorder] = this.recorders;
    if (!recorder || recorder === openRecorder) return false;
    if (!recorder.isComplete() && !this.hasTimedOut(recorder, currentFrame)) return false;
    this.finish(recorder);
    return true;
  }

  /** Ends `recorder` after the input that has arrived, without waiting for more. */
  closeAtArrivedInput(recorder: Recorder, currentFrame: number): void {
    drainInput(recorder, currentFrame);
    scheduleEnd(
      recorder,
      Math.min(recorder.endFrame, getEndFrame(recorder, recorder.writtenFrame)),
    );
  }

  /** Finishes every recording at once. They must be closed. */
  finishAll(currentFrame: number): void {
    for (const recorder of this.recorders) {
      drainInput(recorder, currentFrame);
      this.finish(recorder);
    }
  }

  /** Counts from when the delay was first seen, since a stall delivers its input just after. */
  private hasTimedOut(recorder: Recorder, currentFrame: number): boolean {
    if (currentFrame < recorder.getInputFrame(recorder.endFrame)) return false;
    const overdueSinceFrame = this.overdueSinceFrames.get(recorder) ?? currentFrame;
    this.overdueSinceFrames.set(recorder, overdueSinceFrame);
    return currentFrame - overdueSinceFrame > INPUT_TIMEOUT_FRAME_COUNT;
  }

  private finish(recorder: Recorder): void {
    this.recorders = this.recorders.filter((other) => other !== recorder);
    let recording: FinishedRecording | null = null;
    try {
      recording = recorder.finish();
    } catch {
      recorder.writer.close();
    }
    this.deliveredRecorder = recorder;
    if (recording) this.listener.onRecordingFinished(recording);
    else this.listener.onRecordingUnfinished(recorder.options.id);
    this.deliveredRecorder = null;
  }
}
