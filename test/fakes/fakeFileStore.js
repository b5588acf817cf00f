/** A file store in memory. `files` maps each URI, inside the app's directory or not, to a Buffer. */
export function createFakeFileStore(directoryUri = 'file:///app') {
  const files = new Map();
  const toUri = (path) => `${directoryUri}/${path}`;

  function readFile(uri) {
    if (!files.has(uri)) throw new Error(`File "${uri}" does not exist`);
    return files.get(uri);
  }

  return {
    files,
    readFile,
    getUri: async (path) => toUri(path),
    copyFile: async (sourceUri, path) => void files.set(toUri(path), readFile(sourceUri)),
    async moveFile(sourcePath, path) {
      files.set(toUri(path), readFile(toUri(sourcePath)));
      files.delete(toUri(sourcePath));
    },
    async writeFile(path, content) {
      files.set(
        toUri(path),
        typeof content === 'string' ? Buffer.from(content, 'base64') : Buffer.from(content),
      );
    },
    async deletePath(path) {
      for (const uri of [...files.keys()]) {
        if (uri === toUri(path) || uri.startsWith(`${toUri(path)}/`)) files.delete(uri);
      }
    },
    listFiles: async (directoryPath) =>
      [...files]
        .filter(([uri]) => uri.replace(/\/[^/]*$/, '') === toUri(directoryPath))
        .map(([uri, bytes]) => ({ path: uri.slice(directoryUri.length + 1), size: bytes.length })),
    async openReader(uri) {
      const bytes = readFile(uri);
      let offset = 0;
      return {
        size: bytes.length,
        async readBytes(byteCount) {
          offset += byteCount;
          return new Uint8Array(bytes.subarray(offset - byteCount, offset));
        },
        close: async () => {},
      };
    },
    async openWriter(path) {
      const chunks = [];
      files.set(toUri(path), Buffer.alloc(0));
      return {
        writeBytes: async (bytes) => void chunks.push(Buffer.from(bytes)),
        close: async () => void files.set(toUri(path), Buffer.concat(chunks)),
      };
    },
  };
}
