import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const DOWNLOAD_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/official-files');

export const PACK_PATHS = {
  production: path.join(PROJECT_DIRECTORY, 'generated/content.db'),
  development: path.join(PROJECT_DIRECTORY, 'dev/generated/content.db'),
  test: path.join(PROJECT_DIRECTORY, '.cache/test/content.db'),
};

export const getManifestPath = (packPath) => packPath.replace(/\.db$/, '.json');

/** Returns the directory of the publishers' files, or null where there is none. */
export function findOfficialFilesDirectory() {
  const configuredDirectory = process.env.OFFICIAL_FILES_DIRECTORY;
  if (configuredDirectory) {
    if (fs.existsSync(configuredDirectory)) return path.resolve(configuredDirectory);
    throw new Error(`OFFICIAL_FILES_DIRECTORY "${configuredDirectory}" does not exist`);
  }
  const candidates = [DOWNLOAD_DIRECTORY, path.join(PROJECT_DIRECTORY, '../shared/official-files')];
  return candidates.find((directory) => fs.existsSync(directory)) ?? null;
}

/** Returns the sorted absolute paths of the files below a directory, which may be missing. */
export function listFilePaths(directory) {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => fs.statSync(filePath).isFile())
    .sort();
}

export function writeFile(filePath, content) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}
