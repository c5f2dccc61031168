import { screen, within } from '@testing-library/react-native';

import { SAMPLE_RATE } from '@/song/timing';

import { renderApp } from '../support/renderApp';
import { captureOutput, getButton, renderEditor, waitForEditor } from '../support/renderEditor';
import {
  createPulses,
  createTone,
  findOnsetFrames,
  measureFrequency,
  measureLongestGap,
} from '../support/signals';
import { getGridBeats } from '../support/timeline';

test('acceptance 1: a new song opens in the editor with 8 empty tracks and a 3-beat bar grid', async () => {
  const app = await renderApp();
  expect(screen.getByText('No songs yet')).toBeOnTheScreen();

  await app.press('New Song');
  await app.enterText('Name', 'Idea');
  await app.enterText('Tempo', '100');
  await app.press('3/4', 'radio');
  await app.press('Create');
  await waitForEditor(app);

  expect(screen.getByRole('heading', { name: 'Idea' })).toBeOnTheScreen();
  expect(screen.getByText('100 BPM')).toBeOnTheScreen();
  expect(screen.getAllByRole('switch', { name: /^Arm Track/ })).toHaveLength(8);
  expect(screen.queryAllByLabelText(/^Clip on/)).toEqual([]);
  expect(getGridBeats().barLineBeats.slice(0, 4)).toEqual([0, 3, 6, 9]);
});

test.each([
  [240, 4],
  [120, 2],
])(
  'acceptance 2: about 4 s at %i BPM record a loop of %i bars, and the region matches it',
  async (tempoBpm, barCount) => {
    const app = await renderEditor({ song: { tempoBpm } });
    const tapSec = app.device.getTimeMs() / 1000;
    app.device.inputSignal = createPulses([tapSec + 1]);

    await app.press('Record');
    await app.advance(4080);
    await app.press('Finish recording');
    const output = await captureOutput(app, 5200);

    const clipName = `Clip on Track 1, bar 1 beat 1, ${barCount * 4} beats`;
    expect(screen.getByLabelText(clipName)).toBeOnTheScreen();
    expect(app.getSong()).toMatchObject({ loopStartBeat: 0, loopEndBeat: barCount * 4 });
    expect(screen.getByRole('switch', { name: 'Loop' })).toBeChecked();
    const [firstOnset, secondOnset] = findOnsetFrames(output);
    expect(secondOnset - firstOnset).toBe(4 * SAMPLE_RATE);
  },
);

test('acceptance 3: a 1-bar count-in sounds 4 clicks, then recording starts with no further tap', async () => {
  const app = await renderEditor();
  await app.press('Metronome', 'switch');
  await app.press('Count-in', 'switch');
  const tapSec = app.device.getTimeMs() / 1000;
  // The recording must hold only the tone that begins after the fourth click.
  app.device.inputSignal = (timeSec) => createTone(timeSec < tapSec + 1.9 ? 220 : 440)(timeSec);

  await app.press('Record');
  const countInOutput = await captureOutput(app, 1900);

  const clickFrames = findOnsetFrames(countInOutput, 0.05, SAMPLE_RATE / 10);
  const clickBeats = clickFrames.map((frame) => (frame - clickFrames[0]) / (SAMPLE_RATE / 2));
  expect(clickBeats).toEqual([0, 1, 2, 3].map((beat) => expect.closeTo(beat, 3)));
  expect(within(screen.getByTestId('count-in')).getByText('4')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Finish recording' })).toBeNull();

  await app.advance(300);
  expect(getButton('Finish recording')).toBeOnTheScreen();

  await app.press('Metronome', 'switch');
  await app.advance(800);
  await app.press('Finish recording');
  await app.advance(200);
  const loopOutput = await captureOutput(app, 1000);
  expect(measureFrequency(loopOutput)).toBeCloseTo(440, -1);
  expect(measureLongestGap(loopOutput)).toBeLessThan(10);
});

test('acceptance 12: with the microphone denied, Record shows the explainer and records nothing', async () => {
  const app = await renderEditor({ system: { permission: 'denied' } });
  const modes = new Set();
  app.store.subscribe(() => modes.add(app.getState().transport.status.mode));

  await app.press('Record');
  await app.advance(500);

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect([...modes]).toEqual(['idle']);
  expect(app.device.openSourceId).toBeNull();

  await app.press('Open Settings');
  expect(app.system.systemSettingsOpenCount).toBe(1);
});
