export const SPARKLINE_PERIOD_COUNT = 24;

// SQLite writes an integer as JSON several times faster than a fraction, and a sparkline has no axis.
const TREND_SCALE = 100;

const SERIES_TABLES = 'series JOIN sources ON sources.id = series.source_id';
const SERIES_COLUMNS = 'series.*, sources.institution, coalesce(series.url, sources.url) AS official_url';
const HAS_LISTED_ID = 'series.id IN (SELECT value FROM json_each(?))';

const SUMMARY_FIELDS = {
  id: 'series.id',
  name: 'json(series.name_json)',
  shortName: 'json(short_name_json)',
  groupName: 'json(group_name_json)',
  unit: 'unit',
  unitName: 'json(unit_name_json)',
  fractionDigitCount: 'fraction_digit_count',
  frequency: 'frequency',
  sourceDate: 'series.source_date',
  isRetrievalDate: 'series.is_retrieval_date',
  lastPeriod: 'latest.period',
  lastValue: 'latest.value',
  trend: `(
    SELECT json_group_array(CAST(value * ${TREND_SCALE} AS INTEGER)) FROM (
      SELECT value FROM observations WHERE series_id = series.id AND period <= latest.period
      ORDER BY period DESC LIMIT ${SPARKLINE_PERIOD_COUNT}
    )
  )`,
};
const SOURCED_SUMMARY_FIELDS = { ...SUMMARY_FIELDS, version: 'series.version', institution: 'institution' };

function sortByIds(rows, ids) {
  return ids.map((id) => rows.find((row) => row.id === id)).filter(Boolean);
}

// The text that crosses from SQLite is most of a list's cost, so it is one value without property names.
async function selectSummaries(database, fields, condition, parameters) {
  const { rows } = await database.getFirst(
    `SELECT '[' || coalesce(group_concat(row), '') || ']' AS rows_json FROM (
      SELECT json_array(${Object.values(fields)}) AS row
      FROM ${SERIES_TABLES}
      LEFT JOIN observations AS latest ON latest.series_id = series.id AND latest.period = (
        SELECT max(period) FROM observations WHERE series_id = series.id AND value IS NOT NULL
      )
      WHERE ${condition} ORDER BY series.position
    )`,
    parameters,
  );
  const fieldNames = Object.keys(fields);
  return rows.map((row) => {
    const summary = {};
    fieldNames.forEach((name, index) => (summary[name] = row[index]));
    summary.trend.reverse();
    return summary;
  });
}

/**
 * What a list shows of each series of a category, or of all with null: its description, `lastPeriod`,
 * `lastValue` and `trend`, the shape of its latest values for a sparkline, oldest first.
 */
export function listSeriesSummaries(database, category) {
  return selectSummaries(database, SUMMARY_FIELDS, '?1 IS NULL OR category = ?1', [category]);
}

/** Summaries with `version` and `institution`, in the order of `seriesIds`, without the series that no longer exist. */
export async function listSeriesSummariesByIds(database, seriesIds) {
  const summaries = await selectSummaries(database, SOURCED_SUMMARY_FIELDS, HAS_LISTED_ID, [
    JSON.stringify(seriesIds),
  ]);
  return sortByIds(summaries, seriesIds);
}

/** Series with all their `observations`, in the order of `seriesIds`. */
export async function listSeriesDetails(database, seriesIds) {
  const rows = await database.getAll(
    `SELECT ${SERIES_COLUMNS}, (
      SELECT json_group_array(json_object('period', period, 'value', value, 'status', status)) FROM (
        SELECT period, value, status FROM observations WHERE series_id = series.id ORDER BY period
      )
    ) AS observations_json
    FROM ${SERIES_TABLES} WHERE ${HAS_LISTED_ID}`,
    [JSON.stringify(seriesIds)],
  );
  return sortByIds(rows, seriesIds);
}

export async function getSeriesDetail(database, seriesId) {
  return (await listSeriesDetails(database, [seriesId]))[0] ?? null;
}

/** The series with its coverage, `firstPeriod` to `lastPeriod`, and the `records` of one period. */
export async function getPeriodRecords(database, seriesId, period) {
  const series = await database.getFirst(
    `SELECT ${SERIES_COLUMNS},
      (SELECT min(period) FROM observations WHERE series_id = series.id) AS first_period,
      (SELECT max(period) FROM observations WHERE series_id = series.id) AS last_period
    FROM ${SERIES_TABLES} WHERE series.id = ?`,
    [seriesId],
  );
  if (!series) return null;
  const records = await database.getAll(
    'SELECT id, title_json, fields_json, source_ref FROM source_records WHERE series_id = ? AND period = ? ORDER BY id',
    [seriesId, period],
  );
  return { series, period, records };
}

/** When the datasets were last updated, and how many are updating or failed to. */
export function getUpdateSummary(database) {
  return database.getFirst(
    `SELECT max(coalesce(last_updated, source_date)) AS last_updated,
      count(*) FILTER (WHERE status = 'updating') AS updating_count,
      count(*) FILTER (WHERE status = 'failed') AS failed_count
    FROM sources WHERE kind = 'dataset'`,
  );
}
