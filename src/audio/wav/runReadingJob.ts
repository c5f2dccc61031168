import { type Job, type JobOptions, runJob } from '@/jobs/runJob';
import type { FileStore } from '@/storage/FileStore';

import { AudioFileReader } from './AudioFileReader';

/** Runs a job with a reader of its own, whose files are closed when the job ends. */
export async function runReadingJob<Result>(
  files: FileStore,
  options: JobOptions,
  work: (job: Job, reader: AudioFileReader) => Promise<Result>,
): Promise<Result> {
  const reader = new AudioFileReader(files);
  try {
    return await runJob(options, (job) => work(job, reader));
  } finally {
    reader.closeAll();
  }
}
