import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system on a real temporary directory. As in its Swift and Kotlin sources, nothing creates a
// parent or overwrites a file unasked, deleting a missing path throws, and only copy and move are async.

// The space checks that URIs are decoded before they are used as paths.
export const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'app data '));

const toPath = (location) => (typeof location === 'string' ? fileURLToPath(location) : location.path);

class Entry {
  constructor(base, ...segments) {
    this.path = path.join(toPath(base), ...segments);
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(pathToFileURL(path.dirname(this.path)).href);
  }
}

export class Directory extends Entry {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }

  get exists() {
    return Paths.info(this.uri).isDirectory === true;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  list() {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get uri() {
    return pathToFileURL(this.path).href;
  }

  get exists() {
    return Paths.info(this.uri).isDirectory === false;
  }

  get size() {
    return fs.statSync(this.path).size;
  }

  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  delete() {
    fs.unlinkSync(this.path);
  }

  write(content, { encoding = 'utf8' } = {}) {
    fs.writeFileSync(this.path, content, encoding);
  }

  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  async move(destination) {
    await this.copy(destination);
    this.delete();
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      size: this.size,
      readBytes(byteCount) {
        const bytes = Buffer.alloc(byteCount);
        return new Uint8Array(bytes.subarray(0, fs.readSync(descriptor, bytes)));
      },
      writeBytes: (bytes) => void fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
  document: new Directory(pathToFileURL(rootPath).href, 'Documents'),
  info(uri) {
    const stats = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
    return { exists: Boolean(stats), isDirectory: stats?.isDirectory() ?? null };
  },
};
