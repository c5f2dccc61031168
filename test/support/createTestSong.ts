// Songs for tests of pure edits. Their audio files exist only as records.
import { randomUUID } from 'node:crypto';

import { createAudioFile } from '@/audio/wav/storedWav';
import { addClips } from '@/song/clips';
import { createSong } from '@/song/createSong';
import {
  convertBeatsToFrames,
  convertBeatsToSeconds,
  convertSecondsToBeats,
  getClipEndBeat,
} from '@/song/timing';

export const createId = () => randomUUID();

/** Each element of `clipSpecs` describes, in beats, one clip with a file of its own. */
export function createTestSong(clipSpecs = [], { tempoBpm = 120, timeSignature = '4/4' } = {}) {
  const values = { name: 'Test song', tempoBpm, timeSignature };
  let song = createSong(values, createId, '2026-01-01T00:00:00.000Z');
  for (const spec of clipSpecs) {
    const { trackIndex = 0, startBeat = 0, beatCount = 4, offsetBeats = 0, ...rest } = spec;
    const { fileBeatCount = offsetBeats + beatCount, reversed = false, gain = 1 } = rest;
    const frameCount = convertBeatsToFrames(fileBeatCount, tempoBpm);
    const file = createAudioFile(createId(), 1, frameCount, false);
    const clip = {
      id: createId(),
      trackId: song.tracks[trackIndex].id,
      audioFileId: file.id,
      startBeat,
      offsetSec: convertBeatsToSeconds(offsetBeats, tempoBpm),
      durationSec: convertBeatsToSeconds(beatCount, tempoBpm),
      reversed,
      gain,
    };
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
