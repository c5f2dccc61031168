import { getAudioPath, getPeaksPath } from '@/storage/paths';

import { createStoreRig } from '../../../test/support/createStoreRig';
import {
  createStoredLibrary,
  createStoredSongRig,
  flushPersistence,
  listSongs,
  relaunch,
} from '../../../test/support/persistenceRig';
import { allowMutations, failMutations, listPaths } from '../../../test/support/storedSongs';
import { copySelection, deleteSelection } from '../editor/clipThunks';
import { setSelection } from '../editor/editorSlice';
import { toggleMute } from '../editor/trackThunks';
import { runStoreJob } from '../jobs/jobThunks';
import { createNewSong, deleteSong, duplicateSong } from '../library/songThunks';

const HISTORY_LIMIT = 100;

describe('during a session', () => {
  let rig;
  let files;
  let song;
  let audioPath;

  beforeEach(async () => {
    rig = await createStoredSongRig();
    files = rig.services.documentFiles;
    song = rig.getSong();
    audioPath = getAudioPath(song.clips[0].audioFileId);
    rig.dispatch(setSelection([song.clips[0].id]));
  });

  async function dispatchAndFlush(...actions) {
    for (const action of actions) rig.dispatch(action);
    await flushPersistence(rig);
  }

  function overflowHistory() {
    return dispatchAndFlush(...new Array(HISTORY_LIMIT).fill(toggleMute(song.tracks[7].id)));
  }

  it('deletes the audio and the peaks of a deleted song', async () => {
    files.writeText(getPeaksPath(song.clips[0].audioFileId), 'peaks');
    await dispatchAndFlush(deleteSong(song.id));
    expect(listPaths(files, 'audio/')).toEqual([]);
  });

  it('keeps audio that a duplicate shares', async () => {
    await dispatchAndFlush(duplicateSong(song.id), deleteSong(song.id));
    expect(files.exists(audioPath)).toBe(true);
  });

  it('keeps audio that only the clipboard holds', async () => {
    await dispatchAndFlush(copySelection(), deleteSong(song.id));
    expect(listPaths(files, 'audio/')).toEqual([audioPath]);
  });

  it('keeps audio that only the history holds', async () => {
    await dispatchAndFlush(deleteSelection());
    await dispatchAndFlush(toggleMute(song.tracks[7].id));
    expect(files.exists(audioPath)).toBe(true);
  });

  it('deletes audio when its history entry is discarded', async () => {
    await dispatchAndFlush(deleteSelection());
    await overflowHistory();
    expect(files.exists(audioPath)).toBe(false);
  });

  it('keeps audio while the document on disk still refers to it', async () => {
    failMutations(files, ({ operation }) => operation === 'write');
    await dispatchAndFlush(deleteSelection());
    await overflowHistory();
    expect(files.exists(audioPath)).toBe(true);
  });

  it('frees the audio of a deleted song while another song cannot be saved', async () => {
    failMutations(files, ({ operation }) => operation === 'write');
    await dispatchAndFlush(createNewSong({ name: 'Unsaved', tempoBpm: 90, timeSignature: '3/4' }));
    await dispatchAndFlush(deleteSong(song.id));
    expect(listPaths(files, 'audio/')).toEqual([]);
  });

  it('deletes nothing until a running job has ended', async () => {
    let finishJob;
    const work = () => new Promise((resolve) => (finishJob = resolve));
    const outcome = rig.dispatch(runStoreJob('mixdown', work, 'Mixdown failed'));
    await dispatchAndFlush(deleteSong(song.id));
    expect(files.exists(audioPath)).toBe(true);

    finishJob();
    await outcome;
    await flushPersistence(rig);
    expect(files.exists(audioPath)).toBe(false);
  });

  it('tries a failed deletion again', async () => {
    failMutations(files, ({ path }) => path === audioPath);
    await dispatchAndFlush(deleteSong(song.id));
    allowMutations(files);

    await flushPersistence(rig);
    expect(listPaths(files, 'audio/')).toEqual([]);
  });
});

describe('at launch', () => {
  it('deletes audio that only the history held, after releasing the retained generation', async () => {
    const rig = await createStoredSongRig();
    const [deletedClip, keptClip] = rig.getSong().clips;
    rig.dispatch(setSelection([deletedClip.id]));
    rig.dispatch(deleteSelection());
    await flushPersistence(rig);

    const files = (await relaunch(rig)).services.documentFiles;
    const documentTexts = listPaths(files, 'songs/').map((path) => files.readText(path));
    expect(listPaths(files, 'audio/')).toEqual([getAudioPath(keptClip.audioFileId)]);
    expect(documentTexts).toHaveLength(2);
    expect(documentTexts.join()).not.toContain(deletedClip.audioFileId);
  });

  it('keeps audio of the retained generation if the song cannot be saved again', async () => {
    const rig = await createStoredSongRig();
    rig.dispatch(setSelection([rig.getSong().clips[0].id]));
    rig.dispatch(deleteSelection());
    await flushPersistence(rig);
    const documentFiles = rig.services.documentFiles.clone();
    failMutations(documentFiles, ({ operation }) => operation === 'write');

    await createStoreRig({ documentFiles });
    expect(listPaths(documentFiles, 'audio/')).toHaveLength(2);
  });

  it('deletes peaks whose audio is gone', async () => {
    const { documentFiles } = createStoredLibrary();
    documentFiles.writeText(getPeaksPath('orphan'), 'peaks');

    await createStoreRig({ documentFiles });
    expect(documentFiles.exists(getPeaksPath('orphan'))).toBe(false);
  });

  it('changes no file of a library that has nothing to clean up', async () => {
    const { documentFiles, song } = createStoredLibrary();
    documentFiles.onMutation = jest.fn();

    const rig = await createStoreRig({ documentFiles });
    expect(listSongs(rig)).toEqual([song]);
    expect(documentFiles.onMutation).not.toHaveBeenCalled();
  });
});
