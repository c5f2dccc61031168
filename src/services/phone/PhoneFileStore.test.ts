import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { Directory } from 'expo-file-system';

import { PhoneFileStore } from './PhoneFileStore';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/support/expoFileSystemMock'));

let rootPath;
let files;

beforeEach(() => {
  rootPath = mkdtempSync(path.join(tmpdir(), 'riffspool files '));
  files = new PhoneFileStore(new Directory(`${pathToFileURL(rootPath)}/`));
});

afterEach(() => rmSync(rootPath, { recursive: true }));

function writeBytes(filePath, byteOffset, bytes) {
  const handle = files.open(filePath, 'write');
  handle.write(byteOffset, Uint8Array.from(bytes));
  handle.close();
}

function readBytes(filePath, byteOffset, byteCount) {
  const handle = files.open(filePath, 'read');
  const bytes = handle.read(byteOffset, byteCount);
  handle.close();
  return [...bytes];
}

test('opening for writing creates the file and its directories', () => {
  files.open('a/b/file', 'write').close();
  expect(files.list('a/b')).toEqual(['file']);
});

test('opening for writing keeps the content and can read it', () => {
  writeBytes('file', 0, [1, 2, 3]);
  const handle = files.open('file', 'write');
  handle.write(1, Uint8Array.of(9));
  expect([...handle.read(0, handle.getByteCount())]).toEqual([1, 9, 3]);
  handle.close();
});

test('opening a missing file for reading throws and creates nothing', () => {
  expect(() => files.open('file', 'read')).toThrow();
  expect(files.exists('file')).toBe(false);
});

test('a write beyond the end fills the gap with zeros', () => {
  writeBytes('file', 2, [7]);
  expect(readBytes('file', 0, 3)).toEqual([0, 0, 7]);
});

test.each([
  [2, [3]],
  [3, []],
  [10, []],
])('a read at offset %d stops at the end of the file', (byteOffset, expectedBytes) => {
  writeBytes('file', 0, [1, 2, 3]);
  expect(readBytes('file', byteOffset, 4)).toEqual(expectedBytes);
});

test('writeText replaces longer content', () => {
  files.writeText('songs/file', 'a longer text');
  files.writeText('songs/file', 'größe');
  expect(files.readText('songs/file')).toBe('größe');
});

test('rename moves a file into a new directory', () => {
  files.writeText('source', 'text');
  files.rename('source', 'songs/destination');
  expect([files.exists('source'), files.readText('songs/destination')]).toEqual([false, 'text']);
});

test('rename does not replace an existing file', () => {
  files.writeText('source', 'new');
  files.writeText('destination', 'old');
  expect(() => files.rename('source', 'destination')).toThrow();
  expect(files.readText('destination')).toBe('old');
});

test.each(['exports/a/file', 'exports'])('delete removes %s', (deletedPath) => {
  files.writeText('exports/a/file', 'text');
  expect(files.exists(deletedPath)).toBe(true);
  files.delete(deletedPath);
  expect(files.exists(deletedPath)).toBe(false);
});

test('a missing path lists as empty and can be deleted', () => {
  files.delete('missing');
  expect(files.list('missing')).toEqual([]);
});

test.each(['Take [2] ^_^.wav', '100% #1 %20.wav', "Ünï 🎸 {it's} a+b&c.m4a"])(
  'the name "%s" reaches the disk unchanged',
  (name) => {
    files.writeText(`exports/${name}`, 'text');
    expect(readdirSync(path.join(rootPath, 'exports'))).toEqual([name]);
    expect(files.list('exports')).toEqual([name]);
  },
);
