import type { MixFormat, MixScope } from '@/audio/render/renderMix';
import type { JobOptions } from '@/jobs/runJob';

import { selectOpenSong } from '../editor/editorSelectors';
import { type JobOutcome, runStoreJob } from '../jobs/jobThunks';
import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { moveCacheFileToPasteboard, shareCacheFile } from './systemFiles';

export interface MixdownRequest {
  scope: MixScope['kind'];
  format: MixFormat;
  /** The pasteboard takes one audio file, so the scope `tracks` needs `share`. */
  destination: 'share' | 'pasteboard';
}

/** Renders the open song as it is now, while playback and editing continue. */
export function mixDown(request: MixdownRequest): AppThunk<Promise<JobOutcome>> {
  return async (dispatch, getState, { engine }) => {
    const song = selectOpenSong(getState());
    if (!song) return 'failed';
    const scope: MixScope =
      request.scope === 'selection'
        ? { song, kind: 'selection', clipIds: getState().editor.selectedClipIds }
        : { song, kind: request.scope };

    let fileToShare = null as { cachePath: string; mimeType: string } | null;
    const render = async ({ onProgress, signal }: JobOptions): Promise<void> => {
      const file = await engine.renderMix(scope, request.format, onProgress, signal);
      if (request.destination === 'share') {
        fileToShare = file;
      } else {
        await dispatch(moveCacheFileToPasteboard(file.cachePath, file.mimeType));
        dispatch(
          showNotice({ message: 'Audio copied. Paste it in another app.', tone: 'success' }),
        );
      }
    };
    const outcome = await dispatch(runStoreJob('mixdown', render, 'Mixdown failed'));
    if (fileToShare) await dispatch(shareCacheFile(fileToShare.cachePath, fileToShare.mimeType));
    return outcome;
  };
}
