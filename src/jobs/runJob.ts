import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

/** A slice ends when a step as long as the last one would pass this time. Steps take about 2 ms. */
const SLICE_BUDGET_MS = 5;

export interface JobOptions {
  signal?: AbortSignal;
  /** `fraction` never decreases, and is 1 when the job has succeeded. */
  onProgress?: (fraction: number) => void;
}

/** Work is counted in a unit of the job's choice, such as frames or bytes. */
export interface Job {
  /** Announces work. Work that is added later slows the progress instead of moving it back. */
  addWork(unitCount: number): void;
  /**
   * Awaited after each step. Reports progress, yields to the event loop at the end of a slice,
   * and rejects with `JobCancelledError` once the signal is aborted.
   */
  completeWork(unitCount: number): Promise<void>;
}

export class JobCancelledError extends Error {
  override readonly name = 'JobCancelledError';

  constructor() {
    super('The job was cancelled through its signal');
  }
}

/**
 * Waits until pending events and React's updates have run. A timer would not do: on a phone it
 * waits for the next display frame, and on Android it stops in the background.
 */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => unstable_scheduleCallback(unstable_LowPriority, () => resolve()));
}

/** Runs `work` on the JavaScript thread in slices, between which playback and the UI run. */
export async function runJob<Result>(
  { signal, onProgress }: JobOptions,
  work: (job: Job) => Promise<Result>,
): Promise<Result> {
  let fraction = 0;
  let remainingUnitCount = 0;
  let sliceStartMs = performance.now();
  let stepStartMs = sliceStartMs;

  function throwIfCancelled(): void {
    if (signal?.aborted) throw new JobCancelledError();
  }

  function addWork(unitCount: number): void {
    remainingUnitCount += unitCount;
  }

  async function completeWork(unitCount: number): Promise<void> {
    if (unitCount < remainingUnitCount) {
      fraction += ((1 - fraction) * unitCount) / remainingUnitCount;
      onProgress?.(fraction);
    }
    remainingUnitCount = Math.max(0, remainingUnitCount - unitCount);
    const nowMs = performance.now();
    const nextStepEndMs = nowMs + (nowMs - stepStartMs);
    stepStartMs = nowMs;
    if (nextStepEndMs - sliceStartMs > SLICE_BUDGET_MS) {
      await yieldToEventLoop();
      sliceStartMs = stepStartMs = performance.now();
    }
    throwIfCancelled();
  }

  throwIfCancelled();
  const result = await work({ addWork, completeWork });
  onProgress?.(1);
  return result;
}
