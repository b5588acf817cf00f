/** Returns SourceData from `[seriesId, period, value, status]` rows. */
export function createSourceData(rows = [], records = []) {
  return {
    series: [...new Set(rows.map(([seriesId]) => seriesId))].map((id) => ({ id })),
    observations: rows.map(([seriesId, period, value, status = null]) => ({
      seriesId,
      period,
      value,
      status,
    })),
    records,
  };
}

/** A reply that never comes, for a test of a refresh in progress. */
export function waitUntilAborted({ signal }) {
  return new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

/**
 * `replies` maps a source id to its SourceData, to an Error, or to a function of the fetch options. Any
 * other source returns nothing.
 */
export function createFakeSourceFetcher(replies = {}) {
  return {
    replies,
    fetch: jest.fn(async (sourceId, since, options) => {
      const reply = replies[sourceId] ?? createSourceData();
      if (reply instanceof Error) throw reply;
      return typeof reply === 'function' ? reply(options) : reply;
    }),
  };
}
