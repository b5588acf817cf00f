const CREATE_INCOMING_TABLES = `
  CREATE TEMP TABLE incoming_series (id TEXT PRIMARY KEY, source_date TEXT);
  CREATE TEMP TABLE incoming_observations AS SELECT * FROM main.observations WHERE false;
  CREATE TEMP TABLE incoming_records AS SELECT * FROM main.source_records WHERE false`;

// A period has changed if its value, its status or any of its records differs.
const FIND_CHANGES = `
  CREATE TEMP TABLE observation_changes AS
  WITH stored_records AS (
    SELECT source_records.* FROM incoming_observations JOIN main.source_records USING (series_id, period)
  ), changed_record_periods AS (
    SELECT series_id, period FROM (SELECT * FROM incoming_records EXCEPT SELECT * FROM stored_records)
    UNION
    SELECT series_id, period FROM (SELECT * FROM stored_records EXCEPT SELECT * FROM incoming_records)
  )
  SELECT incoming.*, stored.value AS old_value, stored.period IS NULL AS is_added
  FROM incoming_observations AS incoming LEFT JOIN main.observations AS stored USING (series_id, period)
  WHERE stored.period IS NULL
    OR (stored.value, stored.status) IS NOT (incoming.value, incoming.status)
    OR (incoming.series_id, incoming.period) IN changed_record_periods`;

const CHANGED_SERIES_IDS = 'SELECT series_id FROM observation_changes';
const CHANGED_SOURCE_IDS = `SELECT source_id FROM main.series WHERE id IN (${CHANGED_SERIES_IDS})`;

// The first figures of a series or a source are its version 1.
const RAISE_VERSIONS = `
  UPDATE main.sources SET version = version + 1
  WHERE id IN (${CHANGED_SOURCE_IDS})
    AND EXISTS (SELECT 1 FROM main.series JOIN main.observations ON series_id = series.id WHERE source_id = sources.id);
  UPDATE main.series
  SET version = version + 1,
    source_date = max(source_date, (SELECT source_date FROM incoming_series WHERE id = series.id))
  WHERE id IN (${CHANGED_SERIES_IDS}) AND EXISTS (SELECT 1 FROM main.observations WHERE series_id = series.id)`;

const REPLACE_REVISIONS = `
  DELETE FROM main.observation_revisions
  WHERE series_id IN (SELECT id FROM main.series WHERE source_id IN (${CHANGED_SOURCE_IDS}));
  INSERT INTO main.observation_revisions
  SELECT series_id, period, old_value, value FROM observation_changes WHERE NOT is_added AND old_value IS NOT value`;

const CHANGED_PERIODS = 'SELECT series_id, period FROM observation_changes';

const STORE_CHANGES = `
  INSERT OR REPLACE INTO main.observations SELECT series_id, period, value, status, record_count FROM observation_changes;
  DELETE FROM main.source_records WHERE (series_id, period) IN (${CHANGED_PERIODS});
  INSERT INTO main.source_records SELECT * FROM incoming_records WHERE (series_id, period) IN (${CHANGED_PERIODS})`;

const UPDATE_COVERAGE = `
  UPDATE main.sources SET (coverage_from, coverage_to, source_date) = (
    SELECT min((SELECT min(period) FROM main.observations WHERE series_id = series.id AND value IS NOT NULL)),
      max((SELECT max(period) FROM main.observations WHERE series_id = series.id AND value IS NOT NULL)),
      max(series.source_date)
    FROM main.series WHERE source_id = sources.id)
  WHERE id IN (SELECT source_id FROM main.series)`;

const DROP_TEMPORARY_TABLES = `
  DROP TABLE incoming_series; DROP TABLE incoming_observations;
  DROP TABLE incoming_records; DROP TABLE observation_changes`;

/**
 * Merges figures into series that have a row in `series`, for both refresh and content installation.
 * `addIncomingRows` fills the temporary tables incoming_series, incoming_observations and incoming_records.
 * A stored period that is not among them is kept. A changed series and its source each gain one version.
 *
 * @returns {Promise<{addedCount: number, changedCount: number}>} Counts of observations.
 */
export async function mergeSeries(transaction, addIncomingRows) {
  await transaction.executeScript(CREATE_INCOMING_TABLES);
  await addIncomingRows();
  await transaction.executeScript(FIND_CHANGES);
  const counts = await transaction.getFirst(`
    SELECT count(*) FILTER (WHERE is_added) AS added_count, count(*) FILTER (WHERE NOT is_added) AS changed_count
    FROM observation_changes`);
  await transaction.executeScript(
    [RAISE_VERSIONS, REPLACE_REVISIONS, STORE_CHANGES, UPDATE_COVERAGE, DROP_TEMPORARY_TABLES].join(';'),
  );
  return counts;
}
