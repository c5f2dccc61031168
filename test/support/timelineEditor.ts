import { createNewSong } from '@/store/library/songThunks';
import { updateSettings } from '@/store/settings/settingsSlice';
import { router } from 'expo-router';

import { addTestClip } from './createStoreRig';
import { renderApp } from './renderApp';
import { createTone, sampleSignal } from './signals';
import { layOutTimeline } from './timeline';

const TONE = createTone(440);

/** A tone that rises from silence, so that its waveform has a direction. */
function createRisingTone(durationSec) {
  return sampleSignal((timeSec) => TONE(timeSec) * (timeSec / durationSec), durationSec);
}

/**
 * Opens the editor on a new 120 BPM song. Each of `clips` is `{ trackIndex, startBeat, beatCount }`
 * with any other clip fields.
 */
export async function renderTimeline({ clips = [], timeSignature = '4/4', settings = {} } = {}) {
  const app = await renderApp();
  await app.dispatch(updateSettings({ metronomeEnabled: false, ...settings }));
  const songId = await app.dispatch(createNewSong({ name: 'Idea', tempoBpm: 120, timeSignature }));
  await app.perform(() => router.push(`/song/${songId}`));
  await layOutTimeline(app);
  for (const { beatCount = 4, ...fields } of clips) {
    await app.dispatch(addTestClip({ channels: [createRisingTone(beatCount / 2)], ...fields }));
  }
  await app.advanceUntil(() =>
    Object.values(app.getSong().audioFiles).every(
      (file) => app.engine.peaks.getPeaks(file) !== 'pending',
    ),
  );
  return app;
}
