import { type Song, type TimeSignature, TRACK_COUNT } from './model';
import { getBeatsPerBar } from './timing';

const INITIAL_LOOP_BAR_COUNT = 4;

export interface NewSongValues {
  name: string;
  tempoBpm: number;
  timeSignature: TimeSignature;
}

export function createSong(values: NewSongValues, createId: () => string, createdAt: string): Song {
  return {
    id: createId(),
    name: values.name,
    tempoBpm: values.tempoBpm,
    baseTempoBpm: values.tempoBpm,
    timeSignature: values.timeSignature,
    loopStartBeat: 0,
    loopEndBeat: INITIAL_LOOP_BAR_COUNT * getBeatsPerBar(values.timeSignature),
    loopEnabled: false,
    createdAt,
    updatedAt: createdAt,
    tracks: Array.from({ length: TRACK_COUNT }, (_, index) => ({
      id: createId(),
      index,
      name: `Track ${index + 1}`,
      volume: 1,
      muted: false,
      soloed: false,
      armed: false,
    })),
    clips: [],
    audioFiles: {},
  };
}
