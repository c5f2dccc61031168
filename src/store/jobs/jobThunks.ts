import { JobCancelledError, type JobOptions } from '@/jobs/runJob';
import { UserFacingError } from '@/jobs/UserFacingError';

import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { endJob, type JobKind, selectJob, setJobProgress, startJob } from './jobSlice';

export type JobOutcome = 'completed' | 'cancelled' | 'failed';

/**
 * Runs `work` as the one job of the app. A failure shows `failureMessage`, which has no final
 * period, followed by the `userMessage` of a `UserFacingError`.
 */
export function runStoreJob(
  kind: JobKind,
  work: (options: JobOptions) => Promise<void>,
  failureMessage: string,
): AppThunk<Promise<JobOutcome>> {
  return async (dispatch, getState, { runningJob }) => {
    if (selectJob(getState())) {
      dispatch(showNotice({ message: 'Riffspool is still busy. Try again in a moment.' }));
      return 'failed';
    }
    // Whole percent steps limit a job to 100 progress actions.
    const onProgress = (fraction: number): void => {
      const progress = Math.floor(fraction * 100) / 100;
      if (progress !== selectJob(getState())?.progress) dispatch(setJobProgress(progress));
    };
    runningJob.abortController = new AbortController();
    dispatch(startJob(kind));
    try {
      await work({ signal: runningJob.abortController.signal, onProgress });
      return 'completed';
    } catch (error) {
      if (error instanceof JobCancelledError) return 'cancelled';
      const cause = error instanceof UserFacingError ? `. ${error.userMessage}` : '';
      dispatch(showNotice({ message: failureMessage + cause, tone: 'error' }));
      return 'failed';
    } finally {
      runningJob.abortController = null;
      dispatch(endJob());
    }
  };
}

export function cancelJob(): AppThunk {
  return (_dispatch, _getState, { runningJob }) => {
    runningJob.abortController?.abort();
  };
}
