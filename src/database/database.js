import { mapRows } from './rowMapping';

/**
 * @typedef {object} Connection One SQLite connection, supplied by the entry point.
 * @property {(sql: string) => Promise<void>} executeScript Runs statements that have no parameters.
 * @property {(sql: string, parameters: any[]) => Promise<object[]>} selectRows
 * @property {(sql: string, parameters: any[]) => Promise<number>} runStatement Resolves to the changed row count.
 * @property {() => Promise<void>} close
 */

function createExecutor(connection) {
  const getAll = async (sql, parameters = []) => mapRows(await connection.selectRows(sql, parameters));
  return {
    getAll,
    getFirst: async (sql, parameters) => (await getAll(sql, parameters))[0] ?? null,
    runStatement: (sql, parameters = []) => connection.runStatement(sql, parameters),
    executeScript: (sql) => connection.executeScript(sql),
  };
}

async function rollBackTransaction(connection) {
  try {
    await connection.executeScript('ROLLBACK');
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    if (!/no transaction is active/.test(error.message)) throw error;
  }
}

/**
 * Serialises all access to a connection, so that no read sees uncommitted rows and no write joins
 * another caller's transaction. Inside `runTransaction`, use its argument: the database itself would
 * wait for the transaction to end.
 */
export function createDatabase(connection) {
  const executor = createExecutor(connection);
  const changeListeners = new Set();
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  async function commitTask(task) {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await task(executor);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      await rollBackTransaction(connection);
      throw error;
    }
  }

  async function runTransaction(task) {
    const result = await enqueueTask(() => commitTask(task));
    changeListeners.forEach((listener) => listener());
    return result;
  }

  return {
    getAll: (sql, parameters) => enqueueTask(() => executor.getAll(sql, parameters)),
    getFirst: (sql, parameters) => enqueueTask(() => executor.getFirst(sql, parameters)),
    runStatement: (sql, parameters) =>
      runTransaction((transaction) => transaction.runStatement(sql, parameters)),
    runTransaction,
    /** For PRAGMA, ATTACH and DETACH, which a transaction does not allow. */
    runOutsideTransaction: (task) => enqueueTask(() => task(executor)),
    subscribeToChanges(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}
