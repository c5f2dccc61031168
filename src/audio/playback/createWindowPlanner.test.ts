import { SAMPLE_RATE } from '@/song/timing';

import { createRenderRig } from '../../../test/support/createRenderRig';
import { createTone, measureMaxDifference, sampleSignal } from '../../../test/support/signals';
import { renderTrackBlock } from '../render/renderTrackBlock';
import { createWindowPlanner } from './createWindowPlanner';

const DURATION_SEC = 32;
const RANGE = { startFrame: 0, endFrame: DURATION_SEC * SAMPLE_RATE };

/** One recorded loop in clips of 1 s, which continue each other, also across the range's wrap. */
function createRepeatedLoop() {
  const rig = createRenderRig();
  const file = rig.addFile([sampleSignal(createTone(200), 1)], { cyclic: true });
  for (let second = 0; second < DURATION_SEC; second++) {
    rig.addClip(file, { startBeat: 2 * second });
  }
  return rig;
}

test.each([SAMPLE_RATE, 9001])('blocks of %i frames sound as in a whole plan', (blockLength) => {
  const rig = createRepeatedLoop();
  const getPlan = createWindowPlanner(rig.song, rig.song.clips);
  const samples = new Float32Array(RANGE.endFrame);
  for (let frame = 0; frame < RANGE.endFrame; frame += blockLength) {
    const frameCount = Math.min(blockLength, RANGE.endFrame - frame);
    const plan = getPlan(RANGE, frame, frame + frameCount);
    const [block] = rig.withReader((reader) => renderTrackBlock(plan, frame, frameCount, reader));
    samples.set(block, frame);
  }
  expect(measureMaxDifference(samples, rig.render(0, RANGE.endFrame)[0])).toBe(0);
});

test('a plan leaves out the clips that are far from its frames', () => {
  const { song } = createRepeatedLoop();
  const plan = createWindowPlanner(song, song.clips)(RANGE, 0, 100);
  expect(plan.clips.map(({ clip }) => clip)).not.toContain(song.clips[20]);
});

test('frames before the last window are planned again', () => {
  const { song } = createRepeatedLoop();
  const getPlan = createWindowPlanner(song, song.clips);
  getPlan(RANGE, 20 * SAMPLE_RATE, 21 * SAMPLE_RATE);
  const plan = getPlan(RANGE, 5 * SAMPLE_RATE, 6 * SAMPLE_RATE);
  expect(plan.clips.map(({ clip }) => clip)).toContain(song.clips[5]);
});
