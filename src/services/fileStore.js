import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getAppDirectory } from './appDirectory';

const getFile = (path) => new File(getAppDirectory(), path);
const getDirectory = (path) => new Directory(getAppDirectory(), path);

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (file.exists) file.delete();
  return file;
}

/**
 * The app's files. A `path` is relative to the app's directory, and is what the database stores. A `uri`
 * is absolute, comes from `getUri` or the file picker, and is valid only until the app exits. A write
 * creates parent directories and replaces an existing file.
 */
export const fileStore = {
  getUri: async (path) => getFile(path).uri,

  copyFile: (sourceUri, path) => new File(sourceUri).copy(prepareDestination(path)),

  moveFile: (sourcePath, path) => getFile(sourcePath).move(prepareDestination(path)),

  /** `content` is a Uint8Array, or a base64 string. */
  async writeFile(path, content) {
    const file = prepareDestination(path);
    file.create();
    file.write(content, typeof content === 'string' ? { encoding: 'base64' } : {});
  },

  /** Deletes a file, or a directory with its contents. A missing path is no error. */
  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(getFile(path).uri);
    if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
  },

  /** Resolves to the `{path, size}` of each file directly inside a directory, which may be missing. */
  async listFiles(directoryPath) {
    const directory = getDirectory(directoryPath);
    const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
    return files.map((file) => ({ path: `${directoryPath}/${file.name}`, size: file.size }));
  },

  /** Reads a file in chunks. `readBytes` resolves to fewer than `byteCount` bytes only at the end. */
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      readBytes: async (byteCount) => handle.readBytes(byteCount),
      close: async () => handle.close(),
    };
  },

  async openWriter(path) {
    const file = prepareDestination(path);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return { writeBytes: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
};
