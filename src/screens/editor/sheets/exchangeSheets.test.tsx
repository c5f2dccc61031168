import { screen } from '@testing-library/react-native';

import { toggleMute } from '@/store/editor/trackThunks';

import { decodeMixWav } from '../../../../test/support/createRenderRig';
import { createWavFixture } from '../../../../test/support/createWavFixture';
import { dragSlider } from '../../../../test/support/renderApp';
import {
  addClip,
  chooseMenuItem,
  getButton,
  renderEditor,
} from '../../../../test/support/renderEditor';
import { createTone, measureAmplitude, sampleSignal } from '../../../../test/support/signals';

function queryMixdownSheet() {
  return screen.queryByRole('heading', { name: 'Mix down & share' });
}

async function renderMixdownSheet() {
  const app = await renderEditor();
  await addClip(app);
  await chooseMenuItem(app, 'Song options', 'Mix down & share');
  return app;
}

describe('Mix down & share', () => {
  test('is disabled for an empty song', async () => {
    const app = await renderEditor();

    await app.press('Song options');

    expect(screen.getByRole('menuitem', { name: 'Mix down & share' })).toBeDisabled();
  });

  test('shares the whole song as WAV and closes', async () => {
    const app = await renderMixdownSheet();
    expect(screen.getByRole('radio', { name: 'Whole song' })).toBeChecked();

    await app.press('WAV', 'radio');
    await app.press('Share');
    await app.advanceUntil(() => !queryMixdownSheet());

    const [leftChannel] = decodeMixWav(app.system.sharedFiles[0].bytes);
    expect(measureAmplitude(leftChannel, 440)).toBeCloseTo(0.5, 2);
  });

  test('offers the whole song from Song options although clips are selected', async () => {
    const app = await renderEditor();
    await addClip(app);
    await chooseMenuItem(app, 'Song options', 'Select All');

    await chooseMenuItem(app, 'Song options', 'Mix down & share');

    expect(screen.getByRole('radio', { name: 'Whole song' })).toBeChecked();
  });

  test('Copy Audio puts the file on the pasteboard', async () => {
    const app = await renderMixdownSheet();

    await app.press('Copy Audio');
    await app.advanceUntil(() => !queryMixdownSheet());

    expect(app.device.pasteboard.content.mimeType).toBe('audio/mp4');
  });

  test('Copy Audio is disabled for a zip of each track', async () => {
    const app = await renderMixdownSheet();

    await app.press('Each track', 'radio');

    expect(getButton('Copy Audio')).toBeDisabled();
  });

  test('shows the duration, the muted tracks and a changed tempo', async () => {
    const app = await renderEditor();
    await addClip(app);
    await app.dispatch(toggleMute(app.getSong().tracks[1].id));
    await dragSlider('Tempo', 60);

    await chooseMenuItem(app, 'Song options', 'Mix down & share');

    expect(screen.getByText(/^0:04 · /)).toBeOnTheScreen();
    expect(screen.getByText('Muted and left out: Track 2')).toBeOnTheScreen();
    expect(screen.getByText('Changed tempo: 60 BPM, −12 semitones')).toBeOnTheScreen();
  });

  test('shows progress, and Cancel returns to the choice without sharing', async () => {
    const app = await renderMixdownSheet();
    let resumeEncoder;
    const { codec } = app.device;
    const { openAacEncoder } = codec;
    codec.openAacEncoder = (cachePath) =>
      new Promise((resolve) => (resumeEncoder = () => resolve(openAacEncoder(cachePath))));
    await app.press('Share');
    await app.advanceUntil(() => resumeEncoder);
    expect(screen.getByRole('progressbar', { name: 'Mixing down…' })).toBeOnTheScreen();

    await app.press('Cancel');
    await app.perform(resumeEncoder);
    await app.advanceUntil(() => app.getState().job === null);

    expect(getButton('Share')).toBeOnTheScreen();
    expect(app.system.sharedFiles).toEqual([]);
  });

  test('a failure shows "Mixdown failed" and offers another try', async () => {
    const app = await renderMixdownSheet();
    app.system.setRenderError(true);

    await app.press('Share');
    await app.advanceUntil(() => app.getState().job === null);

    // A toast is outside the modal sheet; it is announced instead of being focusable.
    expect(screen.getByText('Mixdown failed', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(getButton('Share')).toBeEnabled();
  });
});

describe('Import', () => {
  test('states the limit of 60 minutes', async () => {
    const app = await renderEditor();

    await app.press('Import');

    expect(screen.getByText(/up to 60 minutes/)).toBeOnTheScreen();
  });

  test('adds a picked file as a clip', async () => {
    const app = await renderEditor();
    const bytes = createWavFixture({ samples: sampleSignal(createTone(440), 0.5) });
    app.system.pickerFile = { bytes };

    await chooseMenuItem(app, 'Import', 'Choose a file');
    await app.advanceUntil(() => app.getSong().clips.length > 0);

    expect(screen.getByLabelText('Clip on Track 1, bar 1 beat 1, 1 beat')).toBeOnTheScreen();
  });

  test('Paste from other app says when the clipboard has no audio', async () => {
    const app = await renderEditor();

    await chooseMenuItem(app, 'Import', 'Paste from other app');

    expect(screen.getByText('Clipboard has no audio')).toBeOnTheScreen();
  });
});

test('Export Backup shares one archive', async () => {
  const app = await renderEditor();
  await addClip(app);

  await chooseMenuItem(app, 'Song options', 'Export Backup');
  await app.advanceUntil(() => app.system.sharedFiles.length > 0);

  expect(app.system.sharedFiles[0].cachePath).toMatch(/Test song\.riffspool\.zip$/);
});
