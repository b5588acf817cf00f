import { v4 as createUuid } from 'uuid';
import { DOCUMENTS_DIRECTORY } from '../../constants/directories';
import { REBUILD_COMPANY_INDEX_SQL } from '../../database/companyIndex';
import { insertRows } from '../../database/insertRows';
import { createIndexTexts, insertVersion } from '../../database/versionWriter';
import { createTimeSlicer } from '../../utils/timeSlicing';
import { removeOrphanedFiles } from '../imports/removeOrphanedFiles';
import { createDamagedError, withFileHandle } from './backupFile';
import { CLEAR_USER_DATA_SQL, CONTENT_TABLES, USER_TABLES } from './backupTables';
import { applyPendingPreferences, setPendingPreferences } from './pendingPreferences';
import { readBackup } from './readBackup';

const STAGING_PROGRESS_SHARE = 0.7;

// Series versions are counted per device. Raising them to a snapshot's keeps "Newer data available" true.
const ALIGN_SERIES_VERSIONS_SQL = `
  UPDATE series SET version = max(version, (
    SELECT max(series_version + (series.source_date > data_json ->> '$.series.sourceDate'))
    FROM snapshots WHERE series_id = series.id
  ))
  WHERE id IN (SELECT series_id FROM snapshots)`;

// Each file gets a new path, so that no file in use is overwritten before the transaction commits.
async function stageFiles(fileStore, uri, options) {
  const filePaths = new Map();
  async function stageFile({ versionId }, readContent) {
    const path = `${DOCUMENTS_DIRECTORY}/${createUuid()}.pdf`;
    filePaths.set(versionId, path);
    await withFileHandle(fileStore.openWriter(path), (writer) =>
      readContent((bytes) => writer.writeBytes(bytes)),
    );
  }
  await readBackup(fileStore, uri, { file: stageFile }, options);
  return filePaths;
}

function restoreRows(transaction, { tableName, rows }) {
  const { conflictClause, restoredValues } = [...CONTENT_TABLES, ...USER_TABLES].find(
    ({ name }) => name === tableName,
  );
  return insertRows(
    transaction,
    tableName,
    rows.map((row) => ({ ...row, ...restoredValues })),
    conflictClause,
  );
}

// Bookmarks refer to passages by position, so an included version with other text gives way to the backup's.
async function restoreVersion(transaction, { version, passages: drafts }, filePath, yieldIfDue) {
  const installed = await transaction.getFirst('SELECT content_hash FROM document_versions WHERE id = ?', [
    version.id,
  ]);
  if (installed?.contentHash === version.contentHash) return;
  await transaction.runStatement('DELETE FROM document_versions WHERE id = ?', [version.id]);
  const passages = [];
  for (const draft of drafts) {
    passages.push({ ...draft, indexTexts: createIndexTexts(draft) });
    await yieldIfDue();
  }
  await insertVersion(transaction, { ...version, filePath }, passages);
}

async function replaceUserData(transaction, { fileStore, uri, filePaths, signal }) {
  const yieldIfDue = createTimeSlicer(signal);
  const handlers = {
    rows: (record) => restoreRows(transaction, record),
    version: (record) =>
      restoreVersion(transaction, record, filePaths.get(record.version.id) ?? null, yieldIfDue),
  };
  await transaction.executeScript(CLEAR_USER_DATA_SQL);
  const manifest = await readBackup(fileStore, uri, handlers, { signal, stopsAtFiles: true });
  await transaction.executeScript(ALIGN_SERIES_VERSIONS_SQL);
  await transaction.executeScript(REBUILD_COMPANY_INDEX_SQL);
  await setPendingPreferences(transaction, manifest.preferences);
}

/**
 * Replaces all user data by that of a backup that validateBackup has accepted. Until the transaction
 * commits nothing changes; files left by a crash on either side of it are removed at the next launch.
 */
export async function restoreBackup(services, store, uri, { signal, onProgress = () => {} } = {}) {
  const { database, fileStore } = services;
  try {
    const onStagingProgress = (progress) => onProgress(progress * STAGING_PROGRESS_SHARE);
    const filePaths = await stageFiles(fileStore, uri, { signal, onProgress: onStagingProgress });
    await database.runTransaction((transaction) =>
      replaceUserData(transaction, { fileStore, uri, filePaths, signal }),
    );
  } catch (error) {
    await removeOrphanedFiles(services);
    const violatesSchema = /constraint failed/i.test(error.message);
    throw violatesSchema ? createDamagedError('Backup rows violate the database schema', error) : error;
  }
  onProgress(1);
  await applyPendingPreferences(services, store);
  await removeOrphanedFiles(services);
}
