import { ScratchBuffer } from './ScratchBuffer';

test.each([2, 3, 5])('%i zeros follow an earlier block of 3 samples', (length) => {
  const buffer = new ScratchBuffer();
  buffer.getZeros(3).fill(1);
  expect(buffer.getZeros(length)).toEqual(new Float32Array(length));
});

test('a block that fits reuses the storage', () => {
  const buffer = new ScratchBuffer();
  expect(buffer.getZeros(3).buffer).toBe(buffer.getZeros(2).buffer);
});
