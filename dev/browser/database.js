import { Asset } from 'expo-asset';
import contentManifest from '../generated/content.json';

const worker = new window.Worker('/sqliteWorker.js', { type: 'module' });
const pendingRequests = new Map();
let requestCount = 0;

worker.onmessage = ({ data: { id, result, errorMessage } }) => {
  const { resolve, reject } = pendingRequests.get(id);
  pendingRequests.delete(id);
  if (errorMessage === undefined) resolve(result);
  else reject(new Error(errorMessage));
};

function callWorker(method, ...parameters) {
  requestCount += 1;
  worker.postMessage({ id: requestCount, method, parameters });
  return new Promise((resolve, reject) => pendingRequests.set(requestCount, { resolve, reject }));
}

export const database = {
  async openConnection() {
    await callWorker('openDatabase');
    return {
      executeScript: (sql) => callWorker('executeScript', sql),
      selectRows: (sql, parameters) => callWorker('selectRows', sql, parameters),
      runStatement: (sql, parameters) => callWorker('runStatement', sql, parameters),
      close: () => callWorker('closeDatabase'),
    };
  },
  contentPack: {
    hash: contentManifest.hash,
    stageFile: () => callWorker('stagePack', Asset.fromModule(require('../generated/content.db')).uri),
    removeStagedFile: () => callWorker('removePack'),
  },
};
