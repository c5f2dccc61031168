import { strFromU8, strToU8, unzipSync } from 'fflate';

import { MemoryFileStore } from '../../dev/fake/MemoryFileStore';
import { failMutations } from '../../test/support/storedSongs';
import { ZipWriter } from './ZipWriter';

const SOURCE_BYTES = Uint8Array.from({ length: 70_000 }, (_, index) => index % 251);

function createWriter() {
  const files = new MemoryFileStore();
  files.writeBytes('source', SOURCE_BYTES);
  return { files, writer: new ZipWriter(files, 'archive.zip') };
}

describe('ZipWriter', () => {
  it('writes entries that a zip reader extracts', () => {
    const { files, writer } = createWriter();
    Array.from(writer.addFile('1 Guitare 🎸.wav', files, 'source'));
    Array.from(writer.addText('notes.txt', 'text'));
    writer.finish();

    expect(unzipSync(files.readBytes('archive.zip'))).toEqual({
      '1 Guitare 🎸.wav': SOURCE_BYTES,
      'notes.txt': strToU8('text'),
    });
  });

  it('keeps an emoji that lies between two chunks of a text', () => {
    const { files, writer } = createWriter();
    const text = `\n${'🎸'.repeat(10_000)}`;
    Array.from(writer.addText('notes.txt', text));
    writer.finish();

    expect(strFromU8(unzipSync(files.readBytes('archive.zip'))['notes.txt'])).toBe(text);
  });

  it('copies at most 16 KB per step', () => {
    const { files, writer } = createWriter();
    const byteCounts = [...writer.addFile('entry', files, 'source')];
    expect(byteCounts).toEqual([16_384, 16_384, 16_384, 16_384, 4464]);
  });

  it('throws a write error and releases both handles', () => {
    const { files, writer } = createWriter();
    failMutations(files);

    expect(() => [...writer.addFile('entry', files, 'source')]).toThrow('Cannot write');
    writer.close();
    expect(files.openHandleCount).toBe(0);
  });
});
