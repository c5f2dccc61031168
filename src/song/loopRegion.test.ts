import { createTestSong } from '../../test/support/createTestSong';
import { getNearestPlayedBeat, moveLoopPoints } from './loopRegion';

const song = { ...createTestSong(), loopStartBeat: 4, loopEndBeat: 8, loopEnabled: true };

describe('moveLoopPoints', () => {
  test.each([
    ['accepts a fractional range', [1.5, 3.25], [1.5, 3.25]],
    ['stops the start at beat 0', [-2, 8], [0, 8]],
    ['stops the start one beat before a fixed end', [9, 8], [7, 8]],
    ['stops the end one beat after the start', [4, 2], [4, 5]],
  ])('%s', (_title, [startBeat, endBeat], expectedBeats) => {
    const { loopStartBeat, loopEndBeat } = moveLoopPoints(song, { startBeat, endBeat });
    expect([loopStartBeat, loopEndBeat]).toEqual(expectedBeats);
  });

  test('returns the same song for the current range', () => {
    expect(moveLoopPoints(song, { startBeat: 4, endBeat: 8 })).toBe(song);
  });
});

describe('getNearestPlayedBeat', () => {
  test('rounds to the nearest beat', () => {
    expect(getNearestPlayedBeat(song, 5.6)).toBe(6);
  });

  test('returns the loop start just before the wrap', () => {
    expect(getNearestPlayedBeat(song, 7.8)).toBe(4);
  });

  test('ignores a region that is off', () => {
    expect(getNearestPlayedBeat({ ...song, loopEnabled: false }, 7.8)).toBe(8);
  });
});
