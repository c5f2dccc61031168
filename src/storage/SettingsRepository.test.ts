import { DEFAULT_SETTINGS } from '@/song/settings';

import { MemoryFileStore } from '../../dev/fake/MemoryFileStore';
import { listPaths, snapshotFiles } from '../../test/support/storedSongs';
import { SettingsRepository } from './SettingsRepository';

const CHANGED_SETTINGS = {
  ...DEFAULT_SETTINGS,
  latencyOffsetMs: -25,
  fixedLengthBarCount: 4,
  measuredRoundTripMsByRouteId: { 'bluetooth:Kim’s headphones': 212.5 },
};

function loadAndSave(files, settings) {
  const repository = new SettingsRepository(files);
  repository.load();
  repository.save(settings);
}

describe('SettingsRepository', () => {
  let files;
  beforeEach(() => {
    files = new MemoryFileStore();
  });

  it('loads the defaults at the first launch', () => {
    expect(new SettingsRepository(files).load()).toEqual(DEFAULT_SETTINGS);
  });

  it('loads what was saved', () => {
    loadAndSave(files, CHANGED_SETTINGS);
    expect(new SettingsRepository(files).load()).toEqual(CHANGED_SETTINGS);
  });

  it('does not write unchanged settings', () => {
    loadAndSave(files, CHANGED_SETTINGS);
    loadAndSave(files, { ...CHANGED_SETTINGS });
    expect(listPaths(files)).toEqual(['settings/settings.1.json']);
  });

  it('supersedes an unreadable document', () => {
    files.writeText('settings/settings.1.json', '{"formatVersion":1,"cont');
    loadAndSave(files, CHANGED_SETTINGS);
    expect(new SettingsRepository(files).load()).toEqual(CHANGED_SETTINGS);
  });

  it('leaves a document with a newer formatVersion untouched', () => {
    files.writeText('settings/settings.1.json', '{"formatVersion":2}');
    const filesBefore = snapshotFiles(files);

    loadAndSave(files, CHANGED_SETTINGS);
    expect(snapshotFiles(files)).toEqual(filesBefore);
  });
});
