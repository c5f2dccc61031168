import { createId, createTestSong, getClipLayout } from '../../test/support/createTestSong';
import { cloneSong } from './cloneSong';

const song = createTestSong([{ trackIndex: 5 }, { trackIndex: 2, startBeat: 3 }]);
const copy = cloneSong(song, createId, '2026-02-01T00:00:00.000Z');

test('a clone has the same arrangement on the same audio files', () => {
  expect(getClipLayout(copy)).toEqual(getClipLayout(song));
  expect(copy.audioFiles).toEqual(song.audioFiles);
});

test('a clone shares no song, track or clip id with the original', () => {
  const items = [song, copy].flatMap((version) => [version, ...version.tracks, ...version.clips]);
  expect(new Set(items.map((item) => item.id)).size).toBe(items.length);
});
