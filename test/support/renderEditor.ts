// Opens the editor in an app from `renderApp`, and prepares its song.

import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createNewSong } from '@/store/library/songThunks';
import { updateSettings } from '@/store/settings/settingsSlice';

import { createFakeServices } from '../../dev/fake/createFakeServices';
import { addTestClip } from './createStoreRig';
import { renderApp } from './renderApp';
import { createTone, sampleSignal } from './signals';
import { layOutTimeline } from './timeline';

/** Long enough for the device to open and for the input clock to be estimated. */
const AUDIO_START_MS = 300;

export async function waitForEditor(app) {
  await app.advanceUntil(() => screen.queryByTestId('timeline'));
  await layOutTimeline(app);
  await app.advance(AUDIO_START_MS);
}

/** Creates a song, by default of 120 BPM in 4/4, and returns its id. */
export function addSong(app, values = {}) {
  return app.dispatch(
    createNewSong({ name: 'Test song', tempoBpm: 120, timeSignature: '4/4', ...values }),
  );
}

export async function openEditor(app, songId) {
  await app.perform(() => router.push(`/song/${songId}`));
  await waitForEditor(app);
}

/** The app in the editor of a new song, with the metronome off. */
export async function renderEditor({
  song = {},
  settings = {},
  system = {},
  device = {},
  ...appOptions
} = {}) {
  const services = createFakeServices({ device });
  Object.assign(services.system, system);
  const app = await renderApp({ services, ...appOptions });
  await app.dispatch(updateSettings({ metronomeEnabled: false, ...settings }));
  await openEditor(app, await addSong(app, song));
  return app;
}

/** Adds a clip of `signal`, by default a 440 Hz tone of one bar at 120 BPM on the first track. */
export function addClip(app, { signal = createTone(440), durationSec = 2, ...clipFields } = {}) {
  return app.dispatch(
    addTestClip({ channels: [sampleSignal(signal, durationSec)], ...clipFields }),
  );
}

/** Advances the app and returns the left output channel that was heard meanwhile. */
export async function captureOutput(app, durationMs) {
  const startFrame = app.device.getHeardFrame();
  await app.advance(durationMs);
  return app.device.output.readSamples(startFrame, app.device.getHeardFrame() - startFrame);
}

/** Opens the menu of the button `menuName` and chooses one of its items. */
export async function chooseMenuItem(app, menuName, itemName) {
  await app.press(menuName);
  await app.press(itemName, 'menuitem');
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}
