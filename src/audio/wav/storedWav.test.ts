import { MemoryFileStore } from '../../../dev/fake/MemoryFileStore';
import { createWavFixture } from '../../../test/support/createWavFixture';
import { StoredWavWriter } from './storedWav';

const PATH = 'audio/take.wav';
const toArrays = (block) => block.map((samples) => [...samples]);

test('a finished file is a standard 32-bit float WAV file', () => {
  const files = new MemoryFileStore();
  const writer = new StoredWavWriter(files, PATH, 2);
  writer.writeFrames(0, [Float32Array.of(0.5, 2), Float32Array.of(-0.25, 1)]);
  writer.finish(2);
  expect(files.readBytes(PATH)).toEqual(
    createWavFixture({
      samples: [0.5, -0.25, 2, 1],
      channelCount: 2,
      isFloat: true,
      bitsPerSample: 32,
    }),
  );
});

test('frames outside the file read as zeros', () => {
  const writer = new StoredWavWriter(new MemoryFileStore(), PATH, 1);
  writer.writeFrames(1, [Float32Array.of(1, 2)]);
  expect(toArrays(writer.readFrames(-1, 5))).toEqual([[0, 0, 1, 2, 0]]);
});

test('only the frames of a subarray are written', () => {
  const writer = new StoredWavWriter(new MemoryFileStore(), PATH, 1);
  writer.writeFrames(0, [Float32Array.of(1, 2, 3, 4).subarray(1, 3)]);
  expect(toArrays(writer.readFrames(0, 3))).toEqual([[2, 3, 0]]);
});

test('reopening a file that ends within a frame keeps its whole frames', () => {
  const files = new MemoryFileStore();
  new StoredWavWriter(files, PATH, 1).writeFrames(0, [Float32Array.of(1, 2, 3)]);
  files.writeBytes(PATH, files.readBytes(PATH).subarray(0, -1));
  const writer = new StoredWavWriter(files, PATH, 1);
  expect(writer.getFrameCount()).toBe(2);
  expect(toArrays(writer.readFrames(0, 3))).toEqual([[1, 2, 0]]);
});

test('finish pads a shorter file with silence', () => {
  const files = new MemoryFileStore();
  new StoredWavWriter(files, PATH, 1).finish(10);
  expect(new StoredWavWriter(files, PATH, 1).getFrameCount()).toBe(10);
});

test('a failed header write leaves no open handle', () => {
  const files = new MemoryFileStore();
  files.onMutation = ({ operation }) => {
    if (operation === 'write') throw new Error('Write failed');
  };
  expect(() => new StoredWavWriter(files, PATH, 1)).toThrow('Write failed');
  expect(files.openHandleCount).toBe(0);
});
