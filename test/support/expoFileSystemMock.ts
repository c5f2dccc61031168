// expo-file-system on Node's file system. Where its Swift and Kotlin differ, this mock follows the
// stricter one: iOS opens only existing files, and Android rejects URIs that java.net.URI rejects.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const FileMode = { ReadOnly: 'r', ReadWrite: 'r+' };

class Entry {
  constructor(uri) {
    if (/[\s[\]^|{}]/.test(uri)) throw new Error(`Illegal character in uri "${uri}"`);
    this.uri = uri;
    this.path = fileURLToPath(uri);
    this.name = path.basename(this.path);
  }

  getStats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return this.getStats()?.isDirectory() ?? false;
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory "${this.uri}" already exists`);
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.path).map((name) => ({ name }));
  }
}

export class File extends Entry {
  get exists() {
    return this.getStats()?.isFile() ?? false;
  }

  create({ intermediates } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(text) {
    fs.writeFileSync(this.path, text);
  }

  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }

  moveSync(destination) {
    if (destination.exists) throw new Error(`File "${destination.uri}" already exists`);
    fs.renameSync(this.path, destination.path);
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      get size() {
        return fs.fstatSync(descriptor).size;
      },
      readBytes(byteCount) {
        const bytes = new Uint8Array(byteCount);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, byteCount, this.offset));
      },
      writeBytes(bytes) {
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {};

/** Puts the document and cache directories under `rootPath`. */
export function setRootPath(rootPath) {
  Paths.document = new Directory(`${pathToFileURL(rootPath)}/document/`);
  Paths.cache = new Directory(`${pathToFileURL(rootPath)}/cache/`);
}
