import { createRenderRig } from '../../../test/support/createRenderRig';
import { AudioFileReader, MAX_OPEN_HANDLE_COUNT } from './AudioFileReader';

test('a missing file reads as silence on each channel', () => {
  const rig = createRenderRig();
  const file = rig.addFile([Float32Array.of(1, 1), Float32Array.of(1, 1)]);
  rig.documentFiles.delete(file.path);
  expect(rig.readFile(file)).toEqual([new Float32Array(2), new Float32Array(2)]);
});

test('the lost end of a truncated file reads as silence', () => {
  const rig = createRenderRig();
  const file = rig.addFile([Float32Array.of(0.1, 0.2, 0.3)]);
  rig.documentFiles.writeBytes(file.path, rig.documentFiles.readBytes(file.path).subarray(0, -5));
  expect(rig.readFile(file)).toEqual([Float32Array.of(0.1, 0, 0)]);
});

test("frames beyond the file's declared length are ignored", () => {
  const rig = createRenderRig();
  const file = { ...rig.addFile([Float32Array.of(1, 2, 3)]), lengthSec: 2 / 48_000 };
  const block = rig.withReader((reader) => reader.readFrames(file, 1, 2));
  expect(block).toEqual([Float32Array.of(2, 0)]);
});

test('the number of open handles is bounded', () => {
  const rig = createRenderRig();
  const reader = new AudioFileReader(rig.documentFiles);
  for (let index = 0; index < MAX_OPEN_HANDLE_COUNT + 10; index++) {
    reader.readFrames(rig.addFile([Float32Array.of(index)]), 0, 1);
  }
  expect(rig.documentFiles.openHandleCount).toBe(MAX_OPEN_HANDLE_COUNT);
});

test('the reader is usable after closeAll', () => {
  const rig = createRenderRig();
  const file = rig.addFile([Float32Array.of(1)]);
  const reader = new AudioFileReader(rig.documentFiles);
  reader.readFrames(file, 0, 1);
  reader.closeAll();
  expect(reader.readFrames(file, 0, 1)).toEqual([Float32Array.of(1)]);
});
