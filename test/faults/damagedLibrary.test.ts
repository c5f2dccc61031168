import { getAudioPath } from '@/storage/paths';
import { SongRepository } from '@/storage/SongRepository';
import { deleteSong, duplicateSong, renameSong } from '@/store/library/songThunks';
import { enterEditor } from '@/store/transport/editorSession';
import { togglePlayback } from '@/store/transport/playbackThunks';

import { createFakeServices } from '../../dev/fake/createFakeServices';
import { addTestClip, createEditorRig, createStoreRig } from '../support/createStoreRig';
import { getNoticeMessages } from '../support/musician';
import { flushPersistence, listSongs, relaunch } from '../support/persistenceRig';
import { measureAmplitude } from '../support/signals';
import {
  addStoredClip,
  createSongWithAudio,
  createToneSamples,
  listPaths,
  snapshotFiles,
} from '../support/storedSongs';

let documentFiles;
let previousSong;
let otherSong;
let newestPath;

// Only the newest generation of the song refers to its third audio file.
beforeEach(() => {
  const services = createFakeServices();
  documentFiles = services.documentFiles;
  previousSong = createSongWithAudio(services, { name: 'Idea' });
  otherSong = createSongWithAudio(services, { name: 'Other' });
  const repository = new SongRepository(documentFiles);
  repository.save(previousSong);
  repository.save(addStoredClip(services, previousSong, { channels: [createToneSamples(220)] }));
  repository.save(otherSong);
  newestPath = listSongPaths(previousSong).at(-1);
});

function listSongPaths(song) {
  return listPaths(documentFiles, `songs/${song.id}`);
}

function truncateFile(path) {
  documentFiles.writeText(path, documentFiles.readText(path).slice(0, 500));
}

describe('a truncated song document', () => {
  beforeEach(() => truncateFile(newestPath));

  it('falls back to its previous generation and says so', async () => {
    const rig = await createStoreRig({ documentFiles });
    expect(listSongs(rig)).toEqual([previousSong, otherSong]);
    expect(getNoticeMessages(rig)).toEqual([expect.stringContaining('last change to “Idea”')]);
  });

  it('loses no file, also at a second launch', async () => {
    const filesBefore = snapshotFiles(documentFiles);
    const rig = await relaunch(await createStoreRig({ documentFiles }));
    expect(snapshotFiles(rig.services.documentFiles)).toEqual(filesBefore);
  });

  it('is superseded by the next edit', async () => {
    const rig = await createStoreRig({ documentFiles });
    rig.dispatch(renameSong(previousSong.id, 'Edited'));
    await flushPersistence(rig);

    const relaunchedRig = await relaunch(rig);
    expect(relaunchedRig.getState().library.songs[previousSong.id].name).toBe('Edited');
    expect(getNoticeMessages(relaunchedRig)).toEqual([]);
  });
});

describe.each([
  {
    reason: 'unreadable',
    damageSong: () => listSongPaths(previousSong).forEach(truncateFile),
  },
  {
    reason: 'newerVersion',
    damageSong: () => documentFiles.writeText(newestPath, '{"formatVersion":2,"content":[]}'),
  },
])('a song that is damaged with reason $reason', ({ reason, damageSong }) => {
  beforeEach(damageSong);

  it('is listed beside the other songs', async () => {
    const rig = await createStoreRig({ documentFiles });
    expect(rig.getState().library.damagedSongs).toEqual([{ id: previousSong.id, reason }]);
    expect(listSongs(rig)).toEqual([otherSong]);
  });

  it('is left untouched, and so is all audio, while other songs change', async () => {
    const { [listSongPaths(otherSong)[0]]: _, ...expectedFiles } = snapshotFiles(documentFiles);
    const rig = await createStoreRig({ documentFiles });
    rig.dispatch(deleteSong(rig.dispatch(duplicateSong(otherSong.id))));
    rig.dispatch(deleteSong(otherSong.id));
    await flushPersistence(rig);

    expect(snapshotFiles(documentFiles)).toEqual(expectedFiles);
  });

  it('leaves the audio that another song shares when it is deleted', async () => {
    new SongRepository(documentFiles).save({ ...previousSong, id: 'copy' });
    const rig = await createStoreRig({ documentFiles });
    rig.dispatch(deleteSong(previousSong.id));
    await flushPersistence(rig);

    const expectedIds = [previousSong, otherSong].flatMap((song) => Object.keys(song.audioFiles));
    expect(listPaths(documentFiles, 'audio/')).toEqual(expectedIds.map(getAudioPath));
  });

  it('can be deleted by the user, with its audio', async () => {
    const rig = await createStoreRig({ documentFiles });
    rig.dispatch(deleteSong(previousSong.id));
    await flushPersistence(rig);

    expect(listPaths(documentFiles)).toEqual([
      ...Object.keys(otherSong.audioFiles).map(getAudioPath),
      expect.stringContaining(`songs/${otherSong.id}`),
    ]);
  });
});

describe('a missing audio file', () => {
  let rig;
  let missingFile;

  beforeEach(async () => {
    const firstRig = await createEditorRig();
    const clip = firstRig.dispatch(addTestClip({ channels: [createToneSamples(440, 1)] }));
    firstRig.dispatch(addTestClip({ channels: [createToneSamples(700, 1)] }));
    await flushPersistence(firstRig);
    missingFile = firstRig.getSong().audioFiles[clip.audioFileId];
    firstRig.services.documentFiles.delete(missingFile.path);
    rig = await relaunch(firstRig);
    await rig.dispatch(enterEditor(firstRig.getSong().id));
  });

  it('keeps its clip, marked as missing', () => {
    expect(rig.getSong().clips).toHaveLength(2);
    expect(rig.engine.peaks.getPeaks(missingFile)).toBe('missing');
  });

  it('lets the rest of the song play', async () => {
    await rig.dispatch(togglePlayback());
    await rig.advance(300);

    const samples = rig.device.captureOutput(500);
    expect(measureAmplitude(samples, 700)).toBeCloseTo(0.25, 3);
    expect(measureAmplitude(samples, 440)).toBeCloseTo(0, 3);
  });
});
