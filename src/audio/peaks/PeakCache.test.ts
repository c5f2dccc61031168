import { getPeaksPath } from '@/storage/paths';

import { createRenderRig, failWrite } from '../../../test/support/createRenderRig';
import { PeakCache } from './PeakCache';
import { FRAMES_PER_PEAK, savePeaks } from './peaks';

const EXPECTED_PEAKS = Uint8Array.of(102, 102);

function setUpCache(maxByteCount) {
  const { addFile, documentFiles: files } = createRenderRig();
  const addConstantFile = () => addFile([new Float32Array(FRAMES_PER_PEAK + 1).fill(0.4)]);
  const cache = new PeakCache(files, maxByteCount);
  return { files, cache, file: addConstantFile(), addConstantFile };
}

async function waitForPeaks(cache, file) {
  expect(cache.getPeaks(file)).toBe('pending');
  await new Promise(cache.subscribe);
  return cache.getPeaks(file);
}

test('stored peaks are available at once', () => {
  const { files, cache, file } = setUpCache();
  savePeaks(files, file.id, Uint8Array.of(7, 9));
  expect(cache.getPeaks(file)).toEqual(Uint8Array.of(7, 9));
});

test('absent peaks are computed and stored', async () => {
  const { files, cache, file } = setUpCache();
  expect(await waitForPeaks(cache, file)).toEqual(EXPECTED_PEAKS);
  expect(files.readBytes(getPeaksPath(file.id))).toEqual(EXPECTED_PEAKS);
});

test('a truncated peaks file is computed again', async () => {
  const { files, cache, file } = setUpCache();
  savePeaks(files, file.id, Uint8Array.of(7));
  expect(await waitForPeaks(cache, file)).toEqual(EXPECTED_PEAKS);
});

test('peaks that cannot be saved are served from memory', async () => {
  const { files, cache, file } = setUpCache();
  failWrite(files, 1);
  expect(await waitForPeaks(cache, file)).toEqual(EXPECTED_PEAKS);
});

test('a deleted audio file is missing although its peaks are stored', () => {
  const { files, cache, file } = setUpCache();
  savePeaks(files, file.id, EXPECTED_PEAKS);
  files.delete(file.path);
  expect(cache.getPeaks(file)).toBe('missing');
});

test('a file that is deleted while pending gets no peaks file', async () => {
  const { files, cache, file } = setUpCache();
  const lookup = waitForPeaks(cache, file);
  files.delete(file.path);
  await lookup;
  expect(files.list('audio')).toEqual([]);
});

test('the oldest peaks leave a full cache', () => {
  const { files, cache, file, addConstantFile } = setUpCache(3);
  const laterFile = addConstantFile();
  [file, laterFile].forEach(({ id }) => savePeaks(files, id, EXPECTED_PEAKS));
  const [firstPeaks, laterPeaks] = [cache.getPeaks(file), cache.getPeaks(laterFile)];
  expect(cache.getPeaks(laterFile)).toBe(laterPeaks);
  expect(cache.getPeaks(file)).not.toBe(firstPeaks);
});
