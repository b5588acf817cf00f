import { createDatabaseService, readContentPack } from '../../scripts/lib/packDatabase';
import { deleteMemoryFile } from '../../scripts/lib/sqlite';
import { createDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrations';
import { openDatabase } from '../../src/database/openDatabase';

let installedBytesPromise;

async function installTestPack() {
  const service = await createDatabaseService(readContentPack('test'));
  await (await openDatabase(service)).close();
  const connection = await service.openConnection();
  const bytes = connection.exportBytes();
  await connection.close();
  await deleteMemoryFile(service.filePath);
  return bytes;
}

/** The `database` service of a device on which the test pack (content and samples) is installed. */
export async function createTestDatabaseService() {
  installedBytesPromise ??= installTestPack();
  return createDatabaseService(readContentPack('test'), await installedBytesPromise);
}

export async function openTestDatabase() {
  return openDatabase(await createTestDatabaseService());
}

/** The schema with no content. */
export async function openEmptyDatabase() {
  const service = await createDatabaseService(null);
  const database = createDatabase(await service.openConnection());
  await migrateDatabase(database);
  return database;
}
