import {
  createId,
  createTestSong,
  getClipLayout,
  getFileSpanBeats,
} from '../../test/support/createTestSong';
import { duplicateClips } from './duplicateClips';

function createCopies(song, barCount) {
  return duplicateClips(song, song.clips, barCount, createId).clips.slice(song.clips.length);
}

test('copies fill the bars after the end of the selection', () => {
  const song = createTestSong([{ startBeat: 4, beatCount: 4 }]);
  expect(getClipLayout(song, createCopies(song, 2))).toEqual([
    { trackIndex: 0, startBeat: 8, endBeat: 12 },
    { trackIndex: 0, startBeat: 12, endBeat: 16 },
  ]);
});

test.each([
  ['4/4', 4],
  ['3/4', 3],
  ['6/8', 6],
])('a bar of %s takes %d copies of one beat', (timeSignature, expectedCopyCount) => {
  const song = createTestSong([{ beatCount: 1 }], { timeSignature });
  expect(createCopies(song, 1)).toHaveLength(expectedCopyCount);
});

test.each([
  { reversed: false, expectedSpan: [0, 1] },
  { reversed: true, expectedSpan: [2, 3] },
])('reversed $reversed: the last copy plays the first part that fits', (testCase) => {
  const song = createTestSong([{ beatCount: 3, reversed: testCase.reversed }]);
  expect(getFileSpanBeats(song, createCopies(song, 1).at(-1))).toEqual(testCase.expectedSpan);
});

test('a multi-selection repeats as one pattern and is cut at the last bar line', () => {
  const song = createTestSong([
    { trackIndex: 0, startBeat: 0, beatCount: 2 },
    { trackIndex: 2, startBeat: 2, beatCount: 1 },
  ]);
  expect(getClipLayout(song, createCopies(song, 1))).toEqual([
    { trackIndex: 0, startBeat: 3, endBeat: 5 },
    { trackIndex: 2, startBeat: 5, endBeat: 6 },
    { trackIndex: 0, startBeat: 6, endBeat: 7 },
  ]);
});

test('64 copies of one bar start exactly on their bar lines at every tempo', () => {
  const expectedBeats = Array.from({ length: 64 }, (_, index) => 3 * (index + 1));
  for (let tempoBpm = 40; tempoBpm <= 240; tempoBpm++) {
    const song = createTestSong([{ beatCount: 3 }], { tempoBpm, timeSignature: '3/4' });
    expect(createCopies(song, 64).map((clip) => clip.startBeat)).toEqual(expectedBeats);
  }
});

test('a remainder below the minimum duration gets no copy', () => {
  expect(createCopies(createTestSong([{ beatCount: 3.99 }]), 1)).toHaveLength(1);
});

test.each([0, 65, 1.5, NaN])('a barCount of %d is rejected', (barCount) => {
  expect(() => createCopies(createTestSong([{}]), barCount)).toThrow(
    `barCount must be an integer from 1 to 64, but is ${barCount}`,
  );
});
