import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { dragSlider } from '../../../../test/support/renderApp';
import {
  addClip,
  captureOutput,
  getButton,
  renderEditor,
} from '../../../../test/support/renderEditor';
import { createTone, measureAmplitude } from '../../../../test/support/signals';

/** Sends the touch-down of a touch that began `ageMs` ago. */
function touchDown(app, name, ageMs = 0) {
  const nativeEvent = { timestamp: performance.now() - ageMs };
  return app.perform(() => fireEvent(getButton(name), 'pressIn', { nativeEvent }));
}

describe('Record', () => {
  test('starts at touch-down, and the release does not tap again', async () => {
    const app = await renderEditor();

    await touchDown(app, 'Record');
    await app.advance(300);
    await app.press('Finish recording');
    await app.advance(500);

    expect(getButton('Finish recording')).toBeOnTheScreen();
  });

  test('counts a delayed touch from its timestamp', async () => {
    const app = await renderEditor({ settings: { snapEnabled: false } });
    await app.press('Record');
    await app.advance(1200);

    await touchDown(app, 'Finish recording', 200);
    await app.advance(300);

    expect(app.getSong().clips[0].durationSec).toBeCloseTo(1, 1);
  });

  test('takes a screen reader activation after a cancelled touch', async () => {
    const app = await renderEditor();
    await touchDown(app, 'Record');
    fireEvent(getButton('Finish recording'), 'touchCancel');
    await app.advance(1000);

    await app.press('Finish recording');
    await app.advance(300);

    expect(app.getSong().clips).toHaveLength(1);
  });

  test('cancels a count-in', async () => {
    const app = await renderEditor({ settings: { countInEnabled: true } });
    await app.press('Record');
    await app.advance(600);

    await app.press('Cancel recording');
    await app.advance(2000);

    expect(screen.queryByTestId('count-in')).toBeNull();
    expect(app.getSong().clips).toEqual([]);
  });

  test('plays one haptic and announces the start and the end', async () => {
    const app = await renderEditor();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    announce.mockClear();

    await app.press('Record');
    expect(app.system.haptics).toEqual(['medium']);
    await app.advance(1000);
    await app.press('Finish recording');
    await app.advance(300);

    expect(announce.mock.calls).toEqual([['Recording on Track 1'], ['Recording ended']]);
  });

  test('disables the tempo slider', async () => {
    const app = await renderEditor();

    await app.press('Record');

    expect(screen.getByLabelText('Tempo')).toBeDisabled();
  });
});

test('one tap returns to the original tempo', async () => {
  const app = await renderEditor();
  expect(getButton('Original tempo')).toBeDisabled();
  await dragSlider('Tempo', 90);

  await app.press('Original tempo');

  expect(screen.getByText('120 BPM')).toBeOnTheScreen();
  expect(screen.getByText('Original pitch')).toBeOnTheScreen();
});

test('a screen reader hears the transport state with the position', async () => {
  const app = await renderEditor();
  await addClip(app);
  expect(screen.getByRole('timer')).toHaveAccessibleName('Stopped, bar 1 beat 1');

  await app.press('Play');
  await app.advance(750);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Playing, bar 1 beat 2');
});

test('the position counts the bars and beats of the time signature', async () => {
  const app = await renderEditor({ song: { timeSignature: '3/4' } });
  await addClip(app, { durationSec: 4 });

  await app.press('Play');
  await app.advance(2250);

  expect(screen.getByText('2.2')).toBeOnTheScreen();
  expect(screen.getAllByTestId('beat-dot')).toHaveLength(3);
});

test('Next Section and Previous Section move the loop by its length', async () => {
  const app = await renderEditor();
  await app.press('Loop', 'switch');
  expect(getButton('Previous Section')).toBeDisabled();

  await app.press('Next Section');
  expect(app.getSong()).toMatchObject({ loopStartBeat: 16, loopEndBeat: 32 });

  await app.press('Previous Section');
  expect(app.getSong()).toMatchObject({ loopStartBeat: 0, loopEndBeat: 16 });
});

test('the input meter marks clipping', async () => {
  const app = await renderEditor();
  expect(screen.getByLabelText('Input level')).toBeOnTheScreen();

  app.device.inputSignal = createTone(440, 1);
  await app.advance(200);

  expect(screen.getByLabelText('Input level, too loud')).toBeOnTheScreen();
});

test('Keep Last turns the cycle that was just played into a clip', async () => {
  const app = await renderEditor({ song: { tempoBpm: 240, timeSignature: '3/4' } });
  expect(getButton('Keep Last')).toBeDisabled();
  app.device.inputSignal = createTone(440, 0.3);
  await app.press('Loop', 'switch');
  await app.press('Play');
  await app.advance(3200);

  await app.press('Keep Last');
  await app.advance(300);

  expect(measureAmplitude(await captureOutput(app, 500), 440)).toBeCloseTo(0.3, 2);
});
