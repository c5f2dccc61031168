import { setLoopRegion, setTempo } from '@/store/editor/songControlThunks';
import { handlePedalKey } from '@/store/transport/pedalKeys';
import { moveLoopSection } from '@/store/transport/playbackThunks';
import { captureLastCycle, requestUndo, tapRecord } from '@/store/transport/recordingThunks';
import { selectCanCaptureLastCycle } from '@/store/transport/transportSelectors';

import { createRandom } from '../../dev/fake/createRandom';
import { createEditorRig } from '../support/createStoreRig';
import {
  addLoop,
  describeClips,
  getMode,
  playIntoMicrophone,
  readClipFile,
  recordFor,
  startPlayback,
} from '../support/musician';
import {
  createPulses,
  createTone,
  findOnsetFrames,
  measureMaxDifference,
  sampleSignal,
} from '../support/signals';

describe('fixed length', () => {
  test('with a count-in, one tap records and closes a loop, which then plays', async () => {
    const rig = await createEditorRig({
      settings: { fixedLengthBarCount: 2, countInEnabled: true },
    });
    await rig.dispatch(tapRecord());
    await rig.advance(2500);
    playIntoMicrophone(rig, createPulses([0]));
    await rig.advance(100);
    expect(findOnsetFrames(rig.device.captureOutput(9000))).toEqual([187_200, 379_200]);
    expect([getMode(rig), describeClips(rig.getSong())]).toEqual(['playing', [[0, 0, 8]]]);
  });

  test('a second tap closes the loop earlier', async () => {
    const rig = await createEditorRig({ settings: { fixedLengthBarCount: 4 } });
    await recordFor(rig, 2100);
    await rig.advance(200);
    expect(rig.getSong().loopEndBeat).toBe(4);
  });
});

describe('start on sound', () => {
  function createRoomNoise(amplitude) {
    const getRandom = createRandom(3);
    let rumble = 0;
    return (timeSec) => {
      rumble += 0.01 * (getRandom() - 0.5 - rumble);
      return amplitude * (getRandom() - 0.5 + 20 * rumble + Math.sin(2 * Math.PI * 50 * timeSec));
    };
  }

  test.each([0.002, 0.03])(
    'steady noise of amplitude %d does not trigger it',
    async (amplitude) => {
      const rig = await createEditorRig({ settings: { startOnSound: true } });
      rig.device.inputSignal = createRoomNoise(amplitude);
      await rig.advance(2000);
      await rig.dispatch(tapRecord());
      await rig.advance(20_000);
      expect(getMode(rig)).toBe('awaitingSound');
    },
  );

  test.each([0.001, 0.2])(
    'the clip begins with a note whose attack takes %d s',
    async (attackSec) => {
      const rig = await createEditorRig({
        settings: { startOnSound: true, fixedLengthBarCount: 1 },
      });
      const playNote = (timeSec) => Math.min(1, timeSec / attackSec) * createTone(330)(timeSec);
      playIntoMicrophone(rig, (timeSec) => (timeSec < 1.3 ? 0 : playNote(timeSec - 1.3)));
      await rig.dispatch(tapRecord());
      await rig.advance(4000);
      const samples = readClipFile(rig, rig.getSong().clips[0]);
      const expected = sampleSignal(playNote, 1);
      const delayFrameCount = findOnsetFrames(samples)[0] - findOnsetFrames(expected)[0];
      expect(delayFrameCount).toBeGreaterThanOrEqual(0);
      expect(delayFrameCount).toBeLessThan(150);
      expect(measureMaxDifference(samples.subarray(delayFrameCount), expected)).toBeLessThan(1e-6);
    },
  );
});

describe('Keep Last', () => {
  async function performCycle(tempoBpm, keepCycle) {
    const rig = await createEditorRig();
    addLoop(rig, new Float32Array(96_000), 4);
    rig.dispatch(setTempo(tempoBpm));
    await startPlayback(rig);
    playIntoMicrophone(rig, (timeSec) => 0.5 * Math.sin(600 * timeSec ** 2));
    const cycleMs = 240_000 / tempoBpm;
    await rig.advance(1.25 * cycleMs);
    await keepCycle(rig, cycleMs);
    await rig.advance(500);
    return readClipFile(rig, rig.getSong().clips[1]);
  }

  test.each([120, 97])(
    'gives the samples of an overdub of that cycle at %i BPM',
    async (tempoBpm) => {
      const overdub = await performCycle(tempoBpm, recordFor);
      const kept = await performCycle(tempoBpm, async (rig, cycleMs) => {
        await rig.advance(cycleMs);
        rig.dispatch(captureLastCycle());
      });
      expect([kept.length, measureMaxDifference(kept, overdub)]).toEqual([
        96_000,
        expect.closeTo(0, 6),
      ]);
    },
  );

  test('keeps the start of a 60 s cycle', async () => {
    const rig = await createEditorRig();
    addLoop(rig, new Float32Array(100), 120);
    await startPlayback(rig);
    playIntoMicrophone(rig, createPulses([0.1]));
    await rig.advance(60_100);
    rig.dispatch(captureLastCycle());
    await rig.advance(1500);
    expect(findOnsetFrames(readClipFile(rig, rig.getSong().clips[1]))).toEqual([4800]);
  });

  test('is disabled for a loop longer than 60 s', async () => {
    const rig = await createEditorRig();
    addLoop(rig, new Float32Array(100), 121);
    await startPlayback(rig);
    expect(selectCanCaptureLastCycle(rig.getState())).toBe(false);
  });
});

