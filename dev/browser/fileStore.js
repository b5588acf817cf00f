// The origin private file system, flat: each file is named by its encoded path.
async function getRootDirectory() {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });
}

async function getFileHandle(path, options) {
  return (await getRootDirectory()).getFileHandle(encodeURIComponent(path), options);
}

const readFile = async (path) => (await getFileHandle(path)).getFile();
const fetchBlob = async (uri) => (await fetch(uri)).blob();

async function listPaths() {
  const paths = [];
  for await (const name of (await getRootDirectory()).keys()) paths.push(decodeURIComponent(name));
  return paths;
}

async function openWriter(path) {
  const stream = await (await getFileHandle(path, { create: true })).createWritable();
  return { writeBytes: (bytes) => stream.write(bytes), close: () => stream.close() };
}

async function writeContent(path, content) {
  const writer = await openWriter(path);
  await writer.writeBytes(content);
  await writer.close();
}

async function deletePath(path) {
  const directory = await getRootDirectory();
  for (const filePath of await listPaths()) {
    if (filePath === path || filePath.startsWith(`${path}/`))
      await directory.removeEntry(encodeURIComponent(filePath));
  }
}

export const fileStore = {
  getUri: async (path) => URL.createObjectURL(await readFile(path)),
  copyFile: async (sourceUri, path) => writeContent(path, await fetchBlob(sourceUri)),
  async moveFile(sourcePath, path) {
    await writeContent(path, await readFile(sourcePath));
    await deletePath(sourcePath);
  },
  writeFile: async (path, content) =>
    writeContent(path, typeof content === 'string' ? await fetchBlob(`data:;base64,${content}`) : content),
  deletePath,
  async listFiles(directoryPath) {
    const paths = (await listPaths()).filter((path) => path.replace(/\/[^/]*$/, '') === directoryPath);
    return Promise.all(paths.map(async (path) => ({ path, size: (await readFile(path)).size })));
  },
  async openReader(uri) {
    const blob = await fetchBlob(uri);
    let offset = 0;
    return {
      size: blob.size,
      async readBytes(byteCount) {
        const chunk = blob.slice(offset, offset + byteCount);
        offset += chunk.size;
        return new Uint8Array(await chunk.arrayBuffer());
      },
      close: async () => {},
    };
  },
  openWriter,
};
