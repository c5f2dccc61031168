import { runStepsNow } from '@/jobs/steps';
import { prepareExportDirectory } from '@/storage/exportDirectories';
import { getRecordingDescriptorPath } from '@/storage/paths';
import { SongRepository } from '@/storage/SongRepository';

import { createFakeServices } from '../../../dev/fake/createFakeServices';
import { createStoreRig } from '../../../test/support/createStoreRig';
import { getNoticeMessages } from '../../../test/support/musician';
import { createStoredLibrary } from '../../../test/support/persistenceRig';
import { createSongWithAudio, listPaths, snapshotFiles } from '../../../test/support/storedSongs';
import { createAppStore } from '../createAppStore';
import {
  selectAreAllSongsLoaded,
  selectAreFirstSongsLoaded,
  selectSongsByDate,
} from '../library/librarySelectors';
import { deleteSong, renameSong } from '../library/songThunks';
import { enterEditor } from '../transport/editorSession';
import { tapRecord } from '../transport/recordingThunks';
import { launchApp } from './launchApp';

function waitForFirstSongs(store) {
  return new Promise((resolve) => {
    store.subscribe(() => selectAreFirstSongsLoaded(store.getState()) && resolve());
  });
}

describe('launchApp', () => {
  it('loads the songs after it has returned', async () => {
    const { documentFiles, song } = createStoredLibrary();
    const { store } = createAppStore(createFakeServices({ documentFiles }));

    const launch = store.dispatch(launchApp());
    expect(selectAreFirstSongsLoaded(store.getState())).toBe(false);

    await launch;
    expect(selectSongsByDate(store.getState())).toEqual([song]);
  });

  it('keeps unsaved changes when it is dispatched again', async () => {
    const { documentFiles, song } = createStoredLibrary();
    const rig = await createStoreRig({ documentFiles });
    rig.dispatch(renameSong(song.id, 'Unsaved'));

    await rig.dispatch(launchApp());
    expect(rig.getState().library.songs[song.id].name).toBe('Unsaved');
  });

  it('deletes old exports and the copies for imports, and no other cache file', async () => {
    const services = createFakeServices();
    for (const path of [
      'exports/1-a/Song.wav',
      'imports/2.mp3',
      'DocumentPicker/3',
      'fonts/3.ttf',
    ]) {
      services.cacheFiles.writeText(path, 'content');
    }
    await createAppStore(services).store.dispatch(launchApp());
    expect(listPaths(services.cacheFiles)).toEqual(['fonts/3.ttf']);
  });

  it('keeps a recent export, which another app may still read', async () => {
    const services = createFakeServices();
    const path = `${prepareExportDirectory(services.cacheFiles, 'a')}/Song.wav`;
    services.cacheFiles.writeText(path, 'audio');

    await createAppStore(services).store.dispatch(launchApp());
    expect(listPaths(services.cacheFiles)).toEqual([path]);
  });

  it('tells the user and deletes nothing if the songs cannot be listed', async () => {
    const { documentFiles } = createStoredLibrary();
    const filesBefore = snapshotFiles(documentFiles);
    const listDirectory = documentFiles.list.bind(documentFiles);
    documentFiles.list = (path) => {
      if (path === 'songs') throw new Error(`Cannot list "${path}"`);
      return listDirectory(path);
    };

    const rig = await createStoreRig({ documentFiles });
    expect(getNoticeMessages(rig)).toEqual([expect.stringContaining('Couldn’t open your songs')]);
    expect(snapshotFiles(documentFiles)).toEqual(filesBefore);
  });
});

describe('launchApp with a large library', () => {
  const SONG_COUNT = 60;
  let services;
  let songs;
  let app;

  beforeEach(() => {
    services = createFakeServices();
    songs = Array.from({ length: SONG_COUNT }, (_, index) => ({
      ...createSongWithAudio(services),
      updatedAt: new Date(Date.UTC(2026, 0, SONG_COUNT - index)).toISOString(),
    }));
    const repository = new SongRepository(services.documentFiles);
    songs.forEach((song) => repository.save(song));
    app = createAppStore(services);
  });

  it('shows the top of the Song List first, and the rest afterwards', async () => {
    const launch = app.store.dispatch(launchApp());
    await waitForFirstSongs(app.store);
    expect(selectSongsByDate(app.store.getState())).toEqual(songs.slice(0, 12));
    expect(selectAreAllSongsLoaded(app.store.getState())).toBe(false);

    await launch;
    expect(selectSongsByDate(app.store.getState())).toEqual(songs);
  });

  it('keeps what the user changes while the rest is loading', async () => {
    const launch = app.store.dispatch(launchApp());
    await waitForFirstSongs(app.store);
    app.store.dispatch(renameSong(songs[0].id, 'Renamed'));
    app.store.dispatch(deleteSong(songs[1].id));
    await launch;

    const [firstSong, ...otherSongs] = runStepsNow(
      new SongRepository(services.documentFiles).load(),
    ).songs;
    expect(firstSong.name).toBe('Renamed');
    expect(otherSongs).toEqual(songs.slice(2));
  });

  it('keeps audio that a deleted song shares with one that is not loaded yet', async () => {
    const copy = { ...songs[0], id: 'old-copy', updatedAt: '2020-01-01T00:00:00.000Z' };
    new SongRepository(services.documentFiles).save(copy);

    const launch = app.store.dispatch(launchApp());
    await waitForFirstSongs(app.store);
    app.store.dispatch(deleteSong(songs[0].id));
    await Promise.all([app.persistence.flush(), launch]);
    expect(listPaths(services.documentFiles, 'audio/')).toHaveLength(2 * SONG_COUNT);
  });

  it('does not recover a recording that starts while the songs load', async () => {
    const launch = app.store.dispatch(launchApp());
    const descriptorPath = getRecordingDescriptorPath('running');
    services.documentFiles.writeText(descriptorPath, '');

    await launch;
    expect(services.documentFiles.exists(descriptorPath)).toBe(true);
  });

  it('recovers a recording in a song that is far down the list', async () => {
    const rig = await createStoreRig({ documentFiles: services.documentFiles });
    const oldestSong = songs.at(-1);
    await rig.dispatch(enterEditor(oldestSong.id));
    const documentFiles = services.documentFiles.clone();
    await rig.advance(300);
    await rig.dispatch(tapRecord());
    await rig.advance(1000);
    // Starting the recording can save the song, which would move it to the top.
    for (const [path, file] of services.documentFiles.clone().files) {
      if (!path.startsWith('songs/')) documentFiles.files.set(path, file);
    }

    const relaunchedRig = await createStoreRig({ documentFiles });
    expect(relaunchedRig.getState().library.songs[oldestSong.id].clips).toHaveLength(3);
  });
});
