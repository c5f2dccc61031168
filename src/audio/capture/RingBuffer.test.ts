import { RingBuffer } from './RingBuffer';

function createRing(...blocks) {
  const ring = new RingBuffer(4, -10);
  blocks.forEach((block) => ring.append(Float32Array.from(block)));
  return ring;
}

test('frames before the first and after the last read as silence', () => {
  expect([...createRing([1, 2]).read(-11, 4)]).toEqual([0, 1, 2, 0]);
});

test('overwritten frames read as silence', () => {
  expect([...createRing([1, 2, 3], [4, 5, 6]).read(-10, 6)]).toEqual([0, 0, 3, 4, 5, 6]);
});

test('a block longer than the capacity keeps its end', () => {
  expect([...createRing([1, 2, 3, 4, 5, 6, 7, 8, 9]).read(-5, 4)]).toEqual([6, 7, 8, 9]);
});

test('silence longer than the capacity clears every frame', () => {
  const ring = createRing([1, 2, 3]);
  ring.appendSilence(1000);
  ring.append(Float32Array.of(7));
  expect([...ring.read(990, 4)]).toEqual([0, 0, 0, 7]);
});
