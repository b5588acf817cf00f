import { AppError } from '../utils/AppError';
import { DICTIONARY_SCHEMA } from './schema/dictionary';
import { DIRECTORY_SCHEMA } from './schema/directory';
import { DOCUMENTS_SCHEMA } from './schema/documents';
import { INDEXES_SCHEMA } from './schema/indexes';
import { PLACES_SCHEMA } from './schema/places';
import { PROJECTS_SCHEMA } from './schema/projects';
import { RETRIEVAL_SCHEMA } from './schema/retrieval';
import { STATISTICS_SCHEMA } from './schema/statistics';

const METADATA_SCHEMA = 'CREATE TABLE metadata (key TEXT PRIMARY KEY, value_json TEXT NOT NULL);';

/** Entry n takes a database from user_version n to n + 1. A released entry is never edited. */
export const MIGRATIONS = [
  [
    METADATA_SCHEMA,
    STATISTICS_SCHEMA,
    DOCUMENTS_SCHEMA,
    INDEXES_SCHEMA,
    DICTIONARY_SCHEMA,
    RETRIEVAL_SCHEMA,
    PROJECTS_SCHEMA,
    PLACES_SCHEMA,
    DIRECTORY_SCHEMA,
  ].join('\n'),
];

/** Configures the connection and applies pending migrations. A newer database is refused, untouched. */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const { userVersion } = await database.getFirst('PRAGMA user_version');
  if (userVersion > migrations.length) {
    throw new AppError(
      'common.databaseTooNew',
      `Database user_version ${userVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  await database.runOutsideTransaction((executor) =>
    executor.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON'),
  );
  for (let version = userVersion; version < migrations.length; version += 1) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
