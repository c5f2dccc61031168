import { JobCancelledError, runJob } from './runJob';

afterEach(() => jest.restoreAllMocks());

test('progress follows the completed work and ends at 1', async () => {
  const fractions = [];
  await runJob({ onProgress: (fraction) => fractions.push(fraction) }, async (job) => {
    job.addWork(4);
    for (let step = 0; step < 4; step++) await job.completeWork(1);
  });
  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

test('work that is added later does not move the progress back', async () => {
  const fractions = [];
  await runJob({ onProgress: (fraction) => fractions.push(fraction) }, async (job) => {
    job.addWork(2);
    await job.completeWork(1);
    job.addWork(9);
    await job.completeWork(1);
  });
  expect(fractions).toEqual([0.5, 0.55, 1]);
});

test('an aborted signal stops the job after its current step', async () => {
  const controller = new AbortController();
  let stepCount = 0;
  const result = runJob({ signal: controller.signal }, async (job) => {
    for (;;) {
      if (++stepCount === 3) controller.abort();
      await job.completeWork(1);
    }
  });
  await expect(result).rejects.toThrow(JobCancelledError);
  expect(stepCount).toBe(3);
});

test('a job with an already aborted signal does not start', async () => {
  const work = jest.fn();
  await expect(runJob({ signal: AbortSignal.abort() }, work)).rejects.toThrow(JobCancelledError);
  expect(work).not.toHaveBeenCalled();
});

test('a pending task runs before a job has worked for 8 ms', async () => {
  let clockMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => clockMs);
  let taskMs = Infinity;
  setImmediate(() => (taskMs = clockMs));
  await runJob({}, async (job) => {
    for (; clockMs < 30; clockMs += 1) await job.completeWork(1);
  });
  expect(taskMs).toBeLessThan(8);
});
