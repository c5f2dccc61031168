import { createRenderRig } from '../../../test/support/createRenderRig';
import {
  createTone,
  measureFrequency,
  measureMaxDifference,
  sampleSignal,
} from '../../../test/support/signals';
import { resampleAudioFile } from './resampleAudioFile';

test('length and pitch of each channel change by the ratio', async () => {
  const rig = createRenderRig();
  const file = rig.addFile(
    [500, 800].map((frequencyHz) => sampleSignal(createTone(frequencyHz), 1)),
  );
  const result = await resampleAudioFile(rig.context, file, 1.25, {});
  expect(result).toMatchObject({ lengthSec: 1.25, channels: 2, cyclic: false });
  expect(rig.readFile(result).map(measureFrequency).map(Math.round)).toEqual([400, 640]);
});

test.each([0.5, 120 / 133, 1.7])('a loop is exact up to its edges at ratio %d', async (ratio) => {
  const rig = createRenderRig();
  const createCycles = (frameCount) =>
    Float32Array.from({ length: frameCount }, (_, frame) =>
      Math.cos((2 * Math.PI * 100 * frame) / frameCount),
    );
  const file = rig.addFile([createCycles(10_001)], { cyclic: true });
  const result = await resampleAudioFile(rig.context, file, ratio, {});
  const expectedSamples = createCycles(Math.round(10_001 * ratio));
  expect(result.cyclic).toBe(true);
  expect(measureMaxDifference(rig.readFile(result)[0], expectedSamples)).toBeLessThan(3e-4);
});
