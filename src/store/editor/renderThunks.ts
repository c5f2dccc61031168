// Edits that write a new audio file. Each changes nothing unless its job completes.

import { renderClips } from '@/audio/render/renderClips';
import { resampleAudioFile } from '@/audio/render/resampleAudioFile';
import type { JobOptions } from '@/jobs/runJob';
import { UserFacingError } from '@/jobs/UserFacingError';
import { getClipIds, getClipsByIds } from '@/song/clips';
import {
  type CopiedClips,
  copyClips,
  insertCopiedClips,
  stretchCopiedClips,
} from '@/song/copiedClips';
import { applyBounce, applyMerge, type JoinedAudio } from '@/song/joinClips';
import type { AudioFile, Clip, Song } from '@/song/model';
import { getTrack } from '@/song/tracks';

import { type JobOutcome, runStoreJob } from '../jobs/jobThunks';
import { selectSongById } from '../library/librarySelectors';
import { showNotice } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { checkClipCapacity, commitNewClips, formatClipCount } from './addClipThunks';
import { selectOpenSong, selectSelectedClips } from './editorSelectors';

interface JoinRequest {
  kind: 'bounce' | 'merge';
  failureMessage: string;
  getSourceClips(song: Song): Clip[];
  /** The tracks whose volume is baked into the result. */
  volumeTrackIds: readonly string[];
  applyResult(song: Song, sourceClips: Clip[], audio: JoinedAudio, clipId: string): Song;
}

function areSourcesUnchanged(request: JoinRequest, song: Song, currentSong: Song): boolean {
  const clips = request.getSourceClips(song);
  const currentClips = request.getSourceClips(currentSong);
  return (
    clips.length === currentClips.length &&
    clips.every((clip, index) => clip === currentClips[index]) &&
    request.volumeTrackIds.every(
      (trackId) => getTrack(song, trackId).volume === getTrack(currentSong, trackId).volume,
    )
  );
}

function runJoinJob(song: Song, request: JoinRequest): AppThunk<Promise<JobOutcome>> {
  return (dispatch, getState, { services, engine, persistence }) => {
    const sourceClips = request.getSourceClips(song);
    const mix = { applyTrackVolume: request.volumeTrackIds.length > 0 };
    const joinSourceClips = async (options: JobOptions): Promise<void> => {
      const audio = await renderClips(engine.renderContext, song, sourceClips, mix, options);
      const currentSong = selectSongById(getState(), song.id);
      if (!currentSong || !areSourcesUnchanged(request, song, currentSong)) {
        persistence.releaseAudioFile(audio.audioFile.id);
        throw new UserFacingError(
          `The sources of the ${request.kind} in song "${song.id}" changed during the render`,
          'The clips were changed meanwhile. Try again.',
        );
      }
      const edit = (): Song =>
        request.applyResult(currentSong, sourceClips, audio, services.createId());
      dispatch(commitNewClips(song.id, request.kind, edit));
    };
    return dispatch(runStoreJob(request.kind, joinSourceClips, request.failureMessage));
  };
}

export function bounceSelection(): AppThunk<Promise<JobOutcome>> {
  return async (dispatch, getState) => {
    const song = selectOpenSong(getState());
    const clipIds = getClipIds(selectSelectedClips(getState()));
    if (!song || clipIds.length < 2) return 'failed';
    return dispatch(
      runJoinJob(song, {
        kind: 'bounce',
        failureMessage: 'Bounce failed',
        getSourceClips: (version) => getClipsByIds(version, clipIds),
        volumeTrackIds: [],
        applyResult: applyBounce,
      }),
    );
  };
}

/** The clips of `targetTrackId` join the merge, whether or not it is in `sourceTrackIds`. */
export function mergeTracks(
  sourceTrackIds: readonly string[],
  targetTrackId: string,
): AppThunk<Promise<JobOutcome>> {
  return async (dispatch, getState) => {
    const song = selectOpenSong(getState());
    const trackIds = [...new Set([...sourceTrackIds, targetTrackId])];
    const getSourceClips = (version: Song): Clip[] =>
      version.clips.filter((clip) => trackIds.includes(clip.trackId));
    if (!song || trackIds.length < 2 || getSourceClips(song).length === 0) return 'failed';
    return dispatch(
      runJoinJob(song, {
        kind: 'merge',
        failureMessage: 'Merge failed',
        getSourceClips,
        volumeTrackIds: trackIds,
        applyResult: (version, sourceClips, audio, clipId) =>
          applyMerge(version, sourceClips, audio, clipId, targetTrackId),
      }),
    );
  };
}

function insertIntoSong(targetSong: Song, copied: CopiedClips): AppThunk {
  return (dispatch, _getState, { services }) => {
    const edit = (song: Song): Song => insertCopiedClips(song, copied, services.createId);
    dispatch(commitNewClips(targetSong.id, 'paste', edit));
    const message = `Copied ${formatClipCount(copied.clips.length)} to “${targetSong.name}”`;
    dispatch(showNotice({ message, tone: 'success' }));
  };
}

function runFitTempoJob(
  targetSong: Song,
  copied: CopiedClips,
  ratio: number,
): AppThunk<Promise<JobOutcome>> {
  return (dispatch, getState, { engine, persistence }) => {
    const copyStretchedClips = async ({ signal, onProgress }: JobOptions): Promise<void> => {
      const stretchedFiles: AudioFile[] = [];
      try {
        for (const [index, file] of copied.audioFiles.entries()) {
          const stretchedFile = await resampleAudioFile(engine.renderContext, file, ratio, {
            signal,
            onProgress: (fraction) => onProgress?.((index + fraction) / copied.audioFiles.length),
          });
          stretchedFiles.push(stretchedFile);
        }
        if (selectSongById(getState(), targetSong.id)?.baseTempoBpm !== targetSong.baseTempoBpm) {
          throw new UserFacingError(
            `Song "${targetSong.id}" was deleted or changed baseTempoBpm during the render`,
            'The other song was changed meanwhile.',
          );
        }
      } catch (error) {
        for (const file of stretchedFiles) persistence.releaseAudioFile(file.id);
        throw error;
      }
      dispatch(insertIntoSong(targetSong, stretchCopiedClips(copied, stretchedFiles, ratio)));
    };
    return dispatch(runStoreJob('fitTempo', copyStretchedClips, 'Copy failed'));
  };
}

/**
 * The clips keep their start beats and lanes, and share their files. With `fitToTempo` they also
 * keep their length in beats, which needs resampled files if the base tempos differ.
 */
export function copySelectionToSong(
  targetSongId: string,
  { fitToTempo }: { fitToTempo: boolean },
): AppThunk<Promise<JobOutcome>> {
  return async (dispatch, getState) => {
    const song = selectOpenSong(getState());
    const clips = selectSelectedClips(getState());
    const targetSong = selectSongById(getState(), targetSongId);
    if (!song || !targetSong || clips.length === 0) return 'failed';
    if (!dispatch(checkClipCapacity(targetSong, clips.length))) return 'failed';
    const copied = copyClips(song, clips);
    const ratio = song.baseTempoBpm / targetSong.baseTempoBpm;
    if (fitToTempo && ratio !== 1) return dispatch(runFitTempoJob(targetSong, copied, ratio));
    dispatch(insertIntoSong(targetSong, copied));
    return 'completed';
  };
}
