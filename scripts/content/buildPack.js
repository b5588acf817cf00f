import { createDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrations';
import { createMemoryFile, deleteMemoryFile, openMemoryFile } from '../lib/sqlite';
import { addCompanies } from './addCompanies';
import { addDictionary } from './addDictionary';
import { addIndexes } from './addIndexes';
import { addLegislation } from './addLegislation';
import { addPlaces } from './addPlaces';
import { addRetrieval } from './addRetrieval';
import { addStatistics } from './addStatistics';

// A pack has the app's schema. Its search text is kept in a plain table, since an index cannot be copied.
const PACK_SCHEMA = 'CREATE TABLE passage_index_texts (index_id INTEGER PRIMARY KEY, heading TEXT, body TEXT)';

/**
 * Each step is `(transaction, {officialFilesDirectory, legislation})`. The directory is null without
 * official files; `legislation` is what readLegislation returns.
 */
export const CONTENT_STEPS = [addStatistics, addLegislation, addIndexes, addDictionary, addRetrieval, addPlaces, addCompanies];

/** Runs `steps` on a copy of `basePackBytes`, or on an empty pack, and returns the new pack's bytes. */
export async function buildPack(steps, inputs, basePackBytes) {
  const filePath = await createMemoryFile(basePackBytes);
  const connection = await openMemoryFile(filePath);
  const database = createDatabase(connection);
  await migrateDatabase(database);
  await database.runTransaction(async (transaction) => {
    if (!basePackBytes) await transaction.executeScript(PACK_SCHEMA);
    for (const addContent of steps) await addContent(transaction, inputs);
  });
  await connection.executeScript('VACUUM');
  const counts = await database.getFirst(`
    SELECT (SELECT count(*) FROM terms) AS terms,
      (SELECT count(*) FROM series) AS series, (SELECT count(*) FROM documents) AS documents,
      (SELECT count(*) FROM passages) AS passages`);
  const bytes = connection.exportBytes();
  await database.close();
  await deleteMemoryFile(filePath);
  return { bytes, counts };
}
