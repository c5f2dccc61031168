import { createFakeServices } from '../../dev/fake/createFakeServices';
import { createSongWithAudio } from '../../test/support/storedSongs';
import { songSchema } from './songSchema';

const getFirstFile = (song) => song.audioFiles[song.clips[0].audioFileId];

function isValidAfter(mutate) {
  const song = createSongWithAudio(createFakeServices());
  mutate(song);
  return songSchema.safeParse(song).success;
}

describe('songSchema', () => {
  it.each([
    ['a start beat that rounding made negative', (song) => (song.clips[0].startBeat = -1e-12)],
    ['a fractional tempo', (song) => (song.baseTempoBpm = 97.3)],
    ['a name of 60 emoji', (song) => (song.name = '🎸'.repeat(60))],
    ['a loop shorter than a beat', (song) => (song.loopEndBeat = 0.1)],
  ])('accepts %s', (_description, mutate) => {
    expect(isValidAfter(mutate)).toBe(true);
  });

  it.each([
    ['a tempo of 0', (song) => (song.baseTempoBpm = 0)],
    ['an empty loop region', (song) => (song.loopEndBeat = 1e-9)],
    ['a date that cannot be sorted', (song) => (song.updatedAt = 'yesterday')],
    ['7 tracks', (song) => song.tracks.pop()],
    ['tracks out of order', (song) => song.tracks.reverse()],
    ['a repeated track id', (song) => (song.tracks[7].id = song.tracks[6].id)],
    ['a repeated clip id', (song) => song.clips.push(song.clips[0])],
    ['a clip on an unknown track', (song) => (song.clips[0].trackId = 'unknown')],
    ['a clip of an unknown file', (song) => (song.clips[0].audioFileId = 'constructor')],
    ['a clip at beat 1e300', (song) => (song.clips[0].startBeat = 1e300)],
    ['a path outside the audio directory', (song) => (getFirstFile(song).path = '../file.wav')],
    ['a song id with a separator', (song) => (song.id = '../song')],
    ['another sample rate', (song) => (getFirstFile(song).sampleRate = 44_100)],
  ])('rejects %s', (_description, mutate) => {
    expect(isValidAfter(mutate)).toBe(false);
  });
});
