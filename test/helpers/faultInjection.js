const READ_OR_CLEANUP_PATTERN = /^\s*(ROLLBACK|DETACH|PRAGMA)/;

/**
 * Counts writes, and fails the one numbered by `failAtWrite(writeNumber)` as a full disk does. Returns
 * wrappers for a `database` service and a file store that share the count.
 */
export function createFaultInjector() {
  let remainingWriteCount = Infinity;

  function wrapWrite(write, isExempt = () => false) {
    return async (...writeArguments) => {
      if (!isExempt(...writeArguments)) {
        remainingWriteCount -= 1;
        if (remainingWriteCount === 0) throw new Error('database or disk is full');
      }
      return write(...writeArguments);
    };
  }

  function wrapConnection(connection) {
    const isExempt = (sql) => READ_OR_CLEANUP_PATTERN.test(sql);
    return {
      ...connection,
      executeScript: wrapWrite(connection.executeScript, isExempt),
      runStatement: wrapWrite(connection.runStatement),
    };
  }

  async function openFailingWriter(fileStore, path) {
    const writer = await fileStore.openWriter(path);
    return { ...writer, writeBytes: wrapWrite(writer.writeBytes) };
  }

  return {
    failAtWrite: (writeNumber) => void (remainingWriteCount = writeNumber),
    hasFailed: () => remainingWriteCount <= 0,
    wrapDatabaseService: (service) => ({
      ...service,
      openConnection: async () => wrapConnection(await service.openConnection()),
    }),
    wrapFileStore: (fileStore) => ({
      ...fileStore,
      copyFile: wrapWrite(fileStore.copyFile),
      moveFile: wrapWrite(fileStore.moveFile),
      openWriter: wrapWrite((path) => openFailingWriter(fileStore, path)),
    }),
  };
}
