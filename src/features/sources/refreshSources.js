import { throwIfAborted } from '../../utils/timeSlicing';
import { applySourceData } from './applySourceData';
import { recoverInterruptedRefresh } from './recoverInterruptedRefresh';
import { listSources, setSourceStatus } from './sourceRepository';
import { serializeError } from './storedErrors';

// More requests at once would share a slow connection until each reached its timeout.
const CONCURRENT_SOURCE_COUNT = 3;

// A refresh outlives the screen that started it, and each tab can show that screen.
const abortControllersByDatabase = new WeakMap();

async function refreshSource({ database, sourceFetcher }, source, signal) {
  try {
    throwIfAborted(signal);
    const sourceData = await sourceFetcher.fetch(source.id, source.coverageTo, { signal });
    throwIfAborted(signal);
    return await applySourceData(database, source.id, sourceData);
  } catch (error) {
    if (signal.aborted) {
      const previousStatus = source.status === 'failed' ? 'failed' : 'ok';
      await setSourceStatus(database, [source.id], previousStatus, source.lastError);
      return {};
    }
    await setSourceStatus(database, [source.id], 'failed', serializeError(error));
    return { failedCount: 1 };
  }
}

async function refreshConcurrently(services, sources, signal) {
  const pendingSources = [...sources];
  const totals = { addedCount: 0, changedCount: 0, failedCount: 0 };
  async function refreshPendingSources() {
    while (pendingSources.length > 0) {
      const counts = await refreshSource(services, pendingSources.shift(), signal);
      for (const [name, count] of Object.entries(counts)) totals[name] += count;
    }
  }
  // A worker rejects only if a status cannot be stored. The others must end before that is reported.
  const workers = await Promise.allSettled(
    Array.from({ length: CONCURRENT_SOURCE_COUNT }, refreshPendingSources),
  );
  const rejectedWorker = workers.find(({ status }) => status === 'rejected');
  if (rejectedWorker) throw rejectedWorker.reason;
  return totals;
}

async function runRefresh(services, sourceId, signal) {
  const { database, networkMonitor } = services;
  const sources = (await listSources(database)).filter(
    ({ id, isRefreshable }) => isRefreshable && (!sourceId || id === sourceId),
  );
  const sourceIds = sources.map(({ id }) => id);
  if (!(await networkMonitor.isOnline())) {
    await setSourceStatus(database, sourceIds, 'offline');
    return { outcome: 'offline' };
  }
  await setSourceStatus(database, sourceIds, 'updating');
  const totals = await refreshConcurrently(services, sources, signal);
  return { ...totals, outcome: signal.aborted ? 'cancelled' : 'finished' };
}

/**
 * Refreshes the source `sourceId`, or every refreshable one. Each succeeds or fails on its own.
 *
 * @returns {Promise<{outcome: 'finished' | 'cancelled' | 'offline' | 'alreadyRunning', addedCount?: number,
 *   changedCount?: number, failedCount?: number}>}
 */
export async function refreshSources(services, sourceId) {
  const { database } = services;
  if (abortControllersByDatabase.has(database)) return { outcome: 'alreadyRunning' };
  const abortController = new AbortController();
  abortControllersByDatabase.set(database, abortController);
  try {
    return await runRefresh(services, sourceId, abortController.signal);
  } finally {
    abortControllersByDatabase.delete(database);
  }
}

/** Sources that have finished keep their result. Also clears a status that a full disk left at "updating". */
export async function cancelRefresh(database) {
  const abortController = abortControllersByDatabase.get(database);
  if (abortController) abortController.abort();
  else await recoverInterruptedRefresh(database);
}
