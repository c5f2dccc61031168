import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_RATE } from '@/song/timing';

import {
  addClip,
  addSong,
  captureOutput,
  chooseMenuItem,
  getButton,
  renderEditor,
  waitForEditor,
} from '../support/renderEditor';
import { createTone, findOnsetFrames, measureAmplitude } from '../support/signals';
import { getBarHeights, longPressLanes, tapLanes } from '../support/timeline';

const CLIP_NAME = 'Clip on Track 1, bar 1 beat 1, 4 beats';

function getSongContent(app) {
  const { updatedAt, ...content } = app.getSong();
  return content;
}

async function pressRepeatedly(app, name, pressCount) {
  for (let index = 0; index < pressCount; index++) await app.press(name);
}

test('acceptance 5: three undos restore the song before 3 edits, and three redos restore the edits', async () => {
  const app = await renderEditor();
  await addClip(app, { trackIndex: 0 });
  await addClip(app, { trackIndex: 1 });
  const originalSong = getSongContent(app);

  await tapLanes(app, { beat: 2, lane: 0 });
  await app.press('Reverse');
  await app.press('Duplicate');
  await app.press('Duplicate for 1 bar');
  await tapLanes(app, { beat: 2, lane: 1 });
  await app.press('Delete');
  const editedSong = getSongContent(app);
  expect(editedSong.clips.map(({ startBeat, reversed }) => [startBeat, reversed])).toEqual([
    [0, true],
    [4, true],
  ]);

  await pressRepeatedly(app, 'Undo', 3);
  expect(getSongContent(app)).toEqual(originalSong);

  await pressRepeatedly(app, 'Redo', 3);
  expect(getSongContent(app)).toEqual(editedSong);
  expect(getButton('Redo')).toBeDisabled();
});

test('acceptance 6: after 105 edits, undo is available exactly 100 times', async () => {
  const app = await renderEditor();
  // A query by role takes longer than an edit, so each control is looked up once.
  const muteSwitch = screen.getByRole('switch', { name: 'Mute Track 1' });
  const undoButton = getButton('Undo');
  for (let editCount = 0; editCount < 105; editCount++) fireEvent.press(muteSwitch);

  let undoCount = 0;
  for (; !undoButton.props.accessibilityState.disabled && undoCount < 105; undoCount++) {
    fireEvent.press(undoButton);
  }
  await app.advance(0);

  expect(undoCount).toBe(100);
  expect(getButton('Undo')).toBeDisabled();
  // The first 5 toggles remain.
  expect(muteSwitch).toBeChecked();
});

test('acceptance 8: Reverse flips the waveform and plays the clip backwards, and Undo restores it', async () => {
  const app = await renderEditor();
  // A ramp makes each sample tell its position in the clip.
  await addClip(app, { signal: (timeSec) => 0.7 - 0.3 * timeSec });
  const playClip = async () => {
    await app.press('Play');
    const output = await captureOutput(app, 2300);
    const [startFrame] = findOnsetFrames(output, 1e-6);
    return [0.5, 1, 1.5].map((timeSec) => output[startFrame + timeSec * SAMPLE_RATE]);
  };
  const createMatchers = (samples) => samples.map((sample) => expect.closeTo(sample, 3));
  const forwardHeights = getBarHeights(CLIP_NAME);
  expect(forwardHeights[0]).toBeGreaterThan(2 * forwardHeights.at(-1));

  await tapLanes(app, { beat: 2, lane: 0 });
  await app.press('Reverse');

  const reversedHeights = getBarHeights(CLIP_NAME);
  const mirrorErrors = forwardHeights.map(
    (height, index) => height - reversedHeights.at(-1 - index),
  );
  expect(Math.max(...mirrorErrors.map(Math.abs))).toBeLessThanOrEqual(2);
  expect(await playClip()).toEqual(createMatchers([0.25, 0.4, 0.55]));

  await app.press('Undo');

  expect(getBarHeights(CLIP_NAME)).toEqual(forwardHeights);
  expect(await playClip()).toEqual(createMatchers([0.55, 0.4, 0.25]));
});

test('acceptance 10: two clips copied to song B appear there at the same beats', async () => {
  const app = await renderEditor({ song: { name: 'A' } });
  await addSong(app, { name: 'B' });
  await addClip(app, { trackIndex: 0, startBeat: 1, signal: createTone(300, 0.2) });
  await addClip(app, { trackIndex: 2, startBeat: 6, signal: createTone(500, 0.2) });

  await tapLanes(app, { beat: 3, lane: 0 });
  await longPressLanes(app, { beat: 8, lane: 2 });
  await chooseMenuItem(app, 'More', 'Copy to song…');
  await app.press('B');
  await app.press('Back');
  await app.press(/^B, /);
  await waitForEditor(app);

  expect(screen.getByRole('heading', { name: 'B' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Clip on Track 1, bar 1 beat 2, 4 beats')).toBeOnTheScreen();
  expect(screen.getByLabelText('Clip on Track 3, bar 2 beat 3, 4 beats')).toBeOnTheScreen();
  await app.press('Play');
  const output = await captureOutput(app, 3700);
  const [firstOnset, secondOnset] = findOnsetFrames(output);
  expect((secondOnset - firstOnset) / SAMPLE_RATE).toBeCloseTo(2.5, 2);
  const secondClip = output.subarray(secondOnset, secondOnset + SAMPLE_RATE / 2);
  expect(measureAmplitude(secondClip, 500)).toBeCloseTo(0.2, 2);
});
