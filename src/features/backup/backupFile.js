import { AppError } from '../../utils/AppError';

// A backup is the signature, then records, each a 4-byte length and that much JSON. The bytes of a file
// follow its record. Nothing refers forward, so the file is written and read one record at a time.
const SIGNATURE = 'PLUMBLINE BACKUP\n';
const LENGTH_BYTE_COUNT = 4;
const CHUNK_BYTE_COUNT = 1024 * 1024;
const MAX_RECORD_BYTE_COUNT = 256 * 1024 * 1024;

export const BACKUP_FORMAT_VERSION = 1;

export function createDamagedError(message, cause) {
  return new AppError('backup.damaged', message, { cause });
}

/** Reads `byteCount` bytes in chunks, and awaits `onChunk(bytes)` for each. */
export async function forEachChunk(reader, byteCount, onChunk) {
  for (let remainingCount = byteCount; remainingCount > 0; remainingCount -= CHUNK_BYTE_COUNT) {
    await onChunk(await reader.readBytes(Math.min(remainingCount, CHUNK_BYTE_COUNT)));
  }
}

/** Awaits `task(handle)` for a reader or writer of the file store, and closes it. */
export async function withFileHandle(handlePromise, task) {
  const handle = await handlePromise;
  try {
    return await task(handle);
  } finally {
    await handle.close();
  }
}

export function writeSignature(writer) {
  return writer.writeBytes(new TextEncoder().encode(SIGNATURE));
}

export async function writeRecord(writer, record) {
  const jsonBytes = new TextEncoder().encode(JSON.stringify(record));
  const lengthBytes = new Uint8Array(LENGTH_BYTE_COUNT);
  new DataView(lengthBytes.buffer).setUint32(0, jsonBytes.length);
  await writer.writeBytes(lengthBytes);
  await writer.writeBytes(jsonBytes);
}

function parseRecord(jsonBytes) {
  try {
    return JSON.parse(new TextDecoder().decode(jsonBytes));
  } catch (error) {
    throw createDamagedError(`Backup record of ${jsonBytes.length} bytes is not JSON`, error);
  }
}

/** Checks the signature, and returns a reader of records that rejects a truncated file. */
export async function createRecordReader(fileReader) {
  let offset = 0;

  async function readBytes(byteCount) {
    if (offset + byteCount > fileReader.size) {
      throw new AppError(
        'backup.truncated',
        `Backup ends at ${fileReader.size} bytes: expected ${offset + byteCount}`,
      );
    }
    offset += byteCount;
    return fileReader.readBytes(byteCount);
  }

  async function readRecord() {
    const lengthBytes = await readBytes(LENGTH_BYTE_COUNT);
    const byteCount = new DataView(lengthBytes.buffer, lengthBytes.byteOffset).getUint32(0);
    if (byteCount > MAX_RECORD_BYTE_COUNT) {
      throw createDamagedError(`Backup record length ${byteCount} exceeds ${MAX_RECORD_BYTE_COUNT}`);
    }
    return parseRecord(await readBytes(byteCount));
  }

  const hasSignature =
    fileReader.size >= SIGNATURE.length &&
    String.fromCharCode(...(await readBytes(SIGNATURE.length))) === SIGNATURE;
  if (!hasSignature) throw new AppError('backup.notBackup', 'File does not start with the backup signature');
  return { readBytes, readRecord, getProgress: () => offset / fileReader.size };
}
