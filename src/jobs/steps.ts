import type { Job } from './runJob';

/** Work that pauses after each short step, so that it can run in a job's slices or at once. */
export type Steps<Result> = Generator<void, Result, void>;

export function runStepsNow<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function runStepsInJob<Result>(steps: Steps<Result>, job: Job): Promise<Result> {
  for (;;) {
    const step = steps.next();
    await job.completeWork(0);
    if (step.done) return step.value;
  }
}

/** Converts `items` in chunks of `chunkLength`, one chunk a step. */
export function* mapChunks<Item, Result>(
  items: readonly Item[],
  chunkLength: number,
  convert: (chunk: Item[]) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += chunkLength) {
    results.push(convert(items.slice(index, index + chunkLength)));
    yield;
  }
  return results;
}
