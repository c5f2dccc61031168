import { MemoryFileStore } from '../../dev/fake/MemoryFileStore';
import { assertFreeSpace } from './freeSpace';

const MB = 1024 * 1024;

describe('assertFreeSpace', () => {
  const files = Object.assign(new MemoryFileStore(), { freeByteCount: 100 * MB });

  it('accepts a size that leaves 20 MB', () => {
    expect(() => assertFreeSpace(files, 80 * MB)).not.toThrow();
  });

  it('tells the user how much is missing', () => {
    expect(() => assertFreeSpace(files, 92 * MB)).toThrow(
      expect.objectContaining({ userMessage: 'Not enough storage. Free up 12 MB and try again.' }),
    );
  });
});
