import fs from 'node:fs';
import { openDatabase } from '../../src/database/openDatabase';
import { getManifestPath, PACK_PATHS } from './paths';
import { createMemoryFile, deleteMemoryFile, openMemoryFile } from './sqlite';

/** Returns a ContentPack whose file holds the bytes that `readBytes` returns. */
export function createContentPack(hash, readBytes) {
  let stagedPath;
  return {
    hash,
    async stageFile() {
      stagedPath = await createMemoryFile(readBytes());
      return stagedPath;
    },
    removeStagedFile: () => deleteMemoryFile(stagedPath),
  };
}

/** `packName` is a key of PACK_PATHS. */
export function readContentPack(packName) {
  const packPath = PACK_PATHS[packName];
  const { hash } = JSON.parse(fs.readFileSync(getManifestPath(packPath), 'utf8'));
  return createContentPack(hash, () => fs.readFileSync(packPath));
}

/** Returns the app's `database` service, on a file that starts with `databaseBytes` or empty. */
export async function createDatabaseService(contentPack, databaseBytes) {
  const filePath = await createMemoryFile(databaseBytes);
  return { contentPack, filePath, openConnection: () => openMemoryFile(filePath) };
}

/** Opens a new database and installs a pack into it, as a first launch does. */
export async function openPackDatabase(packName = 'production') {
  return openDatabase(await createDatabaseService(readContentPack(packName)));
}
