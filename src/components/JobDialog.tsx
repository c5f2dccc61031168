import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { type JobKind, selectJob } from '@/store/jobs/jobSlice';
import { cancelJob } from '@/store/jobs/jobThunks';

import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';

/** A mixdown has no entry, because its sheet shows the progress. */
const JOB_TEXTS: Partial<Record<JobKind, { title: string; activity: string }>> = {
  bounce: { title: 'Bounce', activity: 'Joining clips…' },
  merge: { title: 'Merge tracks', activity: 'Merging…' },
  fitTempo: { title: 'Copy to song', activity: 'Fitting to tempo…' },
  import: { title: 'Import audio', activity: 'Importing…' },
  backup: { title: 'Export Backup', activity: 'Packing the song…' },
  restore: { title: 'Import Backup', activity: 'Restoring the song…' },
};

export function JobDialog(): ReactElement {
  const dispatch = useAppDispatch();
  const job = useAppSelector(selectJob);
  const texts = job ? JOB_TEXTS[job.kind] : undefined;
  const handleCancel = (): void => dispatch(cancelJob());

  return (
    <Dialog
      isOpen={texts !== undefined}
      title={texts?.title ?? ''}
      actions={[{ label: 'Cancel', onPress: handleCancel }]}
      onClose={handleCancel}
    >
      {job && texts && <ProgressBar label={texts.activity} progress={job.progress} />}
    </Dialog>
  );
}
