// Helpers for the editing tests, on the rigs of createStoreRig.ts.
import { getClipIds } from '@/song/clips';
import { convertBeatsToSeconds, convertMillisecondsToFrames } from '@/song/timing';
import { listAudioFileIds } from '@/storage/audioFiles';
import { selectSelectedClips } from '@/store/editor/editorSelectors';
import { setSelection } from '@/store/editor/editorSlice';
import { selectSongHistory } from '@/store/history/historySelectors';
import { createNewSong } from '@/store/library/songThunks';
import { enterEditor, leaveEditor } from '@/store/transport/editorSession';
import { togglePlayback } from '@/store/transport/playbackThunks';

import { addTestClip } from '../support/createStoreRig';
import { getClipLayout } from '../support/createTestSong';
import { flushPersistence, relaunch } from '../support/persistenceRig';
import { createTone, sampleSignal } from '../support/signals';

/** Adds a clip of a tone to the open song, as one history entry. */
export function addToneClip(rig, { frequencyHz = 440, beatCount = 4, ...clipFields } = {}) {
  const durationSec = convertBeatsToSeconds(beatCount, rig.getSong().baseTempoBpm);
  const channels = [sampleSignal(createTone(frequencyHz, 0.2), durationSec)];
  return rig.dispatch(addTestClip({ channels, durationSec, ...clipFields }));
}

export function selectClips(rig, ...clips) {
  rig.dispatch(setSelection(getClipIds(clips)));
}

export function getSelectionLayout(rig) {
  return getClipLayout(rig.getSong(), selectSelectedClips(rig.getState()));
}

export function getEntryKinds(rig, songId = rig.getSong().id) {
  return selectSongHistory(rig.getState(), songId).entries.map((entry) => entry.kind);
}

/** Undo changes `updatedAt` like any edit. */
export function omitUpdatedAt({ updatedAt, ...content }) {
  return content;
}

export function createOtherSong(rig, tempoBpm = 120) {
  return rig.dispatch(createNewSong({ name: 'Other', tempoBpm, timeSignature: '4/4' }));
}

export async function switchToSong(rig, songId) {
  const openSong = rig.getSong();
  if (openSong) await rig.dispatch(leaveEditor(openSong.id));
  await rig.dispatch(enterEditor(songId));
}

/** The ids of the audio files on disk, sorted, once saving and cleanup have finished. */
export async function listStoredAudioFileIds(rig) {
  await flushPersistence(rig);
  return [...new Set(listAudioFileIds(rig.services.documentFiles))].sort();
}

/** A second launch on the same song, at the same virtual time as a new `createEditorRig`. */
export async function relaunchInEditor(rig) {
  await flushPersistence(rig);
  const newRig = await relaunch(rig);
  await switchToSong(newRig, rig.getSong().id);
  await newRig.advance(1000);
  return newRig;
}

/** Starts playback and returns both output channels. `event.run` is called at `event.timeMs`. */
export async function capturePlayback(rig, durationMs, event = { timeMs: 0, run() {} }) {
  const startFrame = rig.device.getHeardFrame();
  await rig.dispatch(togglePlayback());
  await rig.advance(event.timeMs);
  await event.run();
  await rig.advance(durationMs - event.timeMs);
  const frameCount = convertMillisecondsToFrames(durationMs);
  const [left, right] = [0, 1].map((channelIndex) =>
    rig.device.output.readSamples(startFrame, frameCount, channelIndex),
  );
  return { left, right };
}
