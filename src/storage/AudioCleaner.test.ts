import { runStepsNow } from '@/jobs/steps';

import { MemoryFileStore } from '../../dev/fake/MemoryFileStore';
import { listPaths } from '../../test/support/storedSongs';
import { AudioCleaner } from './AudioCleaner';
import { getAudioPath, getRecordingDescriptorPath } from './paths';
import { SongRepository } from './SongRepository';

const NO_REFERENCES = { songs: [], sessionAudioFileIds: new Set() };

describe('AudioCleaner', () => {
  let files;
  let closeFiles;
  let cleaner;
  beforeEach(() => {
    files = new MemoryFileStore();
    files.writeText(getAudioPath('take-0'), 'audio');
    closeFiles = jest.fn(() => listPaths(files));
    const repository = new SongRepository(files);
    runStepsNow(repository.load());
    cleaner = new AudioCleaner(files, repository, closeFiles);
    cleaner.requestScan();
  });

  it('keeps the audio of a recording until its descriptor is deleted', async () => {
    files.writeText(getRecordingDescriptorPath('take'), '');
    await cleaner.deleteUnreferencedFiles(NO_REFERENCES);
    expect(files.exists(getAudioPath('take-0'))).toBe(true);

    files.delete(getRecordingDescriptorPath('take'));
    await cleaner.deleteUnreferencedFiles(NO_REFERENCES);
    expect(listPaths(files)).toEqual([]);
  });

  it('closes open files before it deletes one', async () => {
    await cleaner.deleteUnreferencedFiles(NO_REFERENCES);
    expect(closeFiles).toHaveReturnedWith([getAudioPath('take-0')]);
  });

  it('leaves a candidate that is added during a run to the next run', async () => {
    const run = cleaner.deleteUnreferencedFiles(NO_REFERENCES);
    files.writeText(getAudioPath('later'), 'audio');
    cleaner.addCandidate('later');
    await run;
    expect(listPaths(files)).toEqual([getAudioPath('later')]);
  });
});
