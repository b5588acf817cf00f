import { TEMPORARY_DIRECTORY } from '../../constants/directories';
import { listVersionPassages } from '../../database/passageQueries';
import { toLocalDate } from '../../utils/formatting';
import { createTimeSlicer } from '../../utils/timeSlicing';
import {
  BACKUP_FORMAT_VERSION,
  forEachChunk,
  withFileHandle,
  writeRecord,
  writeSignature,
} from './backupFile';
import { CONTENT_TABLES, countUserData, USER_TABLES, VERSION_CONDITION } from './backupTables';

const BACKUP_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup`;
const DEFAULT_RECORD_ROW_COUNT = 200;

async function writeTable(writer, database, table, favourites) {
  const { name, condition = 'true', favouriteType, recordRowCount = DEFAULT_RECORD_ROW_COUNT } = table;
  const favouriteIds = favourites
    .filter((item) => item.itemType === favouriteType)
    .map((item) => item.itemId);
  const parameters = favouriteType ? [JSON.stringify(favouriteIds)] : [];
  for (let offset = 0; ; offset += recordRowCount) {
    const rows = await database.getAll(
      `SELECT * FROM ${name} WHERE ${condition} ORDER BY rowid LIMIT ${recordRowCount} OFFSET ${offset}`,
      parameters,
    );
    if (rows.length === 0) return;
    await writeRecord(writer, { type: 'rows', tableName: name, rows });
  }
}

async function writeVersion(writer, database, version) {
  const rows = await listVersionPassages(database, version.id);
  const passages = rows.map(({ id, indexId, versionId, position, ...passageDraft }) => passageDraft);
  await writeRecord(writer, { type: 'version', version, passages });
}

async function writeVersionFile(writer, fileStore, version) {
  await withFileHandle(fileStore.openReader(await fileStore.getUri(version.filePath)), async (reader) => {
    await writeRecord(writer, { type: 'file', versionId: version.id, size: reader.size });
    await forEachChunk(reader, reader.size, (bytes) => writer.writeBytes(bytes));
  });
}

async function writeBackup(writer, { database, fileStore }, preferences, onProgress) {
  const { favourites } = preferences;
  const versions = await database.getAll(
    `SELECT * FROM document_versions WHERE ${VERSION_CONDITION} ORDER BY rowid`,
  );
  const manifest = {
    type: 'manifest',
    formatVersion: BACKUP_FORMAT_VERSION,
    created: new Date().toISOString(),
    counts: { ...(await countUserData(database)), favourites: favourites.length },
    preferences,
  };
  const steps = [
    () => writeSignature(writer),
    () => writeRecord(writer, manifest),
    ...CONTENT_TABLES.map((table) => () => writeTable(writer, database, table, favourites)),
    ...versions.map((version) => () => writeVersion(writer, database, version)),
    ...USER_TABLES.map((table) => () => writeTable(writer, database, table, favourites)),
    ...versions
      .filter((version) => version.filePath)
      .map((version) => () => writeVersionFile(writer, fileStore, version)),
    () => writeRecord(writer, { type: 'end' }),
  ];
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    onProgress((index + 1) / steps.length);
  }
}

/** Writes all user data and `preferences` to one temporary file, and resolves to what the share sheet takes. */
export async function createBackup(services, preferences, { signal, onProgress = () => {} } = {}) {
  const { fileStore } = services;
  const fileName = `Plumbline-${toLocalDate(new Date())}.plumbline`;
  const path = `${BACKUP_DIRECTORY}/${fileName}`;
  const yieldIfDue = createTimeSlicer(signal);
  await fileStore.deletePath(BACKUP_DIRECTORY);
  try {
    await withFileHandle(fileStore.openWriter(path), (fileWriter) => {
      const writer = { writeBytes: (bytes) => yieldIfDue().then(() => fileWriter.writeBytes(bytes)) };
      return writeBackup(writer, services, preferences, onProgress);
    });
  } catch (error) {
    await fileStore.deletePath(BACKUP_DIRECTORY);
    throw error;
  }
  return { uri: await fileStore.getUri(path), fileName, mimeType: 'application/octet-stream' };
}
