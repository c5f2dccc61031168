import { addAudioFiles, getOtherClips, removeAudioFiles } from './clips';
import { matchSubset } from './collections';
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

/** The parts of one version of a song that another version does not have. */
interface SongSnapshot {
  /** In stacking order. */
  clips: Clip[];
  /** The index in `Song.clips` of each of `clips`. */
  clipIndexes: number[];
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

/** In stacking order. */
function findCommonClips(clips: Clip[], otherClips: Clip[]): Clip[] {
  if (clips === otherClips) return clips;
  const matches = matchSubset(clips, otherClips);
  return clips.filter((_clip, index) => matches[index]);
}

function findDifferingClipIndexes(clips: Clip[], commonClips: Clip[]): number[] {
  if (clips.length === commonClips.length) return [];
  const matches = matchSubset(clips, commonClips);
  const clipIndexes = new Array<number>(clips.length - commonClips.length);
  for (let index = 0, differingCount = 0; index < clips.length; index++) {
    if (!matches[index]) clipIndexes[differingCount++] = index;
  }
  return clipIndexes;
}

function findDifferingAudioFiles(song: Song, otherSong: Song): AudioFile[] {
  if (song.audioFiles === otherSong.audioFiles) return [];
  return Object.values(song.audioFiles).filter((file) => !otherSong.audioFiles[file.id]);
}

function createSnapshot(song: Song, otherSong: Song, commonClips: Clip[]): SongSnapshot {
  const clipIndexes = findDifferingClipIndexes(song.clips, commonClips);
  return {
    clips: clipIndexes.map((index) => song.clips[index]),
    clipIndexes,
    audioFiles: findDifferingAudioFiles(song, otherSong),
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
  const commonClips = findCommonClips(songBefore.clips, songAfter.clips);
  const beforeSnapshot = createSnapshot(songBefore, songAfter, commonClips);
  const afterSnapshot = createSnapshot(songAfter, songBefore, commonClips);
  if (isSnapshotEmpty(beforeSnapshot) && isSnapshotEmpty(afterSnapshot)) return null;
  return { beforeSnapshot, afterSnapshot };
}

function swapClips(song: Song, outgoing: SongSnapshot, incoming: SongSnapshot): Song {
  if (outgoing.clips.length + incoming.clips.length === 0) return song;
  const keptClips = getOtherClips(song, outgoing.clips);
  const clips: Clip[] = [];
  let keptIndex = 0;
  incoming.clips.forEach((clip, incomingIndex) => {
    while (clips.length < incoming.clipIndexes[incomingIndex]) clips.push(keptClips[keptIndex++]);
    clips.push(clip);
  });
  return { ...song, clips: clips.concat(keptClips.slice(keptIndex)) };
}

function swapSnapshot(song: Song, outgoing: SongSnapshot, incoming: SongSnapshot): Song {
  const outgoingFileIds = outgoing.audioFiles.map((file) => file.id);
  let result = swapClips(song, outgoing, incoming);
  result = addAudioFiles(removeAudioFiles(result, outgoingFileIds), incoming.audioFiles);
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
