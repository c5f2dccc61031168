import { commitTrackVolume } from '@/store/editor/trackThunks';
import { togglePlayback } from '@/store/transport/playbackThunks';

import { decodeMixWav } from '../support/createRenderRig';
import { addTestClip, createEditorRig } from '../support/createStoreRig';
import {
  createTone,
  measureLongestGap,
  measureMaxDifference,
  sampleSignal,
} from '../support/signals';

const createChannel = (frequencyHz, durationSec) =>
  sampleSignal(createTone(frequencyHz, 0.2), durationSec);

test('a WAV mixdown equals the output of playback within 16-bit rounding', async () => {
  const rig = await createEditorRig({ song: { tempoBpm: 133 } });
  const mono = [createChannel(440, 1)];
  const stereo = [createChannel(3001, 1), createChannel(707, 1)];
  rig.dispatch(addTestClip({ channels: mono, startBeat: 0.5 }));
  rig.dispatch(addTestClip({ channels: mono, startBeat: 1.3, gain: 0.6, reversed: true }));
  rig.dispatch(
    addTestClip({
      channels: stereo,
      trackIndex: 1,
      startBeat: 1,
      offsetSec: 0.2,
      durationSec: 0.7,
    }),
  );
  rig.dispatch(commitTrackVolume(rig.getSong().tracks[1].id, 1.4));
  const { output } = rig.device;
  const startQueue = jest.spyOn(output, 'startQueue');
  await rig.dispatch(togglePlayback());
  await rig.advance(3000);

  const { cachePath } = await rig.engine.renderMix({ song: rig.getSong(), kind: 'song' }, 'wav');
  const [{ startFrame }] = startQueue.mock.calls[0];
  decodeMixWav(rig.services.cacheFiles.readBytes(cachePath)).forEach((samples, channel) => {
    const playedSamples = output.readSamples(startFrame, samples.length, channel);
    expect(measureMaxDifference(samples, playedSamples)).toBeLessThan(0.51 / 32_768);
  });
});

test('playback has no gap while a mixdown of the same files runs', async () => {
  const rig = await createEditorRig();
  rig.dispatch(addTestClip({ channels: [createChannel(440, 4)] }));
  await rig.dispatch(togglePlayback());
  await rig.advance(200);
  const startFrame = rig.device.getHeardFrame();

  const scope = { song: rig.getSong(), kind: 'song' };
  await rig.engine.renderMix(scope, 'm4a', () => rig.device.advance(100));
  const frameCount = rig.device.getHeardFrame() - startFrame;
  expect(frameCount).toBeGreaterThan(48_000);
  expect(measureLongestGap(rig.device.output.readSamples(startFrame, frameCount))).toBeLessThan(2);
});
