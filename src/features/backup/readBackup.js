import { z } from 'zod';
import { AppError } from '../../utils/AppError';
import { createTimeSlicer } from '../../utils/timeSlicing';
import {
  BACKUP_FORMAT_VERSION,
  createDamagedError,
  createRecordReader,
  forEachChunk,
  withFileHandle,
} from './backupFile';
import { CONTENT_TABLES, USER_TABLES } from './backupTables';

const TABLE_NAMES = [...CONTENT_TABLES, ...USER_TABLES].map((table) => table.name);
const rowListSchema = z.custom((rows) => Array.isArray(rows) && rows.every((row) => row instanceof Object));

const manifestSchema = z.object({
  type: z.literal('manifest'),
  created: z.iso.datetime(),
  counts: z.record(z.string(), z.number()),
  preferences: z.looseObject({}),
});

const recordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('rows'), tableName: z.enum(TABLE_NAMES), rows: rowListSchema }),
  z.object({
    type: z.literal('version'),
    version: z.looseObject({ id: z.string() }),
    passages: rowListSchema,
  }),
  z.object({ type: z.literal('file'), versionId: z.string(), size: z.int().nonnegative() }),
  z.object({ type: z.literal('end') }),
]);

function validateRecord(schema, record) {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  throw createDamagedError(`Invalid backup record of type "${record?.type}"`, result.error);
}

async function readManifest(reader) {
  const record = await reader.readRecord();
  if (record?.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new AppError(
      'backup.tooNew',
      `Backup formatVersion ${record.formatVersion} exceeds ${BACKUP_FORMAT_VERSION}`,
    );
  }
  return validateRecord(manifestSchema, record);
}

/**
 * Reads a backup in order, and resolves to its manifest. Each validated record goes to the handler of its
 * type. The `file` handler also receives `readContent(onChunk)`, which it must await; with
 * `stopsAtFiles`, reading ends before the first file.
 */
export function readBackup(
  fileStore,
  uri,
  handlers,
  { signal, onProgress = () => {}, stopsAtFiles = false } = {},
) {
  const yieldIfDue = createTimeSlicer(signal);
  return withFileHandle(fileStore.openReader(uri), async (fileReader) => {
    const reader = await createRecordReader(fileReader);
    const manifest = await readManifest(reader);

    function reportProgress() {
      onProgress(reader.getProgress());
      return yieldIfDue();
    }

    while (true) {
      const record = validateRecord(recordSchema, await reader.readRecord());
      if (record.type === 'end' || (record.type === 'file' && stopsAtFiles)) return manifest;
      const readContent = (onChunk) =>
        forEachChunk(reader, record.size, (bytes) => Promise.all([onChunk(bytes), reportProgress()]));
      await handlers[record.type]?.(record, readContent);
      await reportProgress();
    }
  });
}

/** Reads the whole file without changing anything, and resolves to its manifest if it can be restored. */
export async function validateBackup(fileStore, uri, options) {
  const versionIdsWithoutFile = new Set();
  const handlers = {
    version: ({ version }) => version.filePath && versionIdsWithoutFile.add(version.id),
    file: ({ versionId }, readContent) =>
      readContent(() => {}).then(() => versionIdsWithoutFile.delete(versionId)),
  };
  const manifest = await readBackup(fileStore, uri, handlers, options);
  if (versionIdsWithoutFile.size > 0) {
    throw createDamagedError(`Backup has no file for versions ${[...versionIdsWithoutFile].join(', ')}`);
  }
  return manifest;
}
