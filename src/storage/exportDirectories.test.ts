import { MemoryFileStore } from '../../dev/fake/MemoryFileStore';
import { listPaths } from '../../test/support/storedSongs';
import { deleteOldExports, prepareExportDirectory } from './exportDirectories';

const MINUTE_MS = 60_000;

let files;
beforeEach(() => {
  jest.useFakeTimers();
  files = new MemoryFileStore();
});

afterEach(() => {
  jest.useRealTimers();
});

function writeExport(exportId) {
  const path = `${prepareExportDirectory(files, exportId)}/Song.wav`;
  files.writeText(path, 'audio');
  jest.advanceTimersByTime(1);
  return path;
}

test('a new export leaves only the two before it', () => {
  const paths = ['d', 'c', 'b', 'a'].map(writeExport);
  expect(listPaths(files)).toEqual(paths.slice(1));
});

test.each([
  [59, true],
  [61, false],
  [-61, false],
])('an export with an age of %d minutes is retained: %s', (ageMinutes, isRetained) => {
  const path = writeExport('a');
  jest.setSystemTime(Date.now() + ageMinutes * MINUTE_MS);

  deleteOldExports(files);
  expect(files.exists(path)).toBe(isRetained);
});
