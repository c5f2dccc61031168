import { useSyncExternalStore } from 'react';

import type { PeakLookup } from '@/audio/peaks/PeakCache';
import type { AudioFile } from '@/song/model';
import { useEngine } from '@/store/hooks';

export function usePeaks(file: AudioFile): PeakLookup {
  const { peaks } = useEngine();
  return useSyncExternalStore(peaks.subscribe, () => peaks.getPeaks(file));
}