describe('tempo from first loop', () => {
  const settings = { tempoFromFirstLoop: true };

  test.each([
    [4400, 8, 109.091],
    [1500, 4, 160],
    [9000, 16, 106.667],
  ])('a loop of %i ms becomes %i beats at %d BPM', async (durationMs, beatCount, tempoBpm) => {
    const rig = await createEditorRig({ settings });
    await recordFor(rig, durationMs);
    await rig.advance(200);
    const tempo = expect.closeTo(tempoBpm, 2);
    expect(rig.getSong()).toMatchObject({
      loopEndBeat: beatCount,
      tempoBpm: tempo,
      baseTempoBpm: tempo,
    });
  });

  test('the loop keeps its exact length, also if the tempo had been changed', async () => {
    const rig = await createEditorRig({ settings });
    rig.dispatch(setTempo(90));
    playIntoMicrophone(rig, createPulses([0.1]));
    await recordFor(rig, 2345);
    expect(findOnsetFrames(rig.device.captureOutput(5000))).toEqual([4800, 117_360, 229_920]);
  });

  test('undo restores both tempos', async () => {
    const rig = await createEditorRig({ settings });
    rig.dispatch(setTempo(90));
    await recordFor(rig, 2345);
    await rig.advance(200);
    rig.dispatch(requestUndo());
    expect(rig.getSong()).toMatchObject({ tempoBpm: 90, baseTempoBpm: 120 });
  });
});

describe('sections', () => {
  test('Record during a pending move starts at the boundary', async () => {
    const rig = await createEditorRig();
    addLoop(rig, new Float32Array(96_000), 4);
    await startPlayback(rig);
    rig.dispatch(moveLoopSection(1));
    await rig.advance(600);
    await recordFor(rig, 2400);
    await rig.advance(200);
    expect(describeClips(rig.getSong())[1]).toEqual([1, 4, 6]);
  });

  test('Next Section takes a stopped playhead along', async () => {
    const rig = await createEditorRig();
    addLoop(rig, new Float32Array(96_000), 4);
    rig.dispatch(moveLoopSection(1));
    expect(rig.engine.getPosition().beat).toBe(4);
  });

  test('Previous Section does not move the region before the song', async () => {
    const rig = await createEditorRig();
    rig.dispatch(setLoopRegion(2, 6));
    rig.dispatch(moveLoopSection(-1));
    expect(rig.getSong()).toMatchObject({ loopStartBeat: 2, loopEndBeat: 6 });
  });

  test('two sections of two tracks are built with pedal keys alone, without stopping', async () => {
    const rig = await createEditorRig();
    const modes = new Set();
    const pressKey = async (key, waitMs) => {
      await rig.dispatch(handlePedalKey({ key, ageMs: 0 }));
      modes.add(getMode(rig));
      await rig.advance(waitMs);
    };
    playIntoMicrophone(rig, createPulses([0.1, 2.6, 7.1, 9.6]));
    await pressKey('PageDown', 2000);
    await pressKey('PageDown', 0);
    await pressKey('Enter', 2000);
    await pressKey('Enter', 500);
    await pressKey('ArrowRight', 500);
    await pressKey('ArrowDown', 3000);
    await pressKey('ArrowDown', 100);
    await pressKey('ArrowDown', 1900);
    await pressKey('ArrowDown', 500);
    await pressKey('ArrowLeft', 0);

    expect(modes).not.toContain('idle');
    expect(describeClips(rig.getSong())).toEqual([
      [0, 0, 4],
      [1, 0, 4],
      [2, 4, 8],
      [3, 4, 8],
    ]);
    const onsetsSec = findOnsetFrames(rig.device.captureOutput(3000)).map(
      (frame) => frame / 48_000,
    );
    expect(onsetsSec).toEqual([0.6, 1.1, 1.6, 2.1]);
  });
});
