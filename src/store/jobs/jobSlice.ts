import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type JobKind = 'bounce' | 'merge' | 'fitTempo' | 'mixdown' | 'import' | 'backup' | 'restore';

interface Job {
  kind: JobKind;
  /** 0 to 1. */
  progress: number;
}

const jobSlice = createSlice({
  name: 'job',
  initialState: null as Job | null,
  reducers: {
    startJob: (_state, action: PayloadAction<JobKind>) => ({ kind: action.payload, progress: 0 }),
    setJobProgress(job, action: PayloadAction<number>) {
      if (job) job.progress = action.payload;
    },
    endJob: () => null,
  },
});

export const { startJob, setJobProgress, endJob } = jobSlice.actions;
export const jobReducer = jobSlice.reducer;

export function selectJob(state: { job: Job | null }): Job | null {
  return state.job;
}
