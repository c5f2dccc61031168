import { createAudioFile, StoredWavWriter } from '@/audio/wav/storedWav';
import { addClips, createClip } from '@/song/clips';
import { createSong } from '@/song/createSong';

import { createTone, sampleSignal } from './signals';

const SONG_VALUES = { name: 'Stored song', tempoBpm: 120, timeSignature: '4/4' };

export function createEmptySong({ createId }, values = {}) {
  return createSong({ ...SONG_VALUES, ...values }, createId, '2026-01-01T12:00:00.000Z');
}

export function createToneSamples(frequencyHz, durationSec = 0.1) {
  return sampleSignal(createTone(frequencyHz, 0.25), durationSec);
}

export function writeAudioFile({ documentFiles, createId }, channels, { cyclic = false } = {}) {
  const frameCount = channels[0].length;
  const file = createAudioFile(createId(), channels.length, frameCount, cyclic);
  const writer = new StoredWavWriter(documentFiles, file.path, file.channels);
  writer.writeFrames(0, channels);
  writer.finish(frameCount);
  return file;
}

/** By default the clip plays all of `file` from beat 0 of the first track. */
export function createTestClip({ createId }, song, file, { trackIndex = 0, ...clipFields } = {}) {
  const trackId = song.tracks[trackIndex].id;
  return { ...createClip(file, { id: createId(), trackId, startBeat: 0 }), ...clipFields };
}

/** Writes `channels` as an audio file and returns `song` with a clip of it. */
export function addStoredClip(services, song, { channels, cyclic, ...clipFields }) {
  const file = writeAudioFile(services, channels, { cyclic });
  return addClips(song, [createTestClip(services, song, file, clipFields)], [file]);
}

/** A mono clip on track 1, and a reversed and trimmed stereo clip on track 2. */
export function createSongWithAudio(services, values = {}) {
  const song = addStoredClip(services, createEmptySong(services, values), {
    channels: [createToneSamples(440)],
  });
  return addStoredClip(services, song, {
    channels: [createToneSamples(660), createToneSamples(880)],
    trackIndex: 1,
    startBeat: 0.125,
    offsetSec: 0.02,
    durationSec: 0.06,
    reversed: true,
    gain: 0.5,
  });
}

/** The content of every file in `files`, by path, in a form that `toEqual` compares quickly. */
export function snapshotFiles(files) {
  const paths = [...files.files.keys()];
  return Object.fromEntries(
    paths.map((path) => [path, Buffer.from(files.readBytes(path)).toString('latin1')]),
  );
}

export function listPaths(files, directoryPath = '') {
  return [...files.files.keys()].filter((path) => path.startsWith(directoryPath)).sort();
}

/** Makes each mutation for which `isFailing` returns true throw, as on a full disk. */
export function failMutations(files, isFailing = () => true) {
  files.onMutation = (mutation) => {
    if (isFailing(mutation)) throw new Error(`Cannot ${mutation.operation} "${mutation.path}"`);
  };
}

export function allowMutations(files) {
  files.onMutation = () => {};
}
