import {
  createId,
  createTestSong,
  getClipLayout,
  getFileSpanBeats,
} from '../../test/support/createTestSong';
import { moveClips, reverseClips, setClipGain, splitClips, trimClips } from './clipEdits';
import { getTrimLimits, MAX_CLIP_GAIN, MIN_CLIP_DURATION_SEC } from './clipLimits';
import { getClipEndBeat } from './timing';

/** On beats 8 to 12, it plays beats 1 to 5 of a file of 7 beats. */
const TRIMMED_CLIP = { startBeat: 8, beatCount: 4, offsetBeats: 1, fileBeatCount: 7 };

describe('reverseClips', () => {
  test('keeps the position and the span of audio', () => {
    const song = createTestSong([TRIMMED_CLIP]);
    expect(reverseClips(song, song.clips).clips).toEqual([{ ...song.clips[0], reversed: true }]);
  });

  test('turns each clip of a mixed selection around', () => {
    const song = createTestSong([{ reversed: true }, { reversed: false }]);
    const { clips } = reverseClips(song, song.clips);
    expect(clips.map((clip) => clip.reversed)).toEqual([false, true]);
  });

  test('keeps other clips, the tracks and the files by reference', () => {
    const song = createTestSong([{}, {}]);
    const editedSong = reverseClips(song, [song.clips[0]]);
    expect(editedSong.clips[1]).toBe(song.clips[1]);
    expect(editedSong.tracks).toBe(song.tracks);
    expect(editedSong.audioFiles).toBe(song.audioFiles);
  });
});

describe('setClipGain', () => {
  test.each([
    [0.5, 0.5],
    [-1, 0],
    [99, MAX_CLIP_GAIN],
  ])('stores %d as %d', (gain, expectedGain) => {
    const song = createTestSong([{}]);
    expect(setClipGain(song, song.clips, gain).clips[0].gain).toBe(expectedGain);
  });

  test('returns the same song for the current gain', () => {
    const song = createTestSong([{ gain: 0.5 }]);
    expect(setClipGain(song, song.clips, 0.5)).toBe(song);
  });
});

describe('moveClips', () => {
  const song = createTestSong([
    { trackIndex: 1, startBeat: 2 },
    { trackIndex: 3, startBeat: 5 },
  ]);

  test('shifts every clip by the same beats and lanes', () => {
    expect(getClipLayout(moveClips(song, song.clips, 3, 2))).toEqual([
      { trackIndex: 3, startBeat: 5, endBeat: 9 },
      { trackIndex: 5, startBeat: 8, endBeat: 12 },
    ]);
  });

  test('stops at beat 0 and at the top lane', () => {
    expect(getClipLayout(moveClips(song, song.clips, -10, -10))).toEqual([
      { trackIndex: 0, startBeat: 0, endBeat: 4 },
      { trackIndex: 2, startBeat: 3, endBeat: 7 },
    ]);
  });

  test('stops at the bottom lane', () => {
    const layout = getClipLayout(moveClips(song, song.clips, 0, 10));
    expect(layout.map(({ trackIndex }) => trackIndex)).toEqual([5, 7]);
  });

  test('puts a moved clip on top', () => {
    expect(moveClips(song, [song.clips[0]], 1, 0).clips[1].id).toBe(song.clips[0].id);
  });

  test('returns the same song when the limits allow no movement', () => {
    const cornerSong = createTestSong([{ trackIndex: 0, startBeat: 0 }]);
    expect(moveClips(cornerSong, cornerSong.clips, -1, -1)).toBe(cornerSong);
  });

  test('rejects a delta that is not a number', () => {
    expect(() => moveClips(song, song.clips, NaN, 0)).toThrow('value must be finite, but is NaN');
  });
});

