import { createSong, type NewSongValues } from '@/song/createSong';
import type { AudioFile, Clip, Song, Track } from '@/song/model';
import { convertBeatsToSeconds } from '@/song/timing';

import type { Instrument } from './synthesizePart';

/** Clips of one synthesized part on one track. */
export interface TrackOutline {
  instrument: Instrument;
  /** Length of the part, and of each clip unless the clip says otherwise. */
  beatCount: number;
  clips: { startBeat: number; beatCount?: number; reversed?: boolean }[];
  track?: Partial<Track>;
}

export interface SongOutline extends NewSongValues {
  id: string;
  ageHours: number;
  tracks: TrackOutline[];
  overrides?: Partial<Song>;
}

export type GetPartFile = (
  instrument: Instrument,
  beatCount: number,
  tempoBpm: number,
) => AudioFile;

const MILLISECONDS_PER_HOUR = 3_600_000;

export function repeatClip(clipCount: number, intervalBeats: number): TrackOutline['clips'] {
  return Array.from({ length: clipCount }, (_, index) => ({ startBeat: index * intervalBeats }));
}

export function buildSong(outline: SongOutline, getPartFile: GetPartFile): Song {
  let idCount = 0;
  const createId = (): string => `${outline.id}-${idCount++}`;
  const createdAt = new Date(Date.now() - outline.ageHours * MILLISECONDS_PER_HOUR).toISOString();
  const song = createSong(outline, createId, createdAt);

  outline.tracks.forEach(({ instrument, beatCount, clips, track }, index) => {
    Object.assign(song.tracks[index], track);
    for (const clip of clips) {
      const audioFile = getPartFile(instrument, beatCount, outline.tempoBpm);
      song.audioFiles[audioFile.id] = audioFile;
      song.clips.push({
        id: createId(),
        trackId: song.tracks[index].id,
        audioFileId: audioFile.id,
        startBeat: clip.startBeat,
        offsetSec: 0,
        durationSec: convertBeatsToSeconds(clip.beatCount ?? beatCount, outline.tempoBpm),
        reversed: clip.reversed ?? false,
        gain: 1,
      } satisfies Clip);
    }
  });
  return { ...song, id: outline.id, ...outline.overrides };
}
