import * as fc from 'fast-check';

import { createSafeFileName } from './fileNames';

describe('createSafeFileName', () => {
  it.each([
    ['Porch Groove', 'Porch Groove.wav'],
    ['Café 夜 🎸 100% #1', 'Café 夜 🎸 100% #1.wav'],
    ['AC/DC: take 2?', 'AC_DC_ take 2_.wav'],
    ['../../songs', '_.._songs.wav'],
    ['.hidden. ', 'hidden.wav'],
    ['line\nbreak', 'line_break.wav'],
    ['...', 'Untitled.wav'],
    ['Aux', 'Aux_.wav'],
    ['Auxiliary', 'Auxiliary.wav'],
    ['half \ud83c pair', 'half  pair.wav'],
  ])('converts %j to %j', (name, expectedFileName) => {
    expect(createSafeFileName(name, 'wav')).toBe(expectedFileName);
  });

  it('cuts a long name between code points', () => {
    expect(createSafeFileName('🎸'.repeat(60), 'wav')).toBe(`${'🎸'.repeat(50)}.wav`);
  });

  it('returns one visible path segment of at most 255 bytes for any name', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (name) => {
      const fileName = createSafeFileName(name, 'riffspool.zip');
      expect(fileName).toMatch(/^[^./\\][^/\\]*$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    });
    fc.assert(property, { seed: 1 });
  });
});
