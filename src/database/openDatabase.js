import { createDatabase } from './database';
import { installContentPack } from './installation/installContentPack';
import { migrateDatabase } from './migrations';

/** Opens, migrates and fills the database. On failure the connection is closed and the data is unchanged. */
export async function openDatabase({ openConnection, contentPack }, onInstallationProgress) {
  const database = createDatabase(await openConnection());
  try {
    await migrateDatabase(database);
    await installContentPack(database, contentPack, onInstallationProgress);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
