import { createStoreRig } from '../../../test/support/createStoreRig';
import { getNoticeMessages } from '../../../test/support/musician';
import {
  createStoredSongRig,
  flushPersistence,
  listSongs,
  relaunch,
} from '../../../test/support/persistenceRig';
import { listPaths } from '../../../test/support/storedSongs';
import { setTempo } from '../editor/songControlThunks';
import { commitTrackVolume } from '../editor/trackThunks';
import { deleteSong } from '../library/songThunks';
import { enterEditor } from '../transport/editorSession';
import { exportBackup, importBackup } from './backupThunks';
import { mixDown } from './mixdownThunks';

let rig;
let songId;
beforeEach(async () => {
  rig = await createStoredSongRig();
  songId = rig.getSong().id;
});

/** Backs up the song of `rig` and restores it in `targetRig`. Returns the new song's id. */
async function transferSong(targetRig) {
  await rig.dispatch(exportBackup(songId));
  targetRig.system.pickerFile = { bytes: rig.system.sharedFiles.at(-1).bytes };
  return targetRig.dispatch(importBackup());
}

async function mixSong(songRig, id) {
  await songRig.dispatch(enterEditor(id));
  await songRig.dispatch(mixDown({ scope: 'song', format: 'wav', destination: 'share' }));
  return songRig.system.sharedFiles.at(-1).bytes;
}

describe('exportBackup', () => {
  it('shares one zip file', async () => {
    expect(await rig.dispatch(exportBackup(songId))).toBe('completed');
    expect(rig.system.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
  });

  it('tells the user if audio is missing', async () => {
    rig.services.documentFiles.delete(Object.values(rig.getSong().audioFiles)[0].path);
    await rig.dispatch(exportBackup(songId));
    expect(getNoticeMessages(rig)).toEqual([expect.stringContaining('audio is missing')]);
  });

  it('shows "Backup failed" and leaves no file after a write error', async () => {
    rig.system.setRenderError(true);
    await rig.dispatch(exportBackup(songId));

    expect(getNoticeMessages(rig)).toEqual(['Backup failed']);
    expect([...listPaths(rig.services.cacheFiles), ...rig.system.sharedFiles]).toEqual([]);
  });
});

describe('importBackup', () => {
  it('restores to an identical mixdown on another device', async () => {
    rig.dispatch(setTempo(97));
    rig.dispatch(commitTrackVolume(rig.getSong().tracks[1].id, 1.4));
    const otherRig = await createStoreRig();
    const restoredSongId = await transferSong(otherRig);
    await flushPersistence(otherRig);

    const restoredMix = await mixSong(await relaunch(otherRig), restoredSongId);
    expect(restoredMix).toEqual(await mixSong(rig, songId));
  });

  it('adds a song that is independent of the original', async () => {
    const expectedMix = await mixSong(rig, songId);
    const restoredSongId = await transferSong(rig);
    rig.dispatch(deleteSong(songId));
    await flushPersistence(rig);

    expect(await mixSong(rig, restoredSongId)).toEqual(expectedMix);
  });

  it('names the song as a copy if the original is in the library', async () => {
    await transferSong(rig);
    expect(listSongs(rig).map(({ name }) => name)).toEqual(['Stored song', 'Stored song copy']);
  });

  it('deletes the picked copy', async () => {
    const otherRig = await createStoreRig();
    await transferSong(otherRig);
    expect(listPaths(otherRig.services.cacheFiles)).toEqual([]);
  });

  it('names the cause for a file that is not a backup, and adds no song', async () => {
    rig.system.pickerFile = { bytes: new Uint8Array(100) };

    expect(await rig.dispatch(importBackup())).toBeNull();
    expect(listSongs(rig)).toHaveLength(1);
    expect(getNoticeMessages(rig)).toEqual([
      'Restore failed. This file isn’t a Riffspool backup, or it’s incomplete.',
    ]);
  });

  it('shows nothing when the picker is cancelled', async () => {
    expect(await rig.dispatch(importBackup())).toBeNull();
    expect(getNoticeMessages(rig)).toEqual([]);
  });
});
