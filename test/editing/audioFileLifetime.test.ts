import { copySelection, deleteSelection, pasteClips } from '@/store/editor/clipThunks';
import { toggleMute } from '@/store/editor/trackThunks';
import { undoEdit } from '@/store/history/historyThunks';
import { deleteSong, duplicateSong } from '@/store/library/songThunks';
import { togglePlayback } from '@/store/transport/playbackThunks';

import { createEditorRig } from '../support/createStoreRig';
import { flushPersistence } from '../support/persistenceRig';
import { measureAmplitude } from '../support/signals';
import {
  addToneClip,
  createOtherSong,
  listStoredAudioFileIds,
  relaunchInEditor,
  selectClips,
  switchToSong,
} from './editingRig';

let rig;
let clip;

beforeEach(async () => {
  rig = await createEditorRig();
  clip = addToneClip(rig, { frequencyHz: 440 });
  selectClips(rig, clip);
  await flushPersistence(rig);
});

async function measurePlayedAmplitude() {
  await rig.dispatch(togglePlayback());
  await rig.advance(200);
  return measureAmplitude(rig.device.captureOutput(500), 440);
}

test('clips that were copied from a deleted song play in another song', async () => {
  rig.dispatch(copySelection());
  rig.dispatch(deleteSong(rig.getSong().id));
  await flushPersistence(rig);
  await switchToSong(rig, createOtherSong(rig));
  rig.dispatch(pasteClips());
  expect(await measurePlayedAmplitude()).toBeCloseTo(0.2, 3);
});

test('deleting a duplicated song leaves the original whole after a relaunch', async () => {
  const song = rig.getSong();
  const copyId = rig.dispatch(duplicateSong(song.id));
  await flushPersistence(rig);
  rig.dispatch(deleteSong(copyId));
  rig = await relaunchInEditor(rig);
  expect(rig.getSong()).toEqual(song);
  expect(await measurePlayedAmplitude()).toBeCloseTo(0.2, 3);
});

test('a deleted clip plays again after an undo', async () => {
  rig.dispatch(deleteSelection());
  await flushPersistence(rig);
  rig.dispatch(undoEdit());
  expect(await measurePlayedAmplitude()).toBeCloseTo(0.2, 3);
});

test('a file is deleted with the redo entry that held it', async () => {
  rig.dispatch(undoEdit());
  expect(await listStoredAudioFileIds(rig)).toEqual([clip.audioFileId]);
  rig.dispatch(toggleMute(clip.trackId));
  expect(await listStoredAudioFileIds(rig)).toEqual([]);
});

test('a file is deleted when the last entry that held it passes the history limit', async () => {
  rig.dispatch(deleteSelection());
  for (let index = 0; index < 99; index++) rig.dispatch(toggleMute(clip.trackId));
  expect(await listStoredAudioFileIds(rig)).toEqual([clip.audioFileId]);
  rig.dispatch(toggleMute(clip.trackId));
  expect(await listStoredAudioFileIds(rig)).toEqual([]);
});

test('a file is deleted when the clipboard that held it is replaced', async () => {
  rig.dispatch(copySelection());
  rig.dispatch(deleteSong(rig.getSong().id));
  await switchToSong(rig, createOtherSong(rig));
  const otherClip = addToneClip(rig);
  expect(await listStoredAudioFileIds(rig)).toHaveLength(2);
  selectClips(rig, otherClip);
  rig.dispatch(copySelection());
  expect(await listStoredAudioFileIds(rig)).toEqual([otherClip.audioFileId]);
});
