import { TIME_SIGNATURES, TRACK_COUNT } from '@/song/model';

import { createRandom } from '../fake/createRandom';
import type { SongOutline, TrackOutline } from './buildSong';
import { INSTRUMENTS } from './synthesizePart';

const SONG_COUNT = 500;
const TEMPO_BPM = 120;
const PART_BEAT_COUNT = 16;

const ADJECTIVES = ['Slow', 'Golden', 'Rainy', 'Electric', 'Sunday', 'Quiet', 'Velvet', 'Paper'];
const NOUNS = ['Groove', 'Sketch', 'Waltz', 'Riff', 'Chorus', 'Lullaby', 'Shuffle', 'Jam'];

/** One song of 30 minutes with 2,000 clips, and 499 songs of up to 3 minutes and 100 clips. */
export function createLargeLibrary(): SongOutline[] {
  const getRandom = createRandom(1);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(getRandom() * items.length)];

  const createTracks = (trackCount: number, clipCount: number, minutes: number): TrackOutline[] => {
    const clipsPerTrack = Math.floor(clipCount / trackCount);
    const intervalBeats = (minutes * TEMPO_BPM - PART_BEAT_COUNT) / (clipsPerTrack - 1);
    return Array.from({ length: trackCount }, () => ({
      instrument: pickItem(INSTRUMENTS),
      beatCount: PART_BEAT_COUNT,
      clips: Array.from({ length: clipsPerTrack }, (_, index) => ({
        startBeat: Math.round(index * intervalBeats),
        beatCount: pickItem([8, 12, PART_BEAT_COUNT, PART_BEAT_COUNT]),
        reversed: getRandom() < 0.1,
      })),
    }));
  };

  const largeSong: SongOutline = {
    id: 'large',
    name: 'Thirty Minutes',
    tempoBpm: TEMPO_BPM,
    timeSignature: '4/4',
    ageHours: 0,
    tracks: createTracks(TRACK_COUNT, 2000, 30),
  };
  const otherSongs = Array.from({ length: SONG_COUNT - 1 }, (_, index): SongOutline => {
    const trackCount = 1 + Math.floor(getRandom() * TRACK_COUNT);
    return {
      id: `song-${index + 1}`,
      name: `${pickItem(ADJECTIVES)} ${pickItem(NOUNS)} ${index + 1}`,
      tempoBpm: TEMPO_BPM,
      timeSignature: pickItem(TIME_SIGNATURES),
      ageHours: (index + 1) * 19,
      tracks: createTracks(trackCount, trackCount * 12.5, pickItem([1, 2, 3])),
    };
  });
  return [largeSong, ...otherSongs];
}
