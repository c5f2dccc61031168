import { TRACK_COUNT } from '@/song/model';
import { convertMillisecondsToFrames, SAMPLE_RATE } from '@/song/timing';
import {
  copySelection,
  cutSelection,
  deleteSelection,
  duplicateSelection,
  moveSelection,
  pasteClips,
  reverseSelection,
  selectAllClips,
  setSelectionGain,
  splitSelection,
  trimSelection,
} from '@/store/editor/clipThunks';
import { mergeTracks } from '@/store/editor/renderThunks';
import { commitTrackVolume } from '@/store/editor/trackThunks';
import { undoEdit } from '@/store/history/historyThunks';
import { togglePlayback } from '@/store/transport/playbackThunks';

import { addTestClip, createEditorRig } from '../support/createStoreRig';
import {
  createTone,
  measureMaxDifference,
  measureMaxStep,
  measurePeak,
  sampleSignal,
} from '../support/signals';
import { capturePlayback, relaunchInEditor, selectClips } from './editingRig';

const DURATION_MS = 2000;
/** At 120 BPM this falls between beats 2 and 2.5. */
const EDIT_TIME_MS = 1130;
const HEARD_FRAME = convertMillisecondsToFrames(EDIT_TIME_MS + 100);

/** The selected and copied clip sounds only on the left, and another track only on the right. */
async function createArrangement() {
  const rig = await createEditorRig();
  const silence = sampleSignal(() => 0, 4);
  const tone = sampleSignal(createTone(113, 0.3), 4);
  // The frequency rises, so that a reversed or moved clip has other samples.
  const sweep = sampleSignal((timeSec) => createTone(100 + 13 * timeSec, 0.3)(timeSec), 4);
  rig.dispatch(addTestClip({ channels: [silence, tone], trackIndex: 7 }));
  selectClips(rig, rig.dispatch(addTestClip({ channels: [sweep, silence] })));
  rig.dispatch(copySelection());
  return rig;
}

function captureWithEdits(rig, thunks) {
  const run = () => thunks.forEach((thunk) => rig.dispatch(thunk));
  return capturePlayback(rig, DURATION_MS, { timeMs: EDIT_TIME_MS, run });
}

let unedited;

beforeAll(async () => {
  unedited = await capturePlayback(await createArrangement(), DURATION_MS);
});

describe.each([
  ['cut', [cutSelection()]],
  ['delete', [deleteSelection()]],
  ['paste', [pasteClips()]],
  ['reverse', [reverseSelection()]],
  ['trim', [trimSelection('start', 3)]],
  ['move', [moveSelection(1, 0)]],
  ['move to another track', [moveSelection(1, 2)]],
  ['gain', [setSelectionGain(0.3)]],
  ['duplicate', [trimSelection('end', -7), duplicateSelection(1)]],
  ['undo', [undoEdit()]],
])('%s during playback', (_title, thunks) => {
  let actual;
  /** The playback of the edited song from its start. */
  let edited;

  beforeAll(async () => {
    const rig = await createArrangement();
    actual = await captureWithEdits(rig, thunks);
    edited = await capturePlayback(await relaunchInEditor(rig), DURATION_MS);
  });

  test('is heard within 100 ms', () => {
    const measureDifferenceFrom = ({ left }) =>
      measureMaxDifference(actual.left.subarray(HEARD_FRAME), left.subarray(HEARD_FRAME));
    expect(measureDifferenceFrom(unedited)).toBeGreaterThan(0.1);
    expect(measureDifferenceFrom(edited)).toBeLessThan(1e-6);
  });

  test('makes no click', () => {
    const steadyStep = Math.max(measureMaxStep(unedited.left), measureMaxStep(edited.left));
    expect(measureMaxStep(actual.left)).toBeLessThan(2 * steadyStep);
  });

  test('leaves the samples of another track unchanged', () => {
    expect(measureMaxDifference(actual.right, unedited.right)).toBe(0);
  });
});

test.each([
  ['a split', [splitSelection()]],
  ['a move that changes only the track', [moveSelection(0, 2)]],
])('%s during playback is inaudible', async (_title, thunks) => {
  const actual = await captureWithEdits(await createArrangement(), thunks);
  expect(measureMaxDifference(actual.left, unedited.left)).toBeLessThan(1e-6);
});

test('a burst of edits at one instant makes no click', async () => {
  const thunks = [
    deleteSelection(),
    undoEdit(),
    pasteClips(),
    reverseSelection(),
    undoEdit(),
    undoEdit(),
  ];
  const actual = await captureWithEdits(await createArrangement(), thunks);
  expect(measureMaxStep(actual.left)).toBeLessThan(2 * measureMaxStep(unedited.left));
});

