import { addAudioFiles, getClipAudioFiles, pruneAudioFiles, removeClips } from './clips';
import { mergeFields } from './mergeFields';
import type { AudioFile, Clip, Song, Track } from './model';
import { updateTrack } from './tracks';

// The fields of a group are valid only in combination, so a change to one records them all.
const SONG_FIELD_GROUPS = [
  ['loopStartBeat', 'loopEndBeat'],
  ['loopEnabled'],
  ['tempoBpm', 'baseTempoBpm'],
] as const;
const TRACK_FIELD_GROUPS = [['volume'], ['muted'], ['soloed']] as const;

interface IndexedClip {
  /** Index in `Song.clips`. */
  index: number;
  clip: Clip;
}

/** The parts of one version of a song that another version does not have. */
interface SongSnapshot {
  /** In ascending order of index. */
  clips: IndexedClip[];
  /** The files that `clips` refer to. */
  audioFiles: AudioFile[];
  songFields: Partial<Song>;
  trackFields: { trackId: string; fields: Partial<Track> }[];
}

export interface SongChange {
  beforeSnapshot: SongSnapshot;
  afterSnapshot: SongSnapshot;
}

function pickDifferingFields<T>(
  source: T,
  other: T,
  fieldGroups: readonly (readonly (keyof T)[])[],
): Partial<T> {
  const fields: Partial<T> = {};
  for (const group of fieldGroups) {
    if (group.every((name) => source[name] === other[name])) continue;
    for (const name of group) fields[name] = source[name];
  }
  return fields;
}

function findDifferingClips(song: Song, otherSong: Song): IndexedClip[] {
  if (song.clips === otherSong.clips) return [];
  const otherClips = new Set(otherSong.clips);
  const differingClips: IndexedClip[] = [];
  song.clips.forEach((clip, index) => {
    if (!otherClips.has(clip)) differingClips.push({ index, clip });
  });
  return differingClips;
}

function omitIndexes(indexedClips: readonly IndexedClip[]): Clip[] {
  return indexedClips.map(({ clip }) => clip);
}

function createSnapshot(song: Song, otherSong: Song): SongSnapshot {
  const clips = findDifferingClips(song, otherSong);
  return {
    clips,
    audioFiles: getClipAudioFiles(song, omitIndexes(clips)),
    songFields: pickDifferingFields(song, otherSong, SONG_FIELD_GROUPS),
    trackFields: song.tracks
      .map((track) => ({
        trackId: track.id,
        fields: pickDifferingFields(track, otherSong.tracks[track.index], TRACK_FIELD_GROUPS),
      }))
      .filter(({ fields }) => Object.keys(fields).length > 0),
  };
}

function isSnapshotEmpty({ clips, songFields, trackFields }: SongSnapshot): boolean {
  return clips.length + Object.keys(songFields).length + trackFields.length === 0;
}

/**
 * Returns null when nothing that undo covers differs; names and arming are not covered.
 * Clips are compared by reference, and unchanged ones must keep their relative order.
 */
export function diffSongs(songBefore: Song, songAfter: Song): SongChange | null {
  const beforeSnapshot = createSnapshot(songBefore, songAfter);
  const afterSnapshot = createSnapshot(songAfter, songBefore);
  if (isSnapshotEmpty(beforeSnapshot) && isSnapshotEmpty(afterSnapshot)) return null;
  return { beforeSnapshot, afterSnapshot };
}

function insertClips(song: Song, indexedClips: readonly IndexedClip[]): Song {
  if (indexedClips.length === 0) return song;
  const clips: Clip[] = [];
  let nextIndex = 0;
  for (const { index, clip } of indexedClips) {
    while (clips.length < index && nextIndex < song.clips.length) {
      clips.push(song.clips[nextIndex++]);
    }
    clips.push(clip);
  }
  return { ...song, clips: clips.concat(song.clips.slice(nextIndex)) };
}

function swapSnapshot(song: Song, outgoing: SongSnapshot, incoming: SongSnapshot): Song {
  let result = removeClips(song, omitIndexes(outgoing.clips));
  result = insertClips(result, incoming.clips);
  result = pruneAudioFiles(addAudioFiles(result, incoming.audioFiles));
  for (const { trackId, fields } of incoming.trackFields) {
    result = updateTrack(result, trackId, fields);
  }
  return mergeFields(result, incoming.songFields);
}

export function revertSongChange(song: Song, change: SongChange): Song {
  return swapSnapshot(song, change.afterSnapshot, change.beforeSnapshot);
}

export function applySongChange(song: Song, change: SongChange): Song {
  return swapSnapshot(song, change.beforeSnapshot, change.afterSnapshot);
}
