import { runStepsNow } from '@/jobs/steps';
import { addClips } from '@/song/clips';
import { SongRepository } from '@/storage/SongRepository';

import { flushPromises } from '../../../test/support/createStoreRig';
import { getNoticeMessages } from '../../../test/support/musician';
import {
  createStoredSongRig,
  flushPersistence,
  listSongs,
  relaunch,
} from '../../../test/support/persistenceRig';
import { allowMutations, failMutations, listPaths } from '../../../test/support/storedSongs';
import { moveSelection, selectAllClips } from '../editor/clipThunks';
import { previewTrackVolume } from '../editor/trackThunks';
import { commitEdit } from '../history/historyThunks';
import { createNewSong, deleteSong, renameSong } from '../library/songThunks';
import { updateSettings } from '../settings/settingsSlice';

let rig;
let files;
let songId;

beforeEach(async () => {
  jest.useFakeTimers();
  rig = await createStoredSongRig();
  files = rig.services.documentFiles;
  songId = rig.getSong().id;
  await jest.advanceTimersByTimeAsync(1000);
});

afterEach(() => {
  jest.useRealTimers();
});

function loadSavedSong() {
  return runStepsNow(new SongRepository(files).load()).songs[0];
}

function recordRenamedPaths() {
  const renamedPaths = [];
  files.onMutation = ({ operation, path }) => operation === 'rename' && renamedPaths.push(path);
  return renamedPaths;
}

function waitUntilSaved() {
  return rig.dispatch((_dispatch, _getState, { persistence }) =>
    persistence.waitUntilSaved(songId),
  );
}

describe('saving', () => {
  it('writes a change in the next task', () => {
    rig.dispatch(renameSong(songId, 'Renamed'));
    expect(loadSavedSong().name).toBe('Stored song');

    jest.advanceTimersByTime(0);
    expect(loadSavedSong()).toEqual(rig.getSong());
  });

  it('coalesces a slider drag and writes its last value', () => {
    const renamedPaths = recordRenamedPaths();
    for (let step = 1; step <= 60; step++) {
      rig.dispatch(previewTrackVolume(rig.getSong().tracks[0].id, step / 100));
      jest.advanceTimersByTime(16);
    }
    jest.advanceTimersByTime(400);

    expect(renamedPaths).toHaveLength(4);
    expect(loadSavedSong().tracks[0].volume).toBe(0.6);
  });

  it('writes only the song that changed', async () => {
    rig.dispatch(createNewSong({ name: 'Other', tempoBpm: 90, timeSignature: '3/4' }));
    await flushPersistence(rig);
    const renamedPaths = recordRenamedPaths();

    rig.dispatch(renameSong(songId, 'Renamed'));
    await flushPersistence(rig);
    expect(renamedPaths).toHaveLength(1);
  });

  it('writes pending changes when the app leaves the foreground', () => {
    rig.dispatch(renameSong(songId, 'Renamed'));
    rig.system.setForeground(false);
    expect(loadSavedSong().name).toBe('Renamed');
  });

  it('writes without a timer in the background', () => {
    rig.system.setForeground(false);
    rig.dispatch(renameSong(songId, 'Renamed'));
    expect(loadSavedSong().name).toBe('Renamed');
  });

  it('keeps settings across a launch', async () => {
    rig.dispatch(updateSettings({ metronomeSound: 'woodblock' }));
    jest.advanceTimersByTime(0);
    expect((await relaunch(rig)).getState().settings).toEqual(rig.getState().settings);
  });

  it('deletes the documents of a deleted song', () => {
    rig.dispatch(deleteSong(songId));
    jest.advanceTimersByTime(0);
    expect(listPaths(files, 'songs/')).toEqual([]);
  });
});

describe('saving a large song', () => {
  function moveAllClips() {
    rig.dispatch(selectAllClips());
    rig.dispatch(moveSelection(1, 0));
  }

  beforeEach(async () => {
    jest.useRealTimers();
    const [clip] = rig.getSong().clips;
    const clips = Array.from({ length: 1000 }, (_, index) => ({ ...clip, id: `clip-${index}` }));
    rig.dispatch(commitEdit(songId, 'paste', (song) => addClips(song, clips)));
    await flushPersistence(rig);
  });

  it('writes the whole song', () => {
    expect(loadSavedSong()).toEqual(rig.getSong());
  });

  it('includes a change that is made while the save is prepared', async () => {
    moveAllClips();
    const flush = flushPersistence(rig);
    moveAllClips();
    await flush;
    expect(loadSavedSong()).toEqual(rig.getSong());
  });

  it('does not revive a song that is deleted while the save is prepared', async () => {
    moveAllClips();
    const flush = flushPersistence(rig);
    rig.dispatch(deleteSong(songId));
    await flush;
    expect(listPaths(files, 'songs/')).toEqual([]);
  });

  it('writes at once when the app leaves the foreground during the preparation', async () => {
    moveAllClips();
    const flush = flushPersistence(rig);
    rig.system.setForeground(false);
    expect(loadSavedSong()).toEqual(rig.getSong());
    await flush;
  });
});

describe('a failed save', () => {
  beforeEach(async () => {
    failMutations(files);
    rig.dispatch(renameSong(songId, 'Unsaved'));
    await flushPersistence(rig);
  });

  it('keeps the previous document', () => {
    expect(loadSavedSong().name).toBe('Stored song');
  });

  it('shows one notice however often it repeats', async () => {
    const noticesBefore = rig.getState().notices;
    rig.dispatch(renameSong(songId, 'Still unsaved'));
    await flushPersistence(rig);

    expect(getNoticeMessages(rig)).toEqual([expect.stringContaining('Couldn’t save')]);
    expect(rig.getState().notices).toBe(noticesBefore);
  });

  it('is retried with the next change to anything else', () => {
    allowMutations(files);
    rig.dispatch(updateSettings({ snapEnabled: false }));
    jest.advanceTimersByTime(400);
    expect(loadSavedSong().name).toBe('Unsaved');
  });

  it('is retried when the user returns to the app', () => {
    rig.system.setForeground(false);
    allowMutations(files);
    rig.system.setForeground(true);
    expect(loadSavedSong().name).toBe('Unsaved');
  });

  it('delays waitUntilSaved until a retry succeeds', async () => {
    const onSaved = jest.fn();
    waitUntilSaved().then(onSaved);
    await flushPromises();
    expect(onSaved).not.toHaveBeenCalled();

    allowMutations(files);
    await flushPersistence(rig);
    expect(onSaved).toHaveBeenCalled();
  });
});

describe('waitUntilSaved', () => {
  it('needs no timer', async () => {
    rig.dispatch(renameSong(songId, 'Renamed'));
    await waitUntilSaved();
    expect(loadSavedSong().name).toBe('Renamed');
  });

  it('resolves for a deleted song', async () => {
    rig.dispatch(deleteSong(songId));
    await waitUntilSaved();
    expect(listSongs(await relaunch(rig))).toEqual([]);
  });
});
