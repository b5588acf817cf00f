// SQLite's persistent browser storage works only in a worker. Requests are `{id, method, parameters}`.
import loadSqlite from './vendor/sqlite3.mjs';

const PACK_PATH = '/content.db';
let pool;
let handle;

const runSql = (sql, parameters, options) =>
  handle.exec({ sql, bind: parameters.length > 0 ? parameters : undefined, ...options });

const METHODS = {
  async openDatabase() {
    pool ??= await (await loadSqlite()).installOpfsSAHPoolVfs({ forceReinitIfPreviouslyFailed: true });
    handle = new pool.OpfsSAHPoolDb('/plumbline.db');
    handle.exec('PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY');
  },
  async stagePack(url) {
    await pool.importDb(PACK_PATH, await (await fetch(url)).arrayBuffer());
    return PACK_PATH;
  },
  removePack: () => pool.unlink(PACK_PATH),
  executeScript: (sql) => void handle.exec(sql),
  selectRows: (sql, parameters) => runSql(sql, parameters, { rowMode: 'object', returnValue: 'resultRows' }),
  runStatement: (sql, parameters) => runSql(sql, parameters).changes(),
  closeDatabase: () => handle.close(),
};

self.onmessage = async ({ data: { id, method, parameters } }) => {
  try {
    self.postMessage({ id, result: await METHODS[method](...parameters) });
  } catch (error) {
    self.postMessage({ id, errorMessage: error.message });
  }
};
