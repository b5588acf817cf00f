export const SPARKLINE_PERIOD_COUNT = 24;

const SERIES_TABLES = 'series JOIN sources ON sources.id = series.source_id';
const SERIES_COLUMNS = 'series.*, sources.institution, coalesce(series.url, sources.url) AS official_url';
const HAS_LISTED_ID = 'series.id IN (SELECT value FROM json_each(?))';

function sortByIds(rows, ids) {
  return ids.map((id) => rows.find((row) => row.id === id)).filter(Boolean);
}

// One JSON value, because reading a column through the driver costs more than parsing it.
async function selectSummaries(database, condition, parameters) {
  const { summaries } = await database.getFirst(
    `SELECT '[' || coalesce(group_concat(summary), '') || ']' AS summaries_json FROM (
      SELECT json_object(
        'id', series.id, 'category', category, 'groupName', json(group_name_json),
        'name', json(series.name_json), 'shortName', json(short_name_json), 'unit', unit,
        'unitName', json(unit_name_json), 'unitKind', unit_kind, 'fractionDigitCount', fraction_digit_count,
        'frequency', frequency, 'version', series.version, 'institution', institution,
        'sourceDate', series.source_date, 'isRetrievalDate', series.is_retrieval_date,
        'lastPeriod', latest.period, 'lastValue', latest.value,
        'recentValues', (
          SELECT json_group_array(value) FROM (
            SELECT value FROM observations WHERE series_id = series.id AND period <= latest.period
            ORDER BY period DESC LIMIT ${SPARKLINE_PERIOD_COUNT}
          )
        )
      ) AS summary
      FROM ${SERIES_TABLES}
      LEFT JOIN observations AS latest ON latest.series_id = series.id AND latest.period = (
        SELECT max(period) FROM observations WHERE series_id = series.id AND value IS NOT NULL
      )
      WHERE ${condition} ORDER BY series.position
    )`,
    parameters,
  );
  for (const summary of summaries) summary.recentValues.reverse();
  return summaries;
}

/**
 * What a list shows of each series of a category, or of all with null: its description, `lastPeriod`,
 * `lastValue` and `recentValues`, oldest first.
 */
export function listSeriesSummaries(database, category) {
  return selectSummaries(database, '?1 IS NULL OR category = ?1', [category]);
}

/** In the order of `seriesIds`, without the series that no longer exist. */
export async function listSeriesSummariesByIds(database, seriesIds) {
  return sortByIds(await selectSummaries(database, HAS_LISTED_ID, [JSON.stringify(seriesIds)]), seriesIds);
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
