import { screen } from '@testing-library/react-native';

import { SAMPLE_RATE } from '@/song/timing';

import { dragSlider } from '../support/renderApp';
import {
  addClip,
  captureOutput,
  chooseMenuItem,
  getButton,
  renderEditor,
} from '../support/renderEditor';
import {
  createPulses,
  createTone,
  findOnsetFrames,
  measureAmplitude,
  measureFrequency,
  measureLongestGap,
} from '../support/signals';
import { dragLoop, longPressLanes, tapLanes } from '../support/timeline';

/** Covers the scheduling delay, the output latency and a gain ramp. */
const SETTLE_MS = 100;

function getIntervalsSec(frames) {
  return frames.slice(1).map((frame, index) => (frame - frames[index]) / SAMPLE_RATE);
}

test('acceptance 4: a loop end dragged back one bar wraps the next cycle there without stopping', async () => {
  const app = await renderEditor({ song: { tempoBpm: 240 } });
  // A pulse marks each cycle, over a quiet tone that would show a gap.
  const signal = (timeSec) => createPulses([0.25])(timeSec) + createTone(440, 0.1)(timeSec);
  await addClip(app, { signal, durationSec: 4 });
  await app.press('Loop', 'switch');
  await app.press('Play');
  await app.advance(SETTLE_MS);
  const startFrame = app.device.getHeardFrame();

  await app.advance(1000);
  await dragLoop(app, 16, 12);
  await app.advance(5500);

  const output = app.device.output.readSamples(startFrame, app.device.getHeardFrame() - startFrame);
  expect(app.getSong().loopEndBeat).toBe(12);
  expect(getIntervalsSec(findOnsetFrames(output, 0.3))).toEqual([3, 3]);
  expect(measureLongestGap(output)).toBeLessThan(SAMPLE_RATE / 1000);
  expect(getButton('Stop')).toBeOnTheScreen();
});

test('acceptance 7: a 120 BPM song at 60 BPM plays at half speed and an octave lower', async () => {
  const app = await renderEditor();
  // A note of 0.25 s on each beat.
  const signal = (timeSec) => (timeSec % 0.5 < 0.25 ? createTone(440)(timeSec) : 0);
  await addClip(app, { signal });

  await dragSlider('Tempo', 60);
  await app.press('Play');
  const output = await captureOutput(app, 2800);

  const onsetFrames = findOnsetFrames(output);
  expect(screen.getByText('−12 semitones')).toBeOnTheScreen();
  expect(getIntervalsSec(onsetFrames.slice(1))).toEqual([expect.closeTo(1, 4)]);
  const secondNote = output.subarray(onsetFrames[1], onsetFrames[1] + SAMPLE_RATE * 0.4);
  expect(measureFrequency(secondNote)).toBeCloseTo(220, 1);
});

test('acceptance 9: with track 2 soloed and track 3 muted, only track 2 is heard', async () => {
  const app = await renderEditor();
  const frequenciesHz = [300, 500, 700];
  for (const [trackIndex, frequencyHz] of frequenciesHz.entries()) {
    await addClip(app, { trackIndex, signal: createTone(frequencyHz, 0.2) });
  }

  await app.press('Solo Track 2', 'switch');
  await app.press('Mute Track 3', 'switch');
  await app.press('Play');
  await app.advance(SETTLE_MS);
  const output = await captureOutput(app, 500);

  const amplitudes = frequenciesHz.map((frequencyHz) => measureAmplitude(output, frequencyHz));
  expect(amplitudes).toEqual([0, 0.2, 0].map((amplitude) => expect.closeTo(amplitude, 4)));
});

test('acceptance 11: a selection is shared as one M4A file while playback continues', async () => {
  const app = await renderEditor();
  await addClip(app, { trackIndex: 0, signal: createTone(440, 0.3), durationSec: 8 });
  await addClip(app, { trackIndex: 1, signal: createTone(660, 0.1), durationSec: 8 });
  await app.press('Play');
  await app.advance(SETTLE_MS);
  const startFrame = app.device.getHeardFrame();

  await tapLanes(app, { beat: 2, lane: 0 });
  await longPressLanes(app, { beat: 2, lane: 1 });
  await chooseMenuItem(app, 'More', 'Mix down & share');
  expect(screen.getByRole('radio', { name: 'Selection' })).toBeChecked();
  await app.press('M4A', 'radio');
  await app.press('Share');
  await app.advanceUntil(() => app.system.sharedFiles.length > 0);
  await app.advance(1000);

  const output = app.device.output.readSamples(startFrame, app.device.getHeardFrame() - startFrame);
  expect(measureLongestGap(output)).toBeLessThan(10);
  expect(getButton('Stop')).toBeOnTheScreen();
  expect(app.system.sharedFiles).toHaveLength(1);
  const [{ cachePath, mimeType }] = app.system.sharedFiles;
  expect([cachePath.split('/').at(-1), mimeType]).toEqual(['Test song.m4a', 'audio/mp4']);
  const decoded = await app.device.codec.openDecoder(cachePath);
  const leftChannel = (await decoded.readFrames()).filter((_, index) => index % 2 === 0);
  expect(decoded.durationSec).toBe(8);
  expect(measureAmplitude(leftChannel, 440)).toBeCloseTo(0.3, 2);
  expect(measureAmplitude(leftChannel, 660)).toBeCloseTo(0.1, 2);
});
