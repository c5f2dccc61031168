import { createId, createTestSong, getClipLayout } from '../../test/support/createTestSong';
import { copyClips, insertCopiedClips, pasteCopiedClips, stretchCopiedClips } from './copiedClips';
import { toggleTrackArmed } from './tracks';

const sourceSong = createTestSong([
  { trackIndex: 3, startBeat: 4, beatCount: 2 },
  { trackIndex: 1, startBeat: 6, beatCount: 4 },
]);
const copied = copyClips(sourceSong, sourceSong.clips);

function pasteWithArmedTrack(trackIndex) {
  const song = createTestSong();
  return pasteCopiedClips(toggleTrackArmed(song, song.tracks[trackIndex].id), copied, 0, createId);
}

function getTrackIndexes(song) {
  return getClipLayout(song).map(({ trackIndex }) => trackIndex);
}

describe('pasteCopiedClips', () => {
  test('puts the earliest clip on the beat and keeps the lanes when no track is armed', () => {
    expect(getClipLayout(pasteCopiedClips(createTestSong(), copied, 10, createId))).toEqual([
      { trackIndex: 3, startBeat: 10, endBeat: 12 },
      { trackIndex: 1, startBeat: 12, endBeat: 16 },
    ]);
  });

  test('puts the top lane on the armed track', () => {
    expect(getTrackIndexes(pasteWithArmedTrack(4))).toEqual([6, 4]);
  });

  test('shifts the lanes up when they would pass the last track', () => {
    expect(getTrackIndexes(pasteWithArmedTrack(7))).toEqual([7, 5]);
  });

  test('gives the clips new ids', () => {
    const { clips } = pasteCopiedClips(sourceSong, copied, 0, createId);
    expect(new Set(clips.map((clip) => clip.id)).size).toBe(4);
  });
});

describe('insertCopiedClips', () => {
  test('keeps the start beats and the durations in seconds at another tempo', () => {
    const song = insertCopiedClips(createTestSong([], { tempoBpm: 60 }), copied, createId);
    expect(getClipLayout(song)).toEqual([
      { trackIndex: 3, startBeat: 4, endBeat: 5 },
      { trackIndex: 1, startBeat: 6, endBeat: 8 },
    ]);
  });

  test('shares the audio files', () => {
    const song = insertCopiedClips(createTestSong(), copied, createId);
    expect(song.audioFiles).toEqual(sourceSong.audioFiles);
  });
});

test('stretchCopiedClips scales the span of each clip into its stretched file', () => {
  const song = createTestSong([{ offsetBeats: 2, beatCount: 4 }]);
  const stretchedFile = { id: 'stretched' };
  const { clips } = stretchCopiedClips(copyClips(song, song.clips), [stretchedFile], 1.5);
  expect(clips[0]).toMatchObject({ audioFileId: 'stretched', offsetSec: 1.5, durationSec: 3 });
});
