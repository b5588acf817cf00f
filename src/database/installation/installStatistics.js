import { mergeSeries } from '../mergeSeries';
import { replaceTableRows, upsertTableRows } from './copyPackRows';

const REFRESH_COLUMN_NAMES = ['status', 'last_error_json', 'last_updated', 'added_count', 'changed_count'];

// After a refresh, the institution is the one that issued the refreshed figures.
const UPDATE_SOURCE_EDITIONS = `
  UPDATE main.sources AS stored
  SET version = max(stored.version, packed.version),
    institution = iif(stored.last_updated IS NULL, packed.institution, stored.institution),
    source_date = iif(stored.last_updated IS NULL, packed.source_date, max(stored.source_date, packed.source_date))
  FROM pack.sources AS packed WHERE packed.id = stored.id`;

// The stored figures are newer if they reach a later period, or the same period and were retrieved later.
// A refresh on the pack's own date, in Hong Kong time, counts as later.
const NEWER_STORED_SERIES_IDS = `
  SELECT id FROM (
    SELECT stored.id,
      (SELECT max(period) FROM main.observations WHERE series_id = stored.id) AS stored_period,
      (SELECT max(period) FROM pack.observations WHERE series_id = stored.id) AS packed_period,
      stored.source_date > packed.source_date
        OR date(sources.last_updated, '+8 hours') >= packed.source_date AS is_retrieved_later
    FROM main.series AS stored JOIN pack.series AS packed USING (id)
    JOIN main.sources ON sources.id = stored.source_id)
  WHERE stored_period > packed_period OR (stored_period = packed_period AND is_retrieved_later)`;

const ADD_INCOMING_ROWS = `
  INSERT INTO incoming_series SELECT id, source_date FROM pack.series;
  INSERT INTO incoming_observations SELECT * FROM pack.observations AS packed
  WHERE series_id NOT IN (${NEWER_STORED_SERIES_IDS})
    OR NOT EXISTS (SELECT 1 FROM main.observations WHERE series_id = packed.series_id AND period = packed.period);
  INSERT INTO incoming_records
  SELECT source_records.* FROM incoming_observations JOIN pack.source_records USING (series_id, period)`;

export async function installSources(transaction) {
  const keptColumnNames = [...REFRESH_COLUMN_NAMES, 'version', 'institution', 'source_date'];
  await upsertTableRows(transaction, 'sources', { keptColumnNames });
  await transaction.executeScript(UPDATE_SOURCE_EDITIONS);
}

/** Where the stored figures of a series are newer than the pack's, only its missing periods are added. */
export async function installStatistics(transaction) {
  await replaceTableRows(transaction, 'series_definitions');
  await upsertTableRows(transaction, 'series', { keptColumnNames: ['version', 'source_date'] });
  await mergeSeries(transaction, () => transaction.executeScript(ADD_INCOMING_ROWS));
}
