import {
  selectDefaultSongName,
  selectSongById,
  selectSongsByDate,
} from '@/store/library/librarySelectors';
import { markSongRecovered } from '@/store/library/librarySlice';
import { createNewSong, deleteSong, duplicateSong, renameSong } from '@/store/library/songThunks';
import { enterEditor } from '@/store/transport/editorSession';
import { togglePlayback } from '@/store/transport/playbackThunks';
import { tapRecord } from '@/store/transport/recordingThunks';

import { createEditorRig, createStoreRig } from '../support/createStoreRig';
import { getClipLayout } from '../support/createTestSong';
import { measurePeak } from '../support/signals';
import { addToneClip, listStoredAudioFileIds } from './editingRig';

const VALUES = { name: 'Idea', tempoBpm: 100, timeSignature: '3/4' };

afterEach(() => jest.restoreAllMocks());

test('a new song has the trimmed name and its tempo as base tempo', async () => {
  const { dispatch, getState } = await createStoreRig();
  const songId = dispatch(createNewSong({ ...VALUES, name: ' Idea ' }));
  expect(selectSongById(getState(), songId)).toMatchObject({ ...VALUES, baseTempoBpm: 100 });
});

test('invalid values create no song', async () => {
  const { dispatch, getState } = await createStoreRig();
  expect(() => dispatch(createNewSong({ ...VALUES, tempoBpm: 241 }))).toThrow('40 to 240 BPM');
  expect(getState().library.songs).toEqual({});
});

test('the default name counts the songs', async () => {
  const { dispatch, getState } = await createStoreRig();
  dispatch(createNewSong(VALUES));
  expect(selectDefaultSongName(getState())).toBe('Song 2');
});

test('the song that was edited last is listed first', async () => {
  const { dispatch, getState } = await createStoreRig();
  const [firstId] = ['A', 'B', 'C'].map((name) => dispatch(createNewSong({ ...VALUES, name })));
  jest.spyOn(Date.prototype, 'toISOString').mockReturnValue('2999-01-01T00:00:00.000Z');
  dispatch(renameSong(firstId, 'D'));
  expect(selectSongsByDate(getState()).map((song) => song.name)).toEqual(['D', 'C', 'B']);
});

test('an invalid name leaves the song unchanged', async () => {
  const rig = await createEditorRig();
  const song = rig.getSong();
  expect(() => rig.dispatch(renameSong(song.id, ' '))).toThrow('Enter a name.');
  expect(rig.getSong()).toBe(song);
});

test('a duplicate has the same arrangement under a new name', async () => {
  const rig = await createEditorRig();
  addToneClip(rig, { trackIndex: 3, startBeat: 2 });
  const copyId = rig.dispatch(duplicateSong(rig.getSong().id));
  const copy = selectSongById(rig.getState(), copyId);
  expect(copy.name).toBe('Test song copy');
  expect(getClipLayout(copy)).toEqual(getClipLayout(rig.getSong()));
});

test('deleting the song that is playing silences it', async () => {
  const rig = await createEditorRig();
  addToneClip(rig);
  await rig.dispatch(togglePlayback());
  await rig.advance(200);
  rig.dispatch(deleteSong(rig.getSong().id));
  await rig.advance(100);
  expect(measurePeak(rig.device.captureOutput(200))).toBe(0);
});

test('deleting the song that is being recorded closes the input and leaves no audio', async () => {
  const rig = await createEditorRig();
  await rig.dispatch(tapRecord());
  await rig.advance(1000);
  rig.dispatch(deleteSong(rig.getSong().id));
  await rig.advance(1000);
  expect(rig.device.openSourceId).toBeNull();
  expect(await listStoredAudioFileIds(rig)).toEqual([]);
});

test('opening a song clears its recovered mark', async () => {
  const { dispatch, getState } = await createStoreRig();
  const songId = dispatch(createNewSong(VALUES));
  dispatch(markSongRecovered(songId));
  expect(getState().library.recoveredSongIds).toEqual([songId]);
  await dispatch(enterEditor(songId));
  expect(getState().library.recoveredSongIds).toEqual([]);
});

test('an id that names an inherited property finds no song', async () => {
  const { getState } = await createStoreRig();
  expect(selectSongById(getState(), 'constructor')).toBeNull();
});
