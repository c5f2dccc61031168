import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setLoadPhase } from '@/store/library/librarySlice';
import { deleteSong } from '@/store/library/songThunks';

import { renderApp } from '../../../test/support/renderApp';
import {
  addClip,
  captureOutput,
  chooseMenuItem,
  getButton,
  renderEditor,
} from '../../../test/support/renderEditor';
import { measureAmplitude } from '../../../test/support/signals';
import { tapLanes } from '../../../test/support/timeline';

test('a link to an unknown song says so and leads to the Song List', async () => {
  const app = await renderApp({ initialUrl: '/song/unknown' });
  expect(screen.getByText('Song not found')).toBeOnTheScreen();

  await app.press('Show Songs');

  expect(app.getPathname()).toBe('/');
});

test('a link does not report its song as missing while the library is loading', async () => {
  const app = await renderApp({ initialUrl: '/song/old-song' });

  await app.dispatch(setLoadPhase('remainingSongs'));

  expect(screen.getByLabelText('Loading song')).toBeOnTheScreen();
  expect(screen.queryByText('Song not found')).toBeNull();
});

test('deleting the open song closes the audio device', async () => {
  const app = await renderEditor();

  await app.dispatch(deleteSong(app.getSong().id));

  expect(app.device.isOutputOpen).toBe(false);
});

test('the subtitle shows the setup, or the number of selected clips', async () => {
  const app = await renderEditor({
    song: { timeSignature: '6/8' },
    settings: { recordMode: 'linear', snapEnabled: false },
  });
  await addClip(app);
  expect(screen.getByText('6/8 · Linear · Snap off')).toBeOnTheScreen();

  await chooseMenuItem(app, 'Song options', 'Select All');

  expect(screen.getByText('1 clip selected')).toBeOnTheScreen();
});

test('playback continues while Settings covers the editor', async () => {
  const app = await renderEditor();
  await addClip(app);
  await app.press('Play');

  await chooseMenuItem(app, 'Song options', 'Settings');
  await app.advance(300);

  expect(app.getPathname()).toBe('/settings');
  expect(measureAmplitude(await captureOutput(app, 500), 440)).toBeCloseTo(0.5, 2);
});

test('leaving the editor while recording keeps the recording and closes the microphone', async () => {
  const app = await renderEditor();
  const songId = app.getSong().id;
  await app.press('Record');
  await app.advance(1000);

  await app.press('Back');
  await app.advance(500);

  expect(app.getState().library.songs[songId].clips).toHaveLength(1);
  expect(app.device.openSourceId).toBeNull();
});

test('playback continues when the phone is turned to landscape', async () => {
  const app = await renderEditor();
  await addClip(app);
  await app.press('Play');
  await app.advance(100);

  await app.resizeWindow({ width: 852, height: 393 });

  expect(measureAmplitude(await captureOutput(app, 500), 440)).toBeCloseTo(0.5, 2);
  expect(getButton('Record Setup')).toBeOnTheScreen();
});

test('Rename changes the title', async () => {
  const app = await renderEditor();

  await chooseMenuItem(app, 'Song options', 'Rename');
  await app.enterText('Name', 'Night Bus');
  await app.press('Save');

  expect(screen.getByRole('heading', { name: 'Night Bus' })).toBeOnTheScreen();
});

test('a track can be renamed', async () => {
  const app = await renderEditor();

  await app.press('Rename tracks', 'switch');
  await app.press('Rename Track 3');
  await app.enterText('Name', 'Bass');
  await app.press('Save');

  expect(app.getSong().tracks[2].name).toBe('Bass');
});

describe('pedal keys', () => {
  test('Page Down starts a recording', async () => {
    const app = await renderEditor();

    await app.perform(() => app.system.pressPedalKey('PageDown'));

    expect(getButton('Finish recording')).toBeOnTheScreen();
  });

  test('are released while a dialog has a text field', async () => {
    const app = await renderEditor();

    await chooseMenuItem(app, 'Song options', 'Rename');
    expect(app.system.pedalKeyListeners.size).toBe(0);

    await app.press('Cancel');
    expect(app.system.pedalKeyListeners.size).toBe(1);
  });

  test('are released while Settings covers the editor', async () => {
    const app = await renderEditor();

    await chooseMenuItem(app, 'Song options', 'Settings');

    expect(app.system.pedalKeyListeners.size).toBe(0);
  });

  test('an Undo that removes the selected clip closes its sheet', async () => {
    const app = await renderEditor();
    await addClip(app);
    await tapLanes(app, { beat: 2, lane: 0 });
    await chooseMenuItem(app, 'More', 'Trim');

    await app.perform(() => app.system.pressPedalKey('PageUp'));

    expect(screen.queryByRole('heading', { name: 'Trim' })).toBeNull();
    expect(getButton('Record')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet, then clears the selection, then leaves', async () => {
    const app = await renderEditor();
    await addClip(app);
    await tapLanes(app, { beat: 2, lane: 0 });
    await app.press('Duplicate');

    await app.pressBackButton();
    expect(screen.getByText('1 clip selected')).toBeOnTheScreen();

    await app.pressBackButton();
    expect(screen.getByText('4/4 · Loop · Snap on')).toBeOnTheScreen();

    await app.pressBackButton();
    expect(app.getPathname()).toBe('/');
  });
}
