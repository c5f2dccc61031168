import * as z from 'zod';

import { createSet } from '@/song/collections';
import {
  type Clip,
  MAX_TEMPO_BPM,
  MAX_TRACK_VOLUME,
  MIN_TEMPO_BPM,
  type Song,
  TIME_SIGNATURES,
  TRACK_COUNT,
} from '@/song/model';
import { convertBeatsToFrames, SAMPLE_RATE } from '@/song/timing';

import { getAudioPath } from './paths';

// A song that fails this schema does not open. The bounds therefore lie well outside what editing
// produces, and exclude only what the engine and the screens cannot process.
const MAX_BEAT = 10_000_000;
const MAX_DURATION_SEC = 1_000_000;
const MAX_GAIN = 100;
const MAX_TEXT_LENGTH = 1000;
const ROUNDING_TOLERANCE = 0.001;

/** Ids become file names, so they have no separator. */
const fileIdSchema = z.string().regex(/^[\w-]{1,100}$/);
const textSchema = z.string().max(MAX_TEXT_LENGTH);
const tempoSchema = z.number().min(MIN_TEMPO_BPM).max(MAX_TEMPO_BPM);
const beatSchema = z.number().min(-ROUNDING_TOLERANCE).max(MAX_BEAT);
const secondsSchema = z.number().min(-ROUNDING_TOLERANCE).max(MAX_DURATION_SEC);

const trackSchema = z.object({
  id: textSchema,
  index: z.number(),
  name: textSchema,
  volume: z
    .number()
    .min(0)
    .max(MAX_TRACK_VOLUME + ROUNDING_TOLERANCE),
  muted: z.boolean(),
  soloed: z.boolean(),
  armed: z.boolean(),
});

const clipSchema = z.object({
  id: textSchema,
  trackId: z.string(),
  audioFileId: z.string(),
  startBeat: beatSchema,
  offsetSec: secondsSchema,
  durationSec: secondsSchema,
  reversed: z.boolean(),
  gain: z.number().min(0).max(MAX_GAIN),
});

const audioFileSchema = z.object({
  id: fileIdSchema,
  path: z.string(),
  sampleRate: z.literal(SAMPLE_RATE),
  channels: z.literal([1, 2]),
  lengthSec: secondsSchema,
  cyclic: z.boolean(),
});

function hasValidTracks({ tracks }: Song): boolean {
  const hasUniqueIds = new Set(tracks.map((track) => track.id)).size === tracks.length;
  return hasUniqueIds && tracks.every((track, index) => track.index === index);
}

/** The check passes a clip with an id that it has not seen, and a track and a file of the song. */
export function createClipCheck({ tracks, audioFiles }: Song): (clip: Clip) => boolean {
  const trackIds = createSet(tracks.map((track) => track.id));
  const audioFileIds = createSet(Object.keys(audioFiles));
  const clipIds = new Set<string>();
  return ({ id, trackId, audioFileId }) => {
    const previousIdCount = clipIds.size;
    clipIds.add(id);
    const isIdNew = clipIds.size > previousIdCount;
    return isIdNew && trackIds.has(trackId) && audioFileIds.has(audioFileId);
  };
}

function hasValidClips(song: Song): boolean {
  return song.clips.every(createClipCheck(song));
}

function hasValidAudioFiles({ audioFiles }: Song): boolean {
  return Object.entries(audioFiles).every(
    ([id, file]) => file.id === id && file.path === getAudioPath(id),
  );
}

function hasValidLoopRegion({ loopStartBeat, loopEndBeat, baseTempoBpm }: Song): boolean {
  return (
    convertBeatsToFrames(loopEndBeat, baseTempoBpm) >
    convertBeatsToFrames(loopStartBeat, baseTempoBpm)
  );
}

/** Leaves out what `createClipCheck` checks. */
export const clipsSchema: z.ZodType<Clip[], Clip[]> = z.compile(z.array(clipSchema));

/** Compiled, because launch validates every clip in the library: 14 times faster on Hermes. */
export const songSchema: z.ZodType<Song, Song> = z.compile(
  z
    .object({
      id: fileIdSchema,
      name: textSchema,
      tempoBpm: tempoSchema,
      baseTempoBpm: tempoSchema,
      timeSignature: z.enum(TIME_SIGNATURES),
      loopStartBeat: beatSchema,
      loopEndBeat: beatSchema,
      loopEnabled: z.boolean(),
      createdAt: z.iso.datetime(),
      updatedAt: z.iso.datetime(),
      tracks: z.array(trackSchema).length(TRACK_COUNT),
      clips: z.array(clipSchema),
      audioFiles: z.record(z.string(), audioFileSchema),
    })
    .refine(hasValidTracks, 'Each track must have a unique id and its position as index')
    .refine(hasValidClips, 'Each clip must have a unique id, a known trackId and audioFileId')
    .refine(hasValidAudioFiles, 'The key and the path of each audio file must match its id')
    .refine(hasValidLoopRegion, 'loopEndBeat must be at least one frame after loopStartBeat'),
);
