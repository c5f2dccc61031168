import { runStepsNow } from '@/jobs/steps';

import { createFakeServices } from '../../dev/fake/createFakeServices';
import {
  allowMutations,
  createSongWithAudio,
  failMutations,
  listPaths,
  snapshotFiles,
} from '../../test/support/storedSongs';
import { SongRepository } from './SongRepository';

/** A song that was saved once under each of `names`. */
function saveVersions(...names) {
  const services = createFakeServices();
  const files = services.documentFiles;
  const song = createSongWithAudio(services);
  const repository = new SongRepository(files);
  for (const name of names) repository.save({ ...song, name });
  const getPath = (saveNumber) =>
    `songs/${song.id}.${Date.parse(song.updatedAt) + saveNumber - 1}.json`;
  return { files, song, repository, getPath };
}

function loadLibrary(files) {
  return runStepsNow(new SongRepository(files).load());
}

describe('SongRepository', () => {
  it('loads what was saved', () => {
    const { files, song } = saveVersions('Été "🎸"');
    expect(loadLibrary(files)).toEqual({
      songs: [{ ...song, name: 'Été "🎸"' }],
      damagedSongs: [],
      revertedSongs: [],
    });
  });

  it('keeps the last two generations', () => {
    const { files, getPath } = saveVersions('1', '2', '3', '4');
    expect(listPaths(files, 'songs/')).toEqual([getPath(3), getPath(4)]);
  });

  it('orders generations by number, not by name', () => {
    const { files, song, getPath } = saveVersions('Old', 'New');
    files.rename(getPath(2), `songs/${song.id}.10.json`);
    files.rename(getPath(1), `songs/${song.id}.9.json`);
    expect(loadLibrary(files).songs[0].name).toBe('New');
  });

  it('loads the newest save after the clock was set back', () => {
    const { files, song, repository } = saveVersions('Old');
    repository.save({ ...song, name: 'New', updatedAt: '2020-01-01T00:00:00.000Z' });
    expect(loadLibrary(files).songs[0].name).toBe('New');
  });

  it('loads in batches, last edited first', () => {
    const { files, song, repository } = saveVersions();
    for (const id of ['2022', '2024', '2023']) {
      repository.save({ ...song, id, updatedAt: `${id}-01-01T00:00:00.000Z` });
    }
    const nextRepository = new SongRepository(files);

    expect(runStepsNow(nextRepository.load(2)).songs).toMatchObject([
      { id: '2024' },
      { id: '2023' },
    ]);
    expect(runStepsNow(nextRepository.load(2)).songs).toMatchObject([{ id: '2022' }]);
  });

  it('falls back to the previous generation of a truncated document', () => {
    const { files, getPath } = saveVersions('Old', 'New');
    files.writeText(getPath(2), files.readText(getPath(2)).slice(0, -1));

    const { songs, revertedSongs } = loadLibrary(files);
    expect(songs[0].name).toBe('Old');
    expect(revertedSongs).toEqual(songs);
  });

  it('retains the valid generation, not the truncated one, at the next save', () => {
    const { files, song, getPath } = saveVersions('Old', 'New');
    files.writeText(getPath(2), '');
    const repository = new SongRepository(files);
    runStepsNow(repository.load());

    repository.save(song);
    expect(listPaths(files, 'songs/')).toEqual([getPath(1), getPath(3)]);
  });

  it('does not fall back from a newer formatVersion', () => {
    const { files, song, getPath } = saveVersions('Old', 'New');
    files.writeText(getPath(2), '{"formatVersion":2}');
    expect(loadLibrary(files).damagedSongs).toEqual([{ id: song.id, reason: 'newerVersion' }]);
  });

  it('lists a song without a valid generation as unreadable and changes no file', () => {
    const { files, song, getPath } = saveVersions('Only');
    files.writeText(getPath(1), '{"formatVersion":1,"content":{}}');
    const filesBefore = snapshotFiles(files);

    expect(loadLibrary(files).damagedSongs).toEqual([{ id: song.id, reason: 'unreadable' }]);
    expect(snapshotFiles(files)).toEqual(filesBefore);
  });

  it('does not load a document under the name of another song', () => {
    const { files, getPath } = saveVersions('Only');
    files.rename(getPath(1), 'songs/other.1.json');
    expect(loadLibrary(files).damagedSongs).toEqual([{ id: 'other', reason: 'unreadable' }]);
  });

  it('ignores files that are not generations', () => {
    const { files } = saveVersions();
    files.writeText('songs/pending.tmp', '{');
    files.writeText('songs/.DS_Store', '');
    expect(loadLibrary(files)).toEqual({ songs: [], damagedSongs: [], revertedSongs: [] });
  });

  it('deletes leftover generations at the next save', () => {
    const { files, song, repository, getPath } = saveVersions('1', '2');
    failMutations(files, ({ operation }) => operation === 'delete');
    repository.save(song);
    allowMutations(files);

    repository.save(song);
    expect(listPaths(files, 'songs/')).toEqual([getPath(3), getPath(4)]);
  });

  it('deletes the oldest generation of a song first', () => {
    const { files, song, repository, getPath } = saveVersions('1', '2');
    const deletedPaths = [];
    files.onMutation = ({ path }) => deletedPaths.push(path);

    repository.delete(song.id);
    expect(deletedPaths).toEqual([getPath(1), getPath(2)]);
  });

  it('counts the audio files of a leftover generation as references', () => {
    const { files, song, repository } = saveVersions('With audio');
    repository.save({ ...song, clips: [], audioFiles: {} });
    failMutations(files, ({ operation }) => operation === 'delete');
    repository.save({ ...song, clips: [], audioFiles: {} });
    expect(repository.listAudioFileIds(song.id)).toEqual(Object.keys(song.audioFiles));
  });

  it('has unknown references until the last step of loading', () => {
    const repository = new SongRepository(saveVersions('Only').files);
    const steps = repository.load();
    steps.next();
    expect(repository.hasUnknownReferences()).toBe(true);
    runStepsNow(steps);
    expect(repository.hasUnknownReferences()).toBe(false);
  });

  it('counts the audio files of the retained generation as references', () => {
    const { song, repository } = saveVersions('With audio');
    repository.save({ ...song, clips: [], audioFiles: {} });
    expect(repository.listAudioFileIds(song.id)).toEqual(Object.keys(song.audioFiles));
  });
});
