// Songs for tests of pure edits. Their audio files exist only as records.
import { randomUUID } from 'node:crypto';

import { createAudioFile } from '@/audio/wav/storedWav';
import { addClips } from '@/song/clips';
import {
  convertBeatsToFrames,
  convertBeatsToSeconds,
  convertSecondsToBeats,
  getClipEndBeat,
} from '@/song/timing';

import { createEmptySong, createTestClip } from './storedSongs';

export const createId = () => randomUUID();

/** Each element of `clipSpecs` describes, in beats, one clip with a file of its own. */
export function createTestSong(clipSpecs = [], { tempoBpm = 120, timeSignature = '4/4' } = {}) {
  let song = createEmptySong({ createId }, { name: 'Test song', tempoBpm, timeSignature });
  for (const spec of clipSpecs) {
    const {
      beatCount = 4,
      offsetBeats = 0,
      fileBeatCount = offsetBeats + beatCount,
      ...clipFields
    } = spec;
    const frameCount = convertBeatsToFrames(fileBeatCount, tempoBpm);
    const file = createAudioFile(createId(), 1, frameCount, false);
    const clip = createTestClip({ createId }, song, file, {
      ...clipFields,
      offsetSec: convertBeatsToSeconds(offsetBeats, tempoBpm),
      durationSec: convertBeatsToSeconds(beatCount, tempoBpm),
    });
    song = addClips(song, [clip], [file]);
  }
  return song;
}

/** The lane and the span of each clip, in stacking order. */
export function getClipLayout(song, clips = song.clips) {
  return clips.map((clip) => ({
    trackIndex: song.tracks.findIndex((track) => track.id === clip.trackId),
    startBeat: clip.startBeat,
    endBeat: getClipEndBeat(clip, song.baseTempoBpm),
  }));
}

/** The span of its file that `clip` plays, as `[first beat, end beat]`. */
export function getFileSpanBeats(song, clip) {
  return [clip.offsetSec, clip.offsetSec + clip.durationSec].map((seconds) =>
    convertSecondsToBeats(seconds, song.baseTempoBpm),
  );
}
