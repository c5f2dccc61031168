import { createFakeServices } from '../../../dev/fake/createFakeServices';
import { createStoreRig } from '../../../test/support/createStoreRig';
import { createStoredLibrary, listNoticeMessages } from '../../../test/support/persistenceRig';
import { listPaths, snapshotFiles } from '../../../test/support/storedSongs';
import { createAppStore } from '../createAppStore';
import { renameSong } from '../library/songThunks';
import { launchApp } from './launchApp';

describe('launchApp', () => {
  it('has the library in the store before recovery and cleanup', async () => {
    const { documentFiles, song } = createStoredLibrary();
    const { store } = createAppStore(createFakeServices({ documentFiles }));

    const launch = store.dispatch(launchApp());
    expect(store.getState().library).toMatchObject({ isLoaded: true, songs: { [song.id]: song } });
    await launch;
  });

  it('keeps unsaved changes when it is dispatched again', async () => {
    const { documentFiles, song } = createStoredLibrary();
    const rig = await createStoreRig({ documentFiles });
    rig.dispatch(renameSong(song.id, 'Unsaved'));

    await rig.dispatch(launchApp());
    expect(rig.getState().library.songs[song.id].name).toBe('Unsaved');
  });

  it('deletes the exports and imports of earlier sessions, and no other cache file', async () => {
    const services = createFakeServices();
    for (const path of ['exports/1/Song.wav', 'imports/2.mp3', 'fonts/3.ttf']) {
      services.cacheFiles.writeText(path, 'content');
    }
    await createAppStore(services).store.dispatch(launchApp());
    expect(listPaths(services.cacheFiles)).toEqual(['fonts/3.ttf']);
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
    expect(listNoticeMessages(rig)).toEqual([expect.stringContaining('Couldn’t open your songs')]);
    expect(snapshotFiles(documentFiles)).toEqual(filesBefore);
  });
});
