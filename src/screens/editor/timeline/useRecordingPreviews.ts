import { useEffect, useState } from 'react';

import type { RecordingPreview } from '@/audio/engineStatus';
import { useAppSelector, useEngine } from '@/store/hooks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';

/** About the time in which a waveform grows by one bar when the view shows four bars. */
const POLL_INTERVAL_MS = 100;
const NO_PREVIEWS: RecordingPreview[] = [];

/** Polls the engine while `isActive` and in the foreground, and renders when the result changes. */
function usePolledPreviews<T>(isActive: boolean, select: (previews: RecordingPreview[]) => T): T {
  const engine = useEngine();
  const isForeground = useAppSelector((state) => state.transport.isForeground);
  const [value, setValue] = useState(() => select(NO_PREVIEWS));
  useEffect(() => {
    if (!isActive || !isForeground) return;
    const intervalId = setInterval(
      () => setValue(select(engine.getRecordingPreviews())),
      POLL_INTERVAL_MS,
    );
    return () => {
      clearInterval(intervalId);
      setValue(select(NO_PREVIEWS));
    };
  }, [engine, isActive, isForeground, select]);
  return isActive ? value : select(NO_PREVIEWS);
}

function copyPreviews(previews: RecordingPreview[]): RecordingPreview[] {
  // Peaks change in place, so every poll has to produce a new value.
  return [...previews];
}

function getFirstStartBeat(previews: RecordingPreview[]): number | null {
  return previews[0]?.startBeat ?? null;
}

/** The clips that are being recorded. */
export function useRecordingPreviews(): RecordingPreview[] {
  const isActive = useAppSelector((state) => selectEngineStatus(state).recordings.length > 0);
  return usePolledPreviews(isActive, copyPreviews);
}

/** The start of the first loop until the tap that closes it; otherwise null. */
export function useFirstLoopStartBeat(): number | null {
  const isActive = useAppSelector((state) =>
    selectEngineStatus(state).recordings.some(({ kind }) => kind === 'firstLoop'),
  );
  return usePolledPreviews(isActive, getFirstStartBeat);
}
