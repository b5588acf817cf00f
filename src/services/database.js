import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';
import { prepareAppDirectory, toFileSystemPath } from './appDirectory';
import { fileStore } from './fileStore';
import { TEMPORARY_DIRECTORY } from '../constants/directories';

const DATABASE_NAME = 'plumbline.db';
const STAGED_PACK_PATH = `${TEMPORARY_DIRECTORY}/content.db`;

// Finalising FTS5's internal statements on close crashes the app (expo/expo#38168).
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

async function openConnection() {
  const directory = await prepareAppDirectory();
  const sqlite = await openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS, toFileSystemPath(directory.uri));
  return {
    executeScript: (sql) => sqlite.execAsync(sql),
    selectRows: (sql, parameters) => sqlite.getAllAsync(sql, parameters),
    runStatement: async (sql, parameters) => (await sqlite.runAsync(sql, parameters)).changes,
    close: () => sqlite.closeAsync(),
  };
}

/**
 * @returns {{
 *   openConnection: () => Promise<import('../database/database').Connection>,
 *   contentPack: import('../database/installation/installContentPack').ContentPack,
 * }}
 */
export function createDatabaseService({ contentAssetId, contentHash }) {
  // SQLite cannot attach an Android resource, and iOS keeps bundled assets in a read-only directory.
  async function stageFile() {
    const asset = await Asset.fromModule(contentAssetId).downloadAsync();
    await fileStore.copyFile(asset.localUri, STAGED_PACK_PATH);
    return toFileSystemPath(await fileStore.getUri(STAGED_PACK_PATH));
  }

  return {
    openConnection,
    contentPack: {
      hash: contentHash,
      stageFile,
      removeStagedFile: () => fileStore.deletePath(STAGED_PACK_PATH),
    },
  };
}