describe('an edit of all 8 tracks during playback', () => {
  async function createEightTracks() {
    const rig = await createEditorRig();
    for (let trackIndex = 0; trackIndex < TRACK_COUNT; trackIndex++) {
      const channels = [sampleSignal(createTone(100 + 17 * trackIndex, 0.1), 4)];
      rig.dispatch(addTestClip({ channels, trackIndex }));
    }
    rig.dispatch(selectAllClips());
    return rig;
  }

  let expected;

  beforeAll(async () => {
    expected = (await capturePlayback(await createEightTracks(), DURATION_MS)).left;
  });

  test('is heard within 100 ms', async () => {
    const { left } = await captureWithEdits(await createEightTracks(), [setSelectionGain(0.5)]);
    const halved = expected.subarray(HEARD_FRAME).map((sample) => sample / 2);
    expect(measureMaxDifference(left.subarray(HEARD_FRAME), halved)).toBeLessThan(1e-6);
  });

  test.each([
    ['before', () => {}],
    ['after', (rig) => rig.device.emit({ type: 'tick' })],
  ])('leaves no gap in a stall of 400 ms %s the next device event', async (_title, prepare) => {
    const rig = await createEightTracks();
    const run = () => {
      rig.dispatch(splitSelection());
      prepare(rig);
      rig.device.stall(400);
    };
    const { left } = await capturePlayback(rig, DURATION_MS, { timeMs: EDIT_TIME_MS, run });
    expect(rig.getSong().clips).toHaveLength(2 * TRACK_COUNT);
    expect(measureMaxDifference(left, expected)).toBeLessThan(1e-6);
  });
});

test('a track plays on through a stall of 400 ms while the gain of 4 others is dragged', async () => {
  const rig = await createEditorRig({ device: { ioBufferFrameCount: 4096 } });
  const silentClips = [0, 1, 2, 3].map((trackIndex) =>
    rig.dispatch(addTestClip({ channels: [new Float32Array(SAMPLE_RATE * 4)], trackIndex })),
  );
  const level = 0.25;
  const channels = [new Float32Array(SAMPLE_RATE * 4).fill(level)];
  rig.dispatch(addTestClip({ channels, trackIndex: 4 }));
  selectClips(rig, ...silentClips);
  // Without input events, every pump of the drag starts queues.
  await rig.device.closeInput();

  const minLevels = [];
  for (let stepCount = 20; stepCount < 32; stepCount++) {
    await rig.dispatch(togglePlayback());
    for (let step = 0; step < stepCount; step++) {
      rig.dispatch(setSelectionGain(step / stepCount));
      await rig.advance(16);
    }
    const startFrame = rig.device.output.getCurrentFrame();
    rig.device.stall(400);
    await rig.advance(300);
    minLevels.push(Math.min(...rig.device.output.readSamples(startFrame, 0.6 * SAMPLE_RATE)));
    await rig.dispatch(togglePlayback());
  }
  expect(Math.min(...minLevels)).toBeCloseTo(level, 5);
});

describe('a merge into a track at half volume', () => {
  /** Both tracks play through, so neither the merge nor its undo may change the output. */
  async function createTwoTracks() {
    const rig = await createEditorRig();
    for (const [trackIndex, frequencyHz] of [113, 170].entries()) {
      const channels = [sampleSignal(createTone(frequencyHz, 0.3), 4)];
      rig.dispatch(addTestClip({ channels, trackIndex }));
    }
    const [target, source] = rig.getSong().tracks;
    rig.dispatch(commitTrackVolume(target.id, 0.5));
    return { rig, target, merge: () => rig.dispatch(mergeTracks([source.id], target.id)) };
  }

  let expected;

  beforeAll(async () => {
    expected = await capturePlayback((await createTwoTracks()).rig, DURATION_MS);
  });

  test('is inaudible during playback', async () => {
    const { rig, merge } = await createTwoTracks();
    const actual = await capturePlayback(rig, DURATION_MS, { timeMs: EDIT_TIME_MS, run: merge });
    expect(rig.getSong().clips).toHaveLength(1);
    expect(measureMaxDifference(actual.left, expected.left)).toBeLessThan(1e-6);
  });

  test('is undone inaudibly during playback', async () => {
    const { rig, merge } = await createTwoTracks();
    await merge();
    const actual = await captureWithEdits(rig, [undoEdit()]);
    expect(rig.getSong().clips).toHaveLength(2);
    expect(measureMaxDifference(actual.left, expected.left)).toBeLessThan(1e-6);
  });

  test('leaves the volume of the track adjustable', async () => {
    const { rig, target, merge } = await createTwoTracks();
    const run = async () => {
      await merge();
      await rig.advance(100);
      rig.dispatch(commitTrackVolume(target.id, 0));
    };
    const actual = await capturePlayback(rig, DURATION_MS, { timeMs: 500, run });
    expect(measurePeak(actual.left.subarray(HEARD_FRAME))).toBe(0);
  });
});
