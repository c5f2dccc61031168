import { TRACK_COUNT } from '@/song/model';

import { repeatClip, type SongOutline } from './buildSong';
import { INSTRUMENTS } from './synthesizePart';

const PORCH_GROOVE: SongOutline = {
  id: 'porch-groove',
  name: 'Porch Groove',
  tempoBpm: 96,
  timeSignature: '4/4',
  ageHours: 0.5,
  overrides: { loopEnabled: true },
  tracks: [
    { instrument: 'drums', beatCount: 8, clips: repeatClip(2, 8), track: { name: 'Drums' } },
    {
      instrument: 'guitar',
      beatCount: 16,
      clips: [{ startBeat: 0 }],
      track: { name: 'Guitar', volume: 1.1 },
    },
    {
      instrument: 'horn',
      beatCount: 8,
      clips: [{ startBeat: 4 }],
      track: { name: 'Trumpet', volume: 0.7 },
    },
    {
      instrument: 'voice',
      beatCount: 8,
      clips: [{ startBeat: 0 }, { startBeat: 8, reversed: true }],
      track: { name: 'Voice' },
    },
    { instrument: 'voice', beatCount: 8, clips: [], track: { name: 'Harmony' } },
  ],
};

export const DEMO_SONGS: SongOutline[] = [
  PORCH_GROOVE,
  {
    id: 'waltz-idea',
    name: 'Waltz Idea',
    tempoBpm: 100,
    timeSignature: '3/4',
    ageHours: 24,
    tracks: [
      { instrument: 'guitar', beatCount: 12, clips: repeatClip(15, 12), track: { name: 'Guitar' } },
      { instrument: 'keys', beatCount: 12, clips: repeatClip(6, 30), track: { name: 'Keys' } },
    ],
  },
  {
    id: 'late-night-horns',
    name: 'Late Night Horns',
    tempoBpm: 90,
    timeSignature: '6/8',
    ageHours: 4 * 24,
    tracks: [
      { instrument: 'horn', beatCount: 12, clips: repeatClip(13, 18), track: { name: 'Horns' } },
    ],
  },
  {
    id: 'song-1',
    name: 'Song 1',
    tempoBpm: 120,
    timeSignature: '4/4',
    ageHours: 8 * 24,
    overrides: { loopEnabled: true },
    tracks: [{ instrument: 'voice', beatCount: 16, clips: [{ startBeat: 0 }] }],
  },
];

/** Songs for the states that the demo songs do not show. */
export const EXTENDED_SONGS: SongOutline[] = [
  {
    id: 'full',
    name: 'Wednesday Morning Warm-Up With Every Instrument in the House',
    tempoBpm: 120,
    timeSignature: '4/4',
    ageHours: 2,
    overrides: { loopEnabled: true, tempoBpm: 104 },
    tracks: Array.from({ length: TRACK_COUNT }, (_, index) => ({
      instrument: INSTRUMENTS[index % INSTRUMENTS.length],
      beatCount: 8,
      clips: repeatClip(2, 8),
      track: { volume: 0.6, soloed: index < 2, muted: index === 2 },
    })),
  },
  {
    id: 'overlap',
    name: 'Layers',
    tempoBpm: 120,
    timeSignature: '4/4',
    ageHours: 3,
    overrides: { loopEnabled: true },
    tracks: [
      { instrument: 'guitar', beatCount: 8, clips: repeatClip(3, 3) },
      { instrument: 'keys', beatCount: 8, clips: [{ startBeat: 4 }, { startBeat: 4 }] },
    ],
  },
  { id: 'empty', name: 'Empty', tempoBpm: 120, timeSignature: '4/4', ageHours: 4, tracks: [] },
];
