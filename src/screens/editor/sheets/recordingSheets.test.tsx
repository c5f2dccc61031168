import { screen } from '@testing-library/react-native';

import { TRACK_COUNT } from '@/song/model';

import { addClip, getButton, renderEditor } from '../../../../test/support/renderEditor';

describe('Record Setup', () => {
  test('changes each recording setting', async () => {
    const app = await renderEditor();
    await app.press('Record Setup');

    await app.press('2 bars', 'radio');
    await app.press('8', 'radio');
    await app.press('Linear', 'radio');
    await app.press('Snap to beat', 'switch');
    await app.press('Start on sound', 'switch');
    await app.press('Tempo from first loop', 'switch');

    expect(app.getState().settings).toMatchObject({
      countInEnabled: true,
      countInBarCount: 2,
      fixedLengthBarCount: 8,
      recordMode: 'linear',
      snapEnabled: false,
      startOnSound: true,
      tempoFromFirstLoop: true,
    });
  });

  test('says which options do not apply', async () => {
    const app = await renderEditor({ settings: { countInEnabled: true, metronomeEnabled: true } });

    await app.press('Record Setup');

    expect(screen.getByText('Not used while the count-in is on')).toBeOnTheScreen();
    expect(screen.getByText('Not used while the metronome is on')).toBeOnTheScreen();
  });

  test('switches the input to an inter-app source', async () => {
    const app = await renderEditor();
    app.device.interAppSources = [{ id: 'synth', name: 'Synth', kind: 'app' }];
    await app.press('Record Setup');

    await app.press('Synth', 'radio');

    expect(app.device.openSourceId).toBe('synth');
    expect(screen.getByRole('radio', { name: 'Synth' })).toBeChecked();
  });
});

describe('with all tracks full, Record', () => {
  async function renderFullSong() {
    const app = await renderEditor();
    for (let trackIndex = 0; trackIndex < TRACK_COUNT; trackIndex++) {
      await addClip(app, { trackIndex, durationSec: 0.5 });
    }
    await app.press('Record');
    return app;
  }

  test('arms the track that the user picks', async () => {
    const app = await renderFullSong();

    await app.press('Track 6', 'radio');

    expect(screen.getByRole('switch', { name: 'Arm Track 6' })).toBeChecked();
  });

  test('offers to merge', async () => {
    const app = await renderFullSong();

    await app.press('Merge Tracks');

    expect(screen.getAllByRole('checkbox', { name: /^Track/ })).toHaveLength(TRACK_COUNT);
  });
});

test('low storage blocks a recording and says why', async () => {
  const app = await renderEditor();
  app.services.documentFiles.freeByteCount = 99e6;

  await app.press('Record');
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  await app.press('OK');

  expect(getButton('Record')).toBeOnTheScreen();
});

test('recording works after the microphone is allowed in the system settings', async () => {
  const app = await renderEditor({ system: { permission: 'denied' } });
  await app.press('Record');
  await app.press('Open Settings');

  await app.perform(() => app.system.setForeground(false));
  app.system.permission = 'granted';
  await app.perform(() => app.system.setForeground(true));
  await app.advance(300);
  await app.press('Record');

  expect(getButton('Finish recording')).toBeOnTheScreen();
});
