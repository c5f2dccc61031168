import {
  convertBeatsToSeconds,
  convertMillisecondsToFrames,
  getFramesPerBeat,
} from '@/song/timing';
import {
  duplicateSelection,
  reverseSelection,
  selectAllClips,
  splitSelection,
  trimSelection,
} from '@/store/editor/clipThunks';
import { bounceSelection, mergeTracks } from '@/store/editor/renderThunks';
import { setTempo } from '@/store/editor/songControlThunks';
import { commitTrackVolume } from '@/store/editor/trackThunks';
import { seekToBeat } from '@/store/transport/playbackThunks';

import { addTestClip, createEditorRig } from '../support/createStoreRig';
import {
  createPulses,
  createTone,
  findOnsetFrames,
  measureMaxDifference,
  measureMaxStep,
  measurePeak,
  sampleSignal,
} from '../support/signals';
import { capturePlayback, relaunchInEditor, selectClips } from './editingRig';

const TEMPO_BPM = 133;
const DURATION_MS = 4000;

/** High enough that a shift by one frame changes the samples by about a tenth of their peak. */
const createSamples = (frequencyHz) => sampleSignal(createTone(frequencyHz, 0.12), 2);

/** Reversed, trimmed and overlapping clips, mono and stereo, on three tracks. All are selected. */
async function createArrangement() {
  const rig = await createEditorRig({ song: { tempoBpm: TEMPO_BPM } });
  const mono = [createSamples(811)];
  const stereo = [createSamples(1013), createSamples(677)];
  for (const clipFields of [
    { channels: mono, trackIndex: 0, startBeat: 0.31, gain: 0.7 },
    { channels: stereo, trackIndex: 0, startBeat: 1, reversed: true, durationSec: 1.5 },
    { channels: mono, trackIndex: 1, startBeat: 1.5, offsetSec: 0.2113, durationSec: 1.3 },
    { channels: stereo, trackIndex: 2, startBeat: 0.77, offsetSec: 0.4, durationSec: 1.1 },
  ]) {
    rig.dispatch(addTestClip(clipFields));
  }
  rig.dispatch(selectAllClips());
  return rig;
}

async function captureSong(rig) {
  return capturePlayback(await relaunchInEditor(rig), DURATION_MS);
}

/** The largest difference on either channel in a range, relative to the peak of `expected`. */
function measureDifferenceDb(actual, expected, [startFrame, endFrame] = []) {
  const differences = ['left', 'right'].map((channel) =>
    measureMaxDifference(
      actual[channel].subarray(startFrame, endFrame),
      expected[channel].subarray(startFrame, endFrame),
    ),
  );
  return 20 * Math.log10(Math.max(...differences) / measurePeak(expected.left));
}

/** The sounding frames without the first and last 5 ms, where a joined clip has its own fades. */
function getInnerFrameRange({ left }) {
  const marginFrameCount = convertMillisecondsToFrames(5);
  const isSounding = (sample) => sample !== 0;
  return [
    left.findIndex(isSounding) + marginFrameCount,
    left.findLastIndex(isSounding) - marginFrameCount,
  ];
}

function createUnevenMerge(rig) {
  const trackIds = rig.getSong().tracks.map((track) => track.id);
  [0.5, 1.4, 0.8].forEach((volume, index) =>
    rig.dispatch(commitTrackVolume(trackIds[index], volume)),
  );
  return mergeTracks([trackIds[0], trackIds[2]], trackIds[1]);
}

describe.each([
  ['bounce', bounceSelection],
  ['merge', createUnevenMerge],
])('%s', (_kind, createThunk) => {
  test.each([TEMPO_BPM, 97, 180])('changes playback at %d BPM by under -80 dB', async (bpm) => {
    const rig = await createArrangement();
    rig.dispatch(setTempo(bpm));
    const thunk = createThunk(rig);
    const expected = await captureSong(rig);
    expect(await rig.dispatch(thunk)).toBe('completed');
    const actual = await captureSong(rig);
    expect(measureDifferenceDb(actual, expected, getInnerFrameRange(expected))).toBeLessThan(-80);
  });

  describe('during playback', () => {
    let actual;
    let expected;

    beforeAll(async () => {
      const rig = await createArrangement();
      const thunk = createThunk(rig);
      expected = await captureSong(rig);
      const run = async () => expect(await rig.dispatch(thunk)).toBe('completed');
      actual = await capturePlayback(rig, DURATION_MS, { timeMs: 1000, run });
    });

    test('continues in phase at the same level within 100 ms', () => {
      const frameRange = [convertMillisecondsToFrames(1100), getInnerFrameRange(expected)[1]];
      expect(measureDifferenceDb(actual, expected, frameRange)).toBeLessThan(-80);
    });

    test('makes no click', () => {
      expect(measureMaxStep(actual.left)).toBeLessThan(1.1 * measureMaxStep(expected.left));
    });
  });
});

test('splitting forward and reversed clips between frames changes no sample', async () => {
  const rig = await createArrangement();
  const expected = await captureSong(rig);
  for (const beat of [1.777, 2, 2.9001]) {
    rig.dispatch(seekToBeat(beat));
    rig.dispatch(splitSelection());
  }
  expect(rig.getSong().clips).toHaveLength(16);
  expect(measureDifferenceDb(await captureSong(rig), expected)).toBe(-Infinity);
});

test('trimming both edges and extending them again changes no sample', async () => {
  const rig = await createArrangement();
  const expected = await captureSong(rig);
  for (const direction of [1, -1]) {
    rig.dispatch(trimSelection('start', direction * 0.613));
    rig.dispatch(trimSelection('end', direction * -0.377));
  }
  expect(measureDifferenceDb(await captureSong(rig), expected)).toBe(-Infinity);
});

test('trimming the start of a reversed clip removes the sound that came first', async () => {
  const rig = await createEditorRig();
  const pulses = sampleSignal(createPulses([0.25, 1.75]), 2);
  selectClips(rig, rig.dispatch(addTestClip({ channels: [pulses] })));
  rig.dispatch(reverseSelection());
  const [, secondOnsetFrame] = findOnsetFrames((await captureSong(rig)).left);
  rig.dispatch(trimSelection('start', 1));
  expect(findOnsetFrames((await captureSong(rig)).left)).toEqual([secondOnsetFrame]);
});

test('a bar duplicated for 64 bars has 64 further onsets, each within 1 frame of its bar', async () => {
  const rig = await createEditorRig({ song: { tempoBpm: TEMPO_BPM } });
  const durationSec = convertBeatsToSeconds(4, TEMPO_BPM);
  const channels = [sampleSignal(createPulses([0.01]), durationSec)];
  selectClips(rig, rig.dispatch(addTestClip({ channels, durationSec, cyclic: true })));
  rig.dispatch(duplicateSelection(64));
  const onsetFrames = findOnsetFrames((await capturePlayback(rig, 66_000 * durationSec)).left);
  const errors = onsetFrames.map((frame, barIndex) =>
    Math.abs(frame - onsetFrames[0] - 4 * barIndex * getFramesPerBeat(TEMPO_BPM)),
  );
  expect(errors).toHaveLength(65);
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});
