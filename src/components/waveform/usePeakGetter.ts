import { useLayoutEffect, useReducer } from 'react';

import type { Clip, Song } from '@/song/model';
import { useEngine } from '@/store/hooks';

/**
 * Returns a function that gives the peaks of a clip of `song`, or null while they are pending or
 * missing. The caller renders again when pending peaks arrive.
 */
export function usePeakGetter(song: Song): (clip: Clip) => Uint8Array | null {
  const { peaks: peakCache } = useEngine();
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  // The peaks of a short file can arrive before a passive effect would run.
  useLayoutEffect(() => peakCache.subscribe(renderAgain), [peakCache]);

  return (clip) => {
    const lookup = peakCache.getPeaks(song.audioFiles[clip.audioFileId]);
    return typeof lookup === 'string' ? null : lookup;
  };
}
