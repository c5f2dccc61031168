import { createSong } from '@/song/createSong';

import { getOverviewLevels, getOverviewRows } from './overviewLevels';

const FULL_SCALE_PEAKS = new Uint8Array(1000).fill(255);

/** Each clip is [trackIndex, startBeat] and lasts one beat. */
function createSongWithClips(positions) {
  let idCount = 0;
  const values = { name: 'Idea', tempoBpm: 60, timeSignature: '4/4' };
  const song = createSong(values, () => `id-${idCount++}`, '2026-01-01T00:00:00.000Z');
  const clips = positions.map(([trackIndex, startBeat]) => ({
    trackId: song.tracks[trackIndex].id,
    startBeat,
    offsetSec: 0,
    durationSec: 1,
    reversed: false,
    gain: 1,
  }));
  return { ...song, clips };
}

test('the rows are the first three tracks that hold audio', () => {
  const song = createSongWithClips([7, 4, 1, 5].map((trackIndex) => [trackIndex, 0]));
  expect(getOverviewRows(song).map((row) => row.trackIndex)).toEqual([1, 4, 5]);
});

test('clips appear at their share of the song', () => {
  const song = createSongWithClips([
    [0, 1],
    [0, 3],
  ]);
  const levels = getOverviewLevels(song, song.clips, 8, () => FULL_SCALE_PEAKS);
  expect(Array.from(levels)).toEqual([0, 0, 1, 1, 0, 0, 1, 1]);
});

test('a clip without peaks is silent', () => {
  const song = createSongWithClips([[0, 0]]);
  expect(Array.from(getOverviewLevels(song, song.clips, 2, () => null))).toEqual([0, 0]);
});

test('a track of 1,000 clips reads no more peak files than it has bars', () => {
  const song = createSongWithClips(Array.from({ length: 1000 }, (_, beat) => [0, beat]));
  const getPeaks = jest.fn(() => FULL_SCALE_PEAKS);
  getOverviewLevels(song, song.clips, 100, getPeaks);
  expect(getPeaks).toHaveBeenCalledTimes(100);
});
