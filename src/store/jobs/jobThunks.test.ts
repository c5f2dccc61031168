import { runJob } from '@/jobs/runJob';
import { UserFacingError } from '@/jobs/UserFacingError';

import { createStoreRig } from '../../../test/support/createStoreRig';
import { selectCurrentNotice } from '../notices/noticeSlice';
import { selectJob } from './jobSlice';
import { cancelJob, runStoreJob } from './jobThunks';

let rig;

beforeEach(async () => {
  rig = await createStoreRig();
});

function startMixdown(work) {
  return rig.dispatch(runStoreJob('mixdown', work, 'Mixdown failed'));
}

function runSteps(options) {
  return runJob(options, async (job) => {
    job.addWork(5000);
    for (let step = 0; step < 5000; step++) await job.completeWork(1);
  });
}

test('the state holds the job only while it runs', async () => {
  const outcome = startMixdown(runSteps);
  expect(selectJob(rig.getState())).toEqual({ kind: 'mixdown', progress: 0 });
  expect(await outcome).toBe('completed');
  expect(selectJob(rig.getState())).toBeNull();
});

test('progress is dispatched once per percent', async () => {
  const progressValues = [];
  rig.store.subscribe(() => progressValues.push(selectJob(rig.getState())?.progress));
  await startMixdown(runSteps);
  expect(progressValues.slice(0, -1)).toEqual(Array.from({ length: 101 }, (_, step) => step / 100));
});

test('a cancelled job shows no notice', async () => {
  const outcome = startMixdown(runSteps);
  rig.dispatch(cancelJob());
  expect(await outcome).toBe('cancelled');
  expect(selectCurrentNotice(rig.getState())).toBeNull();
});

test('a second job is refused and the first continues', async () => {
  const outcomes = await Promise.all([startMixdown(runSteps), startMixdown(runSteps)]);
  expect(outcomes).toEqual(['completed', 'failed']);
});

test.each([
  [new Error('EIO'), 'Mixdown failed'],
  [new UserFacingError('ENOSPC', 'Storage is full.'), 'Mixdown failed. Storage is full.'],
])('%s shows "%s"', async (error, message) => {
  expect(await startMixdown(() => Promise.reject(error))).toBe('failed');
  expect(selectCurrentNotice(rig.getState())).toMatchObject({ message, tone: 'error' });
});
