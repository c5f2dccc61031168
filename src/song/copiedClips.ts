import { addClips, cloneClip, getClipAudioFiles } from './clips';
import { type AudioFile, type Clip, type Song, TRACK_COUNT } from './model';
import { normalizeBeat } from './sliceClip';
import { getClipsBeatRange } from './timing';
import { findArmedTrack, getClipTracks } from './tracks';

/** Clips with all that is needed to insert them into any song, even once their own is deleted. */
export interface CopiedClips {
  clips: Clip[];
  audioFiles: AudioFile[];
  /** Lane of each `trackId` in `clips`. */
  trackIndexById: Record<string, number>;
  /** Start of the earliest clip. */
  startBeat: number;
}

/** `clips` must not be empty. */
export function copyClips(song: Song, clips: readonly Clip[]): CopiedClips {
  const tracks = getClipTracks(song, clips);
  return {
    clips: [...clips],
    audioFiles: getClipAudioFiles(song, clips),
    trackIndexById: Object.fromEntries(tracks.map((track) => [track.id, track.index])),
    startBeat: getClipsBeatRange(clips, song.baseTempoBpm).startBeat,
  };
}

/** Adds the clips with new ids, by default on their original beats and lanes. */
export function insertCopiedClips(
  song: Song,
  copied: CopiedClips,
  createId: () => string,
  { deltaBeats, deltaTrackIndex } = { deltaBeats: 0, deltaTrackIndex: 0 },
): Song {
  const clips = copied.clips.map(cloneClip);
  for (const clip of clips) {
    clip.id = createId();
    clip.trackId = song.tracks[copied.trackIndexById[clip.trackId] + deltaTrackIndex].id;
    clip.startBeat = normalizeBeat(clip.startBeat + deltaBeats);
  }
  return addClips(song, clips, copied.audioFiles);
}

function getPasteDeltaTrackIndex(song: Song, copied: CopiedClips): number {
  const armedTrack = findArmedTrack(song);
  if (!armedTrack) return 0;
  const trackIndexes = Object.values(copied.trackIndexById);
  return Math.min(
    armedTrack.index - Math.min(...trackIndexes),
    TRACK_COUNT - 1 - Math.max(...trackIndexes),
  );
}

/**
 * The earliest clip lands on `beat`. The top lane lands on the armed track, or higher if the
 * bottom lane would pass the last track. With no track armed, the clips keep their lanes.
 */
export function pasteCopiedClips(
  song: Song,
  copied: CopiedClips,
  beat: number,
  createId: () => string,
): Song {
  return insertCopiedClips(song, copied, createId, {
    deltaBeats: beat - copied.startBeat,
    deltaTrackIndex: getPasteDeltaTrackIndex(song, copied),
  });
}

/** `stretchedFiles[i]` holds the audio of `copied.audioFiles[i]` at `ratio` times its length. */
export function stretchCopiedClips(
  copied: CopiedClips,
  stretchedFiles: AudioFile[],
  ratio: number,
): CopiedClips {
  const stretchedIdById = Object.fromEntries(
    copied.audioFiles.map((file, index) => [file.id, stretchedFiles[index].id]),
  );
  const clips = copied.clips.map((clip) => ({
    ...clip,
    audioFileId: stretchedIdById[clip.audioFileId],
    offsetSec: clip.offsetSec * ratio,
    durationSec: clip.durationSec * ratio,
  }));
  return { ...copied, clips, audioFiles: stretchedFiles };
}