describe('trimClips', () => {
  test.each([
    { reversed: false, edge: 'start', deltaBeats: 1, beats: [9, 12], fileBeats: [2, 5] },
    { reversed: false, edge: 'end', deltaBeats: -1, beats: [8, 11], fileBeats: [1, 4] },
    { reversed: true, edge: 'start', deltaBeats: 1, beats: [9, 12], fileBeats: [1, 4] },
    { reversed: true, edge: 'end', deltaBeats: -1, beats: [8, 11], fileBeats: [2, 5] },
    { reversed: false, edge: 'start', deltaBeats: -9, beats: [7, 12], fileBeats: [0, 5] },
    { reversed: false, edge: 'end', deltaBeats: 9, beats: [8, 14], fileBeats: [1, 7] },
    { reversed: true, edge: 'start', deltaBeats: -9, beats: [6, 12], fileBeats: [1, 7] },
    { reversed: true, edge: 'end', deltaBeats: 9, beats: [8, 13], fileBeats: [0, 5] },
  ])(
    'reversed $reversed, $edge by $deltaBeats: plays file beats $fileBeats on beats $beats',
    ({ reversed, edge, deltaBeats, beats, fileBeats }) => {
      const song = createTestSong([{ ...TRIMMED_CLIP, reversed }]);
      const [clip] = trimClips(song, song.clips, edge, deltaBeats).clips;
      expect([clip.startBeat, getClipEndBeat(clip, 120)]).toEqual(beats);
      expect(getFileSpanBeats(song, clip)).toEqual(fileBeats);
    },
  );

  test('does not extend a clip before beat 0', () => {
    const song = createTestSong([{ startBeat: 1, offsetBeats: 3 }]);
    expect(trimClips(song, song.clips, 'start', -3).clips[0].startBeat).toBe(0);
  });

  test.each([
    ['start', 99],
    ['end', -99],
  ])('leaves the minimum duration when the %s edge passes the other', (edge, deltaBeats) => {
    const song = createTestSong([{}]);
    const [clip] = trimClips(song, song.clips, edge, deltaBeats).clips;
    expect(clip.durationSec).toBeCloseTo(MIN_CLIP_DURATION_SEC, 9);
  });

  test('limits a multi-selection to its most constrained clip', () => {
    const song = createTestSong([{ fileBeatCount: 5 }, { fileBeatCount: 9 }]);
    expect(getTrimLimits(song, song.clips, 'end').maxDeltaBeats).toBe(1);
  });

  test.each([97, 133, 211])(
    'extends a loop at %d BPM back to exactly its last beat',
    (tempoBpm) => {
      const song = createTestSong([{ beatCount: 3, fileBeatCount: 4 }], { tempoBpm });
      const [clip] = trimClips(song, song.clips, 'end', 5).clips;
      expect(getClipEndBeat(clip, tempoBpm)).toBeCloseTo(4, 12);
    },
  );

  test('returns the same song when there is no audio to reveal', () => {
    const song = createTestSong([{}], { tempoBpm: 133 });
    expect(trimClips(song, song.clips, 'end', 1)).toBe(song);
  });
});

describe('splitClips', () => {
  test.each([
    { reversed: false, earlierSpan: [1, 2], laterSpan: [2, 5] },
    { reversed: true, earlierSpan: [4, 5], laterSpan: [1, 4] },
  ])('reversed $reversed: the parts play file beats $earlierSpan and $laterSpan', (testCase) => {
    const song = createTestSong([{ ...TRIMMED_CLIP, reversed: testCase.reversed }]);
    const { clips } = splitClips(song, song.clips, 9, createId);
    expect(clips.map((clip) => getFileSpanBeats(song, clip))).toEqual([
      testCase.earlierSpan,
      testCase.laterSpan,
    ]);
  });

  test('keeps both parts at the stacking index of the clip', () => {
    const song = createTestSong([{}, { trackIndex: 1 }]);
    expect(getClipLayout(splitClips(song, [song.clips[0]], 1, createId))).toEqual([
      { trackIndex: 0, startBeat: 0, endBeat: 1 },
      { trackIndex: 0, startBeat: 1, endBeat: 4 },
      { trackIndex: 1, startBeat: 0, endBeat: 4 },
    ]);
  });

  test.each([7, 8, 8.001, 12, 13])('returns the same song for beat %d', (beat) => {
    const song = createTestSong([TRIMMED_CLIP]);
    expect(splitClips(song, song.clips, beat, createId)).toBe(song);
  });
});
