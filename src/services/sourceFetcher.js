import { REFRESH_TIMEOUT_MS } from '../constants/limits';
import { createHttpClient } from './httpClient';

/**
 * @typedef {object} SourceData The shapes are those of the tables in src/database/schema/statistics.js.
 * @property {{id: string}[]} series The series that have figures. The catalogue has their names and units.
 * @property {object[]} observations
 * @property {object[]} records All the records of each period in `observations`, for a count series.
 * @property {object[]} [companies] From the company register only.
 * @property {string} [institution] Who issued the figures, where that is not the source's institution.
 *
 * @typedef {object} SourceFetcher
 * @property {(sourceId: string, since: string | null, options?: {signal?: AbortSignal}) => Promise<SourceData>} fetch
 *   `since` is the last stored period. Earlier periods may be returned too, since publishers revise them.
 */

/** @returns {SourceFetcher} `httpOptions` are those of createHttpClient. */
export function createSourceFetcher(httpOptions) {
  return {
    fetch(sourceId, since, { signal } = {}) {
      const { runAdapter } = require('../features/sources/adapters/adapters');
      return runAdapter(
        sourceId,
        createHttpClient({ timeoutMs: REFRESH_TIMEOUT_MS, ...httpOptions, signal }),
        since,
      );
    },
  };
}

export const sourceFetcher = createSourceFetcher();
